// An HTTP server behind axios's adapter option. A route has the form "GET /orders/{orderId}".
import { AxiosError } from 'axios'
import { checkRequest, checkResponse, findOperation, getSuccessStatus } from './apiContract'

const handlers = new Map()
const gates = new Map()
let requests = []
let clockOffsetMs = 0

function createRequest(config, route) {
  const params = Object.entries(config.params ?? {}).filter(([, value]) => (value ?? null) !== null)
  return {
    route,
    path: config.url,
    params: Object.fromEntries(params),
    body: typeof config.data === 'string' ? JSON.parse(config.data) : config.data,
    headers: config.headers,
    reportUploadProgress: config.onUploadProgress,
  }
}

/** Returns `{ status, body }`, or null for a lost connection. A broken contract fails the test. */
function createResponse(operation, request) {
  try {
    checkRequest(operation, request)
    if (!handlers.has(request.route)) throw new Error(`No handler is set for ${request.route}`)
    const response = handlers.get(request.route)(request)
    if (!response) return null
    const { status = getSuccessStatus(operation), body } = response
    checkResponse(operation, { status, body })
    return { status, body }
  } catch (error) {
    console.error(error.message)
    return null
  }
}

function waitForGate(config, route) {
  return new Promise((resolve, reject) => {
    const code = config.transitional.clarifyTimeoutError ? 'ETIMEDOUT' : 'ECONNABORTED'
    const timer = setTimeout(() => reject(new AxiosError('timeout', code, config)), config.timeout)
    Promise.resolve(gates.get(route)).then(() => resolve(clearTimeout(timer)))
  })
}

export async function handleRequest(config) {
  const operation = findOperation(config.method, config.url)
  const request = createRequest(config, operation.route)
  requests.push(request)
  await waitForGate(config, request.route)

  const result = createResponse(operation, request)
  if (!result) throw new AxiosError('Network Error', 'ERR_NETWORK', config)
  const headers = { 'x-server-time': new Date(Date.now() + clockOffsetMs).toISOString() }
  const response = { status: result.status, data: JSON.stringify(result.body), headers, config }
  if (response.status >= 400) {
    throw new AxiosError('Request failed', 'ERR_BAD_REQUEST', config, null, response)
  }
  return response
}

export const server = {
  /** Answers `route` with `body`, or with what `body(request)` returns. */
  respond(route, body) {
    handlers.set(route, (request) => ({ body: typeof body === 'function' ? body(request) : body }))
  },

  refuse(route, status, code, fields) {
    handlers.set(route, () => ({ status, body: { code, message: code, fields } }))
  },

  dropConnection(route) {
    handlers.set(route, () => null)
  },

  /** Delays the answers to `route` until the returned function is called. */
  hold(route) {
    let release
    gates.set(route, new Promise((resolve) => (release = resolve)))
    return release
  },

  /** Makes the server's clock differ from the device's. */
  setClockOffset(offsetMs) {
    clockOffsetMs = offsetMs
  },

  getRequests(route) {
    return requests.filter((request) => request.route === route)
  },

  getBodies(route) {
    return server.getRequests(route).map((request) => request.body)
  },

  reset() {
    handlers.clear()
    gates.clear()
    requests = []
    clockOffsetMs = 0
  },
}
