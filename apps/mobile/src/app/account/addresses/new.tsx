export { NewAddressScreen as default } from '@/features/accounts/address-screen'
