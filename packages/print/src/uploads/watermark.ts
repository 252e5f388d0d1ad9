import sharp from 'sharp'
import { type BleedShare, type Pictures, thumbnailOf, withoutBleed } from './pictures.ts'

/** The word PROOF as strokes in a box of 124 × 28, so that it needs no font. */
const PROOF =
  'M0 28V0h9a8 8 0 0 1 0 16H0M25 28V0h9a8 8 0 0 1 0 16h-9m9 0l8 12' +
  'M60 0a10 14 0 0 0 0 28a10 14 0 0 0 0-28M88 0a10 14 0 0 0 0 28a10 14 0 0 0 0-28' +
  'M107 28V0h17M107 13h13'

/** Dark on light, to be seen on any artwork. */
function overlay(width: number, height: number): Buffer {
  const word = `<path d="${PROOF}" stroke="#fff" stroke-width="6"/><path d="${PROOF}" stroke="#000" stroke-width="3"/>`
  return Buffer.from(`<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}">
<pattern id="tile" width="340" height="170" patternUnits="userSpaceOnUse" patternTransform="rotate(-28) scale(${Math.max(width, height) / 900})">
<g fill="none" stroke-linecap="round" stroke-linejoin="round"><g transform="translate(20 25)">${word}</g><g transform="translate(190 110)">${word}</g></g>
</pattern><rect width="100%" height="100%" fill="url(#tile)" opacity="0.2"/></svg>`)
}

/** A preview as trimmed, under a tiled PROOF, and the thumbnail of that. */
export async function watermark(preview: Uint8Array, bleed: BleedShare): Promise<Pictures> {
  const trim = withoutBleed(await sharp(preview).metadata(), bleed)
  const marked = await sharp(preview)
    .extract(trim)
    .composite([{ input: overlay(trim.width, trim.height), blend: 'atop' }])
    .webp({ quality: 85, effort: 1 })
    .toBuffer()
  return { thumbnail: await thumbnailOf(sharp(marked)), preview: marked }
}
