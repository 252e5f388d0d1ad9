import type { GeneratedAlways } from 'kysely'

export type AuditLogTables = {
  auditLog: {
    id: GeneratedAlways<number>
    actorId: string | null
    action:
      | 'cancel_order'
      | 'credit_wallet'
      | 'close_thread'
      | 'grant_support'
      | 'revoke_support'
      | 'record_payout'
      | 'settle_owed'
      | 'settle_reversal'
      | 'strike_review'
      | `${'suspend' | 'reinstate'}_${'shop' | 'account'}`
      | `${'add' | 'archive' | 'restore'}_${'category' | 'product'}`
    subjectId: string
    at: Date
  }
}
