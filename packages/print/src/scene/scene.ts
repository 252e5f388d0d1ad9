import type { Ink } from '../colour/ink.ts'
import type { ShapedLine } from '../type/shape-line.ts'
import type { Box, Matrix } from './geometry.ts'

/** SVG path data. */
export type Path = string

type Fill = { kind: 'fill'; path: Path; ink: Ink }
type Stroke = { kind: 'stroke'; path: Path; ink: Ink; width: number }
/** Its items are clipped, then drawn once for each matrix. */
type Group = { kind: 'group'; items: Item[]; at: Matrix[]; clip?: Path }
/** A picture stretched to the box. A design has one, the customer's logo or photo. */
type PictureItem = { kind: 'picture'; box: Box; index?: number }

/** One line of a string, as outlines. It is never inside a group, so `box` is where it prints. */
export type TextItem = {
  kind: 'text'
  /** The whole string that this line belongs to. */
  source: string
  box: Box
  sizePt: number
  ink: Ink
  items: Item[]
  /** Given, a PDF sets this in its fonts instead of the outlines, so that it can be searched. */
  live?: ShapedLine
}
type QrItem = { kind: 'qr'; payload: string; box: Box; items: Item[] }

export type Item = Fill | Stroke | Group | PictureItem | TextItem | QrItem

/** One printed side, painted in order on white paper. */
export type Scene = {
  widthMm: number
  heightMm: number
  bleedMm: number
  /** The die's line, where the piece is not simply trimmed. */
  cut?: Path
  items: Item[]
}

export function fill(path: Path, ink: Ink): Item {
  return { kind: 'fill', path, ink }
}

export function stroke(path: Path, ink: Ink, width: number): Item {
  return { kind: 'stroke', path, ink, width }
}

export function repeat(places: Matrix[], ...items: Item[]): Item {
  return { kind: 'group', items, at: places }
}

export function place(matrix: Matrix, ...items: Item[]): Item {
  return repeat([matrix], ...items)
}

export function clip(path: Path, ...items: Item[]): Item {
  return { kind: 'group', items, at: [[1, 0, 0, 1, 0, 0]], clip: path }
}
