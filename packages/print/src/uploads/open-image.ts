import { uploadLimits } from '@printmarket/domain'
import sharp, { type Metadata, type Sharp } from 'sharp'
import { box, type Matrix } from '../scene/geometry.ts'
import { inTurn } from './matrix.ts'
import { DECODING_BYTES, type Page, Unreadable, type Upload } from './upload.ts'

/** The longest side that a JPEG can have. A PNG's could exhaust memory with a single row. */
const LONGEST_SIDE_PX = 65_535

const UPRIGHT: Matrix = [1, 0, 0, -1, 0, 1]
/** By EXIF orientation: from the unit square in which a PDF draws the stored pixels, to the one displayed. */
const ORIENTATIONS: Record<number, Matrix> = {
  2: [-1, 0, 0, -1, 1, 1],
  3: [-1, 0, 0, 1, 1, 0],
  4: [1, 0, 0, 1, 0, 0],
  5: [0, 1, -1, 0, 1, 0],
  6: [0, 1, 1, 0, 0, 0],
  7: [0, -1, 1, 0, 0, 1],
  8: [0, -1, -1, 0, 1, 1],
}

// Each file is decoded once, so the cache would only keep its pixels in memory.
sharp.cache(false)

function damaged(): never {
  throw new Unreadable('damaged')
}

/** A progressive JPEG or an interlaced PNG is held whole. Any other is decoded a few rows at a time. */
function bytesToDecode({
  isProgressive,
  width,
  height,
  channels,
  format,
  depth,
  chromaSubsampling,
}: Metadata): number {
  if (!isProgressive) return 0
  const isWide = format === 'jpeg' ? chromaSubsampling !== '4:2:0' : depth === 'ushort'
  return width * height * channels * (isWide ? 2 : 1)
}

export async function openImage(bytes: Uint8Array, format: 'png' | 'jpeg'): Promise<Upload> {
  // Phones and scanners write files with harmless warnings, so only real errors refuse one.
  const onWhite = (): Sharp =>
    sharp(bytes, { failOn: 'error', limitInputPixels: false }).flatten({ background: 'white' })
  const metadata = await onWhite().metadata().catch(damaged)
  const { width, height } = metadata.autoOrient
  if (width * height > uploadLimits.megapixels * 1e6) throw new Unreadable('too_many_pixels')
  if (Math.max(width, height) > LONGEST_SIDE_PX || bytesToDecode(metadata) > DECODING_BYTES)
    throw new Unreadable('too_complex')

  const isGrey = metadata.channels < 3
  const whole = box(0, 0, width, height)
  const page: Page = {
    whole,
    bleed: whole,
    // Programs write 72 or 96 when nobody chose, and templates for print are made at 300.
    mmPerUnit: 25.4 / (metadata.density && metadata.density > 96 ? metadata.density : 300),
    fromContent: inTurn(ORIENTATIONS[metadata.orientation ?? 1] ?? UPRIGHT, [
      width,
      0,
      0,
      height,
      0,
      0,
    ]),
    async draw(longSidePx) {
      const { data, info } = await onWhite()
        .autoOrient()
        .resize(longSidePx, longSidePx, { fit: 'inside', withoutEnlargement: true })
        .toColourspace('srgb')
        .raw()
        .toBuffer({ resolveWithObject: true })
        .catch(damaged)
      return { width: info.width, height: info.height, channels: 3, pixels: data }
    },
    marks: ([a, b]) => ({
      words: [],
      thinnestLinePt: Infinity,
      lowestPpi: 25.4 / Math.hypot(a, b),
      hasRgbPicture: !isGrey && metadata.space !== 'cmyk',
    }),
  }
  // A PDF takes a JPEG as it is, and a PNG's data once it has no transparency, palette or interlacing.
  const plainPng = (): Promise<Buffer> =>
    onWhite()
      .toColourspace(isGrey ? 'b-w' : 'srgb')
      .png({ compressionLevel: 3, adaptiveFiltering: true })
      .toBuffer()
      .catch(damaged)
  return {
    format,
    pages: 1,
    page: () => page,
    missingFonts: () => [],
    // Only decoding shows that a JPEG is whole.
    extract: () => (format === 'png' ? plainPng() : page.draw(64).then(() => bytes)),
  }
}
