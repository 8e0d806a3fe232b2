import { useEffect, useState } from 'react'
import { getServerNow } from '@/src/utils/serverClock'

/** The server's time. The calling component renders again every `intervalMs`, so keep it small. */
export function useServerNow(intervalMs) {
  const [now, setNow] = useState(getServerNow)
  useEffect(() => {
    const timer = setInterval(() => setNow(getServerNow()), intervalMs)
    return () => clearInterval(timer)
  }, [intervalMs])
  return now
}
