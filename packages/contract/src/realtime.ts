import type { OrderStatus } from '@printmarket/domain'
import { z } from 'zod'
import type { Message } from './features/chat.ts'
import { API_PREFIX } from './route.ts'

export const REALTIME_PATH = `${API_PREFIX}/realtime`

/** The first frame must be `auth`. A client joins nothing: it hears whatever concerns its account. */
export const clientFrame = z.discriminatedUnion('type', [
  z.object({ type: z.literal('auth'), token: z.string().min(1) }),
  z.object({ type: z.literal('ping') }),
])

/** Something changed. The database is the truth, so after any gap a client reads again. */
export type LiveEvent =
  | ({ type: 'message' } & Message)
  | { type: 'read'; threadId: string; messageId: string; seq: number; userId: string }
  | { type: 'thread_closed'; threadId: string }
  /** Also sent when an order first becomes visible. `sellerId` is its shop. */
  | { type: 'order_status'; orderId: string; status: OrderStatus; sellerId: string }
  /** Its payment, proofs or tracking reference changed, and its status did not. */
  | { type: 'order_updated'; orderId: string }
  | { type: 'quote_withdrawn'; quoteId: string }
  | { type: 'wallet' }
  /** For a shop: support has charged its earnings, or it has been paid. */
  | { type: 'earnings' }
  /** For agents: an order that a support thread links has changed, or its money or its chat has. */
  | { type: 'case_updated'; orderId: string }

export type ServerFrame =
  | LiveEvent
  | { type: 'ready' }
  | { type: 'pong' }
  | { type: 'error'; code: string; message: string }

/** After `signedOut` a client must not reconnect with that token. After any other close it should. */
export const closeCodes = { badFrame: 4400, signedOut: 4401, reconnect: 1012 } as const
