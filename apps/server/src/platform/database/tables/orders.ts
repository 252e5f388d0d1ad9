import type { Address, OrderItem } from '@printmarket/contract'
import type {
  Actor,
  DeliveryMethod,
  Options,
  OrderState,
  OrderStatus,
  Paise,
} from '@printmarket/domain'
import type { GeneratedAlways } from 'kysely'

export type OrderTables = {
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
}
