import {
  behind,
  planPress,
  type PressJob,
  type PressPlan,
  saySheets,
  serialAt,
  type SheetName,
  type Slot,
} from '@printmarket/domain'
import { createWriter, describe, type PageShape } from '../output/pdf-writer.ts'
import { at, type Matrix } from '../scene/geometry.ts'
import { numbers } from '../scene/paths.ts'
import { embedSides } from './embed-sides.ts'
import { marginsOf } from './marks.ts'
import { numberingOf } from './numbering.ts'
import { jobLabel, leafLabel } from './sheet-label.ts'

export type Imposition = {
  /** Print PDFs at the job's size: one with the front and perhaps the back, or one for each. */
  pdfs: Uint8Array[]
  job: PressJob
  sheet: SheetName
  /** Which of the plan's parts, from 0. */
  part?: number
  /** What the sheet's margin calls the job. */
  name: string
}

const SIDE_LABELS = ['Front: turn left to right', 'Back']

function matrixOf({ x, y, w, h, degrees }: Slot): Matrix {
  return at(degrees === 90 ? x + w : x, degrees === 270 ? y + h : y, 1, degrees)
}

/** A sheet is all trim. Work at full size keeps its own boxes, which a wide-format press reads. */
function shapeOf({ sheet, paper }: PressPlan, { size, bleedMm }: PressJob): PageShape {
  return sheet
    ? paper
    : { ...size, bleedMm, marginMm: (paper.widthMm - size.widthMm) / 2 - bleedMm }
}

/**
 * The press file: one sheet, front then back, to be run many times. Numbered work has every sheet,
 * to be run once in order.
 */
export async function imposePdf({
  pdfs,
  job,
  sheet,
  part = 0,
  name,
}: Imposition): Promise<Uint8Array> {
  const plan = planPress(job, sheet)
  const [run, front] = [plan.parts[part], pdfs[0]]
  if (!run || !front) throw new RangeError(`The job has no front, or no part ${part}`)
  const { paper, slots } = plan
  const { sheets, serials } = run
  const copies = job.book?.copies ?? 1

  const writer = await createWriter()
  const { sides, resources } = await embedSides(writer.pdf, pdfs, job)
  const numbering =
    serials && (await numberingOf(front, job, plan.parts.at(-1)?.serials?.last ?? serials.last))
  const margins = marginsOf(slots, job.bleedMm, paper)
  const shape = shapeOf(plan, job)
  const trimEdge = (paper.widthMm - shape.widthMm) / 2
  const onEveryPage = `${numbers(at(-trimEdge, -trimEdge))} cm ${writer.draw([margins.cropMarks])}`
  const label = jobLabel(name, job, plan, run)

  function pieceAt(sheetIndex: number, side: number, slot: Slot, slotIndex: number): string {
    const serial = serials && serialAt({ sheets, serials }, copies, sheetIndex, slotIndex)
    if (serial === null) return ''
    const number = numbering && serial !== undefined && side === 0 ? numbering(serial) : []
    const matrix = numbers(matrixOf(side === 0 ? slot : behind(slot, paper)))
    return `q ${matrix} cm ${sides[side]} ${writer.draw(number)} Q`
  }

  for (let sheetIndex = 0; sheetIndex < (serials ? sheets : 1); sheetIndex++) {
    for (const side of sides.keys()) {
      const pieces = slots.map((slot, slotIndex) => pieceAt(sheetIndex, side, slot, slotIndex))
      const words = [
        ...label,
        serials && leafLabel(sheetIndex, copies),
        sides.length > 1 && SIDE_LABELS[side],
      ]
      const caption = writer.draw([margins.label(words.filter(Boolean).join('  ·  '))])
      writer.addPage(shape, [onEveryPage, ...pieces, caption].join('\n'))
    }
  }
  describe(writer.pdf, `${name}: ${saySheets(sheets)}`)
  return writer.save(resources)
}
