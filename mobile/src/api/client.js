import { create } from 'axios'
import { getSession } from '@/src/stores/sessionStore'
import { syncServerClock } from '@/src/utils/serverClock'
import { convertAxiosError } from './errors'

const REQUEST_TIMEOUT_MS = 15_000

export const apiClient = create({
  timeout: REQUEST_TIMEOUT_MS,
  transitional: { clarifyTimeoutError: true },
})

let handleUnauthenticated = () => {}

/** `onUnauthenticated` runs when the server rejects the current session's token. */
export function configureApiClient({ apiUrl, onUnauthenticated }) {
  apiClient.defaults.baseURL = apiUrl
  handleUnauthenticated = onUnauthenticated
}

function getAuthorization() {
  const session = getSession()
  return session && `Bearer ${session.token}`
}

apiClient.interceptors.request.use((config) => {
  config.headers.set('Authorization', getAuthorization())
  return config
})

apiClient.interceptors.response.use(
  (response) => {
    const serverTime = response.headers['x-server-time']
    if (serverTime) syncServerClock(serverTime)
    return response
  },
  (axiosError) => {
    const error = convertAxiosError(axiosError)
    // A late answer to a previous account's request must not end the new session.
    const isCurrentSession = axiosError.config?.headers.get('Authorization') === getAuthorization()
    if (error.code === 'unauthenticated' && isCurrentSession) handleUnauthenticated()
    throw error
  },
)

/** Sends a request and returns the response's body. It rejects with an ApiError. */
export async function request(method, url, options) {
  const response = await apiClient.request({ method, url, ...options })
  return response.data
}

/** A template tag that escapes each value as one path segment: buildPath`/orders/${orderId}`. */
export function buildPath(strings, ...values) {
  return String.raw(strings, ...values.map(encodeURIComponent))
}
