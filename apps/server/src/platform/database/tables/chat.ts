import type { Message, Thread } from '@printmarket/contract'
import type { Paise } from '@printmarket/domain'
import type { Generated } from 'kysely'

export type ChatTables = {
  threads: Pick<Thread, 'id' | 'type' | 'status'> & {
    openerId: string
    shopId: string | null
    orderId: string | null
    lastSeq: Generated<number>
    openerReadSeq: Generated<number>
    responderReadSeq: Generated<number>
    openedAt: Date
    lastMessageAt: Date
  }
  chatImages: { id: string; thumbnailId: string; ownerId: string; aspect: number }
  messages: Omit<Message, 'imageUrl' | 'imageAspect' | 'at'> & { imageId: string | null; at: Date }
  reports: {
    threadId: string
    kind: 'shop' | 'message' | 'design'
    targetId: string
    targetThreadId: string | null
  }
  supportCredits: {
    id: string
    threadId: string
    agentId: string
    amount: Paise
    chargedToShop: boolean
    reason: string
    at: Date
  }
}
