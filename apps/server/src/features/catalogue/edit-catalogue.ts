import {
  type Category,
  type Product,
  standardCategories,
  standardProducts,
} from '@printmarket/domain'
import { type RawBuilder, sql } from 'kysely'
import { type Db, inTransaction, json, type Trx } from '../../platform/database/index.ts'

export type EntryKind = 'category' | 'product'

const tables = { category: 'categories', product: 'products' } as const

/** The operator's entries come after the standard ones, however many of those a later release has. */
function lastPlace(kind: EntryKind): RawBuilder<number> {
  return sql`(select greatest(max(sort) + 1, 10000) from ${sql.table(tables[kind])})`
}

/** Brings the standard entries up to this release, and leaves the operator's additions and archiving as they are. */
export function stockCatalogue(db: Db): Promise<void> {
  return inTransaction(db, async (trx) => {
    for (const [sort, category] of standardCategories.entries()) {
      const row = { ...category, sort }
      await trx
        .insertInto('categories')
        .values(row)
        .onConflict((conflict) => conflict.column('id').doUpdateSet(row))
        .execute()
    }
    for (const [sort, product] of standardProducts.entries()) {
      const row = { ...product, piece: json(product.piece), starter: json(product.starter), sort }
      await trx
        .insertInto('products')
        .values(row)
        .onConflict((conflict) => conflict.column('id').doUpdateSet(row))
        .execute()
    }
  })
}

/** False if the id is taken. */
export async function insertCategory(trx: Trx, category: Category): Promise<boolean> {
  const added = await trx
    .insertInto('categories')
    .values({ ...category, sort: lastPlace('category') })
    .onConflict((conflict) => conflict.doNothing())
    .returning('id')
    .execute()
  return added.length > 0
}

/** False if the id is taken. */
export async function insertProduct(trx: Trx, product: Product): Promise<boolean> {
  const added = await trx
    .insertInto('products')
    .values({
      ...product,
      piece: json(product.piece),
      starter: json(product.starter),
      sort: lastPlace('product'),
    })
    .onConflict((conflict) => conflict.doNothing())
    .returning('id')
    .execute()
  return added.length > 0
}

/** False if there is no such entry. */
export async function markArchived(
  trx: Trx,
  kind: EntryKind,
  id: string,
  archived: boolean,
): Promise<boolean> {
  const marked = await trx
    .updateTable(tables[kind])
    .set({ archived })
    .where('id', '=', id)
    .returning('id')
    .execute()
  return marked.length > 0
}
