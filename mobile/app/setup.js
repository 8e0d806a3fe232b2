export { SetupScreen as default } from '@/src/components/auth/SetupScreen'
