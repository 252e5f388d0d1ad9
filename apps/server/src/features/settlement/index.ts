export { audit } from './audit.ts'
export { checkPayments } from './check-payments.ts'
export { expireCheckouts } from './expire-checkouts.ts'
export { settlementEndpoints } from './routes.ts'
