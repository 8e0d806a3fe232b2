// This module imports nothing from React Native, so the end-to-end tests run it in Node.

const ACKNOWLEDGEMENT_TIMEOUT_MS = 15_000
const REFUSAL_RETRY_DELAY_MS = 5_000

/** Emits an event and returns the acknowledged data. A refusal rejects with the server's `code`. */
export async function emitRequest(socket, eventName, payload) {
  const response = await socket.timeout(ACKNOWLEDGEMENT_TIMEOUT_MS).emitWithAck(eventName, payload)
  if (!response.ok) {
    throw Object.assign(new Error(response.error.message), { code: response.error.code })
  }
  return response.data
}

/**
 * Socket.IO retries a lost connection, but not one that the server refused, as it does while its
 * database is down. Returns a function that stops the retries.
 */
export function reconnectAfterRefusal(socket) {
  let timer
  socket.on('connect_error', (error) => {
    if (socket.active || error.message === 'unauthenticated') return
    timer = setTimeout(() => socket.connect(), REFUSAL_RETRY_DELAY_MS)
  })
  return () => clearTimeout(timer)
}
