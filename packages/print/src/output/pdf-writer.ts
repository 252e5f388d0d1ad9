import { PDFDocument, PDFHeader, PDFName, PDFPageLeaf } from '@cantoo/pdf-lib'
import { MM_PER_PT } from '../scene/geometry.ts'
import { numbers, rounded } from '../scene/paths.ts'
import type { Item } from '../scene/scene.ts'
import { contentOf } from './pdf-content.ts'
import { addStream, type Entries } from './pdf-stream.ts'
import { createTypecase } from './pdf-text.ts'

export const PRODUCER = 'Printing Marketplace'

/** Readers refuse a page over 200 inches, so a longer banner is measured in larger units. */
const LONGEST_PAGE_UNITS = 14_400

/** A page's trim, its bleed, and the margin for marks beyond that. */
export type PageShape = { widthMm: number; heightMm: number; bleedMm?: number; marginMm?: number }

export type Writer = {
  pdf: PDFDocument
  /** Scene items as operators for a page of this PDF. */
  draw(items: Item[]): string
  /** `content` is in millimetres from the top left corner of the trim. */
  addPage(shape: PageShape, content: string): void
  /** `resources` are what the pages name, apart from their fonts. */
  save(resources: Entries): Promise<Uint8Array>
}

export async function createWriter(): Promise<Writer> {
  const pdf = await PDFDocument.create({ updateMetadata: false })
  const { context, catalog } = pdf
  context.header = PDFHeader.forVersion(1, 6)
  const typecase = createTypecase()
  const [tree, sharedResources] = [catalog.Pages(), context.nextRef()]

  return {
    pdf,
    draw: (items) => contentOf(items, typecase),
    addPage({ widthMm, heightMm, bleedMm = 0, marginMm = 0 }, content) {
      const edge = bleedMm + marginMm
      const [width, height] = [widthMm + 2 * edge, heightMm + 2 * edge]
      const userUnit = Math.ceil(Math.max(width, height) / MM_PER_PT / LONGEST_PAGE_UNITS)
      const units = (...lengths: number[]): number[] =>
        lengths.map((mm) => rounded(mm / MM_PER_PT / userUnit))
      const within = (mm: number): number[] => units(mm, mm, width - mm, height - mm)
      const toUnits = numbers(units(1, 0, 0, -1, edge, height - edge))
      const page = context.obj({
        Type: 'Page',
        Parent: catalog.get(PDFName.of('Pages')),
        MediaBox: within(0),
        BleedBox: within(marginMm),
        TrimBox: within(edge),
        ...(userUnit > 1 && { UserUnit: userUnit }),
        Resources: sharedResources,
        Contents: addStream(context, `q ${toUnits} cm 1 J 1 j\n${content}\nQ`),
      })
      // pdf-lib's own `addPage` walks every page before it, which a book of thousands can't afford.
      tree.pushLeafNode(context.register(PDFPageLeaf.fromMapWithContext(page.asMap(), context)))
    },
    save(resources) {
      const fonts = typecase.embed(context)
      const hasText = Object.keys(fonts).length > 0
      context.assign(
        sharedResources,
        context.obj({ ...resources, ...(hasText && { Font: fonts }) }),
      )
      return pdf.save({ useObjectStreams: false, addDefaultPage: false, objectsPerTick: Infinity })
    },
  }
}

/** Names a PDF that is not built to PDF/X. */
export function describe(pdf: PDFDocument, title: string): void {
  pdf.setTitle(title, { showInWindowTitleBar: true })
  pdf.setProducer(PRODUCER)
}
