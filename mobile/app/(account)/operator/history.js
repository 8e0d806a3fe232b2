export { OperatorHistoryScreen as default } from '@/src/components/history/HistoryScreens'
