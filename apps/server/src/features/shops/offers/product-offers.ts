import type { Near, ProductOffer } from '@printmarket/contract'
import type { Product } from '@printmarket/domain'
import { sql } from 'kysely'
import { type Db, texts } from '../../../platform/database/index.ts'
import { productCard } from '../../catalogue/index.ts'
import { cheapestNear, offersNear } from './offers-near.ts'

type Found = { productId: string; fromPrice: number; fromQty: number } & NonNullable<
  ProductOffer['nearest']
>

/** Each product with its lowest price among the shops in reach, and the nearest of them. */
export async function withOffers(db: Db, products: Product[], near: Near): Promise<ProductOffer[]> {
  const scope = sql<string>`'product:' || product_id`
  const { rows } = await sql<Found>`
    select product_id, cheapest.*, distance_m, id, shop_name, lat, lng, rating
    from unnest(${texts(products.map((product) => product.id))}) as product_id,
    lateral ${cheapestNear(scope, near)} as cheapest,
    lateral ${offersNear(scope, near, { limit: 1 })} as nearest
    join shops on shops.id = nearest.shop_id
  `.execute(db)

  return products.map((product) => {
    const found = rows.find((row) => row.productId === product.id)
    if (!found) return { ...productCard(product), fromPrice: null, fromQty: null, nearest: null }
    const { productId: _, fromPrice, fromQty, ...nearest } = found
    return { ...productCard(product), fromPrice, fromQty, nearest }
  })
}
