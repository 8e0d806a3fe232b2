// The server's time, estimated from its latest response. The device's clock may be wrong.
let offsetMs = 0

export function syncServerClock(serverTime) {
  offsetMs = Date.parse(serverTime) - Date.now()
}

export function getServerNow() {
  return new Date(Date.now() + offsetMs)
}

/** Converts a timestamp of the device's clock to the server's time. */
export function toServerTime(deviceTimestamp) {
  return new Date(deviceTimestamp + offsetMs)
}
