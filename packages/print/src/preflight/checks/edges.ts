import { printAreaOf, type PrintTarget } from '@printmarket/domain'
import { box, type Box, cornersOf, overlap } from '../../scene/geometry.ts'
import type { Word } from '../../uploads/upload.ts'
import { isInked } from '../draw-side.ts'
import { margins, TOLERANCE_MM, trimOf } from '../piece.ts'
import { type Check, quote, type Side } from './check.ts'

/** Less bleed than the usual, but enough for a guillotine's drift. */
const ENOUGH_BLEED_MM = 1.4
/** Less of an edge than this is a speck of dust on a scan. */
const LEAST_INKED_EDGE = 0.01

export const wrongShape: Check = ({ sides, target, adjustments }) => {
  const side = sides.find(({ sameShape }) => !sameShape)
  if (!side) return undefined
  const mm = Math.max(...margins(trimOf(target), side.art).map(Math.abs))
  const [widthMm, heightMm] = [Math.round(target.size.widthMm), Math.round(target.size.heightMm)]
  const facts = { context: adjustments.scaling, mm: Math.round(mm) || 0.5, widthMm, heightMm }
  return { severity: 'warning', facts }
}

function hasBareEdge(side: Side, trim: Box): boolean {
  const { x, y, w, h } = overlap(side.inked, trim)
  const depth = Math.max(0.5, 2 / side.toPixels[0])
  const edges = [
    box(x, y, depth, h),
    box(x, y, w, depth),
    box(x + w - depth, y, depth, h),
    box(x, y + h - depth, w, depth),
  ]
  const bleedsMm = margins(side.inked, trim)
  return edges.some((edge, index) => {
    const bleedMm = bleedsMm[index] ?? 0
    const stopsAtCut = bleedMm > -TOLERANCE_MM && bleedMm < ENOUGH_BLEED_MM
    return stopsAtCut && isInked(side, edge, LEAST_INKED_EDGE)
  })
}

export const noBleed: Check = ({ sides, target }) => {
  const { bleedMm } = printAreaOf(target)
  const isBare = bleedMm > 0 && sides.some((side) => hasBareEdge(side, trimOf(target)))
  return isBare ? { severity: 'warning', facts: { bleedMm } } : undefined
}

/** For each edge of the piece: how far inside it a word lies, and how far it should. */
function clearances(
  { box: word }: Word,
  { isBack }: Side,
  target: PrintTarget,
): { mm: number; safeMm: number }[] {
  const [{ safeMm, bindingMm, round }, trim] = [printAreaOf(target), trimOf(target)]
  const radius = trim.w / 2
  if (round)
    return cornersOf(word).map(([x, y]) => ({
      mm: radius - Math.hypot(x - radius, y - radius),
      safeMm,
    }))
  const boundEdge = isBack ? 2 : 0
  return margins(trim, word).map((mm, edge) => ({
    mm,
    safeMm: edge === boundEdge ? bindingMm : safeMm,
  }))
}

export const nearEdge: Check = ({ sides, target }) => {
  for (const isCut of [true, false]) {
    for (const side of sides) {
      const edgeCrossedBy = (word: Word) =>
        clearances(word, side, target).find(
          ({ mm, safeMm }) => mm < (isCut ? 0 : safeMm) - TOLERANCE_MM,
        )
      const edge = side.words.values().map(edgeCrossedBy).find(Boolean)
      if (!edge) continue
      const facts = {
        text: quote(side.words, (word) => !!edgeCrossedBy(word)),
        safeMm: Math.round(edge.safeMm),
      }
      return isCut
        ? { severity: 'serious', facts: { ...facts, context: 'cut' } }
        : { severity: 'warning', facts }
    }
  }
  return undefined
}
