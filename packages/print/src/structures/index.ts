import { billBook } from './bill-book.ts'
import { brochure } from './brochure.ts'
import { card } from './card.ts'
import { diary } from './diary.ts'
import { banner, flyer, poster } from './sheets.ts'
import { sticker } from './sticker.ts'
import type { Structure } from './structure.ts'

const byCategory = new Map([
  ['visiting-cards', card],
  ['bill-books', billBook],
  ['flyers', flyer],
  ['banners', banner],
  ['posters', poster],
  ['stickers', sticker],
  ['brochures', brochure],
  ['diaries', diary],
])

export function structureFor(categoryId: string): Structure {
  return byCategory.get(categoryId) ?? flyer
}
