import type { Tone } from '../colour/scheme.ts'
import { borders, frieze } from '../ornament/borders.ts'
import { flower } from '../ornament/figures.ts'
import { at, type Box, box, inset, times } from '../scene/geometry.ts'
import { rect, rule } from '../scene/paths.ts'
import { fill, type Item, repeat, stroke } from '../scene/scene.ts'
import type { Direction } from './direction.ts'
import { stacked } from './zones.ts'

/** A sari's border along the x axis: mangoes between rows of beads, and temple points on the field. */
function sariBorder(length: number, depth: number, cloth: Tone, field: Tone): Item[] {
  const strip = (from: number, height: number): Box =>
    box(-depth, depth * from, length + 2 * depth, depth * height)
  const points = { ...field, trim: cloth.ground, secondTrim: cloth.trim }
  return [
    frieze(borders.pennants, strip(0.85, 0.15), points, true),
    fill(rect(strip(-1, 1.86)), cloth.ground),
    frieze(borders.beads, strip(0.08, 0.08), cloth),
    frieze(borders.mangoes, strip(0.22, 0.48), cloth, true),
    stroke(
      rule(-depth, depth * 0.18, length + 2 * depth) +
        rule(-depth, depth * 0.77, length + 2 * depth),
      cloth.trim,
      depth * 0.016,
    ),
  ]
}

/** The small flowers scattered over a sari's field. */
function buttis(w: number, h: number, step: number, { tint }: Tone): Item {
  const columns = Math.ceil(w / step) + 1
  const places = times(columns * Math.ceil((2 * h) / step + 1), (index) => {
    const row = Math.floor(index / columns)
    return at(((index % columns) + (row % 2) / 2) * step, (row * step) / 2, step * 0.1)
  })
  return repeat(places, ...flower(tint, tint))
}

export const paisleyBorder: Direction = {
  moods: ['traditional', 'classic', 'festive'],
  ground: 'paper',
  fonts: ['oldStyle', 'ceremonial', 'painted'],
  border: borders.mangoes,
  emblem: 'ring',
  nameScale: 0.92,
  divider: 'diamond',
  plate: 'ribbon',
  list: 'ruled',
  letterhead: 'centre',
  stage(canvas) {
    const { w, h, u, m, wide, rich, tones } = canvas
    const { base } = tones
    const cloth = base.isDark || !tones.main.isDark ? tones.band : tones.main
    const depth = (wide ? 24 : 15) * u * rich
    const page = box(0, 0, w, h)
    const area = wide ? inset(page, depth + 4 * u, m) : inset(page, m * 1.2, depth + 5 * u)
    const edges = wide ? [at(0, h, 1, -90), at(w, 0, 1, 90)] : [at(0, 0), at(w, h, 1, 180)]
    return {
      ...stacked(canvas, area, base, 'centre'),
      art: () => [
        buttis(w, h, 22 * u, base),
        repeat(edges, ...sariBorder(wide ? h : w, depth, cloth, base)),
      ],
    }
  },
}
