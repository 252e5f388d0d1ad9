import type { IncomingHttpHeaders } from 'node:http'
import type { Payment } from '@printmarket/contract'
import type { Paise } from '@printmarket/domain'

/** Money that a provider has taken. `ref` is its own name for it, the same in every report. */
export type Capture = { outcome: 'succeeded'; ref: string; amount: Paise }

/** How one attempt to pay ended. A payment can have many. */
export type Report = Capture | { outcome: 'failed' }

/** Money of a capture that is going back to its payer, outside the app. It is `open` until it is `taken` or `kept`. */
export type Reversal = {
  kind: 'refund' | 'dispute'
  ref: string
  captureRef: string
  amount: Paise
  status: 'open' | 'taken' | 'kept'
}

export type PaymentRequest = Pick<Payment, 'id' | 'amount' | 'purpose'> & {
  now: Date
  expiresAt: Date
  /** Where the provider's page sends the payer afterwards. */
  returnUrl: string
}

/** `pageRef` is null if the provider's answer to `createPayment` never came. */
export type KnownPayment = Pick<Payment, 'id' | 'amount'> & { pageRef: string | null }

export type Webhook = { body: Buffer; headers: IncomingHttpHeaders }

/** A provider that takes real money, on a page of its own. While it is down, it refuses with `try_again`. */
export type Gateway = {
  kind: 'gateway'
  /** False under the gateway's test keys, with which anybody can pay for nothing. */
  isLive: boolean
  minimum: Paise
  /** The same payment id always gives the same page. */
  createPayment(request: PaymentRequest): Promise<{ pageRef: string; pageUrl: string }>
  confirm(payment: KnownPayment): Promise<Report[]>
  /** Closes the page, and then reports as `confirm` does: the payer may have been quicker. */
  cancel(payment: KnownPayment): Promise<Report[]>
  /** Refuses one that the gateway did not sign. Null for one that reports no attempt and no reversal. */
  readWebhook(webhook: Webhook): Promise<{ paymentId: string; report: Report } | Reversal | null>
  /** Whether the gateway signed this query, on sending the payer of this payment back. */
  signedReturn(paymentId: string, query: Record<string, unknown>): boolean
}

export type Simulator = {
  kind: 'simulator'
  minimum: Paise
  /** `claimed` is what the client says happened, which only a simulator may believe. */
  confirm(payment: KnownPayment, claimed?: Report['outcome']): Promise<Report[]>
}

/** Whatever takes money from outside. It is never called under a database lock. */
export type PaymentProvider = Gateway | Simulator
