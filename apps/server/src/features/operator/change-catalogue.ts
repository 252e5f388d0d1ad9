import type { Category, Product } from '@printmarket/domain'
import { logAction } from '../../platform/audit-log.ts'
import { type Db, inTransaction, type Row, type Trx } from '../../platform/database/index.ts'
import { publish } from '../../platform/events.ts'
import {
  type EntryKind,
  insertCategory,
  insertProduct,
  markArchived,
  readCatalogue,
} from '../catalogue/index.ts'
import { withdrawArchived } from '../shops/index.ts'

async function announce(
  trx: Trx,
  action: Row<'auditLog'>['action'],
  subjectId: string,
  at: Date,
): Promise<void> {
  await logAction(trx, { actorId: null, action, subjectId, at })
  await publish(trx, { kind: 'catalogue' })
}

export function addCategory(db: Db, category: Category, at: Date): Promise<void> {
  return inTransaction(db, async (trx) => {
    if (!(await insertCategory(trx, category)))
      throw new Error(`There is already a category with the id ${category.id}.`)
    await announce(trx, 'add_category', category.id, at)
  })
}

export function addProduct(db: Db, product: Product, at: Date): Promise<void> {
  return inTransaction(db, async (trx) => {
    const open = await trx
      .selectFrom('categories')
      .select('id')
      .where('archived', '=', false)
      .orderBy('sort')
      .execute()
    const categoryIds = open.map(({ id }) => id)
    if (!categoryIds.includes(product.categoryId))
      throw new Error(
        `The category ${product.categoryId} is unknown or archived. Choose one of: ${categoryIds.join(', ')}.`,
      )
    if (!(await insertProduct(trx, product)))
      throw new Error(`There is already a product with the id ${product.id}.`)
    await announce(trx, 'add_product', product.id, at)
  })
}

/** Takes a product, or a category with all its products, off sale or puts it back. Gives how many listings that turned off. */
export function setArchived(
  db: Db,
  kind: EntryKind,
  id: string,
  archived: boolean,
  at: Date,
): Promise<number> {
  return inTransaction(db, async (trx) => {
    if (!(await markArchived(trx, kind, id, archived)))
      throw new Error(`There is no ${kind} with the id ${id}. "product list" shows them all.`)
    const { products } = await readCatalogue(trx)
    if (kind === 'product' && !archived && !products.has(id))
      throw new Error(`The category of ${id} is archived. Restore that first.`)
    if (products.size === 0)
      throw new Error('That would leave nothing to sell. Add another product first.')
    await announce(trx, `${archived ? 'archive' : 'restore'}_${kind}`, id, at)
    return archived ? withdrawArchived(trx) : 0
  })
}
