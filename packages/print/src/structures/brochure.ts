import type { Tone } from '../colour/scheme.ts'
import { compose, type Frame, frameOf } from '../layout/compose.ts'
import { IDENTITY, type Kit } from '../layout/kit.ts'
import { between, box, inset } from '../scene/geometry.ts'
import type { Item } from '../scene/scene.ts'
import {
  contactPanel,
  type Content,
  goodsPanel,
  offerPanel,
  panel,
  showpiece,
  statement,
} from './brochure-panels.ts'
import { BLEED_MM, SAFE_MM, sceneOf, type Structure } from './structure.ts'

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
      nameMm: 10 * unit,
      emblemMm: 28 * unit,
      textMm: [2.6 * unit, 1.8 * unit],
      contacts: { phoneScale: 1 },
    })
  }
}

const LONG_LIST = 9

export const brochure: Structure = {
  build(kit, { productId, size }) {
    const page = frameOf(size.widthMm, size.heightMm, BLEED_MM, SAFE_MM)
    const widths = panelWidths(productId, size.widthMm)
    const { light, band, main, accent } = kit.tones
    const { goods, offer, dates } = kit.words
    const on =
      (tone: Tone, content: Content): Painter =>
      (frame) =>
        panel(kit, frame, tone, content)
    const title = productId === 'folded-menu' ? 'Our menu' : 'What we offer'
    const news = offer || dates ? offerPanel(kit) : undefined
    const half = Math.ceil(((goods?.length ?? 0) - 1) / 2)
    const back = on(light, contactPanel(kit, 'Get in touch', true))
    const opening = on(band, statement(kit))
    const list = goods && on(light, goodsPanel(kit, goods, title))
    const call = on(light, contactPanel(kit, 'Come and see us', false))

    const [outside, inside]: [Painter[], Painter[]] =
      widths.length === 2
        ? [
            [back, cover(kit)],
            [list && news ? on(band, news) : opening, list ?? (news ? on(light, news) : call)],
          ]
        : [
            [news ? on(main, news) : on(main, showpiece(kit)), back, cover(kit)],
            goods && goods.length > LONG_LIST
              ? [
                  opening,
                  on(light, goodsPanel(kit, goods.slice(0, half), title)),
                  on(light, goodsPanel(kit, goods.slice(half))),
                ]
              : list
                ? [opening, list, news ? on(accent, news) : call]
                : [opening, on(accent, news ?? showpiece(kit)), call],
          ]
    return [spread(page, widths.toReversed(), outside), spread(page, widths, inside)].map((items) =>
      sceneOf(page, items),
    )
  },
}
