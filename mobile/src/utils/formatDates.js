import { format } from 'date-fns'
import { enUS } from 'date-fns/locale/en-US'
import { ko } from 'date-fns/locale/ko'
import { i18n } from '@/src/config/i18n'
import {
  countDaysBetween,
  getKoreanDate,
  parseDate,
  parseTimeOfDay,
  toKoreanTime,
} from './koreanTime'
import { getServerNow } from './serverClock'

const DATE_LOCALES = { ko, en: enUS }
const RELATIVE_DAY_KEYS = { '-1': 'dates.yesterday', 0: 'dates.today', 1: 'dates.tomorrow' }

const MINUTE_MS = 60_000
const HOUR_MS = 60 * MINUTE_MS
const DAY_MS = 24 * HOUR_MS

function formatWithPattern(dateValue, patternName) {
  return format(dateValue, i18n.t(`dates.patterns.${patternName}`), {
    locale: DATE_LOCALES[i18n.language],
  })
}

/** Formats an instant in Korean time, with the pattern `dates.patterns.<patternName>`. */
export function formatInstant(instant, patternName) {
  return formatWithPattern(toKoreanTime(instant), patternName)
}

export function formatDate(date, patternName = 'dayWithWeekday') {
  return formatWithPattern(parseDate(date), patternName)
}

export function formatTimeOfDay(timeOfDay) {
  return formatWithPattern(parseTimeOfDay(timeOfDay), 'time')
}

function getRelativeDayName(date) {
  const dayCount = countDaysBetween(getKoreanDate(getServerNow()), date)
  const key = RELATIVE_DAY_KEYS[dayCount]
  return key && i18n.t(key)
}

function isInCurrentYear(date) {
  return date.slice(0, 4) === getKoreanDate(getServerNow()).slice(0, 4)
}

function formatDay(date) {
  return formatDate(date, isInCurrentYear(date) ? 'day' : 'numericDate')
}

/** "Tomorrow 7:00 AM", or the range of a Monthly order. */
export function formatSchedule({ workDate, endDate, startTime }) {
  if (endDate) {
    const rangePattern = [workDate, endDate].every(isInCurrentYear) ? 'day' : 'dayWithYear'
    return `${formatDate(workDate, rangePattern)} – ${formatDate(endDate, rangePattern)}`
  }
  const time = formatTimeOfDay(startTime)
  const relativeDay = getRelativeDayName(workDate)
  if (relativeDay) return `${relativeDay} ${time}`
  const patternName = isInCurrentYear(workDate) ? 'dayWithWeekday' : 'dayWithYear'
  return i18n.t('dates.schedule', { date: formatDate(workDate, patternName), time })
}

/** Like `formatSchedule`, but always with the calendar date and the start time. */
export function formatFullSchedule(order) {
  const time = formatTimeOfDay(order.startTime)
  if (order.endDate) return `${formatSchedule(order)} · ${time}`
  const relativeDay = getRelativeDayName(order.workDate)
  if (!relativeDay) return formatSchedule(order)
  return i18n.t('dates.relativeSchedule', { relativeDay, date: formatDate(order.workDate), time })
}

/** The time for an instant of today, and the date for an earlier one. */
export function formatTimestamp(instant) {
  const date = getKoreanDate(instant)
  if (date === getKoreanDate(getServerNow())) return formatInstant(instant, 'time')
  return getRelativeDayName(date) ?? formatDay(date)
}

/** A duration in its largest whole unit: "3 days", "21 hours" or "5 min". */
export function formatDuration(durationMs) {
  if (durationMs >= DAY_MS) return i18n.t('dates.days', { count: Math.floor(durationMs / DAY_MS) })
  if (durationMs >= HOUR_MS) {
    return i18n.t('dates.hours', { count: Math.floor(durationMs / HOUR_MS) })
  }
  return i18n.t('dates.minutes', { count: Math.max(1, Math.floor(durationMs / MINUTE_MS)) })
}

export function formatAge(instant) {
  const ageMs = getServerNow() - new Date(instant)
  if (ageMs < MINUTE_MS) return i18n.t('dates.justNow')
  return i18n.t('dates.ago', { duration: formatDuration(ageMs) })
}

/** "42:10" within the last hour, and a rounded duration before that. */
export function formatCountdown(remainingMs) {
  if (remainingMs > HOUR_MS) return formatDuration(remainingMs)
  const totalSeconds = Math.max(0, Math.ceil(remainingMs / 1000))
  const minutes = String(Math.floor(totalSeconds / 60)).padStart(2, '0')
  const seconds = String(totalSeconds % 60).padStart(2, '0')
  return `${minutes}:${seconds}`
}
