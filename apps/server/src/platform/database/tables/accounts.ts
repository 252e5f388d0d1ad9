import type { Language, Address, Role } from '@printmarket/contract'
import type { Generated, GeneratedAlways } from 'kysely'
import type { PushContent } from '../../../adapters/expo-push.ts'

export type AccountTables = {
  users: {
    id: string
    googleSub: string | null
    name: string
    phone: string
    gstin: string | null
    roles: Role[]
    suspended: Generated<boolean>
    createdAt: Date
  }
  sessions: { tokenHash: string; googleSub: string; expiresAt: Date }
  addresses: Address & { userId: string }
  deletions: {
    userId: string
    requestedAt: Date
    eraseAt: Date | null
    googleSubHash: string | null
    phone: string | null
  }
  pushTokens: { token: string; userId: string; language: Language; sessionHash: string | null }
  pushes: {
    id: GeneratedAlways<number>
    token: string
    content: PushContent | null
    ticketId: string | null
    attempts: Generated<number>
    dueAt: Date
  }
}
