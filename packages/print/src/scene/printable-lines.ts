import type { Item } from './scene.ts'

/** A press holds 0.25 pt. This is 0.28, so that rounding never takes a line under that. */
const THINNEST_LINE_MM = 0.1

/** An ornament's lines shrink with it, so those of a small one are thickened until they will print. */
export function withPrintableLines(items: Item[], scale = 1): Item[] {
  return items.map((item) => {
    if (item.kind === 'stroke')
      return { ...item, width: Math.max(item.width, THINNEST_LINE_MM / scale) }
    if (item.kind !== 'group') return item
    const scales = item.at.map(([a, b, c, d]) => Math.sqrt(Math.abs(a * d - b * c)) || Infinity)
    return { ...item, items: withPrintableLines(item.items, scale * Math.min(...scales)) }
  })
}
