import type { CartGroup } from '@printmarket/contract'
import { deliveryFee, sum, weightG } from '@printmarket/domain'
import type { Context } from '../../context.ts'
import type { Caller } from '../../platform/caller.ts'
import { anyOf, type Row, type Trx } from '../../platform/database/index.ts'
import { lockQuotes } from '../quotes/index.ts'
import {
  type Line,
  loadTerms,
  otherQuantities,
  type PricedLine,
  priceLine,
  type Terms,
} from './price-line.ts'

/** One shop's part of a cart, at today's prices. */
export type PricedGroup = Omit<CartGroup, 'items'> & { lines: (PricedLine & { line: Line })[] }

const shopColumns = [
  'shopName',
  'lat',
  'lng',
  'radiusKm',
  'acceptsOffline',
  'deliveryMethods',
] as const
const columns = ['cartItems.id', 'shopId', 'listingId', 'quoteId', 'job', ...shopColumns] as const

type LineAtShop = Line & { shopId: string } & Pick<Row<'shops'>, (typeof shopColumns)[number]>

function groupByShop(
  ctx: Context,
  rows: LineAtShop[],
  termsOf: (line: Line) => Terms,
): PricedGroup[] {
  const shops = new Map(rows.map((row) => [row.shopId, row])).values()
  return Array.from(
    shops,
    ({ shopId, shopName, lat, lng, radiusKm, acceptsOffline, deliveryMethods }) => {
      const lines = rows
        .filter((row) => row.shopId === shopId)
        .map((line) => ({ line, ...priceLine(ctx, line, termsOf(line)) }))
      const items = lines.filter((line) => !line.problem).map((line) => line.item)
      // Nothing says what a quoted item weighs.
      const grams = weightG(items.flatMap(({ piece, qty }) => (piece ? { piece, qty } : [])))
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
  const rows = await ctx.db
    .selectFrom('cartItems')
    .innerJoin('shops', 'shops.id', 'shopId')
    .select(columns)
    .where('cartItems.userId', '=', caller.id)
    .orderBy('cartItems.id')
    .execute()
  const termsOf = await loadTerms(ctx.db, rows)
  return groupByShop(ctx, rows, termsOf).map(({ lines, ...group }) => ({
    ...group,
    items: lines.map(({ line, item, problem }) => ({
      ...item,
      ...otherQuantities(ctx, line, termsOf(line)),
      available: !problem,
    })),
  }))
}

/** Removes these shops' lines and gives them back priced. A checkout that was racing for them gets none. */
export async function takeFromCart(
  ctx: Context,
  trx: Trx,
  caller: Caller,
  shopIds: string[],
): Promise<PricedGroup[]> {
  const own = trx
    .selectFrom('cartItems')
    .select('id')
    .where('userId', '=', caller.id)
    .where('shopId', '=', anyOf(shopIds))
    .orderBy('id')
    .forUpdate()
  const rows = await trx
    .with('taken', (db) => db.deleteFrom('cartItems').where('id', 'in', own).returningAll())
    .selectFrom('taken as cartItems')
    .innerJoin('shops', 'shops.id', 'shopId')
    .select(columns)
    .orderBy('cartItems.id')
    .execute()
  await lockQuotes(
    trx,
    rows.flatMap((row) => row.quoteId ?? []),
  )
  return groupByShop(ctx, rows, await loadTerms(trx, rows))
}
