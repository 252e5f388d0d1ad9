import { createHash } from 'node:crypto'
import type { PDFDocument, PDFRef } from '@cantoo/pdf-lib'
import type { Scene } from '../scene/scene.ts'
import { pathOperators, pictureName } from './pdf-content.ts'
import { addStream } from './pdf-stream.ts'
import { createWriter } from './pdf-writer.ts'
import { markAsPdfX, type PdfFacts } from './pdf-x.ts'
import type { Plates } from './picture.ts'

/** Cutting plotters look for a spot colour of this name. It overprints, so it knocks nothing out. */
const cutResources = {
  ColorSpace: {
    Cut: [
      'Separation',
      'CutContour',
      'DeviceCMYK',
      { FunctionType: 2, Domain: [0, 1], C0: [0, 0, 0, 0], C1: [0, 1, 0, 0], N: 1 },
    ],
  },
  ExtGState: { Overprint: { Type: 'ExtGState', OP: true, op: true, OPM: 1 } },
}

function embed({ context }: PDFDocument, { width, height, cmyk, alpha }: Plates): PDFRef {
  const image = {
    Type: 'XObject',
    Subtype: 'Image',
    Width: width,
    Height: height,
    BitsPerComponent: 8,
  }
  const mask = alpha.some((opacity) => opacity < 255) && {
    SMask: addStream(context, alpha, { ...image, ColorSpace: 'DeviceGray' }),
  }
  return addStream(context, cmyk, { ...image, ColorSpace: 'DeviceCMYK', ...mask })
}

/** A page for each scene, built to PDF/X-4. */
export async function writePdf(
  scenes: Scene[],
  facts: Omit<PdfFacts, 'id'>,
  plates?: Plates,
): Promise<Uint8Array> {
  const writer = await createWriter()
  const digest = createHash('sha256')
    .update(JSON.stringify(facts))
    .update(plates?.cmyk ?? '')
  for (const scene of scenes) {
    const dieLine = scene.cut && `/Overprint gs /Cut CS 1 SCN 0.1 w ${pathOperators(scene.cut)} S`
    const content = `${writer.draw(scene.items)}\n${dieLine ?? ''}`
    digest.update(content)
    writer.addPage(scene, content)
  }
  markAsPdfX(writer.pdf, { ...facts, id: digest.digest('hex').slice(0, 32) })
  return writer.save({
    ...(plates && { XObject: { [pictureName()]: embed(writer.pdf, plates) } }),
    ...(scenes.some((scene) => scene.cut) && cutResources),
  })
}
