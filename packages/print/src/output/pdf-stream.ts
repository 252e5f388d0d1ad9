import { deflateSync } from 'node:zlib'
import type { PDFContext, PDFRef } from '@cantoo/pdf-lib'

/** A PDF dictionary, written as an object. */
export type Entries = NonNullable<Parameters<PDFContext['stream']>[1]>

/** Node's zlib is several times as fast as the one inside pdf-lib. */
export function addStream(
  context: PDFContext,
  content: string | Uint8Array,
  entries: Entries = {},
): PDFRef {
  return context.register(
    context.stream(deflateSync(content), { ...entries, Filter: 'FlateDecode' }),
  )
}
