import type { Category, Product } from '@printmarket/domain'

export type CatalogueTables = {
  categories: Category & { sort: number }
  products: Product & { sort: number }
}
