import type { Ink } from '../colour/ink.ts'
import { borders } from '../ornament/borders.ts'
import { between, times } from '../scene/geometry.ts'
import { polygon } from '../scene/paths.ts'
import { fill, type Item } from '../scene/scene.ts'
import type { Canvas, Direction, Stage } from './direction.ts'
import { bodyStrip, footer, stacked } from './zones.ts'

function wedgeAtSide(canvas: Canvas): Stage {
  const { w, h, u, m, rich, tones } = canvas
  const { base, band, main, accent } = tones
  const head = w - 72 * u * rich
  const lean = 0.36 * rich
  const slash = (from: number, to: number, top: number, bottom: number, ink: Ink): Item => {
    const x = (offset: number, y: number): number => head + offset * u + y * lean
    return fill(
      polygon(
        [x(from, top), top],
        [x(to, top), top],
        [x(to, bottom), bottom],
        [x(from, bottom), bottom],
      ),
      ink,
    )
  }
  const zones = stacked(canvas, between(m, m, head - 6 * u, h - m), base, 'left')
  const r = 17 * u * rich
  return {
    ...zones,
    foot: { ...zones.foot, box: { ...zones.foot.box, w: zones.foot.box.w + 10 * u * rich } },
    emblem: { disc: { x: w - r - 8 * u, y: h * 0.36, r }, tone: band },
    art: () => [
      slash(0, 12, -h, 2 * h, main.ground),
      slash(8, 200, -h, 2 * h, band.ground),
      slash(-3, 2, -h, h * 0.42, accent.ground),
      slash(6, 11, h * 0.62, 2 * h, accent.ground),
      slash(18, 20, h * 0.74, 2 * h, main.ground),
    ],
  }
}

export const diagonal: Direction = {
  moods: ['bold', 'modern'],
  ground: 'white',
  fonts: ['heavy', 'geometric', 'condensed'],
  border: borders.chevrons,
  emblem: 'disc',
  nameScale: 1,
  divider: 'none',
  plate: 'slant',
  list: 'bullets',
  letterhead: 'solid',
  stage(canvas) {
    if (canvas.wide) return wedgeAtSide(canvas)
    const { w, u, m, rich, tones, bodyMm } = canvas
    const { base, band, main, accent } = tones
    const foot = footer(canvas, bodyMm ? band : base, 'left')
    const body = bodyStrip(canvas, foot.top, base, 'left')
    const low = body.top - 3 * u
    const rise = 0.2 * rich
    const slash = (from: number, to: number, left: number, right: number, ink: Ink): Item => {
      const y = (offset: number, x: number): number => low + offset * u - x * rise
      const skew = Math.min(to - from, 14) * u
      return fill(
        polygon(
          [left + skew, y(from, left + skew)],
          [right + skew, y(from, right + skew)],
          [right, y(to, right)],
          [left, y(to, left)],
        ),
        ink,
      )
    }
    return {
      lead: { box: between(m, m, w - m, low - w * rise * 0.92 - 6 * u), tone: band, align: 'left' },
      body: body.zone,
      foot: foot.zone,
      art: () => [
        slash(-600, 0, -w, 2 * w, band.ground),
        ...times(5, (index) =>
          slash(-74 - index * 9, -70 - index * 9, w * (0.6 - index * 0.09), 2 * w, band.tint),
        ),
        slash(-24, -10, w * 0.7, 2 * w, band.tint),
        slash(-3, 2, -w, 2 * w, main.ground),
        slash(-4.5, -1.5, -w, w * 0.4, accent.ground),
        slash(0.5, 5, w * 0.56, 2 * w, accent.ground),
        slash(8, 9.2, w * 0.76, 2 * w, main.ground),
        ...foot.art(),
      ],
    }
  },
}
