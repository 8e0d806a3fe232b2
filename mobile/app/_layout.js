export { RootNavigator as default } from '@/src/components/shell/RootNavigator'
