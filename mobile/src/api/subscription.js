/** @import { Query, Schema } from './queryOptions' */
import { request } from './client'
import { defineQuery } from './queryOptions'

/** @type {Query<'Subscription'>} */
export const subscriptionQuery = defineQuery('subscription', '/subscription')

/** @type {(receipt: string) => Promise<Schema<'Subscription'>>} */
export function submitReceipt(receipt) {
  return request('POST', '/subscription/receipts', { data: { receipt } })
}
