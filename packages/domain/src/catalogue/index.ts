import { banners } from './banners.ts'
import { billBooks } from './bill-books.ts'
import { brochures } from './brochures.ts'
import { diaries } from './diaries.ts'
import { flyers } from './flyers.ts'
import { posters } from './posters.ts'
import type { Category, Making, Product } from './product.ts'
import { stickers } from './stickers.ts'
import { visitingCards } from './visiting-cards.ts'

export type * from './product.ts'

const shelves = [visitingCards, billBooks, flyers, banners, posters, stickers, brochures, diaries]

/** What every new store starts with, in the order that it is shown. */
export const standardCategories: Category[] = shelves.map((shelf) => shelf.category)

export const standardProducts: Product[] = shelves.flatMap(({ category, products }) =>
  products.map((product) => ({ ...product, categoryId: category.id })),
)

/** What the operator adds in a category of their own is made as flyers are. */
export function makingOf(categoryId: string): Making {
  return (shelves.find(({ category }) => category.id === categoryId) ?? flyers).making
}
