export { refundCredits, spendCredits } from './credits.ts'
export { startPaidPlan } from './purchase.ts'
export { subscriptionEndpoints } from './routes.ts'
export { renewSubscriptions, stopRenewal, subscriptionData } from './subscription.ts'
