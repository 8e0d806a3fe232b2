// The phone's connectivity and foreground state, as NetInfo and AppState report them.
const connectionListeners = new Set()
const appStateListeners = new Set()
let isConnected = true

export const fakeNetInfo = {
  configure() {},
  addEventListener(listener) {
    connectionListeners.add(listener)
    listener({ isConnected })
    return () => connectionListeners.delete(listener)
  },
}

export const fakeAppState = {
  currentState: 'active',
  addEventListener(_eventName, listener) {
    appStateListeners.add(listener)
    return { remove: () => appStateListeners.delete(listener) }
  },
}

export function emitConnection(hasConnection) {
  isConnected = hasConnection
  connectionListeners.forEach((listener) => listener({ isConnected }))
}

/** @param {'active' | 'inactive' | 'background'} state */
export function emitAppState(state) {
  fakeAppState.currentState = state
  appStateListeners.forEach((listener) => listener(state))
}
