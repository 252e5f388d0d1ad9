import { sql } from 'kysely'
import type { Trx } from '../../../platform/database/index.ts'

const OFFERS_LOCK = sql`hashtext('offers')`

/** Shops change side by side, but none while a product is being withdrawn from them all. */
export async function holdCatalogue(trx: Trx): Promise<void> {
  await sql`select pg_advisory_xact_lock_shared(${OFFERS_LOCK})`.execute(trx)
}

/** Turns off every shop's listings of archived products. They keep their prices, in case the product returns. */
export async function withdrawArchived(trx: Trx): Promise<number> {
  await sql`select pg_advisory_xact_lock(${OFFERS_LOCK})`.execute(trx)
  const { numUpdatedRows } = await trx
    .updateTable('listings')
    .set({ active: false })
    .where('active', '=', true)
    .where('productId', 'in', trx.selectFrom('archivedProducts').select('id'))
    .executeTakeFirstOrThrow()

  await sql`
    delete from offers using archived_products
    where scope in ('product:' || id, 'category:' || category_id)
  `.execute(trx)
  // A shop's offer for a category is the cheapest of its offers for that category's products.
  const rest = sql`band, cell, x, y, z, min_cos, rank, listing_id, from_price, from_qty, turnaround_days`
  await sql`
    insert into offers (shop_id, scope, ${rest})
    select distinct on (shop_id, category_id) shop_id, 'category:' || category_id, ${rest}
    from products join offers on scope = 'product:' || id
    where category_id in (select category_id from archived_products)
    order by shop_id, category_id, from_price, listing_id
  `.execute(trx)
  return Number(numUpdatedRows)
}
