import { useEffect } from 'react'
import { openConnection } from '@/src/realtime/connection'
import { useSessionStore } from '@/src/stores/sessionStore'
import { useIsForeground } from './useIsForeground'
import { useIsOnline } from './useIsOnline'

/** Holds the socket open in the foreground. Closing it in the background lets chat pushes through. */
export function useRealtimeConnection() {
  const token = useSessionStore((state) => state.session?.token)
  const isForeground = useIsForeground()
  const isOnline = useIsOnline()

  useEffect(() => {
    if (token && isForeground && isOnline) return openConnection(token)
  }, [token, isForeground, isOnline])
}
