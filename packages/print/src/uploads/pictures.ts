import sharp, { type Region, type Sharp } from 'sharp'
import { type Raster, THUMBNAIL_PX } from './upload.ts'

/** Both are upright WebP, with none of the original's metadata. */
export type Pictures = { thumbnail: Uint8Array; preview: Uint8Array }

/** The share of a picture's width and of its height that bleed takes at each end. */
export type BleedShare = { across: number; down: number }

export function withoutBleed(
  { width, height }: { width: number; height: number },
  bleed: BleedShare,
): Region {
  const [left, top] = [Math.floor(width * bleed.across), Math.floor(height * bleed.down)]
  return { left, top, width: width - 2 * left, height: height - 2 * top }
}

export function thumbnailOf(picture: Sharp): Promise<Uint8Array> {
  return picture
    .resize(THUMBNAIL_PX, THUMBNAIL_PX, { fit: 'inside', withoutEnlargement: true })
    .webp({ effort: 2 })
    .toBuffer()
}

export async function picturesOf(
  { pixels, ...raw }: Raster,
  bleed: BleedShare = { across: 0, down: 0 },
): Promise<Pictures> {
  const picture = (): Sharp => sharp(pixels, { raw }).removeAlpha()
  const [thumbnail, preview] = await Promise.all([
    thumbnailOf(picture().extract(withoutBleed(raw, bleed))),
    picture().webp({ quality: 85, effort: 0 }).toBuffer(),
  ])
  return { thumbnail, preview }
}
