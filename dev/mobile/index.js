import '@expo/metro-runtime'
import { App } from '@/src/App'
import { registerRootComponent } from 'expo'
import Constants from 'expo-constants'
import { Platform } from 'react-native'
import { fakeBilling } from './src/fakeBilling'
import { DevelopmentOverlay } from './src/overlay/DevelopmentOverlay'

// A phone keeps its native adapters. The browser preview fakes what a browser lacks, and must not
// load the native modules, so each set is required only where it is used.
const platformAdapters =
  Platform.OS === 'web'
    ? require('./src/browser/browserAdapters').browserAdapters
    : require('@/src/adapters/nativeAdapters').nativeAdapters
const adapters = { ...platformAdapters, billing: fakeBilling }

// By default the server runs on the machine that serves this bundle.
const host = Constants.expoConfig.hostUri?.split(':')[0] ?? '127.0.0.1'
const apiUrl =
  process.env.EXPO_PUBLIC_API_URL ?? `http://${host}:${process.env.EXPO_PUBLIC_API_PORT}`

function DevelopmentApp() {
  return (
    <App apiUrl={apiUrl} adapters={adapters}>
      <DevelopmentOverlay />
    </App>
  )
}

registerRootComponent(DevelopmentApp)
