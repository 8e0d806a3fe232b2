import { View } from 'react-native'

function createListenerSet() {
  const listeners = new Set()
  return {
    add(listener) {
      listeners.add(listener)
      return () => listeners.delete(listener)
    },
    emit: (value) => listeners.forEach((listener) => listener(value)),
  }
}

function createFakePush() {
  const taps = createListenerSet()
  const receipts = createListenerSet()
  const tokenChanges = createListenerSet()
  const push = {
    permission: 'granted',
    /** The data of the push whose tap launches the app. */
    launchData: null,
    emitTap: taps.emit,
    emitReceive: receipts.emit,
    emitTokenChange: tokenChanges.emit,

    createChannels: jest.fn(async () => {}),
    getPermission: async () => push.permission,
    requestPermission: jest.fn(async () => push.permission),
    getToken: async () => ({ token: 'device-token', platform: 'android' }),
    dismissAll: jest.fn(async () => {}),
    onTokenChange: tokenChanges.add,
    onReceive: receipts.add,
    onTap(listener) {
      const { launchData } = push
      push.launchData = null
      if (launchData) listener(launchData)
      return taps.add(listener)
    },
  }
  return push
}

function createFakeSessionStorage() {
  let storedSession = null
  return {
    load: async () => storedSession,
    save: async (session) => void (storedSession = session),
    clear: async () => void (storedSession = null),
  }
}

/** @returns {import('@/src/adapters/context').Adapters} */
export function createFakeAdapters() {
  return {
    sessionStorage: createFakeSessionStorage(),
    push: createFakePush(),
    billing: {
      getPlans: jest.fn(async () => [{ tier: 'lite' }, { tier: 'vip' }]),
      purchase: jest.fn(async (tier) => `receipt-${tier}`),
      restore: jest.fn(async () => []),
      manage: jest.fn(async () => {}),
    },
    crashReporter: { recordError: jest.fn() },
    imagePicker: { pickPhoto: jest.fn() },
    documents: { sharePdf: jest.fn(async () => {}) },
    openSystemSettings: jest.fn(),
    SiteMap: (props) => <View testID="site-map" {...props} />,
    DateTimePicker: (props) => <View testID="date-time-picker" {...props} />,
  }
}
