export { SellerAccountScreen as default } from '@/features/accounts/account-screen'
