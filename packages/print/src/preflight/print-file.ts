import { type Adjustments, printAreaOf, type PrintTarget } from '@printmarket/domain'
import { numbers } from '../scene/paths.ts'
import { inTurn } from '../uploads/matrix.ts'
import { readUpload } from '../uploads/read-upload.ts'
import type { UploadProblem } from '../uploads/upload.ts'
import { fit, type FittedSide } from './fit.ts'

function contentOf({ number, page, tiles }: FittedSide): string {
  return tiles
    .map(
      ({ toPiece, clip: { x, y, w, h } }) =>
        `q ${numbers([x, y, w, h])} re W n ${numbers(inTurn(page.fromContent, toPiece))} cm 0 J 0 j /Page${number} Do Q`,
    )
    .join('\n')
}

/** A file as adjusted, in a PDF of the ordered size with its bleed. Nothing is resampled or rasterised. */
export function printFile(
  bytes: Uint8Array,
  target: PrintTarget,
  asked: Partial<Adjustments> = {},
): Promise<Uint8Array | UploadProblem> {
  return readUpload(bytes, async (upload) => {
    const { adjustments, sides } = fit(upload, target, asked)
    // The `preflight` command writes no PDF, and starts sooner without these.
    const [{ createWriter }, { embed }] = await Promise.all([
      import('../output/pdf-writer.ts'),
      import('./embed.ts'),
    ])
    const writer = await createWriter()
    const used = [...new Set(adjustments.pages)].sort((a, b) => a - b)
    const objects = await embed(writer.pdf, upload.format, await upload.extract(used))
    const shape = { ...target.size, bleedMm: printAreaOf(target).bleedMm }
    for (const side of sides) writer.addPage(shape, contentOf(side))
    return writer.save({
      XObject: Object.fromEntries(used.map((number, index) => [`Page${number}`, objects[index]])),
    })
  })
}
