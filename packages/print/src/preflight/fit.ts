import { type Adjustments, printAreaOf, type PrintTarget } from '@printmarket/domain'
import { box } from '../scene/geometry.ts'
import type { Page, Upload } from '../uploads/upload.ts'
import { trimOf } from './piece.ts'
import { mismatch, place, type Placement } from './place.ts'

export type FittedSide = Placement & { number: number; page: Page; isBack: boolean }
export type Fitted = { adjustments: Adjustments; sides: FittedSide[] }

/** Nobody expects a nearly square page to be turned for a sliver of gain. */
const WORTH_TURNING = 1.1

function liesAcross({ trim, whole }: Page, target: PrintTarget): boolean {
  const { w, h } = trim ?? whole
  const piece = trimOf(target)
  return mismatch(box(0, 0, h, w), piece) * WORTH_TURNING < mismatch(box(0, 0, w, h), piece)
}

/** A back is seen from behind, so it turns the other way. A book's page puts its head to the binding. */
function quarterTurnFor(target: PrintTarget): 90 | 270 {
  const { bindingMm, safeMm } = printAreaOf(target)
  const isBound = bindingMm > safeMm
  return isBound === (target.side === 'back') ? 90 : 270
}

/** Lays a file on the piece. What isn't asked for is chosen to lose and invent nothing. */
export function fit(upload: Upload, target: PrintTarget, asked: Partial<Adjustments>): Fitted {
  const [front = 1, back = upload.pages > 1 ? (front % upload.pages) + 1 : 0] = asked.pages ?? []
  const pages = target.sides === 2 && back ? [front, back] : [front]
  const opened = pages.map((number) => ({ number, page: upload.page(number) }))
  const [frontAcross, backAcross] = opened.map(({ page }) => liesAcross(page, target))
  const {
    rotation = frontAcross ? quarterTurnFor(target) : 0,
    scaling = 'fit',
    extendBleed = false,
  } = asked
  // The back's head meets the front's, unless only one of them is on its side.
  const backRotation = frontAcross === backAcross ? -rotation : (frontAcross ? 90 : -90) - rotation
  return {
    adjustments: { rotation, scaling, extendBleed, pages },
    sides: opened.map(({ number, page }, index) => ({
      number,
      page,
      isBack: index > 0 || target.side === 'back',
      ...place(page, target, {
        rotation: index > 0 ? backRotation : rotation,
        scaling,
        extendBleed,
      }),
    })),
  }
}
