import { i18n } from '@/src/config/i18n'

/** A refused or failed call. `code` is the server's error code, "timeout" or "network_error". */
export class ApiError extends Error {
  /** @param {Partial<import('./schema').components['schemas']['ErrorResponse']>} response */
  constructor({ code, message, fields }, status) {
    super(message ?? code)
    this.name = 'ApiError'
    this.code = code
    this.status = status
    this.fields = fields ?? {}
  }
}

export function convertAxiosError({ response, code }) {
  if (!response) return new ApiError({ code: code === 'ETIMEDOUT' ? 'timeout' : 'network_error' })
  if (response.data?.code) return new ApiError(response.data, response.status)
  // The body-size limit and a proxy answer without the API's error format.
  const fallbackCode = response.status === 413 ? 'request_too_large' : 'internal_error'
  return new ApiError({ code: fallbackCode }, response.status)
}

/** The server refused the request itself, so repeating it cannot help. */
export function isRefusal(error) {
  return error?.status >= 400 && error.status < 500 && error.status !== 429
}

/** The screen showed something that has since changed or disappeared. */
export function isConflict(error) {
  return error?.status === 404 || error?.status === 409
}

export function getErrorText(error) {
  return i18n.t([`errors.${error.code}`, 'errors.internal_error'])
}
