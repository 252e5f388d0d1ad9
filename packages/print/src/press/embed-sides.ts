import {
  PDFArray,
  PDFDict,
  PDFDocument,
  PDFName,
  type PDFObject,
  PDFObjectCopier,
  type PDFPage,
  type PDFRef,
} from '@cantoo/pdf-lib'
import type { SizeMm } from '@printmarket/domain'
import { formOfPage } from '../output/pdf-form.ts'
import type { Entries } from '../output/pdf-stream.ts'

/** `sides` are the operators that draw the front and the back, given these `resources`. */
type Embedded = { sides: string[]; resources: Entries }

/** A form inherits the pen that it is drawn with, and artwork expects the pen of a new page. */
const PAGE_DEFAULTS = '0 J 0 j 1 w 0 g 0 G'

/** A page as a form that draws in millimetres from the top left of its trim, clipped to its bleed. */
function sideOf(target: PDFDocument, page: PDFPage, size: SizeMm, copier: PDFObjectCopier): PDFRef {
  const [trim, bleed] = [page.getTrimBox(), page.getBleedBox()]
  const scale = size.widthMm / trim.width
  return formOfPage(target.context, page.node, copier, {
    BBox: [bleed.x, bleed.y, bleed.x + bleed.width, bleed.y + bleed.height],
    Matrix: [1, 0, 0, -1, -trim.x, trim.y + trim.height].map((value) => value * scale),
  })
}

/** Without the list of layers that are switched off, a designer's hidden guides would print. */
function keepLayers({ catalog, context }: PDFDocument, properties: PDFDict[]): void {
  if (properties.length === 0) return
  const list = (dict: PDFDict | undefined, key: string): PDFObject[] =>
    dict?.lookupMaybe(PDFName.of(key), PDFArray)?.asArray() ?? []
  const hidden = properties.flatMap((each) => {
    const usual = each.lookupMaybe(PDFName.of('D'), PDFDict)
    if (usual?.get(PDFName.of('BaseState')) !== PDFName.of('OFF')) return list(usual, 'OFF')
    return list(each, 'OCGs').filter((layer) => !list(usual, 'ON').includes(layer))
  })
  const layers = properties.flatMap((each) => list(each, 'OCGs'))
  catalog.set(PDFName.of('OCProperties'), context.obj({ OCGs: layers, D: { OFF: hidden } }))
}

/**
 * Copies a job's front, and its back if it has one, into a PDF. Each is stored once however often it
 * is drawn, and its pictures, fonts and colours are untouched.
 */
export async function embedSides(
  target: PDFDocument,
  pdfs: Uint8Array[],
  { size, sides }: { size: SizeMm; sides: number },
): Promise<Embedded> {
  const forms: PDFRef[] = []
  const layers: PDFDict[] = []
  for (const bytes of pdfs.slice(0, sides)) {
    const source = await PDFDocument.load(bytes, { updateMetadata: false, parseSpeed: Infinity })
    const copier = PDFObjectCopier.for(source.context, target.context)
    const copy = (object?: PDFObject): PDFObject | undefined => object && copier.copy(object)
    const pages = source.getPages().slice(0, pdfs.length > 1 ? 1 : sides)
    forms.push(...pages.map((page) => sideOf(target, page, size, copier)))

    const intents = PDFName.of('OutputIntents')
    const intent = !target.catalog.has(intents) && copy(source.catalog.get(intents))
    if (intent) target.catalog.set(intents, intent)
    const properties = copy(source.catalog.lookup(PDFName.of('OCProperties')))
    if (properties instanceof PDFDict) layers.push(properties)
  }
  keepLayers(target, layers)
  return {
    sides: forms.map((_, side) => `${PAGE_DEFAULTS} /Side${side} Do`),
    resources: { XObject: Object.fromEntries(forms.map((form, side) => [`Side${side}`, form])) },
  }
}
