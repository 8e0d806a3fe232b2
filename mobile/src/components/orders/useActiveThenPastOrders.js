import { usePagedScreenQuery } from '@/src/hooks/useScreenQuery'

/** The active orders and then the past ones, as one infinite query. */
export function useActiveThenPastOrders(getQuery) {
  const active = usePagedScreenQuery(getQuery('active'))
  const past = usePagedScreenQuery(getQuery('past'))
  const pagingQuery = active.hasNextPage ? active : past
  const pastPages = active.hasNextPage ? [] : (past.data?.pages ?? [])
  // Without an active order, only the past ones can tell whether the list is empty.
  const isAwaitingPast = active.data?.pages[0].items.length === 0 && !past.data
  return {
    ...pagingQuery,
    data:
      active.data && !isAwaitingPast ? { pages: [...pastPages, ...active.data.pages] } : undefined,
    dataUpdatedAt: active.dataUpdatedAt,
    error: active.error ?? past.error,
    isFetching: active.isFetching || past.isFetching,
    isRefetchError: active.isRefetchError || past.isError,
    refetch: () => Promise.all([active.refetch(), past.refetch()]),
  }
}
