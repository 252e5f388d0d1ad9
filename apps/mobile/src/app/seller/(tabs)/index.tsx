export { DashboardScreen as default } from '@/features/shops/dashboard-screen'
