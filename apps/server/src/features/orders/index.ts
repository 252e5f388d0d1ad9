export {
  actorOf,
  type CheckoutRow,
  findOrder,
  lockCheckout,
  lockOrder,
  type OrderRow,
  ordersOf,
  visibleTo,
} from './access.ts'
export {
  abandonCheckout,
  completeCheckout,
  markCheckoutUnpaid,
  type OrderDraft,
  recordCheckout,
} from './checkouts.ts'
export { orderEndpoints } from './routes.ts'
export { cancelUnansweredOrders } from './unanswered.ts'
export { detailOf, summaryOf } from './views.ts'
export { activeOrderNumbers, dueFromShops, orderData } from './personal-data.ts'
