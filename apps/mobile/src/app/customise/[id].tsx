export { CustomiseScreen as default } from '@/features/cart/customise-screen'
