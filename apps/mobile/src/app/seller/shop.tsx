export { ShopSettingsScreen as default } from '@/features/shops/settings-screen'
