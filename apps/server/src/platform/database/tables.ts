import type {
  Address,
  ArtworkCard,
  DesignJob,
  DesignPicture,
  Message,
  OrderItem,
  Payment,
  Role,
  Thread,
  WalletEntry,
} from '@printmarket/contract'
import type {
  Actor,
  Category,
  DeliveryMethod,
  Options,
  OrderState,
  OrderStatus,
  PaidPlan,
  Paise,
  Point,
  PriceList,
  Product,
  Subscription,
} from '@printmarket/domain'
import type { Design } from '@printmarket/print'
import type { Generated, GeneratedAlways, Selectable } from 'kysely'
import type { PushContent } from '../../adapters/expo-push.ts'

/** The tables that `migrations/` makes, with their names in camel case. */
export type Tables = {
  meta: { key: string; value: string }
  idempotencyKeys: {
    userId: string
    route: string
    key: string
    bodyHash: string
    result: object | null
    createdAt: Date
  }

  users: {
    id: string
    googleSub: string | null
    name: string
    phone: string
    roles: Role[]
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
  pushTokens: { token: string; userId: string; sessionHash: string | null }
  pushes: {
    id: GeneratedAlways<number>
    token: string
    content: PushContent | null
    ticketId: string | null
    attempts: Generated<number>
    dueAt: Date
  }

  categories: Category & { sort: number }
  products: Product & { sort: number }
  shops: Point & {
    id: string
    userId: string
    shopName: string
    radiusKm: number
    deliveryMethods: DeliveryMethod[]
    acceptsOffline: boolean
    locality: Generated<string>
    city: Generated<string>
    rating: number | null
    ratingCount: Generated<number>
    paused: Generated<boolean>
  }
  listings: PriceList & {
    id: string
    shopId: string
    productId: string
    turnaroundDays: number
    active: boolean
    deleted: Generated<boolean>
  }
  offers: {
    shopId: string
    scope: string
    band: number
    lng: number
    x: number
    y: number
    z: number
    minCos: number
    rank: number
    listingId: string | null
    fromPrice: Paise | null
    fromQty: number | null
    turnaroundDays: number | null
  }

  files: { id: string; ownerId: string; mediaType: string; bytes: number }
  artworks: ArtworkCard & {
    userId: string
    fileId: string | null
    thumbnailId: string
    previewId: string
    inLibrary: boolean
    backThumbnailId: string | null
    backPreviewId: string | null
    /** All that a design is drawn from. */
    recipe: { design: Design; picture: DesignPicture | null; leftOut: string[] } | null
    productId: string | null
    needsName: Generated<boolean>
    prompt: Generated<string>
    parentId: string | null
    createdAt: Date
  }

  cartItems: {
    id: string
    userId: string
    listingId: string
    productId: string
    options: Options
    qty: number
    artworkId: string | null
    backArtworkId: string | null
    notes: string
  }
  payments: Pick<Payment, 'id' | 'purpose' | 'amount' | 'status'> & {
    userId: string
    providerRef: string | null
    createdAt: Date
  }
  checkouts: {
    id: string
    customerId: string
    paymentId: string | null
    status: 'open' | 'completed' | 'abandoned'
    expiresAt: Date
  }
  orders: OrderState & {
    id: string
    serial: GeneratedAlways<number>
    number: GeneratedAlways<string>
    checkoutId: string
    customerId: string
    shopId: string
    shopSees: boolean
    expiresAt: Date | null
    trackingRef: string | null
    shopName: string
    customerName: string
    customerPhone: string
    address: Omit<Address, 'id'>
    deliveryMethod: DeliveryMethod
    items: OrderItem[]
    subtotal: Paise
    deliveryFee: Paise
    total: Paise
    createdAt: Date
  }
  orderEvents: {
    id: GeneratedAlways<number>
    orderId: string
    status: OrderStatus
    actor: Actor
    byUserId: string | null
    note: string
    at: Date
  }
  orderArtworks: { artworkId: string; orderId: string }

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

  subscriptions: Subscription & { userId: string }
  designJobs: Pick<DesignJob, 'id' | 'action' | 'prompt' | 'productId' | 'status' | 'failure'> & {
    userId: string
    credits: number
    periodEnd: Date
    artworkIds: Generated<string[]>
    createdAt: Date
  }
  planPurchases: { paymentId: string; plan: PaidPlan; periodEnd: Date }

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
  auditLog: {
    id: GeneratedAlways<number>
    actorId: string | null
    action: 'cancel_order' | 'credit_wallet' | 'close_thread' | 'grant_support' | 'revoke_support'
    subjectId: string
    at: Date
  }
}

export type Row<Table extends keyof Tables> = Selectable<Tables[Table]>
