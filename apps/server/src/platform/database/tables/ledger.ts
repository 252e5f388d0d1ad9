import type { WalletEntry } from '@printmarket/contract'
import type { Paise } from '@printmarket/domain'
import type { GeneratedAlways } from 'kysely'

export type LedgerTables = {
  ledgerTransfers: {
    id: GeneratedAlways<number>
    reference: string
    kind: WalletEntry['kind'] | 'earning' | 'commission'
    orderId: string | null
    paymentId: string | null
    at: Date
  }
  ledgerEntries: { account: string; transferId: number; amount: Paise }
  wallets: { userId: string; balance: Paise }
}
