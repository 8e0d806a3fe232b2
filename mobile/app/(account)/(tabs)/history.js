export { ClientHistoryScreen as default } from '@/src/components/history/HistoryScreens'
