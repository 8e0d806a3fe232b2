/** @import { PagedQuery, Schema } from './queryOptions' */
import { buildPath } from './client'
import { requestOrderChange } from './orders'
import { definePagedQuery } from './queryOptions'

/** @type {(orderId: string, sort: 'price' | 'rating' | 'distance') => PagedQuery<'BidPage'>} */
export function getOrderBidsQuery(orderId, sort) {
  return definePagedQuery('orders', buildPath`/orders/${orderId}/bids`, { sort })
}

/** @type {PagedQuery<'Page_BidWithOrder_'>} */
export const ownBidsQuery = definePagedQuery('orders', '/me/bids')

/** @param {Schema<'BidInput'>} body */
export function submitBid(orderId, body) {
  return requestOrderChange('PUT', buildPath`/orders/${orderId}/bid`, { data: body })
}

export function withdrawBid(orderId) {
  return requestOrderChange('DELETE', buildPath`/orders/${orderId}/bid`)
}

/** @param {Schema<'ChoiceInput'>} body */
export function chooseBid(orderId, body) {
  return requestOrderChange('POST', buildPath`/orders/${orderId}/choose`, { data: body })
}
