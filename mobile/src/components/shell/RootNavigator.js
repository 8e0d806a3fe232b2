import { useQuery } from '@tanstack/react-query'
import { router, Stack } from 'expo-router'
import { useEffect } from 'react'
import { accountQuery } from '@/src/api/account'
import { FallbackScreen } from '@/src/components/common/QueryFallback'
import { i18n } from '@/src/config/i18n'
import { useRealtimeConnection } from '@/src/hooks/useRealtimeConnection'
import { usePushNotifications } from '@/src/notifications/usePushNotifications'
import { useSessionStore } from '@/src/stores/sessionStore'
import { BrandHeader } from './BrandHeader'
import { CrashBoundary } from './CrashBoundary'

const STACK_OPTIONS = { headerShown: false }

/** Chooses between sign-in, first-time setup and the app itself. */
export function RootNavigator() {
  const isSignedIn = useSessionStore((state) => state.session !== null)
  const query = useQuery({ ...accountQuery, enabled: isSignedIn })
  const account = isSignedIn ? query.data : undefined
  const isSetUp = Boolean(account?.displayName)
  const accountLocale = isSetUp ? account.locale : undefined

  useEffect(() => {
    if (accountLocale) i18n.changeLanguage(accountLocale)
  }, [accountLocale])

  if (isSignedIn && !account) return <FallbackScreen header={<BrandHeader />} query={query} />
  return (
    <Stack screenOptions={STACK_OPTIONS}>
      <Stack.Protected guard={isSetUp}>
        <Stack.Screen name="(account)" />
      </Stack.Protected>
      <Stack.Protected guard={isSignedIn && !isSetUp}>
        <Stack.Screen name="setup" />
      </Stack.Protected>
      <Stack.Protected guard={!isSignedIn}>
        <Stack.Screen name="sign-in/index" />
        <Stack.Screen name="sign-in/code" />
      </Stack.Protected>
    </Stack>
  )
}

function renderInCrashBoundary({ children }) {
  return <CrashBoundary onRestart={() => router.dismissTo('/')}>{children}</CrashBoundary>
}

/** The screens of a signed-in account, and the services that run for as long as it is. */
export function AccountNavigator() {
  useRealtimeConnection()
  usePushNotifications()
  return <Stack screenOptions={STACK_OPTIONS} screenLayout={renderInCrashBoundary} />
}
