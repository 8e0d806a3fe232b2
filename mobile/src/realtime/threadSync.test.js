import { createMessage, createMessages, createPage, THREAD_ID } from '@/testing/factories'
import { createFakeSocket } from '@/testing/fakeSocket'
import { startThreadSync } from './threadSync'

const PAGE_SIZE = 2
const RETRY_DELAY_MS = 2_000

let socket
let storedMessages
let deliveredIds

const fetchAfter = jest.fn(async (afterId) => {
  const newerMessages = storedMessages.filter(({ id }) => id > afterId)
  return createPage(newerMessages.slice(0, PAGE_SIZE), newerMessages[PAGE_SIZE] ? 'more' : null)
})

async function startSync() {
  const onMessages = (messages) => deliveredIds.push(...messages.map(({ id }) => id))
  const options = { socket, threadId: THREAD_ID, lastMessageId: 1, fetchAfter, onMessages }
  const sync = startThreadSync(options)
  await jest.advanceTimersByTimeAsync(0)
  return sync
}

async function receiveMessages(...messages) {
  messages.forEach((message) => socket.receive('message:new', message))
  await jest.advanceTimersByTimeAsync(0)
}

beforeEach(() => {
  jest.useFakeTimers()
  socket = createFakeSocket()
  storedMessages = [createMessage(1)]
  deliveredIds = []
})

test('fetches every page after the last known message', async () => {
  storedMessages = createMessages(1, 6)
  await startSync()
  expect(deliveredIds).toEqual([2, 3, 4, 5, 6])
})

test('delivers a message that is stored while it joins', async () => {
  socket.acknowledge('join', () => storedMessages.push(createMessage(2)))
  await startSync()
  expect(deliveredIds).toEqual([2])
})

test('delivers the next message without a fetch', async () => {
  await startSync()
  fetchAfter.mockClear()
  await receiveMessages(createMessage(2))
  expect(deliveredIds).toEqual([2])
  expect(fetchAfter).not.toHaveBeenCalled()
})

test('delivers a repeated event once', async () => {
  await startSync()
  await receiveMessages(createMessage(2), createMessage(2))
  expect(deliveredIds).toEqual([2])
})

test('delivers events that arrive out of order in id order', async () => {
  await startSync()
  storedMessages = createMessages(1, 3)
  await receiveMessages(createMessage(3), createMessage(2))
  expect(deliveredIds).toEqual([2, 3])
})

test("ignores another thread's message", async () => {
  await startSync()
  await receiveMessages(createMessage(2, { threadId: 'other-thread' }))
  expect(deliveredIds).toEqual([])
})

test('joins again after a reconnect', async () => {
  await startSync()
  socket.disconnect('transport close')
  socket.connect()
  await jest.advanceTimersByTimeAsync(0)
  expect(socket.getPayloads('join')).toHaveLength(2)
})

test('retries a failed fetch', async () => {
  storedMessages = createMessages(1, 2)
  fetchAfter.mockRejectedValueOnce(new Error('Network Error'))
  await startSync()
  await jest.advanceTimersByTimeAsync(RETRY_DELAY_MS)
  expect(deliveredIds).toEqual([2])
})

test('fetches the messages of a closed thread, which it cannot join', async () => {
  storedMessages = createMessages(1, 2)
  socket.refuse('join', 'thread_closed')
  await startSync()
  expect(deliveredIds).toEqual([2])
})

test("rejects a refused message with the server's code", async () => {
  const sync = await startSync()
  socket.refuse('message', 'thread_closed')
  await expect(sync.sendMessage({ text: 'Hello' })).rejects.toMatchObject({ code: 'thread_closed' })
})

test('delivers nothing once stopped', async () => {
  const sync = await startSync()
  sync.stop()
  await receiveMessages(createMessage(2))
  expect(deliveredIds).toEqual([])
})
