import { createFakeSocket } from '@/testing/fakeSocket'
import { reconnectAfterRefusal } from './socketRequests'

test.each([
  ['retries a refusal during a database outage', 'database_unavailable', false, true],
  ['does not retry a rejected token', 'unauthenticated', false, false],
  ["leaves a transport error to Socket.IO's own retry", 'websocket error', true, false],
])('%s', async (_name, message, active, expectsReconnect) => {
  jest.useFakeTimers()
  const socket = createFakeSocket()
  await jest.advanceTimersByTimeAsync(0)
  Object.assign(socket, { connected: false, active })

  reconnectAfterRefusal(socket)
  socket.receive('connect_error', new Error(message))
  await jest.advanceTimersByTimeAsync(5_000)
  expect(socket.connected).toBe(expectsReconnect)
})
