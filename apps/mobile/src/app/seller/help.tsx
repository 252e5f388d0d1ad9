export { SellerHelpScreen as default } from '@/features/support/help-screen'
