export { CustomerOrdersScreen as default } from '@/features/orders/orders-screens'
