import type { Payment, ReturnTo } from '@printmarket/contract'
import type { Paise } from '@printmarket/domain'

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
}
