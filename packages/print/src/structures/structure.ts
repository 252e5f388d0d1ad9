import type { SizeMm } from '@printmarket/domain'
import type { Frame } from '../layout/frame.ts'
import type { Field, Kit } from '../layout/kit.ts'
import type { Item, Scene } from '../scene/scene.ts'

/** The piece to design. `size` is the trim; without `sides`, cards have two and flyers one. */
export type Format = { categoryId: string; productId: string; size: SizeMm; sides?: 1 | 2 }

export type Part = Field | 'qr'

/** One kind of product: what it prints and where. A direction dresses it. */
export type Structure = {
  /** What this kind of product never prints. */
  omits?: Part[]
  /** What it gives up, first to last, when there is no room. Anything else must fit. */
  spare?: Part[]
  twoInks?: boolean
  /** A scene for each side, or undefined for any side that its words do not fit. */
  build(kit: Kit, format: Format): (Scene | undefined)[]
}

export function sceneOf({ trim, reach }: Frame, items: Item[] | undefined): Scene | undefined {
  return items && { widthMm: trim.w, heightMm: trim.h, bleedMm: trim.x - reach.x, items }
}
