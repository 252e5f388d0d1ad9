import type { Align } from '../directions/direction.ts'
import { type Box, box } from '../scene/geometry.ts'
import type { Item } from '../scene/scene.ts'

/** Something measured and not yet placed. It may be larger than was asked, and then does not fit. */
export type Block = { w: number; h: number; draw(x: number, y: number): Item[] }

type Part = Block | false | undefined | '' | 0

/** The share of spare width that goes before a block. */
export const LEAN: Record<Align, number> = { left: 0, centre: 0.5, right: 1 }

function present(parts: Part[]): Block[] {
  return parts.flatMap((part) => (part && part.h > 0 ? [part] : []))
}

export function figure(w: number, h: number, draw: (area: Box) => Item[]): Block {
  return { w, h, draw: (x, y) => draw(box(x, y, w, h)) }
}

function inLine(
  blocks: Block[],
  gap: number,
  side: 'w' | 'h',
): { length: number; placed: [Block, number][] } {
  let next = 0
  const placed = blocks.map((block): [Block, number] => {
    const start = next
    next += block[side] + gap
    return [block, start]
  })
  return { length: Math.max(0, next - gap), placed }
}

export function column(parts: Part[], gap: number, align: Align): Block {
  const blocks = present(parts)
  const w = Math.max(0, ...blocks.map((block) => block.w))
  const { length, placed } = inLine(blocks, gap, 'h')
  return figure(w, length, ({ x, y }) =>
    placed.flatMap(([block, top]) => block.draw(x + (w - block.w) * LEAN[align], y + top)),
  )
}

/** `drop` is the share of spare height that goes above each block. */
export function row(parts: Part[], gap: number, drop = 0.5): Block {
  const blocks = present(parts)
  const h = Math.max(0, ...blocks.map((block) => block.h))
  const { length, placed } = inLine(blocks, gap, 'w')
  return figure(length, h, ({ x, y }) =>
    placed.flatMap(([block, left]) => block.draw(x + left, y + (h - block.h) * drop)),
  )
}

/** Two blocks at the two ends of a width. */
export function apart(
  left: Block,
  right: Part,
  width: number,
  leastGap: number,
  drop = 0.5,
): Block {
  const spacer = figure(
    Math.max(right ? leastGap : 0, width - left.w - (right ? right.w : 0)),
    1e-6,
    () => [],
  )
  return row([left, spacer, right], 0, drop)
}

function packed(blocks: Block[], width: number, gap: number): Block[][] {
  const rows: Block[][] = []
  let used = Infinity
  for (const block of blocks) {
    const isFull = used + gap + block.w > width
    if (isFull) rows.push([block])
    else rows.at(-1)?.push(block)
    used = isFull ? block.w : used + gap + block.w
  }
  return rows
}

function areLevel(blocks: Block[]): boolean {
  const heights = blocks.map((block) => block.h)
  return Math.max(...heights) < 1.7 * Math.min(...heights)
}

/** Blocks in as few rows as the width allows, and those as even as can be. */
export function flow(
  parts: Part[],
  width: number,
  gaps: { across: number; down: number },
  align: Align,
): Block {
  const tries = [0.55, 0.7, 0.85, 1].map((share) =>
    packed(present(parts), width * share, gaps.across),
  )
  const rows = tries.reduce((best, each) => (each.length < best.length ? each : best))
  return column(
    rows.map((blocks) => row(blocks, gaps.across, areLevel(blocks) ? 0.5 : 0)),
    gaps.down,
    align,
  )
}

/** The block with room around it, over whatever `behind` draws in that room. */
export function padded(
  block: Block,
  sides: number,
  ends: number,
  behind: (area: Box) => Item[] = () => [],
): Block {
  return figure(block.w + 2 * sides, block.h + 2 * ends, (area) => [
    ...behind(area),
    ...block.draw(area.x + sides, area.y + ends),
  ])
}

export function fits(block: Block, area: Pick<Box, 'w' | 'h'>): boolean {
  return block.h === 0 || (block.w <= area.w + 1e-6 && block.h <= area.h + 1e-6)
}

export function drawIn(block: Block, area: Box, align: Align, drop = 0.5): Item[] {
  return block.draw(area.x + (area.w - block.w) * LEAN[align], area.y + (area.h - block.h) * drop)
}
