// Calendar rules use Korean time. A date is a "yyyy-MM-dd" string and a time an "HH:mm" string,
// so both compare with < and >.
import { TZDate } from '@date-fns/tz'
import { add, format } from 'date-fns'

// An offset needs no time zone data, which Hermes may lack.
const KOREAN_OFFSET = '+09:00'

export const DATE_PATTERN = 'yyyy-MM-dd'
export const TIME_PATTERN = 'HH:mm'

export function toKoreanTime(instant) {
  return new TZDate(new Date(instant), KOREAN_OFFSET)
}

export function getKoreanDate(instant) {
  return format(toKoreanTime(instant), DATE_PATTERN)
}

export function getKoreanTimeOfDay(instant) {
  return format(toKoreanTime(instant), TIME_PATTERN)
}

export function combineKoreanTime(date, timeOfDay = '00:00') {
  return toKoreanTime(`${date}T${timeOfDay}:00${KOREAN_OFFSET}`)
}

/** Adds a date-fns duration. One month after 31 January is the last day of February. */
export function addToDate(date, duration) {
  return format(add(combineKoreanTime(date), duration), DATE_PATTERN)
}
