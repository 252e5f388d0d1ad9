import type { Edit } from '../refine/edit.ts'
import { times } from '../scene/geometry.ts'
import { printable } from '../type/coverage.ts'
import type { Design } from './design.ts'
import { layOut } from './lay-out.ts'

type SizeEdit = Extract<Edit, { kind: 'size' }>

const STEP = 1.2
const SCALE_RANGE = { least: 0.4, most: 2.5 }
const NOTICEABLE = 1.04

/** The mean size at which the words print on the first side that has them, or 0 if none does. */
function printedSizePt(design: Design, of: Exclude<SizeEdit['of'], 'logo'>): number {
  const layout = layOut(design)
  const wanted = of === 'text' ? [''] : [design.words[of] ?? []].flat().map(printable)
  const sides = ('problem' in layout ? [] : layout.scenes).map(({ items }) =>
    items.flatMap((item) =>
      item.kind === 'text' && wanted.some((text) => item.source.includes(text))
        ? [item.sizePt]
        : [],
    ),
  )
  const sizes = sides.find((each) => each.length > 0) ?? [0]
  return sizes.reduce((sum, size) => sum + size) / sizes.length
}

/**
 * A layout shares out its room afresh, so one step may change nothing or even work backward. This
 * takes the first step that visibly does as asked, and leaves the design alone if none does.
 */
export function resized(design: Design, { of, toward }: SizeEdit): Design {
  const sign = toward === 'bigger' ? 1 : -1
  const steps = times(4, (index) => (design.scales?.[of] ?? 1) * STEP ** (sign * (index + 1)))
    .filter((scale) => scale >= SCALE_RANGE.least && scale <= SCALE_RANGE.most)
    .map((scale) => ({ ...design, scales: { ...design.scales, [of]: scale } }))
  if (of === 'logo') return steps[0] ?? design
  const before = printedSizePt(design, of)
  // A name that is only a placeholder, or a person's, has no words of its own to measure.
  if (before === 0) return of === 'business' ? (steps[0] ?? design) : design
  const works = (step: Design): boolean => {
    const after = printedSizePt(step, of)
    return after > 0 && (after / before) ** sign >= NOTICEABLE
  }
  return steps.find(works) ?? design
}
