export { SellerOrdersScreen as default } from '@/features/orders/orders-screens'
