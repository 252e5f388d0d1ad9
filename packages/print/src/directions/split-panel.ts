import { borders } from '../ornament/borders.ts'
import { at, between, type Box, times } from '../scene/geometry.ts'
import { circle, rect } from '../scene/paths.ts'
import { clip, fill, type Item, place, stroke } from '../scene/scene.ts'
import type { Canvas, Direction, Stage } from './direction.ts'
import { above, bodyStrip, footer, stacked } from './zones.ts'

function panel({ tones: { base }, u }: Canvas, area: Box, x: number, y: number): Item {
  const rings = times(7, (index) => circle(x, y, (index + 1) * 9 * u))
  return clip(rect(area), fill(rect(area), base.ground), stroke(rings.join(''), base.tint, 3.2 * u))
}

function sideBySide(canvas: Canvas): Stage {
  const { w, h, u, m, all, rich, tones, handheld } = canvas
  const { base } = tones
  const other = tones.opposite
  const seam = handheld ? w * (0.3 + 0.13 * rich) : h * 0.62 * rich
  const zones = stacked(canvas, between(seam + 8 * u, m, w - m, h - m), other, 'left')
  const art = (): Item[] => [
    fill(rect(all), other.ground),
    place(at(w - 16 * u, h - 20 * u, 34 * u, -12), canvas.mark({ ...other, trim: other.tint })),
    fill(rect(between(all.x, all.y, seam + 1.6 * u, all.y + all.h)), tones.accent.ground),
    panel(canvas, between(all.x, all.y, seam, all.y + all.h), 0, h),
  ]
  if (!handheld)
    return {
      ...zones,
      art,
      emblem: { disc: { x: seam / 2, y: h / 2, r: seam * 0.33 }, tone: base },
    }
  return {
    lead: { box: between(m, m, seam - m + u, h - m), tone: base, align: 'centre' },
    body: zones.body,
    foot: { ...zones.foot, box: between(seam + 8 * u, m, w - m, h - m) },
    art,
  }
}

export const splitPanel: Direction = {
  moods: ['modern', 'classic', 'minimal'],
  ground: 'main',
  fonts: ['geometric', 'editorial'],
  border: borders.beads,
  emblem: 'disc',
  nameScale: 0.9,
  divider: 'bar',
  plate: 'pill',
  list: 'ruled',
  letterhead: 'solid',
  stage(canvas) {
    if (canvas.wide) return sideBySide(canvas)
    const { w, u, m, all, tones, bodyMm } = canvas
    const other = tones.opposite
    const foot = footer(canvas, bodyMm && tones.base.isDark ? tones.band : other, 'left')
    const body = bodyStrip(canvas, foot.top, other, 'left')
    const seam = bodyMm ? body.top - 2 * u : Math.min(foot.top - 2 * u, canvas.h * 0.86)
    return {
      lead: { box: between(m, m, w - m, seam - 7 * u), tone: tones.base, align: 'left' },
      body: body.zone,
      foot: foot.zone,
      art: () => [
        fill(rect(all), other.ground),
        fill(rect(above(canvas, seam + 1.4 * u)), tones.accent.ground),
        panel(canvas, above(canvas, seam), w, 0),
        ...foot.art(),
      ],
    }
  },
}
