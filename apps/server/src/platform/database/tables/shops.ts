import type { DeliveryMethod, Point } from '@printmarket/domain'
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
    rating: number | null
    ratingCount: Generated<number>
    paused: Generated<boolean>
  }
}
