import { isInked } from '../draw-side.ts'
import { trimOf } from '../piece.ts'
import type { Check } from './check.ts'

export const pageCount: Check = ({ upload: { pages }, target, adjustments }) => {
  const [front = 1, back = 0] = adjustments.pages
  const lacksBack = adjustments.pages.length < target.sides
  if (!lacksBack && pages <= target.sides) return undefined
  const context = lacksBack ? 'fewer' : back ? 'both' : 'front'
  return { severity: 'warning', facts: { context, pages, front, back } }
}

export const blankPage: Check = ({ sides, target }) => {
  const blank = sides.find((side) => !isInked(side, trimOf(target)))
  return blank && { severity: blank.isBack ? 'warning' : 'serious', facts: { page: blank.number } }
}
