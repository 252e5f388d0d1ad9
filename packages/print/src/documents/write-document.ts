import sharp from 'sharp'
import { pictureName } from '../output/pdf-content.ts'
import type { Entries } from '../output/pdf-stream.ts'
import { createWriter, describe } from '../output/pdf-writer.ts'
import type { Scene } from '../scene/scene.ts'

export type Photo = { jpeg: Uint8Array; aspect: number }

export async function photoOf(bytes: Uint8Array): Promise<Photo> {
  const { data, info } = await sharp(bytes)
    .flatten({ background: 'white' })
    .jpeg({ quality: 90, chromaSubsampling: '4:4:4' })
    .toBuffer({ resolveWithObject: true })
  return { jpeg: new Uint8Array(data), aspect: info.width / info.height }
}

/** A PDF for a screen or an office printer, which need no press profile. */
export async function writeDocument(
  title: string,
  pages: Scene[],
  photos: Photo[] = [],
): Promise<Uint8Array> {
  const writer = await createWriter()
  const pictures: Entries = {}
  for (const [index, { jpeg }] of photos.entries())
    pictures[pictureName(index)] = (await writer.pdf.embedJpg(jpeg)).ref
  for (const page of pages) writer.addPage(page, writer.draw(page.items))
  describe(writer.pdf, title)
  return writer.save({ XObject: pictures })
}
