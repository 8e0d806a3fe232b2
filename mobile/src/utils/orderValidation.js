import { addMinutes } from 'date-fns'
import { i18n } from '@/src/config/i18n'
import limits from '@/src/config/limits.json'
import { formatDate } from './formatDates'
import { addToDate, combineKoreanTime, getKoreanDate } from './koreanTime'
import { validateAmount, validateLength, validateRequiredText } from './validation'

export const LAST_START_TIME = '23:59'

export function getEarliestUrgentStart(now) {
  return addMinutes(now, limits.URGENT_LEAD_MINUTES)
}

/** False from 22:30 in Korea, when no start time of today is far enough ahead. */
export function isUrgentPossible(now) {
  return getEarliestUrgentStart(now) <= combineKoreanTime(getKoreanDate(now), LAST_START_TIME)
}

export function getWorkDateRange(orderType, now) {
  const today = getKoreanDate(now)
  if (orderType === 'urgent') return { minimum: today, maximum: today }
  return {
    minimum: orderType === 'monthly' ? addToDate(today, { days: 1 }) : today,
    maximum: addToDate(today, { years: limits.MAX_ADVANCE_YEARS }),
  }
}

export function getEndDateRange(workDate) {
  return {
    minimum: addToDate(workDate, { months: 1 }),
    maximum: addToDate(workDate, { years: limits.MAX_DURATION_YEARS }),
  }
}

function validateDateRange(date, { minimum, maximum }, tooEarlyKey) {
  if (date < minimum) return i18n.t(tooEarlyKey, { date: formatDate(minimum) })
  if (date > maximum) {
    return i18n.t('validation.dateTooLate', { date: formatDate(maximum, 'dayWithYear') })
  }
}

function validateStartTime({ type, workDate, startTime }, now) {
  const startsAt = combineKoreanTime(workDate, startTime)
  if (type === 'urgent' && startsAt < getEarliestUrgentStart(now)) {
    return i18n.t('validation.urgentTooSoon', { minutes: limits.URGENT_LEAD_MINUTES })
  }
  if (startsAt <= now) return i18n.t('validation.startInPast')
}

export function validateMachineStep(draft) {
  return {
    bucketClass: draft.bucketClass ? undefined : i18n.t('validation.chooseMachine'),
    priceKrw: draft.type === 'general' ? validateAmount(draft.priceKrw, draft.type) : undefined,
  }
}

export function validateScheduleStep(draft, now) {
  const { type, workDate, endDate } = draft
  return {
    workDate: validateDateRange(workDate, getWorkDateRange(type, now), 'validation.dateTooEarly'),
    endDate:
      type === 'monthly'
        ? validateDateRange(endDate, getEndDateRange(workDate), 'validation.endDateTooEarly')
        : undefined,
    startTime: validateStartTime(draft, now),
    siteAddress: validateRequiredText(draft.siteAddress, limits.MAX_ADDRESS_LENGTH),
    description: validateLength(draft.description, limits.MAX_DESCRIPTION_LENGTH),
    accessNote: validateLength(draft.accessNote, limits.MAX_NOTE_LENGTH),
  }
}
