import { hash } from 'node:crypto'
import { type PDFContext, type PDFRef, PDFString } from '@cantoo/pdf-lib'
import type { Face } from '../type/faces.ts'
import type { PlacedGlyph } from '../type/shape-line.ts'
import { subsetOf } from '../type/subset.ts'
import { addStream } from './pdf-stream.ts'

const SYMBOLIC = 4

/** Text names a glyph by its id in the font, as two bytes. */
export function codeOf(glyphId: number): string {
  return glyphId.toString(16).padStart(4, '0')
}

export function utf16Of(text: string): string {
  return Buffer.from(text, 'utf16le').swap16().toString('hex')
}

function unicodeMapOf(used: PlacedGlyph[]): string {
  const entries = used.map(
    ({ glyph, letters }) => `1 beginbfchar\n<${codeOf(glyph.id)}> <${utf16Of(letters)}>\nendbfchar`,
  )
  return `/CIDInit /ProcSet findresource begin 12 dict begin begincmap
/CIDSystemInfo << /Registry (Adobe) /Ordering (UCS) /Supplement 0 >> def
/CMapName /Adobe-Identity-UCS def /CMapType 2 def
1 begincodespacerange <0000> <ffff> endcodespacerange
${entries.join('\n')}
endcmap CMapName currentdict /CMap defineresource pop end end`
}

/** A press may take fonts of one name for the same font, so a subset's name stands for its glyphs. */
function subsetName(face: Face, file: Uint8Array): string {
  const tag = hash('sha256', file, 'buffer')
    .subarray(0, 6)
    .map((byte) => 65 + (byte % 26))
  return `${String.fromCharCode(...tag)}+${face.name.join('-').replaceAll(' ', '')}`
}

export function embedFont(context: PDFContext, face: Face, used: PlacedGlyph[]): PDFRef {
  const glyphs = used.map(({ glyph }) => glyph)
  const file = subsetOf(
    face,
    glyphs.map(({ id }) => id),
  )
  const name = subsetName(face, file)
  const extent = (side: 'left' | 'bottom' | 'right' | 'top', furthest = Math.max): number =>
    Math.round(furthest(0, ...glyphs.map((glyph) => glyph[side])) * 1000)
  const [descent, ascent] = [extent('bottom', Math.min), extent('top')]
  const descriptor = context.obj({
    Type: 'FontDescriptor',
    FontName: name,
    Flags: SYMBOLIC,
    FontBBox: [extent('left', Math.min), descent, extent('right'), ascent],
    ItalicAngle: 0,
    Ascent: ascent,
    Descent: descent,
    CapHeight: ascent,
    StemV: 0,
    FontFile2: addStream(context, file, { Length1: file.length }),
  })
  const outlines = context.obj({
    Type: 'Font',
    Subtype: 'CIDFontType2',
    BaseFont: name,
    CIDSystemInfo: {
      Registry: PDFString.of('Adobe'),
      Ordering: PDFString.of('Identity'),
      Supplement: 0,
    },
    FontDescriptor: context.register(descriptor),
    CIDToGIDMap: 'Identity',
    W: glyphs.flatMap(({ id, advance }) => [id, [advance * 1000]]),
  })
  return context.register(
    context.obj({
      Type: 'Font',
      Subtype: 'Type0',
      BaseFont: name,
      Encoding: 'Identity-H',
      DescendantFonts: [context.register(outlines)],
      ToUnicode: addStream(context, unicodeMapOf(used)),
    }),
  )
}
