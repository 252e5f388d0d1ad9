import type { CartGroup } from '@printmarket/contract'
import { deliveryFee, sum, weightG } from '@printmarket/domain'
import type { Context } from '../../context.ts'
import type { Caller } from '../../platform/caller.ts'
import { anyOf, type Db, type Trx } from '../../platform/database/index.ts'
import { artworkCards } from '../artworks/index.ts'
import { offerColumns, type PricedLine, priceLine } from './price-line.ts'

/** One shop's part of a cart, at today's prices. */
export type PricedGroup = Omit<CartGroup, 'items'> & { lines: PricedLine[] }

/** Given shops, loads only their lines and locks them. */
async function loadGroups(
  ctx: Context,
  db: Db,
  caller: Caller,
  shopIds?: string[],
): Promise<PricedGroup[]> {
  const all = db
    .selectFrom('cartItems')
    .innerJoin('listings', 'listings.id', 'listingId')
    .innerJoin('shops', 'shops.id', 'shopId')
    .selectAll('cartItems')
    .select([
      ...offerColumns,
      'shopName',
      'lat',
      'lng',
      'radiusKm',
      'acceptsOffline',
      'deliveryMethods',
    ])
    .where('cartItems.userId', '=', caller.id)
    .orderBy('cartItems.id')
  const rows = await (
    shopIds ? all.where('shopId', '=', anyOf(shopIds)).forUpdate('cartItems') : all
  ).execute()
  const artworks = await artworkCards(
    db,
    caller.id,
    rows.flatMap((row) => [row.artworkId, row.backArtworkId]).filter((id) => id !== null),
  )

  const shops = new Map(rows.map((row) => [row.shopId, row])).values()
  return Array.from(
    shops,
    ({ shopId, shopName, lat, lng, radiusKm, acceptsOffline, deliveryMethods }) => {
      const lines = rows
        .filter((row) => row.shopId === shopId)
        .map((row) => priceLine(ctx.catalogue, row, row, artworks))
      const items = lines.filter((line) => !line.problem).map((line) => line.item)
      const grams = weightG(items)
      return {
        sellerId: shopId,
        shop: { shopName, lat, lng, radiusKm, acceptsOffline },
        lines,
        subtotal: sum(items.map((item) => item.total)),
        weightG: grams,
        deliveries: deliveryMethods.map((method) => ({
          method,
          fee: deliveryFee(method, grams, ctx.settings.courier),
        })),
      }
    },
  )
}

export async function readCart(ctx: Context, caller: Caller): Promise<CartGroup[]> {
  return (await loadGroups(ctx, ctx.db, caller)).map(({ lines, ...group }) => ({
    ...group,
    items: lines.map(
      ({ item: { piece: _piece, turnaroundDays: _days, ...item }, problem, ...advice }) => ({
        ...item,
        ...advice,
        available: !problem,
      }),
    ),
  }))
}

/** Removes these shops' lines and gives them back priced. A checkout that was racing for them gets none. */
export async function takeFromCart(
  ctx: Context,
  trx: Trx,
  caller: Caller,
  shopIds: string[],
): Promise<PricedGroup[]> {
  const groups = await loadGroups(ctx, trx, caller, shopIds)
  const ids = groups.flatMap(({ lines }) => lines.map((line) => line.item.id))
  await trx.deleteFrom('cartItems').where('id', '=', anyOf(ids)).execute()
  return groups
}
