export { BoardHistoryScreen as default } from '@/sessions/history/HistoryScreens'
