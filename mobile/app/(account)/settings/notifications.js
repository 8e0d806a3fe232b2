export { NotificationSettingsScreen as default } from '@/src/components/settings/NotificationSettingsScreen'
