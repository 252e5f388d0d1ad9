export { SupportAccountScreen as default } from '@/features/accounts/account-screen'
