/** @import { Query, Schema } from './queryOptions' */
import { request } from './client'
import { queryClient } from './queryClient'
import { defineQuery } from './queryOptions'

/** @type {Query<'Account'>} */
export const accountQuery = defineQuery('account', '/me')

/** @param {Schema<'Account'>} account */
export function setCachedAccount(account) {
  queryClient.setQueryData(accountQuery.queryKey, account)
}

/** @param {Schema<'AccountUpdate'>} changes */
export async function updateAccount(changes) {
  const account = await request('PATCH', '/me', { data: changes })
  await queryClient.cancelQueries(accountQuery)
  setCachedAccount(account)
}

export function deleteAccount() {
  return request('DELETE', '/me')
}
