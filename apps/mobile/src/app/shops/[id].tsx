export { ShopScreen as default } from '@/features/catalogue/shop-screen'
