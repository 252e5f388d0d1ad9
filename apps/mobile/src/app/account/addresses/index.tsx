export { AddressesScreen as default } from '@/features/accounts/addresses-screen'
