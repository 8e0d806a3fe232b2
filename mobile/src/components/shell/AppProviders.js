import Ionicons from '@expo/vector-icons/Ionicons'
import NetInfo from '@react-native-community/netinfo'
import { focusManager, onlineManager, QueryClientProvider } from '@tanstack/react-query'
import { useFonts } from 'expo-font'
import * as SplashScreen from 'expo-splash-screen'
import { StatusBar } from 'expo-status-bar'
import { useEffect } from 'react'
import { AppState } from 'react-native'
import { GestureHandlerRootView } from 'react-native-gesture-handler'
import { KeyboardProvider } from 'react-native-keyboard-controller'
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context'
import { AdaptersContext } from '@/src/adapters/context'
import { configureApiClient } from '@/src/api/client'
import { queryClient } from '@/src/api/queryClient'
import { Toast } from '@/src/components/common/Toast'
import { fonts } from '@/src/config/theme'
import { endSession, restoreSession } from '@/src/session/lifecycle'
import { useSessionStore } from '@/src/stores/sessionStore'
import { CrashBoundary } from './CrashBoundary'

const FONT_FILES = {
  ...Ionicons.font,
  [fonts.regular]: require('@/assets/fonts/Pretendard-Regular.otf'),
  [fonts.semiBold]: require('@/assets/fonts/Pretendard-SemiBold.otf'),
  [fonts.extraBold]: require('@/assets/fonts/Pretendard-ExtraBold.otf'),
}

// NetInfo's own reachability test would call a third-party host.
NetInfo.configure({ reachabilityShouldRun: () => false })
onlineManager.setEventListener((setOnline) =>
  NetInfo.addEventListener(({ isConnected }) => setOnline(isConnected !== false)),
)

focusManager.setEventListener((setFocused) => {
  const subscription = AppState.addEventListener('change', (state) =>
    setFocused(state !== 'background'),
  )
  return () => subscription.remove()
})

/** Shows `children` once the fonts and the saved session have loaded behind the splash screen. */
export function AppProviders({ apiUrl, adapters, children }) {
  const [areFontsLoaded, fontError] = useFonts(FONT_FILES)
  const isRestored = useSessionStore((state) => state.isRestored)
  const isReady = isRestored && (areFontsLoaded || Boolean(fontError))

  useEffect(() => {
    configureApiClient({ apiUrl, onUnauthenticated: () => endSession(adapters) })
    restoreSession(adapters)
  }, [apiUrl, adapters])

  useEffect(() => {
    if (isReady) SplashScreen.hideAsync()
  }, [isReady])

  if (!isReady) return null
  return (
    <AdaptersContext value={adapters}>
      <QueryClientProvider client={queryClient}>
        <GestureHandlerRootView>
          <SafeAreaProvider initialMetrics={initialWindowMetrics}>
            <KeyboardProvider>
              <StatusBar style="light" />
              <CrashBoundary>{children}</CrashBoundary>
              <Toast />
            </KeyboardProvider>
          </SafeAreaProvider>
        </GestureHandlerRootView>
      </QueryClientProvider>
    </AdaptersContext>
  )
}
