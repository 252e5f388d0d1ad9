import { createHash } from 'node:crypto'
import { deflateSync } from 'node:zlib'
import { PDFDocument, PDFHeader, PDFName, type PDFRef } from '@cantoo/pdf-lib'
import { MM_PER_PT } from '../scene/geometry.ts'
import type { Scene } from '../scene/scene.ts'
import { contentOf, numbers, pathOperators, PICTURE_NAME } from './pdf-content.ts'
import { markAsPdfX, type PdfFacts } from './pdf-x.ts'
import type { Plates } from './picture.ts'

const PT_PER_MM = 1 / MM_PER_PT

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

/** Readers refuse a page over 200 inches, so a longer banner is measured in larger units. */
const LONGEST_PAGE_UNITS = 14_400

function pageContent({ items, cut, heightMm, bleedMm }: Scene, unitsPerMm: number): string {
  const toPoints = [1, 0, 0, -1, bleedMm, heightMm + bleedMm].map((mm) => mm * unitsPerMm)
  const dieLine = cut ? `/Overprint gs /Cut CS 1 SCN 0.1 w ${pathOperators(cut)} S` : ''
  return `q ${numbers(toPoints)} cm 1 J 1 j\n${contentOf(items)}\n${dieLine} Q`
}

function embed({ context }: PDFDocument, { width, height, cmyk, alpha }: Plates): PDFRef {
  const image = {
    Type: 'XObject',
    Subtype: 'Image',
    Width: width,
    Height: height,
    BitsPerComponent: 8,
    Filter: 'FlateDecode',
  }
  const mask = alpha.some((opacity) => opacity < 255) && {
    SMask: context.register(
      context.stream(deflateSync(alpha), { ...image, ColorSpace: 'DeviceGray' }),
    ),
  }
  return context.register(
    context.stream(deflateSync(cmyk), { ...image, ColorSpace: 'DeviceCMYK', ...mask }),
  )
}

/** A page for each scene, built to PDF/X-4. */
export async function writePdf(
  scenes: Scene[],
  facts: Omit<PdfFacts, 'id'>,
  plates?: Plates,
): Promise<Uint8Array> {
  const pdf = await PDFDocument.create({ updateMetadata: false })
  const { context } = pdf
  context.header = PDFHeader.forVersion(1, 6)
  const digest = createHash('sha256')
    .update(JSON.stringify(facts))
    .update(plates?.cmyk ?? '')
  const images = plates && { XObject: { [PICTURE_NAME]: embed(pdf, plates) } }

  for (const scene of scenes) {
    const { widthMm, heightMm, bleedMm } = scene
    const userUnit = Math.ceil(
      ((Math.max(widthMm, heightMm) + 2 * bleedMm) * PT_PER_MM) / LONGEST_PAGE_UNITS,
    )
    const unitsPerMm = PT_PER_MM / userUnit
    const [width, height, bleed] = [
      widthMm * unitsPerMm,
      heightMm * unitsPerMm,
      bleedMm * unitsPerMm,
    ]
    const page = pdf.addPage([width + 2 * bleed, height + 2 * bleed])
    page.setBleedBox(0, 0, width + 2 * bleed, height + 2 * bleed)
    page.setTrimBox(bleed, bleed, width, height)
    if (userUnit > 1) page.node.set(PDFName.of('UserUnit'), context.obj(userUnit))
    const content = pageContent(scene, unitsPerMm)
    digest.update(content)
    page.node.set(
      PDFName.of('Resources'),
      context.obj({ ...images, ...(scene.cut && cutResources) }),
    )
    page.node.set(
      PDFName.of('Contents'),
      context.register(context.stream(deflateSync(content), { Filter: 'FlateDecode' })),
    )
  }
  markAsPdfX(pdf, { ...facts, id: digest.digest('hex').slice(0, 32) })
  return pdf.save({ useObjectStreams: false })
}
