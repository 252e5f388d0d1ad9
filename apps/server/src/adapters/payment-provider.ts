import type { Payment } from '@printmarket/contract'
import type { Paise } from '@printmarket/domain'

export type PaymentOutcome = Payment['status']

/** Whatever takes money from outside. It is never called under a database lock. */
export type PaymentProvider = {
  /** Gives the provider's own reference. The same payment id always gives the same one. */
  createPayment(amount: Paise, purpose: Payment['purpose'], paymentId: string): Promise<string>
  /** `claimed` is what the client says happened, which only a simulator may believe. */
  confirm(providerRef: string, claimed: PaymentOutcome | undefined): Promise<PaymentOutcome>
}
