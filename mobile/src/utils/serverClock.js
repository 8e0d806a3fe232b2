// The server's time, estimated from its latest response. The device's clock may be wrong.
let offsetMs = 0
const jumpListeners = new Set()

// Network delay moves the estimate a little with every response.
const MIN_JUMP_MS = 5_000

export function syncServerClock(serverTime) {
  const previousOffsetMs = offsetMs
  offsetMs = Date.parse(serverTime) - Date.now()
  if (Math.abs(offsetMs - previousOffsetMs) >= MIN_JUMP_MS)
    jumpListeners.forEach((listener) => listener())
}

/** Calls `listener` when the estimate jumps. Returns a function that removes it. */
export function subscribeToClockJumps(listener) {
  jumpListeners.add(listener)
  return () => jumpListeners.delete(listener)
}

export function getServerNow() {
  return new Date(Date.now() + offsetMs)
}

/** Converts a timestamp of the device's clock to the server's time. */
export function toServerTime(deviceTimestamp) {
  return new Date(deviceTimestamp + offsetMs)
}
