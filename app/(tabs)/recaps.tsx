export { RecapsScreen as default } from '@/sessions/history/HistoryScreens'
