export { gatewayOf, pageOf } from './gateway.ts'
export { recordCapture, recordOutcome } from './outcomes.ts'
export {
  findPayment,
  openPayment,
  PAY_WITHIN_MS,
  paymentNamed,
  type PaymentRow,
  providerOf,
} from './payments.ts'
export {
  awaitsMoney,
  CHECK_PAYMENTS,
  claimCheck,
  closePayment,
  closePaymentsOf,
  stopCheckingIfOver,
} from './watch.ts'
export { recordReversal } from './reversals.ts'
export { refuseOtherKeys } from './test-keys.ts'
