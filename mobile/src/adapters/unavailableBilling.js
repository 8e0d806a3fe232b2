async function rejectAsUnavailable() {
  throw new Error('No billing provider is configured')
}

/**
 * The app includes no store billing library, so it sells no plan, and the screen says so.
 * @type {import('./context').Billing}
 */
export const unavailableBilling = {
  getPlans: async () => [],
  purchase: rejectAsUnavailable,
  restore: rejectAsUnavailable,
  manage: rejectAsUnavailable,
}
