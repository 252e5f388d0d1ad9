export { AddressScreen as default } from '@/features/accounts/address-screen'
