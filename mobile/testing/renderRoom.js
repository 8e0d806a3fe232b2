import { createAssignedOrder, createPage, createThread, THREAD_ID } from './factories'
import { server } from './fakeServer'
import { renderApp } from './renderApp'

export const MESSAGES_ROUTE = 'GET /threads/{threadId}/messages'

/** Serves the client's thread. `messages` is the server's store, which a test can append to. */
export function serveRoom(messages, pageSize = 50) {
  server.respond('GET /threads/{threadId}', createThread())
  server.respond('GET /orders/{orderId}', createAssignedOrder())
  server.respond(MESSAGES_ROUTE, ({ params: { afterId, cursor } }) => {
    if (afterId !== undefined) return createPage(messages.filter(({ id }) => id > afterId))
    const olderMessages = messages.filter(({ id }) => !cursor || id < Number(cursor))
    const items = olderMessages.slice(-pageSize)
    return createPage(items, olderMessages.length > pageSize ? String(items[0].id) : null)
  })
}

export function renderRoom() {
  return renderApp(`/chat/${THREAD_ID}`)
}
