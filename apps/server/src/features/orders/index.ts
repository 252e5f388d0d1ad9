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
export { announceUpdate, pushAbout } from './announce.ts'
export { linkFiles, recordProofs } from './order-files.ts'
export { findOrdered } from './repeat.ts'
export { orderEndpoints } from './routes.ts'
export { cancelUnansweredOrders } from './unanswered.ts'
export { detailOf, proofsOf, summaryOf } from './views.ts'
export { activeOrderNumbers, dueFromShops, orderData } from './personal-data.ts'
export { cancelForOperator } from './cancel-for-operator.ts'
export { tellSupport } from './tell-support.ts'
