import {
  type PDFContext,
  PDFDocument,
  PDFName,
  PDFObjectCopier,
  type PDFRef,
} from '@cantoo/pdf-lib'
import sharp from 'sharp'
import { formOfPage } from '../output/pdf-form.ts'
import { addStream } from '../output/pdf-stream.ts'
import type { UploadFormat } from '../uploads/upload.ts'

const DEVICE_SPACES: Record<number, string> = { 1: 'DeviceGray', 3: 'DeviceRGB', 4: 'DeviceCMYK' }
/** A CMYK JPEG with this marker stores its inks inverted. */
const ADOBE_MARKER = Buffer.from('\xff\xee\x00\x0eAdobe', 'latin1')
/** Which layers are hidden, and the press that the colours were made for. */
const KEPT_FROM_CATALOG = [PDFName.of('OCProperties'), PDFName.of('OutputIntents')]

function compressedRows(png: Buffer): Buffer {
  const parts: Buffer[] = []
  for (let at = 8; at < png.length; at += png.readUInt32BE(at) + 12)
    if (png.toString('latin1', at + 4, at + 8) === 'IDAT')
      parts.push(png.subarray(at + 8, at + 8 + png.readUInt32BE(at)))
  return Buffer.concat(parts)
}

/** The compressed data goes in as it is, so a picture is never held in memory as pixels. */
async function embedPicture(context: PDFContext, file: Buffer): Promise<PDFRef> {
  const { format, width, height, channels, icc } = await sharp(file, {
    failOn: 'error',
    limitInputPixels: false,
  }).metadata()
  const device = DEVICE_SPACES[channels]
  // Programs leave a colour profile on a picture that they have made grey.
  const profile =
    device?.toUpperCase().endsWith(icc?.toString('latin1', 16, 20).trim() || '?') && icc
  const image = {
    Type: 'XObject',
    Subtype: 'Image',
    Width: width,
    Height: height,
    BitsPerComponent: 8,
    ColorSpace: profile ? ['ICCBased', addStream(context, profile, { N: channels })] : device,
  }
  if (format === 'png') {
    const DecodeParms = { Predictor: 15, Colors: channels, Columns: width }
    return context.register(
      context.stream(compressedRows(file), { ...image, Filter: 'FlateDecode', DecodeParms }),
    )
  }
  const inverted = channels === 4 &&
    file.includes(ADOBE_MARKER) && { Decode: [1, 0, 1, 0, 1, 0, 1, 0] }
  return context.register(context.stream(file, { ...image, Filter: 'DCTDecode', ...inverted }))
}

async function embedPages({ context, catalog }: PDFDocument, file: Uint8Array): Promise<PDFRef[]> {
  const source = await PDFDocument.load(file, { updateMetadata: false, parseSpeed: Infinity })
  const copier = PDFObjectCopier.for(source.context, context)
  for (const key of KEPT_FROM_CATALOG) {
    const value = source.catalog.get(key)
    if (value) catalog.set(key, copier.copy(value))
  }
  return source.getPages().map(({ node }) => formOfPage(context, node, copier))
}

/** An XObject for each page of what `Upload.extract` gave. */
export async function embed(
  pdf: PDFDocument,
  format: UploadFormat,
  file: Uint8Array,
): Promise<PDFRef[]> {
  if (format === 'pdf') return embedPages(pdf, file)
  return [await embedPicture(pdf.context, Buffer.from(file.buffer, file.byteOffset, file.length))]
}
