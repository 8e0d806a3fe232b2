export { NotificationsScreen as default } from '@/src/components/notifications/NotificationsScreen'
