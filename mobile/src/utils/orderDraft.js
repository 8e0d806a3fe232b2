// The Post order form's values, and their conversion from and to the API's orders.
import { addMinutes, roundToNearestMinutes } from 'date-fns'
import {
  addToDate,
  countDaysBetween,
  getKoreanDate,
  getKoreanTimeOfDay,
  toKoreanTime,
} from './koreanTime'
import {
  getEarliestUrgentStart,
  getEndDateRange,
  isUrgentPossible,
  LAST_START_TIME,
} from './orderValidation'

const DEFAULT_START_TIME = '07:00'
const FORM_FILLING_MINUTES = 10

function suggestUrgentStartTime(now) {
  const start = roundToNearestMinutes(
    addMinutes(toKoreanTime(getEarliestUrgentStart(now)), FORM_FILLING_MINUTES),
    { nearestTo: 30, roundingMethod: 'ceil' },
  )
  return getKoreanDate(start) === getKoreanDate(now) ? getKoreanTimeOfDay(start) : LAST_START_TIME
}

/** The type, with the earliest usual schedule for it. */
export function getTypeDefaults(type, now) {
  const today = getKoreanDate(now)
  if (type === 'urgent') {
    return { type, workDate: today, endDate: null, startTime: suggestUrgentStartTime(now) }
  }
  const workDate = addToDate(today, { days: 1 })
  const endDate = type === 'monthly' ? getEndDateRange(workDate).minimum : null
  return { type, workDate, endDate, startTime: DEFAULT_START_TIME }
}

export function createEmptyDraft(now) {
  return {
    ...getTypeDefaults('general', now),
    bucketClass: null,
    undercarriage: null,
    attachments: [],
    priceKrw: null,
    paymentTerm: null,
    siteAddress: '',
    description: '',
    accessNote: '',
  }
}

export function isNoShowReplacement(order) {
  return ['pending', 'disputed', 'upheld'].includes(order.noShowReport?.status)
}

function getRepeatType(order, now) {
  const type = isNoShowReplacement(order) ? 'urgent' : order.type
  return type === 'urgent' && !isUrgentPossible(now) ? 'general' : type
}

function getRepeatSchedule(order, now) {
  const schedule = getTypeDefaults(getRepeatType(order, now), now)
  if (schedule.type === 'urgent') return schedule
  if (schedule.type === 'general') return { ...schedule, startTime: order.startTime }
  const days = countDaysBetween(order.workDate, order.endDate)
  const sameLengthEnd = addToDate(schedule.workDate, { days })
  const endDate = sameLengthEnd > schedule.endDate ? sameLengthEnd : schedule.endDate
  return { ...schedule, endDate, startTime: order.startTime }
}

/** Prefills "Post again". After a no-show the draft is Urgent, while one is still possible. */
export function createRepeatDraft(order, now) {
  return {
    ...getRepeatSchedule(order, now),
    bucketClass: order.bucketClass,
    undercarriage: order.undercarriage,
    attachments: order.attachments,
    priceKrw: order.type === 'monthly' ? null : (order.priceKrw ?? order.agreedPriceKrw),
    paymentTerm: order.paymentTerm,
    siteAddress: order.siteAddress,
    description: order.description,
    accessNote: order.accessNote ?? '',
  }
}

/** @returns {import('@/src/api/schema').components['schemas']['OrderInput']} */
export function toOrderInput(draft) {
  return {
    ...draft,
    priceKrw: draft.type === 'general' ? draft.priceKrw : null,
    accessNote: draft.accessNote.trim() || null,
  }
}
