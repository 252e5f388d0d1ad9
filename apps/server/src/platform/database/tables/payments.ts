import type { Payment } from '@printmarket/contract'

export type PaymentTables = {
  payments: Pick<Payment, 'id' | 'purpose' | 'amount' | 'status'> & {
    userId: string
    providerRef: string | null
    createdAt: Date
  }
}
