import { QueryClient } from '@tanstack/react-query'
import { isRefusal } from './errors'

export const CACHE_LIFETIME_MS = 7 * 24 * 60 * 60 * 1000

export const queryClient = new QueryClient({
  defaultOptions: {
    queries: {
      staleTime: 5_000,
      gcTime: CACHE_LIFETIME_MS,
      // After a timeout the user has waited long enough, and is offered the retry instead.
      retry: (failureCount, error) =>
        failureCount < 1 && !isRefusal(error) && error.code !== 'timeout',
    },
    // A write must fail while offline. Sending it later could accept an order unexpectedly.
    mutations: { networkMode: 'always' },
  },
})

/** Refetches the visible queries of `groups`, and marks their other queries stale. */
export function invalidateGroups(...groups) {
  return queryClient.invalidateQueries({
    predicate: ({ queryKey }) => groups.includes(queryKey[0]),
  })
}

/** Drops everything except the sign-in screen's own data, which belongs to no account. */
export function removeAccountData() {
  queryClient.removeQueries({ predicate: ({ queryKey }) => queryKey[0] !== 'auth' })
}
