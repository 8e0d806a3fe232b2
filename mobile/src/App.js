import { ExpoRoot } from 'expo-router'
import * as SplashScreen from 'expo-splash-screen'
import { AppProviders } from '@/src/components/shell/AppProviders'

SplashScreen.preventAutoHideAsync()

const routes = require.context('../app')

/**
 * The whole app. Each entry point passes the server's address and its own adapters.
 *
 * @param {{
 *   apiUrl: string,
 *   adapters: import('@/src/adapters/context').Adapters,
 *   children?: import('react').ReactNode,
 * }} props `children` is drawn over the screens.
 */
export function App({ apiUrl, adapters, children }) {
  return (
    <AppProviders apiUrl={apiUrl} adapters={adapters}>
      <ExpoRoot context={routes} />
      {children}
    </AppProviders>
  )
}
