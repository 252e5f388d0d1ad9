export { CustomerAccountScreen as default } from '@/features/accounts/account-screen'
