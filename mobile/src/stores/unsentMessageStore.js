import { create } from 'zustand'

/**
 * Chat messages that the server has not acknowledged, as
 * `{ threadId, clientMessageId, text, status: 'sending' | 'failed' }`.
 */
export const useUnsentMessageStore = create(() => ({ messages: [] }))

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
  useUnsentMessageStore.setState({ messages: [] })
}
