/** @import { Query, Schema } from './queryOptions' */
import { buildPath, request } from './client'
import { defineQuery } from './queryOptions'

/** @type {(orderId: string) => Query<'Page_WorkRecordItem_'>} */
export function getWorkRecordsQuery(orderId) {
  return defineQuery('orders', buildPath`/orders/${orderId}/work-records`)
}

/** @param {Schema<'WorkRecordInput'>} body */
export function saveWorkRecord(orderId, body) {
  return request('POST', buildPath`/orders/${orderId}/work-records`, { data: body })
}

export function deleteWorkRecord(orderId, workDate) {
  return request('DELETE', buildPath`/orders/${orderId}/work-records/${workDate}`)
}

/** @param {Schema<'WorkRecordItem'>} record The record as the client saw it. */
export function confirmWorkRecord(orderId, { workDate, hours, note }) {
  const url = buildPath`/orders/${orderId}/work-records/${workDate}/confirm`
  return request('POST', url, { data: { hours, note } })
}
