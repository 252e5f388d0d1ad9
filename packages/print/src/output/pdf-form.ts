import {
  decodePDFRawStream,
  PDFArray,
  type PDFContext,
  PDFName,
  type PDFObjectCopier,
  type PDFPageLeaf,
  PDFRawStream,
  type PDFRef,
} from '@cantoo/pdf-lib'
import { addStream, type Entries } from './pdf-stream.ts'

function drawingOf(page: PDFPageLeaf): Buffer {
  const contents = page.Contents()
  const streams = contents instanceof PDFArray ? contents.asArray() : [contents]
  return Buffer.concat(
    streams
      .map((stream) => page.context.lookup(stream))
      .filter((stream) => stream instanceof PDFRawStream)
      .flatMap((stream) => [decodePDFRawStream(stream).decode(), Buffer.from('\n')]),
  )
}

/** Another PDF's page as a form in this one. pdf-lib's own `embedPage` would lose its transparency group. */
export function formOfPage(
  context: PDFContext,
  page: PDFPageLeaf,
  { copy }: PDFObjectCopier,
  entries: Entries = {},
): PDFRef {
  const [resources, group] = [page.Resources(), page.get(PDFName.of('Group'))]
  return addStream(context, drawingOf(page), {
    Type: 'XObject',
    Subtype: 'Form',
    BBox: copy(page.MediaBox()),
    Resources: resources ? copy(resources) : {},
    Group: group && copy(group),
    ...entries,
  })
}
