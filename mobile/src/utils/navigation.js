import { router } from 'expo-router'

/** Goes back, or home when a link or a push opened this screen first. */
export function goBack() {
  if (router.canGoBack()) router.back()
  else router.replace('/')
}
