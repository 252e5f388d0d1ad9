import { PDFDocument, type PDFPage, PDFName } from '@cantoo/pdf-lib'
import { type PrintTarget, standardProducts } from '@printmarket/domain'
import sharp, { type Color, type Sharp } from 'sharp'
import { MM_PER_PT } from '../scene/geometry.ts'

export function pt(mm: number): number {
  return mm / MM_PER_PT
}

/** A product at its usual size, on one side unless `more` says otherwise. */
export function pieceOf(productId: string, more: Partial<PrintTarget> = {}): PrintTarget {
  const product = standardProducts.find(({ id }) => id === productId)
  if (!product) throw new Error(`There is no product ${productId}.`)
  return { productId, categoryId: product.categoryId, size: product.piece.size, sides: 1, ...more }
}

type Draw = (page: PDFPage, pdf: PDFDocument) => unknown

/** A page of this size in mm for each way to draw one. */
export async function pdfOf(
  [widthMm, heightMm]: [number, number],
  ...pages: Draw[]
): Promise<Uint8Array> {
  const pdf = await PDFDocument.create()
  for (const draw of pages) await draw(pdf.addPage([pt(widthMm), pt(heightMm)]), pdf)
  return pdf.save()
}

export function plain(width: number, height: number, background: Color = 'grey'): Sharp {
  return sharp({ create: { width, height, channels: 3, background } })
}

/** A few kilobytes that ask for ten to the power of `depth` shapes: each form draws the next ten times. */
export function nestedPdf(depth: number): Promise<Uint8Array> {
  return pdfOf([89, 51], (page, { context }) => {
    const form = { Subtype: 'Form', BBox: [0, 0, 99, 99] }
    let inner = context.register(context.stream('0 0 9 9 re f', form))
    for (let level = 0; level < depth; level++)
      inner = context.register(
        context.stream('/A Do '.repeat(10), { ...form, Resources: { XObject: { A: inner } } }),
      )
    page.node.setXObject(PDFName.of('A'), inner)
    page.node.addContentStream(context.register(context.stream('/A Do')))
  })
}
