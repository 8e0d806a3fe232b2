import { io } from 'socket.io-client'
import { create } from 'zustand'
import { apiClient } from '@/src/api/client'
import { invalidateGroups, queryClient } from '@/src/api/queryClient'
import { reconnectAfterRefusal } from './socketRequests'

// Each event only says what to fetch again, so a missed one costs nothing after a reconnect.
const GROUPS_BY_EVENT = {
  'account:updated': ['account', 'profiles'],
  'notification:new': ['notifications'],
  'order:updated': ['orders', 'threadDetails'],
  'thread:closed': ['threads', 'threadDetails', 'orders'],
  'thread:updated': ['threads'],
}

export const useConnectionStore = create(() => ({ socket: null, isConnected: false }))

/** Opens the session's socket, which reconnects with backoff. Returns a function that closes it. */
export function openConnection(token) {
  const socket = io(apiClient.defaults.baseURL, {
    auth: { token },
    transports: ['websocket'],
    forceNew: true,
  })
  const stopReconnecting = reconnectAfterRefusal(socket)

  socket.on('connect', () => {
    useConnectionStore.setState({ isConnected: true })
    queryClient.invalidateQueries(undefined, { cancelRefetch: false })
  })
  socket.on('disconnect', (reason) => {
    useConnectionStore.setState({ isConnected: false })
    // The server closes the sockets of a revoked session. The refetch's 401 then signs out.
    if (reason === 'io server disconnect') invalidateGroups('account')
  })
  // Without a thread id, the event reports a lifted block, which reopens threads.
  socket.on('thread:updated', ({ threadId }) => threadId || invalidateGroups('threadDetails'))
  for (const [eventName, groups] of Object.entries(GROUPS_BY_EVENT)) {
    socket.on(eventName, () => invalidateGroups(...groups))
  }
  useConnectionStore.setState({ socket })

  return () => {
    stopReconnecting()
    socket.disconnect()
    useConnectionStore.setState({ socket: null, isConnected: false })
  }
}
