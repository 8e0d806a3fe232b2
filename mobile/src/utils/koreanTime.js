// Calendar rules use Korean time. A date is a "yyyy-MM-dd" string and a time an "HH:mm" string,
// so both compare with < and >.
import { TZDate } from '@date-fns/tz'
import { add, differenceInCalendarDays, format, parse, parseISO } from 'date-fns'

// An offset needs no time zone data, which Hermes may lack.
const KOREAN_OFFSET = '+09:00'
const KOREAN_OFFSET_MS = 9 * 60 * 60 * 1000

// No zone changes its clocks on this day, so every time of day exists on it.
const REFERENCE_DAY = new Date(2001, 0, 10)

export const DATE_PATTERN = 'yyyy-MM-dd'
export const TIME_PATTERN = 'HH:mm'

/**
 * Each operation on a TZDate first tries to create an Intl.DateTimeFormat for the offset, which is
 * slow. The functions below run for every row of a list, so they do without it.
 */
export function toKoreanTime(instant) {
  return new TZDate(new Date(instant), KOREAN_OFFSET)
}

function formatKoreanIso(instant) {
  return new Date(new Date(instant).getTime() + KOREAN_OFFSET_MS).toISOString()
}

export function getKoreanDate(instant) {
  return formatKoreanIso(instant).slice(0, 10)
}

export function getKoreanTimeOfDay(instant) {
  return formatKoreanIso(instant).slice(11, 16)
}

/** The instant at which Korean clocks show `timeOfDay` on `date`. */
export function combineKoreanTime(date, timeOfDay) {
  return new Date(`${date}T${timeOfDay}:00${KOREAN_OFFSET}`)
}

/** A Date that shows `date` in the device's zone, for date-fns and the pickers. */
export function parseDate(date) {
  return parseISO(date)
}

/** A Date that shows `timeOfDay` in the device's zone, for date-fns and the pickers. */
export function parseTimeOfDay(timeOfDay) {
  return parse(timeOfDay, TIME_PATTERN, REFERENCE_DAY)
}

/** Adds a date-fns duration. One month after 31 January is the last day of February. */
export function addToDate(date, duration) {
  return format(add(parseDate(date), duration), DATE_PATTERN)
}

export function countDaysBetween(startDate, endDate) {
  return differenceInCalendarDays(parseDate(endDate), parseDate(startDate))
}
