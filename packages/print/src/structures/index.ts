import { type Making, makingOf } from '@printmarket/domain'
import { billBook } from './bill-book.ts'
import { brochure } from './brochure.ts'
import { card } from './card.ts'
import { diary } from './diary.ts'
import { banner, flyer, poster } from './sheets.ts'
import { sticker } from './sticker.ts'
import type { Structure } from './structure.ts'

const structures: Record<Making['structure'], Structure> = {
  card,
  billBook,
  flyer,
  banner,
  poster,
  sticker,
  brochure,
  diary,
}

export function structureFor(categoryId: string): Structure {
  return structures[makingOf(categoryId).structure]
}
