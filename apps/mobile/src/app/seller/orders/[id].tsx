export { SellerOrderScreen as default } from '@/features/orders/orders-screens'
