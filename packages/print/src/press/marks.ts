import type { SizeMm, Slot } from '@printmarket/domain'
import { BLACK } from '../colour/ink.ts'
import { setLines } from '../layout/paragraph.ts'
import { at, between, type Box, clamp, inset, type Matrix, MM_PER_PT } from '../scene/geometry.ts'
import { d } from '../scene/paths.ts'
import { type Item, place, stroke } from '../scene/scene.ts'
import { houseVoices } from '../type/house-voices.ts'

const MARK_GAP_MM = 1
const LONGEST_MARK_MM = 5
const MARK_WIDTH_MM = 0.3 * MM_PER_PT
const LABEL_MM = 8 * MM_PER_PT

/** What a sheet carries outside its artwork. */
export type Margins = {
  cropMarks: Item
  /** One line in the wider margin, beyond the crop marks. */
  label(text: string): Item
}

function blockOf(slots: Slot[], bleedMm: number, paper: SizeMm): Box {
  const { x = 0, y = 0 } = slots[0] ?? {}
  return inset(between(x, y, paper.widthMm - x, paper.heightMm - y), -bleedMm)
}

/** The slots are centred on the paper, so the same marks serve the front and the back. */
export function marginsOf(slots: Slot[], bleedMm: number, paper: SizeMm): Margins {
  const block = blockOf(slots, bleedMm, paper)
  const isLabelBelow = block.y >= block.x - 1e-6
  const lengthIn = (marginMm: number, hasLabel: boolean): number =>
    clamp(marginMm - 2 * MARK_GAP_MM - (hasLabel ? LABEL_MM : 0), 1, LONGEST_MARK_MM)
  const [across, down] = [lengthIn(block.x, !isLabelBelow), lengthIn(block.y, isLabelBelow)]
  const { x, y, w, h } = inset(block, -MARK_GAP_MM)

  const marks = [
    ...new Set(slots.flatMap((slot) => [slot.x, slot.x + slot.w]))
      .values()
      .map((cut) => d`M${cut} ${y}v${-down}M${cut} ${y + h}v${down}`),
    ...new Set(slots.flatMap((slot) => [slot.y, slot.y + slot.h]))
      .values()
      .map((cut) => d`M${x} ${cut}h${-across}M${x + w} ${cut}h${across}`),
  ]
  const labelAt = (scale: number): Matrix =>
    isLabelBelow
      ? at(block.x, y + h + down + 0.3, scale)
      : at(x + w + across + 0.3, block.y + block.h, scale, 270)
  return {
    cropMarks: stroke([...new Set(marks)].join(''), BLACK, MARK_WIDTH_MM),
    label(text) {
      const style = { voice: houseVoices.strong, size: LABEL_MM, ink: BLACK, live: true }
      const line = setLines(text, [text], { ...style, align: 'left' })
      const room = isLabelBelow ? block.w : block.h
      return place(labelAt(Math.min(1, room / line.w)), ...line.draw(0, 0))
    },
  }
}
