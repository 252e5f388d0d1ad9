import { banners } from './banners.ts'
import { billBooks } from './bill-books.ts'
import { brochures } from './brochures.ts'
import { diaries } from './diaries.ts'
import { flyers } from './flyers.ts'
import { posters } from './posters.ts'
import type { Category, Product } from './product.ts'
import { stickers } from './stickers.ts'
import { visitingCards } from './visiting-cards.ts'

export { usualBannerSizes } from './banners.ts'
export type * from './product.ts'

const shelves = [visitingCards, billBooks, flyers, banners, posters, stickers, brochures, diaries]

/** What every new store starts with, in the order that it is shown. */
export const standardCategories: Category[] = shelves.map((shelf) => shelf.category)

export const standardProducts: Product[] = shelves.flatMap(({ category, products }) =>
  products.map((product) => ({ ...product, categoryId: category.id })),
)
