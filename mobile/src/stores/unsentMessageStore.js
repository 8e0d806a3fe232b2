import { create } from 'zustand'

/**
 * Chat messages that the server has not acknowledged, as
 * `{ threadId, clientMessageId, text, status: 'sending' | 'failed' }`, and the text still being typed.
 */
export const useUnsentMessageStore = create(() => ({ messages: [], draftsByThread: {} }))

export function saveMessageDraft(threadId, text) {
  useUnsentMessageStore.setState(({ draftsByThread }) => ({
    draftsByThread: { ...draftsByThread, [threadId]: text },
  }))
}

export function saveUnsentMessage(message) {
  useUnsentMessageStore.setState(({ messages }) => {
    const index = messages.findIndex((other) => other.clientMessageId === message.clientMessageId)
    if (index === -1) return { messages: [...messages, message] }
    return {
      messages: messages.map((other, otherIndex) => (otherIndex === index ? message : other)),
    }
  })
}

export function removeUnsentMessage(clientMessageId) {
  useUnsentMessageStore.setState(({ messages }) => ({
    messages: messages.filter((message) => message.clientMessageId !== clientMessageId),
  }))
}

export function clearUnsentMessages() {
  useUnsentMessageStore.setState(useUnsentMessageStore.getInitialState())
}
