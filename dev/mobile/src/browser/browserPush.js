// Shows the pushes that the server's fake sender recorded for this browser's token.
import { request } from '@/src/api/client'
import { randomUUID } from 'expo-crypto'
import { hideNotice, showNotice } from '../overlay/NoticeBanner'

const TOKEN_KEY = 'hansap.development.pushToken'
// Set this key to "denied" in localStorage to try the state in which notifications are refused.
const PERMISSION_KEY = 'hansap.development.pushPermission'
const POLL_INTERVAL_MS = 1_000
const BANNER_DURATION_MS = 5_000

let tapListener

function loadToken() {
  if (!localStorage.getItem(TOKEN_KEY)) localStorage.setItem(TOKEN_KEY, randomUUID())
  return localStorage.getItem(TOKEN_KEY)
}

async function getPermission() {
  return localStorage.getItem(PERMISSION_KEY) ?? 'granted'
}

/** Calls `listener` with each push recorded from now on. Returns a function that stops it. */
function pollPushes(listener) {
  let seenCount
  async function fetchPushes() {
    const params = { token: loadToken() }
    const page = await request('GET', '/dev/pushes', { params }).catch(() => null)
    if (!page) return
    page.items.slice(seenCount ?? page.items.length).forEach(listener)
    seenCount = page.items.length
  }
  fetchPushes()
  const timer = setInterval(fetchPushes, POLL_INTERVAL_MS)
  return () => clearInterval(timer)
}

/** @type {import('@/src/adapters/context').PushNotifications} */
export const browserPush = {
  createChannels: async () => {},
  getPermission,
  requestPermission: getPermission,
  getToken: async () => ({ token: loadToken(), platform: 'android' }),
  onTokenChange: () => () => {},
  dismissAll: async () => hideNotice(),

  onReceive: (listener) =>
    pollPushes(({ title, body, data }) => {
      showNotice({
        title,
        body,
        durationMs: BANNER_DURATION_MS,
        onPress: () => tapListener?.(data),
      })
      listener(data)
    }),

  onTap(listener) {
    tapListener = listener
    return () => (tapListener = undefined)
  },
}
