export {
  askProvider,
  findPayment,
  openPayment,
  type PaymentRow,
  recordOutcome,
} from './payments.ts'
