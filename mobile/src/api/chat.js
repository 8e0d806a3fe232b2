/** @import { PagedQuery, Query, Schema } from './queryOptions' */
import limits from '@/src/config/limits.json'
import { buildPath, request } from './client'
import { definePagedQuery, defineQuery } from './queryOptions'

const HISTORY_PAGE_SIZE = 50
const MAX_PERSISTED_MESSAGE_COUNT = 300

/** @type {PagedQuery<'Page_ThreadItem_'>} */
export const threadsQuery = definePagedQuery('threads', '/threads')

/** @type {Query<'UnreadCount'>} */
export const unreadMessagesQuery = defineQuery('threads', '/threads/unread-count')

/** @type {(threadId: string) => Query<'ThreadItem'>} */
export function getThreadQuery(threadId) {
  return defineQuery('threadDetails', buildPath`/threads/${threadId}`)
}

/** @returns {Promise<Schema<'Page_MessageItem_'>>} */
function fetchMessages(threadId, params) {
  return request('GET', buildPath`/threads/${threadId}/messages`, { params })
}

export function fetchMessagesAfter(threadId, afterId) {
  return fetchMessages(threadId, { afterId, limit: limits.MAX_PAGE_SIZE })
}

export function fetchOlderMessages(threadId, cursor) {
  return fetchMessages(threadId, { cursor, limit: HISTORY_PAGE_SIZE })
}

/**
 * One growing page: it is fetched once, and the room then adds newer and older messages to it.
 * @type {(threadId: string) => Query<'Page_MessageItem_'>}
 */
export function getMessagesQuery(threadId) {
  return {
    queryKey: ['messages', threadId],
    queryFn: () => fetchOlderMessages(threadId, null),
    staleTime: 'static',
    structuralSharing: false,
    meta: { shouldPersist: (page) => page.items.length <= MAX_PERSISTED_MESSAGE_COUNT },
  }
}
