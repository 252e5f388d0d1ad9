import type { CategoryCard, ProductCard } from '@printmarket/contract'
import { type Product, standardCategories, standardProducts } from '@printmarket/domain'
import { type Db, inTransaction, json } from '../../platform/database/index.ts'
import { notFound } from '../../platform/validation.ts'
import { createProductSearch } from './product-search.ts'

/** Small and rarely changed, so every process keeps it in memory. */
export type Catalogue = {
  categories: CategoryCard[]
  products: ReadonlyMap<string, Product>
  search: (text: string) => Product[]
}

/** Brings the standard entries up to this release, and leaves any others as they are. */
function stockStandardEntries(db: Db): Promise<void> {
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

export async function loadCatalogue(db: Db): Promise<Catalogue> {
  await stockStandardEntries(db)
  const categories = await db.selectFrom('categories').selectAll().orderBy('sort').execute()
  const products = await db.selectFrom('products').selectAll().orderBy('sort').execute()
  return {
    categories: categories.flatMap(({ id, name, icon }) => {
      const cover = products.find((product) => product.categoryId === id)
      return cover ? [{ id, name, icon, coverProductId: cover.id }] : []
    }),
    products: new Map(products.map((product) => [product.id, product])),
    search: createProductSearch(categories, products),
  }
}

export function findProduct(catalogue: Catalogue, id: string): Product {
  const product = catalogue.products.get(id)
  if (!product) throw notFound()
  return product
}

export function productCard({ id, categoryId, name, blurb, piece }: Product): ProductCard {
  return {
    id,
    categoryId,
    name,
    blurb,
    piece,
    aspectRatio: `${piece.size.widthMm}:${piece.size.heightMm}`,
  }
}
