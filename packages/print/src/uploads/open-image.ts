import sharp from 'sharp'
import { type Opened, PREVIEW_PX, type UploadProblem } from './upload.ts'

/** A 10 × 4 ft banner at 150 ppi has 130 million. */
const MAX_PIXELS = 250_000_000

export async function openImage(bytes: Uint8Array): Promise<Opened | UploadProblem> {
  try {
    // Phones and scanners write files with harmless warnings, so only real errors refuse one.
    const image = sharp(bytes, { autoOrient: true, failOn: 'error', limitInputPixels: false })
    const { width, height } = (await image.metadata()).autoOrient
    if (width * height > MAX_PIXELS) return 'too_complex'
    // Reading the header alone would accept a truncated file.
    const { data, info } = await image
      .resize(PREVIEW_PX, PREVIEW_PX, { fit: 'inside', withoutEnlargement: true })
      .flatten({ background: 'white' })
      .toColourspace('srgb')
      .raw()
      .toBuffer({ resolveWithObject: true })
    const raw = { width: info.width, height: info.height, channels: info.channels }
    return { pages: 1, aspect: width / height, firstPage: sharp(data, { raw }) }
  } catch {
    return 'damaged'
  }
}
