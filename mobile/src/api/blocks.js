/** @import { PagedQuery, Schema } from './queryOptions' */
import { buildPath, request } from './client'
import { definePagedQuery } from './queryOptions'

/** @type {PagedQuery<'Page_BlockItem_'>} */
export const blocksQuery = definePagedQuery('blocks', '/blocks')

/** @type {(body: Schema<'BlockInput'>) => Promise<Schema<'BlockItem'>>} */
export function blockUser(body) {
  return request('POST', '/blocks', { data: body })
}

export function liftBlock(blockId) {
  return request('DELETE', buildPath`/blocks/${blockId}`)
}
