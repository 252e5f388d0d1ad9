import type { Category, Product } from '@printmarket/domain'
import type { Generated } from 'kysely'

type Shelved = { sort: number; archived: Generated<boolean> }

export type CatalogueTables = {
  categories: Category & Shelved
  products: Product & Shelved
  /** A view of those that are archived themselves or through their category. */
  archivedProducts: Pick<Product, 'id' | 'categoryId'>
}
