import type { PayoutDetails, WalletEntry } from '@printmarket/contract'
import type { Paise } from '@printmarket/domain'
import type { GeneratedAlways } from 'kysely'

export type LedgerTables = {
  ledgerTransfers: {
    id: GeneratedAlways<number>
    reference: string
    kind: WalletEntry['kind'] | 'earning' | 'commission'
    orderId: string | null
    paymentId: string | null
    payoutId: string | null
    at: Date
  }
  ledgerEntries: { account: string; transferId: number; amount: Paise }
  wallets: { userId: string; balance: Paise }
  orderEarnings: { orderId: string; shopId: string; unpaid: Paise; payableAt: Date }
  monthlyEarnings: {
    shopId: string
    month: string
    earned: Paise
    paid: Paise
    firstTransferId: number
    lastTransferId: number
  }
  payouts: { id: string; userId: string; reference: string; amount: Paise; at: Date }
  payoutDetails: { shopId: string; details: PayoutDetails; changedAt: Date }
}
