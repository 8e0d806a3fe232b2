// This module imports nothing from React Native, so the end-to-end tests run it in Node.
import { emitRequest } from './socketRequests'

const RETRY_DELAY_MS = 2_000

/**
 * Delivers a thread's new messages to `onMessages` once each and in id order, across reconnects.
 * Ids count up by one, so a larger step shows that messages were missed and must be fetched.
 *
 * @param {object} options
 * @param {import('socket.io-client').Socket} options.socket
 * @param {string} options.threadId
 * @param {number} options.lastMessageId The newest message that the caller has, or 0.
 * @param {(afterId: number) => Promise<{ items: object[], nextCursor: ?string }>} options.fetchAfter
 * @param {(messages: object[]) => void} options.onMessages
 */
export function startThreadSync({ socket, threadId, lastMessageId, fetchAfter, onMessages }) {
  let lastId = lastMessageId
  let isStopped = false
  let retryTimer
  let queue = Promise.resolve()

  /** Tasks run one at a time. After a failure, the sync rejoins and fetches again. */
  function enqueueTask(task) {
    queue = queue.then(() => isStopped || task()).catch(scheduleRetry)
    return queue
  }

  function scheduleRetry() {
    clearTimeout(retryTimer)
    if (!isStopped) retryTimer = setTimeout(resumeSync, RETRY_DELAY_MS)
  }

  function deliverMessages(messages) {
    if (isStopped || messages.length === 0) return
    lastId = messages[messages.length - 1].id
    onMessages(messages)
  }

  async function fetchMissedMessages() {
    let page
    do {
      page = await fetchAfter(lastId)
      deliverMessages(page.items)
    } while (page.nextCursor && !isStopped)
  }

  async function joinRoom() {
    try {
      await emitRequest(socket, 'join', { threadId })
    } catch (error) {
      // A closed thread has no room, but its messages can still be fetched.
      if (error.code !== 'thread_closed') throw error
    }
  }

  // Joining comes first, so that no message falls between the fetch and the first event.
  function resumeSync() {
    if (socket.connected) enqueueTask(() => joinRoom().then(fetchMissedMessages))
  }

  function receiveMessage(message) {
    if (message.threadId !== threadId) return Promise.resolve()
    return enqueueTask(async () => {
      if (message.id === lastId + 1) deliverMessages([message])
      else if (message.id > lastId) await fetchMissedMessages()
    })
  }

  socket.on('connect', resumeSync)
  socket.on('message:new', receiveMessage)
  resumeSync()

  return {
    /** Sending the same `clientMessageId` again stores one message. */
    async sendMessage({ text, clientMessageId }) {
      await receiveMessage(
        await emitRequest(socket, 'message', { threadId, text, clientMessageId }),
      )
    },

    stop() {
      isStopped = true
      clearTimeout(retryTimer)
      socket.off('connect', resumeSync)
      socket.off('message:new', receiveMessage)
      if (socket.connected) socket.emit('leave', { threadId })
    },
  }
}
