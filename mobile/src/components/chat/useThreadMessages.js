import { useMutation } from '@tanstack/react-query'
import { randomUUID } from 'expo-crypto'
import { useIsFocused } from 'expo-router'
import { useEffect, useRef } from 'react'
import { fetchMessagesAfter, fetchOlderMessages, getMessagesQuery } from '@/src/api/chat'
import { getErrorText } from '@/src/api/errors'
import { queryClient } from '@/src/api/queryClient'
import { useScreenQuery } from '@/src/hooks/useScreenQuery'
import { useConnectionStore } from '@/src/realtime/connection'
import { startThreadSync } from '@/src/realtime/threadSync'
import { showToast } from '@/src/stores/toastStore'
import { removeUnsentMessage, saveUnsentMessage } from '@/src/stores/unsentMessageStore'

const NO_MESSAGES = []

function updateMessages(threadId, update) {
  queryClient.setQueryData(getMessagesQuery(threadId).queryKey, (page) => page && update(page))
}

function appendMessages(threadId, messages) {
  updateMessages(threadId, (page) => ({ ...page, items: [...page.items, ...messages] }))
  // A message can be stored even though its acknowledgement was lost.
  messages.forEach((message) => removeUnsentMessage(message.clientMessageId))
}

/** Follows the thread while its room is in view. Returns a ref to the running sync. */
function useThreadSync(thread, isLoaded) {
  const socket = useConnectionStore((state) => state.socket)
  const isFocused = useIsFocused()
  const syncRef = useRef(null)
  const { id: threadId, isClosed } = thread

  // `isClosed` restarts the sync, which rejoins the room after an unblock.
  useEffect(() => {
    if (!socket || !isFocused || !isLoaded) return
    const { items } = queryClient.getQueryData(getMessagesQuery(threadId).queryKey)
    const sync = startThreadSync({
      socket,
      threadId,
      lastMessageId: items[items.length - 1]?.id ?? 0,
      fetchAfter: (afterId) => fetchMessagesAfter(threadId, afterId),
      onMessages: (messages) => appendMessages(threadId, messages),
    })
    syncRef.current = sync
    return sync.stop
  }, [socket, isFocused, isLoaded, threadId, isClosed])

  return syncRef
}

function useReadReceipt(threadId, messageId) {
  const { socket, isConnected } = useConnectionStore()
  const isFocused = useIsFocused()
  useEffect(() => {
    if (isConnected && isFocused && messageId) socket.emit('read', { threadId, messageId })
  }, [socket, isConnected, isFocused, threadId, messageId])
}

/** The server erases a deleted account's messages, and so must this phone's copy. */
function useErasure({ id: threadId, counterpart }, isLoaded) {
  const deletedUserId = counterpart.displayName === null ? counterpart.id : null
  useEffect(() => {
    if (!deletedUserId || !isLoaded) return
    updateMessages(threadId, (page) => ({
      ...page,
      items: page.items.filter((message) => message.senderId !== deletedUserId),
    }))
  }, [threadId, deletedUserId, isLoaded])
}

/** A room's messages, oldest first, with the ways to send one and to load earlier ones. */
export function useThreadMessages(thread) {
  const query = useScreenQuery(getMessagesQuery(thread.id))
  const messages = query.data?.items ?? NO_MESSAGES
  const syncRef = useThreadSync(thread, query.data !== undefined)
  useErasure(thread, query.data !== undefined)
  useReadReceipt(thread.id, messages[messages.length - 1]?.id)

  const olderPage = useMutation({
    mutationFn: (cursor) => fetchOlderMessages(thread.id, cursor),
    onSuccess: ({ items, nextCursor }, cursor) =>
      updateMessages(thread.id, (page) =>
        // A repeated request must not add the same page twice.
        page.nextCursor === cursor ? { nextCursor, items: [...items, ...page.items] } : page,
      ),
  })

  function loadOlderMessages() {
    if (query.data?.nextCursor && !olderPage.isPending) olderPage.mutate(query.data.nextCursor)
  }

  /** Passing a failed message's `clientMessageId` resends it. */
  async function sendMessage({ text, clientMessageId = randomUUID() }) {
    const message = { threadId: thread.id, clientMessageId, text }
    saveUnsentMessage({ ...message, status: 'sending' })
    try {
      await syncRef.current.sendMessage(message)
      removeUnsentMessage(clientMessageId)
    } catch (error) {
      saveUnsentMessage({ ...message, status: 'failed' })
      if (error.code) showToast(getErrorText(error), 'error')
    }
  }

  return { query, messages, olderPage, loadOlderMessages, sendMessage }
}
