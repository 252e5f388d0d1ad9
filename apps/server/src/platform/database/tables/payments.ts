import type { Payment, ReturnTo } from '@printmarket/contract'
import type { Paise } from '@printmarket/domain'
import type { Reversal } from '../../../adapters/payment-provider.ts'

export type PaymentTables = {
  payments: Pick<Payment, 'id' | 'purpose' | 'amount' | 'status'> & {
    userId: string
    createdAt: Date
    expiresAt: Date
    providerRef: string | null
    pageRef: string | null
    pageUrl: string | null
    returnTo: ReturnTo | null
    checkAt: Date | null
  }
  captures: { ref: string; paymentId: string; amount: Paise; at: Date }
  reversals: Reversal & { at: Date }
}
