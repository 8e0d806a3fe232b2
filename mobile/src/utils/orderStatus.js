import { OPEN_NO_SHOW_STATUSES } from '@/src/constants/orders'

const STRIKE_FREE_NOTICE_MS = 24 * 60 * 60 * 1000

export function hasOpenNoShow(order) {
  return OPEN_NO_SHOW_STATUSES.includes(order.noShowStatus)
}

/** For wording only. The server decides each strike, and the cancel sheet asks it. */
export function isInsideStrikeWindow(order, now) {
  return new Date(order.startsAt) - now < STRIKE_FREE_NOTICE_MS
}
