import { type PressJob, SAFE_MM, type SizeMm } from '@printmarket/domain'
import { BLACK, WHITE } from '../colour/ink.ts'
import type { Block } from '../layout/block.ts'
import { setLines } from '../layout/paragraph.ts'
import { type Box, box, descending, inset, MM_PER_PT, times } from '../scene/geometry.ts'
import { roundRect } from '../scene/paths.ts'
import { fill, type Item } from '../scene/scene.ts'
import { houseVoices } from '../type/house-voices.ts'
import { type Leaf, readLeaf } from './read-leaf.ts'

/** Without room for leading, a number's block is just its figures, standing on their baseline. */
const voice = { ...houseVoices.strong, leadingEm: 1 }
const SIZES_MM = descending(14 * MM_PER_PT, 9 * MM_PER_PT, 0.9)
const CORNER_SIZE_MM = 12 * MM_PER_PT
/** How far a number stands from its label, and above the dots or the line that it is written on. */
const [GAP_MM, LIFT_MM] = [1.8, 0.3]
/** Dots and an underline reach this far into a number's box, and are no obstacle. */
const LEADER_MM = 0.8

/** "No." and whatever word is before it, which tells a bill's number from a phone's or a shop's. */
const NUMBER_LABEL =
  /(?:([\p{L}\p{M}]{1,20})(?:\. ?| ))?(?<![\p{L}\p{M}])(?:no|number|№|क्रमांक|क्र|नं)(?![\p{L}\p{M}])\.?(?: ?:-?)?/giu
const BILL_WORD = /^(?:bill|invoice|inv|receipt|rec|memo|challan|voucher|estimate|बिल|रसीद)$/i
const SERIAL_WORD = /^(?:serial|sl|sr|s|)$/i

type Spot = { area: Box; sizeMm: number; prefix: string; isPatched?: boolean }

function figures(text: string, size: number): Block {
  return setLines(text, [text], { voice, size, ink: BLACK, align: 'left', live: true })
}

function besideLabel({ text, endOf, isClear }: Leaf, widest: string): Spot | undefined {
  const labels = [BILL_WORD, SERIAL_WORD].flatMap((kind) =>
    [...text.matchAll(NUMBER_LABEL)]
      .filter(([, before = '']) => kind.test(before))
      .map((label) => endOf(label.index + label[0].length - 1))
      .toSorted(([, one], [, other]) => one - other),
  )
  return labels
    .flatMap(([x, baseline]) =>
      SIZES_MM.map((sizeMm) => {
        const { w, h } = figures(widest, sizeMm)
        return { area: box(x + GAP_MM, baseline - LIFT_MM - h, w, h), sizeMm, prefix: '' }
      }),
    )
    .find(({ area }) => isClear({ ...inset(area, -1, 0), h: area.h - LEADER_MM }))
}

/** The clear place nearest a corner on the right, since a book is bound on the left. */
function inCorner({ isClear }: Leaf, { widthMm, heightMm }: SizeMm, widest: string): Spot {
  const type = { sizeMm: CORNER_SIZE_MM, prefix: 'No. ' }
  const { w, h } = figures(type.prefix + widest, type.sizeMm)
  const edge = SAFE_MM + 2
  const steps = times(heightMm / 5, (down) => times(widthMm / 5, (across) => ({ across, down })))
    .flat()
    .toSorted((a, b) => a.across + a.down - (b.across + b.down))
  const right = widthMm - edge - w
  const area = [
    ...steps.map(({ across, down }) => box(right - across, edge + down, w, h)),
    ...steps.map(({ across, down }) => box(right - across, heightMm - edge - h - down, w, h)),
  ].find((each) => isClear(inset(each, -1.5)))
  return area ? { ...type, area } : { ...type, area: box(right, edge, w, h), isPatched: true }
}

/** Finds where a leaf has room for numbers up to `last`, and gives what draws one there. */
export async function numberingOf(
  pdf: Uint8Array,
  job: PressJob,
  last: number,
): Promise<(serial: number) => Item[]> {
  const leaf = await readLeaf(pdf, job)
  const widest = String(last).replace(/\d/g, '0')
  const { area, sizeMm, prefix, isPatched } =
    besideLabel(leaf, widest) ?? inCorner(leaf, job.size, widest)
  const patch = isPatched ? [fill(roundRect(inset(area, -1.5), 1), WHITE)] : []
  return (serial) => [...patch, ...figures(`${prefix}${serial}`, sizeMm).draw(area.x, area.y)]
}
