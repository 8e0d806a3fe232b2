import { focusManager } from '@tanstack/react-query'
import { useEffect, useState } from 'react'
import { getServerNow, subscribeToClockJumps } from '@/src/utils/serverClock'

/** The server's time. The calling component renders again every `intervalMs`, so keep it small. */
export function useServerNow(intervalMs) {
  const [now, setNow] = useState(getServerNow)
  useEffect(() => {
    const refresh = () => setNow(getServerNow())
    const timer = setInterval(refresh, intervalMs)
    // Timers stand still while the app is in the background.
    const unsubscribeFromFocus = focusManager.subscribe(refresh)
    const unsubscribeFromJumps = subscribeToClockJumps(refresh)
    return () => {
      clearInterval(timer)
      unsubscribeFromFocus()
      unsubscribeFromJumps()
    }
  }, [intervalMs])
  return now
}
