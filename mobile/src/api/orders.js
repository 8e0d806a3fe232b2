/** @import { PagedQuery, Query, Schema } from './queryOptions' */
import { buildPath, request } from './client'
import { queryClient } from './queryClient'
import { definePagedQuery, defineQuery } from './queryOptions'

const NEARBY_REFRESH_MS = 30_000

/** @type {(orderId: string) => Query<'OrderDetail'>} */
export function getOrderQuery(orderId) {
  return defineQuery('orders', buildPath`/orders/${orderId}`)
}

/** @type {(filters: { type?: string, bucketClass?: string }) => PagedQuery<'Page_NearbyOrder_'>} */
export function getNearbyOrdersQuery(filters) {
  return {
    ...definePagedQuery('orders', '/orders/nearby', filters),
    refetchInterval: NEARBY_REFRESH_MS,
  }
}

/** @type {(params: { phase?: string, posterRole?: string }) => PagedQuery<'Page_OrderItem_'>} */
export function getPostedOrdersQuery(params) {
  return definePagedQuery('orders', '/me/orders', params)
}

/** @type {(params: { phase?: string, limit?: number }) => PagedQuery<'Page_OrderItem_'>} */
export function getJobsQuery(params) {
  return definePagedQuery('orders', '/me/jobs', params)
}

/** @type {(params: { role: string, unpaid: boolean }) => PagedQuery<'WorkHistoryPage'>} */
export function getWorkHistoryQuery(params) {
  return definePagedQuery('orders', '/me/work-history', params)
}

/** @type {Query<'Earnings'>} */
export const earningsQuery = defineQuery('orders', '/me/earnings')

/** @type {(bucketClass: Schema<'BucketClass'>) => Query<'PriceGuide'>} */
export function getPriceGuideQuery(bucketClass) {
  return defineQuery('prices', '/price-guide', { bucketClass })
}

/** @type {(orderId: string) => Query<'CancellationPreview'>} */
export function getCancellationPreviewQuery(orderId) {
  return {
    ...defineQuery('orders', buildPath`/orders/${orderId}/cancellation-preview`),
    // An earlier answer could promise that no strike follows when one now does.
    gcTime: 0,
    meta: { shouldPersist: () => false },
  }
}

/**
 * Sends a write that answers with an order, and shows that order at once.
 * @returns {Promise<Schema<'OrderDetail'>>}
 */
export async function requestOrderChange(method, url, options) {
  const order = await request(method, url, options)
  queryClient.setQueryData(getOrderQuery(order.id).queryKey, order)
  return order
}

/** @param {Schema<'OrderInput'>} body */
export function postOrder(body, idempotencyKey) {
  const headers = { 'Idempotency-Key': idempotencyKey }
  return requestOrderChange('POST', '/orders', { data: body, headers })
}

export function acceptOrder(orderId) {
  return requestOrderChange('POST', buildPath`/orders/${orderId}/accept`)
}

/** @param {Schema<'PriceRaiseInput'>} body */
export function raisePrice(orderId, body) {
  return requestOrderChange('POST', buildPath`/orders/${orderId}/raise-price`, { data: body })
}

/** @param {Schema<'HandoverInput'>} body */
export function handOverJob(orderId, body) {
  return requestOrderChange('POST', buildPath`/orders/${orderId}/handover`, { data: body })
}

/** @param {Schema<'CancellationInput'>} body */
export function cancelOrder(orderId, body) {
  return requestOrderChange('POST', buildPath`/orders/${orderId}/cancel`, { data: body })
}

export function completeOrder(orderId) {
  return requestOrderChange('POST', buildPath`/orders/${orderId}/complete`)
}

export function reportNoShow(orderId) {
  return requestOrderChange('POST', buildPath`/orders/${orderId}/no-show`)
}

/** @param {Schema<'DisputeInput'>} body */
export function disputeNoShow(orderId, body) {
  return requestOrderChange('POST', buildPath`/orders/${orderId}/no-show/dispute`, { data: body })
}

/** @param {Schema<'RatingInput'>} body */
export function rateOrder(orderId, body) {
  return requestOrderChange('POST', buildPath`/orders/${orderId}/ratings`, { data: body })
}

export function setOrderPaid(orderId, isPaid) {
  return requestOrderChange(isPaid ? 'PUT' : 'DELETE', buildPath`/orders/${orderId}/payment`)
}
