import type { DeliveryMethod, OpeningHours, Point, SheetName } from '@printmarket/domain'
import type { Generated } from 'kysely'

export type ShopTables = {
  shops: Point & {
    id: string
    userId: string
    shopName: string
    radiusKm: number
    deliveryMethods: DeliveryMethod[]
    acceptsOffline: boolean
    locality: Generated<string>
    city: Generated<string>
    address: Generated<string>
    hours: Generated<OpeningHours>
    shopPhone: string | null
    upiId: string | null
    gstin: string | null
    sheetSize: Generated<SheetName>
    isPublic: Generated<boolean>
    rating: number | null
    ratingStars: Generated<number>
    ratingCount: Generated<number>
    paused: Generated<boolean>
    suspended: Generated<boolean>
  }
  reviews: {
    id: string
    orderId: string
    shopId: string
    customerId: string
    rating: number
    text: string
    at: Date
  }
}
