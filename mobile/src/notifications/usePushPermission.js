import { useQuery } from '@tanstack/react-query'
import { useAdapters } from '@/src/adapters/context'
import { queryClient } from '@/src/api/queryClient'

const PERMISSION_KEY = ['pushPermission']

export function setPushPermission(permission) {
  queryClient.setQueryData(PERMISSION_KEY, permission)
}

/** The system's permission, read again on each return to the app, and a way to obtain it. */
export function usePushPermission() {
  const { push, openSystemSettings } = useAdapters()
  const { data: permission } = useQuery({
    queryKey: PERMISSION_KEY,
    queryFn: () => push.getPermission(),
    networkMode: 'always',
    refetchOnWindowFocus: 'always',
    meta: { shouldPersist: () => false },
  })

  async function enablePush() {
    if (permission === 'denied') openSystemSettings()
    else setPushPermission(await push.requestPermission())
  }

  return { permission, enablePush }
}
