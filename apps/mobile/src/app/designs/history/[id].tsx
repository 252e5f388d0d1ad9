export { HistoryScreen as default } from '@/features/designs/history-screen'
