import { deflateSync } from 'node:zlib'
import { type PDFDocument, PDFHexString, PDFName, PDFString } from '@cantoo/pdf-lib'
import { pressProfile } from '../colour/press.ts'
import { PRODUCER } from './pdf-writer.ts'

const packedProfile = deflateSync(pressProfile)

/** `id` is 32 hex digits that stand for the file's content. */
export type PdfFacts = { title: string; createdAt: Date; id: string }

function xmpOf({ title, createdAt, id }: PdfFacts): string {
  const date = createdAt.toISOString().replace(/\.\d+Z/, 'Z')
  const uuid = `uuid:${id.replace(/(.{8})(.{4})(.{4})(.{4})/, '$1-$2-$3-$4-')}`
  const escaped = title.replace(/[<>&]/g, (character) => `&#${character.charCodeAt(0)};`)
  return `<?xpacket begin="\ufeff" id="W5M0MpCehiHzreSzNTczkc9d"?>
<x:xmpmeta xmlns:x="adobe:ns:meta/">
<rdf:RDF xmlns:rdf="http://www.w3.org/1999/02/22-rdf-syntax-ns#">
<rdf:Description rdf:about="" xmlns:dc="http://purl.org/dc/elements/1.1/" xmlns:xmp="http://ns.adobe.com/xap/1.0/" xmlns:xmpMM="http://ns.adobe.com/xap/1.0/mm/" xmlns:pdf="http://ns.adobe.com/pdf/1.3/" xmlns:pdfxid="http://www.npes.org/pdfx/ns/id/">
<dc:title><rdf:Alt><rdf:li xml:lang="x-default">${escaped}</rdf:li></rdf:Alt></dc:title>
<xmp:CreateDate>${date}</xmp:CreateDate>
<xmp:ModifyDate>${date}</xmp:ModifyDate>
<xmp:MetadataDate>${date}</xmp:MetadataDate>
<xmpMM:DocumentID>${uuid}</xmpMM:DocumentID>
<xmpMM:InstanceID>${uuid}</xmpMM:InstanceID>
<xmpMM:VersionID>1</xmpMM:VersionID>
<xmpMM:RenditionClass>default</xmpMM:RenditionClass>
<pdf:Producer>${PRODUCER}</pdf:Producer>
<pdf:Trapped>False</pdf:Trapped>
<pdfxid:GTS_PDFXVersion>PDF/X-4</pdfxid:GTS_PDFXVersion>
</rdf:Description>
</rdf:RDF>
</x:xmpmeta>
<?xpacket end="w"?>`
}

/** Adds what PDF/X-4 asks of a document: its id, its output intent, and XMP that agrees with Info. */
export function markAsPdfX(pdf: PDFDocument, facts: PdfFacts): void {
  const { context, catalog } = pdf
  const date = PDFString.fromDate(facts.createdAt)
  const id = PDFHexString.of(facts.id)
  context.trailerInfo.ID = context.obj([id, id])
  context.trailerInfo.Info = context.register(
    context.obj({
      Title: PDFHexString.fromText(facts.title),
      Producer: PDFString.of(PRODUCER),
      CreationDate: date,
      ModDate: date,
      Trapped: 'False',
      GTS_PDFXVersion: PDFString.of('PDF/X-4'),
    }),
  )
  const xmp = context.stream(Buffer.from(xmpOf(facts)), { Type: 'Metadata', Subtype: 'XML' })
  catalog.set(PDFName.of('Metadata'), context.register(xmp))
  const intent = context.obj({
    Type: 'OutputIntent',
    S: 'GTS_PDFX',
    OutputConditionIdentifier: PDFString.of('FOGRA39'),
    RegistryName: PDFString.of('http://www.color.org'),
    Info: PDFString.of('ISO Coated v2 300% (basICColor)'),
    DestOutputProfile: context.register(
      context.stream(packedProfile, { N: 4, Filter: 'FlateDecode' }),
    ),
  })
  catalog.set(PDFName.of('OutputIntents'), context.obj([intent]))
}
