import { registerRootComponent } from 'expo'
import { nativeAdapters } from '@/src/adapters/nativeAdapters'
import { App } from '@/src/App'

const apiUrl = process.env.EXPO_PUBLIC_API_URL
if (!apiUrl) {
  throw new Error('EXPO_PUBLIC_API_URL must be set when the app is bundled')
}

function ProductionApp() {
  return <App apiUrl={apiUrl} adapters={nativeAdapters} />
}

registerRootComponent(ProductionApp)
