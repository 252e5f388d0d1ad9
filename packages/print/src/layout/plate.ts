import { contrast } from '../colour/ink.ts'
import type { Direction } from '../directions/direction.ts'
import type { Box } from '../scene/geometry.ts'
import { notchedRect, polygon, rect, roundRect } from '../scene/paths.ts'
import { fill, type Path } from '../scene/scene.ts'
import { type Block, padded } from './block.ts'
import type { Kit, Setting } from './kit.ts'
import { paragraph } from './paragraph.ts'

const shapes: Record<Direction['plate'], (area: Box, em: number) => Path> = {
  block: rect,
  pill: roundRect,
  ticket: (area, em) => notchedRect(area, em * 0.36),
  slant: ({ x, y, w, h }, em) =>
    polygon([x + em * 0.6, y], [x + w, y], [x + w - em * 0.6, y + h], [x, y + h]),
  ribbon: ({ x, y, w, h }, em) =>
    polygon(
      [x, y],
      [x + w, y],
      [x + w - em * 0.55, y + h / 2],
      [x + w, y + h],
      [x, y + h],
      [x + em * 0.55, y + h / 2],
    ),
}

/** A line that must be noticed, reversed out of the direction's own shape. */
export function plated(kit: Kit, text: string, { width, tone, size }: Setting): Block {
  const { accent, main, deep, light } = kit.tones
  const choices = tone.isDark ? [accent, light] : [main, deep]
  const plate = choices.find((each) => contrast(each.ground, tone.ground) > 1.8) ?? deep
  const sides = size * (kit.direction.plate === 'ribbon' ? 1.3 : 1)
  const style = { voice: kit.fonts.strong, size, ink: plate.heading, align: 'centre' } as const
  return padded(paragraph(text, style, width - 2 * sides), sides, size * 0.42, (area) => [
    fill(shapes[kit.direction.plate](area, size), plate.ground),
  ])
}
