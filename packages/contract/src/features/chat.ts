import { limits } from '@printmarket/domain'
import { z } from 'zod'
import { freeText, id, instant, queryNumber, requiredText } from '../fields.ts'
import { pageOf, pageQuery } from '../paging.ts'
import type { Route } from '../route.ts'
import { because } from '../words/index.ts'
import { orderSummary } from './orders.ts'
import { quoteInput } from './quotes.ts'

/** The `opener` is the customer of a seller thread, or whoever asked for support. */
const side = z.enum(['opener', 'responder'])
export type Side = z.infer<typeof side>

export const message = z.object({
  id,
  threadId: id,
  /** Rises by one with each message of a thread, from 1. */
  seq: z.int(),
  clientId: z.string(),
  senderId: id,
  side,
  /** Empty, with no image or quote, once its sender's account has been erased. */
  text: z.string(),
  /** From the server's root. Needs the bearer header. */
  imageUrl: z.string().nullable(),
  imageAspect: z.number().nullable(),
  quoteId: id.nullable(),
  at: instant,
})
export type Message = z.input<typeof message>

export const thread = z.object({
  id,
  type: z.enum(['seller', 'support']),
  status: z.enum(['open', 'closed']),
  /** The caller's. Null for an agent reading a customer's chat with a shop. */
  side: side.nullable(),
  openerName: z.string(),
  shop: z.object({ id, shopName: z.string() }).nullable(),
  order: orderSummary
    .pick({
      id: true,
      number: true,
      status: true,
      paymentMethod: true,
      paymentStatus: true,
      deliveryMethod: true,
      items: true,
      total: true,
    })
    .nullable(),
  lastMessage: message.nullable(),
  unread: z.int(),
  /** The other side has read every message up to this number. */
  readByOtherSeq: z.int(),
})
export type Thread = z.input<typeof thread>

export const messageInput = z
  .object({
    clientId: z.uuid(),
    text: freeText(limits.messageLength).default(''),
    imageId: id.optional(),
    /** From a shop to its customer. */
    quote: quoteInput.optional(),
  })
  .refine(({ text, imageId, quote }) => Boolean(text || imageId || quote), {
    ...because('required'),
    path: ['text'],
  })

export const threadInput = z.object({
  type: thread.shape.type,
  orderId: id.optional(),
  sellerId: id.optional(),
})

const seq = z
  .int()
  .min(0)
  .max(2 ** 31 - 1)

const messageQuery = pageQuery.extend({
  afterSeq: queryNumber.pipe(seq).optional(),
  /** `newest` pages back from the end of the thread. */
  first: z.enum(['oldest', 'newest']).default('oldest'),
})
export type MessageQuery = z.output<typeof messageQuery>

export const reportInput = z.object({
  clientId: z.uuid(),
  kind: z.enum(['shop', 'message', 'design']),
  targetId: id,
  reason: requiredText(500),
})

export const chatRoutes = {
  openThread: {
    method: 'POST',
    path: '/threads',
    summary: 'Open a chat with a shop or with support, or find the one that exists',
    access: 'account',
    body: threadInput,
    reply: thread,
  },
  listThreads: {
    method: 'GET',
    path: '/threads',
    summary: 'List one’s conversations, latest first',
    access: 'account',
    query: pageQuery.extend({ as: z.enum(['customer', 'seller']).optional() }),
    reply: pageOf(thread),
  },
  countUnread: {
    method: 'GET',
    path: '/unread',
    summary: 'Count the conversations with unread messages in each of one’s lists',
    access: 'account',
    reply: z.object({ customer: z.int(), seller: z.int() }),
  },
  getThread: {
    method: 'GET',
    path: '/threads/:id',
    summary: 'Read a conversation’s heading',
    access: 'account',
    reply: thread,
  },
  listMessages: {
    method: 'GET',
    path: '/threads/:id/messages',
    summary: 'List messages, oldest first unless asked otherwise',
    access: 'account',
    query: messageQuery,
    reply: pageOf(message),
  },
  sendMessage: {
    method: 'POST',
    path: '/threads/:id/messages',
    summary: 'Send a message. The same clientId never posts twice.',
    access: 'account',
    body: messageInput,
    reply: message,
  },
  markRead: {
    method: 'POST',
    path: '/threads/:id/read',
    summary: 'Mark messages read, up to a number',
    access: 'account',
    body: z.object({ seq }),
  },
  uploadChatImage: {
    method: 'POST',
    path: '/chat-images',
    summary: 'Upload a PNG or JPG of up to 5 MB, to send in a message',
    access: 'account',
    upload: limits.chatImageBytes,
    reply: z.object({ id }),
  },
  report: {
    method: 'POST',
    path: '/reports',
    summary: 'Report a shop, a message or a design, in one’s support thread',
    access: 'account',
    body: reportInput,
    reply: z.object({ threadId: id }),
  },
} as const satisfies Record<string, Route>
