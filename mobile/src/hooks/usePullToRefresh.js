import { useState } from 'react'
import { useIsOnline } from './useIsOnline'

/** RefreshControl props that spin for the user's pull only, not for a background refresh. */
export function usePullToRefresh(refetch) {
  const isOnline = useIsOnline()
  const [isRefreshing, setIsRefreshing] = useState(false)

  async function refresh() {
    setIsRefreshing(true)
    await refetch()
    setIsRefreshing(false)
  }

  // Offline, the refetch waits for a connection, and the spinner must not wait with it.
  return { refreshing: isRefreshing && isOnline, onRefresh: refresh }
}
