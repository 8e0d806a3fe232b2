export const ORDER_TYPES = ['general', 'urgent', 'monthly']
export const PAYMENT_TERMS = ['same_day', 'within_week', 'month_end', 'next_month_end']

export const UNASSIGNED_STATES = ['open', 'bidding']
export const UNDERWAY_STATES = ['assigned', 'in_progress']

export const ORDER_TYPE_TONES = { general: 'warning', urgent: 'danger', monthly: 'info' }
export const ORDER_STATE_TONES = {
  open: 'warning',
  bidding: 'warning',
  assigned: 'success',
  in_progress: 'info',
  completed: 'neutral',
  cancelled: 'neutral',
  expired: 'neutral',
}
export const BID_STATE_TONES = {
  active: 'warning',
  won: 'success',
  lost: 'neutral',
  withdrawn: 'neutral',
}

export const OPEN_NO_SHOW_STATUSES = ['pending', 'disputed']
