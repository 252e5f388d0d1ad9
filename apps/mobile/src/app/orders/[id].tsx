export { CustomerOrderScreen as default } from '@/features/orders/orders-screens'
