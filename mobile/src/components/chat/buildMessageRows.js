import { getKoreanDate } from '@/src/utils/koreanTime'

// Messages never change, so each one's Korean date is computed once.
const datesByMessage = new WeakMap()

function getMessageDate(message) {
  if (!datesByMessage.has(message)) datesByMessage.set(message, getKoreanDate(message.createdAt))
  return datesByMessage.get(message)
}

/** The room's rows, oldest first: a separator before each day, then the unsent messages. */
export function buildMessageRows(messages, unsentMessages) {
  const rows = []
  let previousDate
  for (const message of messages) {
    const date = getMessageDate(message)
    if (date !== previousDate) rows.push({ key: `day:${date}`, type: 'day', date })
    rows.push({ key: `message:${message.id}`, type: 'message', message })
    previousDate = date
  }

  for (const message of unsentMessages) {
    const { clientMessageId } = message
    if (messages.some((stored) => stored.clientMessageId === clientMessageId)) continue
    rows.push({ key: `unsent:${clientMessageId}`, type: 'unsent', message })
  }
  return rows
}
