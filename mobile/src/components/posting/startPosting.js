import { router } from 'expo-router'
import { prepareDraft, replaceDraft } from '@/src/stores/draftStore'
import { createRepeatDraft } from '@/src/utils/orderDraft'
import { getServerNow } from '@/src/utils/serverClock'

export const STEP_ROUTES = {
  type: '/post/type',
  machine: '/post/machine',
  schedule: '/post/schedule',
}

export function startNewOrder() {
  prepareDraft()
  router.push(STEP_ROUTES.type)
}

/** Everything but the date is known, so the form opens at its last step. */
export function startRepeatOrder(order) {
  replaceDraft(createRepeatDraft(order, getServerNow()))
  router.push(STEP_ROUTES.schedule)
}
