import type { PressJob } from '@printmarket/domain'
import { createWriter, describe } from '../output/pdf-writer.ts'
import { embedSides } from './embed-sides.ts'

/** A front and a back that came as two print PDFs, as the two pages of one. */
export async function joinSides(
  pdfs: Uint8Array[],
  job: PressJob,
  title: string,
): Promise<Uint8Array> {
  const writer = await createWriter()
  const { sides, resources } = await embedSides(writer.pdf, pdfs, job)
  for (const side of sides) writer.addPage({ ...job.size, bleedMm: job.bleedMm }, side)
  describe(writer.pdf, title)
  return writer.save(resources)
}
