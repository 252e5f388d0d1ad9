import { BLEED_MM, SAFE_MM } from '@printmarket/domain'
import { compose } from '../layout/compose.ts'
import { type Frame, frameOf } from '../layout/frame.ts'
import { IDENTITY, type Kit } from '../layout/kit.ts'
import { between, box, inset } from '../scene/geometry.ts'
import type { Item } from '../scene/scene.ts'
import {
  callPanel,
  contactPanel,
  type Content,
  goodsPanel,
  namePanel,
  offerPanel,
  panel,
  showpiece,
  statement,
} from './brochure-panels.ts'
import { sceneOf, type Structure } from './structure.ts'

/** The panel that rolls inside is this much narrower than the others. */
const TUCK_MM = 3

/** Panel widths from left to right on the inside. The outside is their mirror. */
export function panelWidths(productId: string, widthMm: number): number[] {
  const full = (widthMm + TUCK_MM) / 3
  return productId === 'half-fold-brochure'
    ? [widthMm / 2, widthMm / 2]
    : [full, full, full - TUCK_MM]
}

type Painter = (frame: Frame) => Item[] | undefined

function spread(
  { trim: page, reach }: Frame,
  widths: number[],
  painters: Painter[],
): Item[] | undefined {
  let left = 0
  const panels = widths.map((width, index) => {
    const trim = box(left, 0, width, page.h)
    left += width
    // Each panel runs on under the next, so that no paper shows at a fold.
    const from = index ? trim.x : reach.x
    return painters[index]?.({
      trim,
      reach: between(from, reach.y, left + BLEED_MM, reach.y + reach.h),
      safe: inset(trim, SAFE_MM),
    })
  })
  return panels.every((items) => items !== undefined) ? panels.flat() : undefined
}

function cover(kit: Kit): Painter {
  return (frame) => {
    const unit = Math.sqrt(frame.trim.w * frame.trim.h) / 100
    return compose(kit, frame, {
      lead: IDENTITY,
      foot: kit.words.site ? ['site'] : ['phones'],
      nameMm: 11.5 * unit,
      emblemMm: 28 * unit,
      textMm: [2.6 * unit, 1.8 * unit],
      contacts: { phoneScale: 1 },
    })
  }
}

/** A list longer than this runs over two panels. */
const LONG_LIST = 9

/** The panels of the outside and the inside, from left to right. */
function paintersFor(kit: Kit, productId: string, panels: number): [Painter[], Painter[]] {
  const { light, deep } = kit.tones
  const { goods = [], offer, dates } = kit.words
  const dark =
    (content: Content): Painter =>
    (frame) =>
      panel(kit, frame, deep, content)
  const pale =
    (
      content: Content,
      headShare = goods.length > 6 ? 0.12 : goods.length > 0 ? 0.3 : 0.44,
    ): Painter =>
    (frame) =>
      panel(kit, frame, light, content, headShare) ?? panel(kit, frame, light, content)

  const title = productId === 'folded-menu' ? 'Our menu' : 'What we offer'
  const news = offer || dates ? offerPanel(kit) : undefined
  const list = goods.length > 0 ? goodsPanel(kit, goods, title) : undefined
  const back = pale(contactPanel(kit), kit.qr ? 0.26 : 0.4)
  if (panels === 2) {
    const opening = list && news ? statement(kit, news) : statement(kit)
    return [
      [back, cover(kit)],
      [dark(opening), pale(list ?? news ?? callPanel(kit))],
    ]
  }
  const half = Math.ceil((goods.length - 1) / 2)
  const pages =
    goods.length > LONG_LIST
      ? [goodsPanel(kit, goods.slice(0, half), title), goodsPanel(kit, goods.slice(half))]
      : [list ?? news ?? namePanel(kit), (list && news) ?? callPanel(kit)]
  return [
    [dark(news ?? showpiece(kit)), back, cover(kit)],
    [dark(statement(kit)), ...pages.map((content) => pale(content))],
  ]
}

export const brochure: Structure = {
  build(kit, { productId, size }) {
    const page = frameOf(size.widthMm, size.heightMm, BLEED_MM, SAFE_MM)
    const widths = panelWidths(productId, size.widthMm)
    const [outside, inside] = paintersFor(kit, productId, widths.length)
    return [spread(page, widths.toReversed(), outside), spread(page, widths, inside)].map((items) =>
      sceneOf(page, items),
    )
  },
}
