import type { Address, ItemOutline, OrderItem, Proof } from '@printmarket/contract'
import type { Actor, MovableOrder, OrderStatus, Paise } from '@printmarket/domain'
import type { Generated, GeneratedAlways } from 'kysely'

export type OrderTables = {
  checkouts: {
    id: string
    customerId: string
    paymentId: string | null
    status: 'open' | 'completed' | 'abandoned'
    expiresAt: Date
  }
  orders: MovableOrder & {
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
    address: Omit<Address, 'id'> | null
    items: OrderItem[]
    outline: GeneratedAlways<ItemOutline[]>
    subtotal: Paise
    deliveryFee: Paise
    total: Paise
    dueAt: Date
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
  orderArtworks: { artworkId: string; orderId: string; isProof: Generated<boolean> }
  proofs: Omit<Proof, 'sides' | 'changes' | 'sentAt' | 'answeredAt'> & {
    orderId: string
    thumbnailId: string
    previewId: string
    backThumbnailId: string | null
    backPreviewId: string | null
    changes: Generated<string>
    sentAt: Date
    answeredAt: Date | null
  }
  quotes: {
    id: string
    shopId: string
    customerId: string
    description: string
    qty: number
    total: Paise
    readyBy: Date
    expiresAt: Date
    withdrawn: Generated<boolean>
    orderId: string | null
  }
  cartItems: {
    id: string
    userId: string
    shopId: string
    listingId: string | null
    quoteId: string | null
    job: Pick<
      OrderItem,
      | 'productId'
      | 'options'
      | 'qty'
      | 'size'
      | 'artwork'
      | 'backArtwork'
      | 'proof'
      | 'repeatOf'
      | 'notes'
    > & {
      firstSerial: number | null
      /** The piece that its files were checked against, if it has any. */
      fittedTo: OrderItem['piece']
    }
    artworkId: string | null
    backArtworkId: string | null
  }
}
