import { BLACK, type Ink, WHITE } from '../colour/ink.ts'
import type { Tone } from '../colour/scheme.ts'
import { wreath } from '../ornament/borders.ts'
import { icon, INITIALS } from '../ornament/motifs.ts'
import { around, at, type Box, box, type Disc, inset } from '../scene/geometry.ts'
import { circle, roundRect, scalloped } from '../scene/paths.ts'
import { clip, fill, type Item, type Path, place, stroke } from '../scene/scene.ts'
import { outlines, shapeLine } from '../type/shape-line.ts'
import { type Block, figure } from './block.ts'
import type { Kit, PictureFacts } from './kit.ts'

/** The motif, or else the initials, within the square from −1 to 1. */
export function mark(kit: Kit, ink: Ink): Item {
  const { motif, initials, direction, fonts } = kit
  if (motif && motif !== INITIALS && direction.emblem !== 'initials') return icon(motif, ink, 1.45)
  const line = shapeLine(initials, fonts.display)
  const size = 2 / Math.hypot(line.width, line.ascent + line.descent)
  const [x, y] = [(-line.width * size) / 2, ((line.ascent - line.descent) * size) / 2]
  return place(at(0, 0), ...outlines(line, x, y, size, ink))
}

function seal(kit: Kit, tone: Tone): Item[] {
  const { ground, trim, secondTrim } = tone
  const centre = (scale: number, ink: Ink): Item => place(at(0, 0, scale), mark(kit, ink))
  switch (kit.direction.emblem) {
    case 'disc':
      return [
        stroke(circle(0, 0, 0.985), trim, 0.025),
        fill(circle(0, 0, 0.87), trim),
        centre(0.54, ground),
      ]
    case 'rosette':
      return [
        fill(scalloped(20, 0.91), trim),
        stroke(circle(0, 0, 0.8), ground, 0.02),
        fill(circle(0, 0, 0.73), ground),
        stroke(circle(0, 0, 0.66), secondTrim, 0.02),
        centre(0.44, tone.emphasis),
      ]
    case 'ring':
    case 'initials':
      return [...wreath(kit.direction.border, 0.73, tone), centre(0.52, tone.emphasis)]
  }
}

/** The picture over the whole of an area, cropped to it. */
export function photoIn(area: Box, { aspect }: PictureFacts, outline: Path): Item {
  return clip(outline, scaledTo(area, aspect, Math.max))
}

function scaledTo(area: Box, aspect: number, choose: (a: number, b: number) => number): Item {
  const w = choose(area.w, area.h * aspect)
  return { kind: 'picture', box: inset(area, (area.w - w) / 2, (area.h - w / aspect) / 2) }
}

function plateFor({ isLight }: PictureFacts): Ink {
  return isLight ? BLACK : WHITE
}

/** The emblem in a disc that the art has set aside. A bare one has its frame already. */
export function emblemAt(kit: Kit, disc: Disc, tone: Tone, bare = false): Item[] {
  const { picture } = kit
  const { x, y, r } = disc
  if (!picture) {
    return [
      bare
        ? place(at(x, y, r * 0.68), mark(kit, tone.emphasis))
        : place(at(x, y, r), ...seal(kit, tone)),
    ]
  }
  const outline = circle(x, y, r)
  const rim = stroke(outline, tone.trim, r * 0.035)
  if (picture.role === 'photo') return [photoIn(around(disc), picture, outline), rim]
  const h = (2 * r * Math.min(0.96, 0.84 * kit.scale('logo'))) / Math.hypot(picture.aspect, 1)
  const area = box(x - (h * picture.aspect) / 2, y - h / 2, h * picture.aspect, h)
  return [fill(outline, plateFor(picture)), { kind: 'picture', box: area }, rim]
}

/** The emblem to set beside or above a name: `height` tall, unless `width` forbids. */
export function emblemBlock(
  kit: Kit,
  tone: Tone,
  height: number,
  width: number,
  bare = false,
): Block {
  const { picture } = kit
  if (!picture) {
    const r = Math.min(height, width) / 2
    return figure(2 * r, 2 * r, ({ x, y }) =>
      emblemAt(kit, { x: x + r, y: y + r, r: bare ? r * 1.5 : r }, tone, bare),
    )
  }
  if (picture.role === 'photo') {
    return figure(Math.min(width, height * Math.max(1, picture.aspect)), height, (area) => {
      const outline = roundRect(area, height * 0.05)
      return [photoIn(area, picture, outline), stroke(outline, tone.trim, height * 0.012)]
    })
  }
  const w = Math.min(width, height * picture.aspect, height * Math.sqrt(picture.aspect))
  const margin = Math.min(w, w / picture.aspect) * 0.1
  return figure(w, (w - 2 * margin) / picture.aspect + 2 * margin, (area) => [
    fill(roundRect(area, margin), plateFor(picture)),
    scaledTo(inset(area, margin), picture.aspect, Math.min),
  ])
}
