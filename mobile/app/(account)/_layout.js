export { AccountNavigator as default } from '@/src/components/shell/RootNavigator'

// A link or a push that opens a screen directly still has the tabs to go back to.
export const unstable_settings = { anchor: '(tabs)' }
