import type { Tone } from '../colour/scheme.ts'
import { between, type Box, box } from '../scene/geometry.ts'
import { rect } from '../scene/paths.ts'
import { fill, type Item } from '../scene/scene.ts'
import type { Align, Canvas, Zone, Zones } from './direction.ts'

/** All three zones down one area of one ground. */
export function stacked(canvas: Canvas, area: Box, tone: Tone, align: Align): Zones {
  const { bodyMm, footMm, u, wide } = canvas
  const gap = (wide ? 6 : 7.5) * u
  const footTop = area.y + area.h - footMm
  const bodyTop = footTop - (footMm && gap) - bodyMm
  const zone = (y: number, h: number): Zone => ({ box: box(area.x, y, area.w, h), tone, align })
  return {
    lead: zone(area.y, bodyTop - (bodyMm && gap) - area.y),
    body: zone(bodyTop, bodyMm),
    foot: zone(footTop, footMm),
  }
}

/** Everything from `top` down to the bleed. */
function below({ all }: Canvas, top: number): Box {
  return between(all.x, top, all.x + all.w, all.y + all.h)
}

export function above({ all }: Canvas, bottom: number): Box {
  return between(all.x, all.y, all.x + all.w, bottom)
}

export type Footer = {
  /** The band's upper edge, or the trim's lower edge when there is no foot. */
  top: number
  zone: Zone
  /** The band with whatever decorates it, or nothing when there is no foot. */
  art(...decoration: Item[]): Item[]
}

/** The foot on a band of its own across the bottom. */
export function footer(canvas: Canvas, tone: Tone, align: Align): Footer {
  const { w, h, u, m, footMm, wide } = canvas
  const y = h - footMm - (wide ? m - u : 0.75 * m)
  const top = footMm ? y - 5 * u : h
  return {
    top,
    zone: { box: box(m, y, w - 2 * m, footMm), tone, align },
    art: (...decoration) =>
      footMm ? [fill(rect(below(canvas, top)), tone.ground), ...decoration] : [],
  }
}

/** The lead and the body down one area, over a footer. */
export function overFooter(
  canvas: Canvas,
  area: Box,
  tone: Tone,
  align: Align,
  foot: Footer,
): Zones {
  return { ...stacked({ ...canvas, footMm: 0 }, area, tone, align), foot: foot.zone }
}

/** The body on a strip that ends at `bottom`, and where that strip starts. */
export function bodyStrip(
  canvas: Canvas,
  bottom: number,
  tone: Tone,
  align: Align,
): { top: number; zone: Zone } {
  const { w, u, m, bodyMm } = canvas
  const y = bottom - bodyMm - 7 * u
  const zone = { box: box(m, y, w - 2 * m, bodyMm), tone, align }
  return { top: bodyMm ? y - 6 * u : bottom - 5 * u, zone }
}

/** The height that the lead and the art have to share on an upright canvas. */
export function headroom({ h, u, bodyMm, footMm }: Canvas): number {
  return h - bodyMm - footMm - (bodyMm && 8 * u) - (footMm && 12 * u)
}
