export { ShareShopScreen as default } from '@/features/shops/share-screen'
