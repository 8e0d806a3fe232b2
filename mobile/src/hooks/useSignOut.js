import { useAdapters } from '@/src/adapters/context'
import { revokeSession } from '@/src/api/auth'
import { endSession } from '@/src/session/lifecycle'
import { useAction } from './useAction'

/** Signing out needs the server, or the device would keep receiving the account's pushes. */
export function useSignOut() {
  const adapters = useAdapters()
  return useAction(async () => {
    await revokeSession()
    await endSession(adapters)
  })
}
