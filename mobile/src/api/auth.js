/** @import { Query, Schema } from './queryOptions' */
import { request } from './client'
import { defineQuery } from './queryOptions'

/** @type {Query<'SignInMethods'>} */
export const signInMethodsQuery = defineQuery('auth', '/auth/methods')

/** @type {(body: Schema<'CodeRequest'>) => Promise<Schema<'CodeChallenge'>>} */
export function requestCode(body) {
  return request('POST', '/auth/codes', { data: body })
}

/** @type {(body: Schema<'SignInRequest'>) => Promise<Schema<'SignInResult'>>} */
export function createSession(body) {
  return request('POST', '/auth/sessions', { data: body })
}

export function revokeSession() {
  return request('DELETE', '/auth/sessions/current')
}
