import type { CategoryCard, ProductCard } from '@printmarket/contract'
import type { Product } from '@printmarket/domain'
import type { Db } from '../../platform/database/index.ts'
import { notFound } from '../../platform/validation.ts'
import { stockCatalogue } from './edit-catalogue.ts'
import { createProductSearch } from './product-search.ts'

/** Small and rarely changed, so every process keeps it in memory. */
export type Catalogue = {
  categories: CategoryCard[]
  /** Those on sale. */
  products: ReadonlyMap<string, Product>
  /** No longer sold, but old listings, cart lines and designs still name them. */
  archived: ReadonlyMap<string, Product>
  search: (text: string) => Product[]
}

export async function loadCatalogue(db: Db): Promise<Catalogue> {
  await stockCatalogue(db)
  return readCatalogue(db)
}

export async function readCatalogue(db: Db): Promise<Catalogue> {
  const categories = await db.selectFrom('categories').selectAll().orderBy('sort').execute()
  const rows = await db
    .selectFrom('products')
    .leftJoin('archivedProducts', 'archivedProducts.id', 'products.id')
    .selectAll('products')
    .select('archivedProducts.id as archivedId')
    .orderBy('sort')
    .execute()
  const { products = [], archived = [] } = Object.groupBy(rows, (row) =>
    row.archivedId ? 'archived' : 'products',
  )
  return {
    categories: categories.flatMap(({ id, name, icon }) => {
      const cover = products.find((product) => product.categoryId === id)
      return cover ? [{ id, name, icon, coverProductId: cover.id }] : []
    }),
    products: new Map(products.map((product) => [product.id, product])),
    archived: new Map(archived.map((product) => [product.id, product])),
    search: createProductSearch(categories, products),
  }
}

/** Finds an archived product too. */
export function findProduct(catalogue: Catalogue, id: string): Product {
  const product = catalogue.products.get(id) ?? catalogue.archived.get(id)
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
