export { type CheckoutRow, lockCheckout, ordersOf, visibleTo } from './access.ts'
export {
  abandonCheckout,
  completeCheckout,
  markCheckoutUnpaid,
  type OrderDraft,
  recordCheckout,
} from './checkouts.ts'
export { orderEndpoints } from './routes.ts'
export { cancelUnansweredOrders } from './unanswered.ts'
export { summaryOf } from './views.ts'
