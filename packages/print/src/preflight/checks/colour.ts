import type { Raster } from '../../uploads/upload.ts'
import type { Check } from './check.ts'

/** A prime, so that the samples fall on no grid. */
const EVERY_NTH_PIXEL = 53
/** Channels closer together than this make a grey. */
const LEAST_CHROMA = 24
/** More than paper changes any colour that PDFium has made from CMYK. */
const BEYOND_INKS = 45

function colourSamples({ pixels, channels }: Raster): Uint8Array {
  const samples: number[] = []
  for (let at = 0; at < pixels.length; at += EVERY_NTH_PIXEL * channels) {
    const rgb = [pixels[at] ?? 0, pixels[at + 1] ?? 0, pixels[at + 2] ?? 0]
    if (Math.max(...rgb) - Math.min(...rgb) >= LEAST_CHROMA) samples.push(...rgb)
  }
  return Uint8Array.from(samples)
}

/** PDFium doesn't tell the colour space of shapes and text, but a colour that no inks give is RGB. */
async function isBeyondInks(samples: Uint8Array): Promise<boolean> {
  const { onPaper } = await import('../on-paper.ts')
  return onPaper(samples).some(
    (value, index) => Math.abs(value - (samples[index] ?? 0)) > BEYOND_INKS,
  )
}

export const rgbColour: Check = async ({ sides, upload }) => {
  for (const { raster, hasRgbPicture } of sides) {
    const samples = colourSamples(raster)
    if (samples.length === 0) continue
    if (hasRgbPicture || (upload.format === 'pdf' && (await isBeyondInks(samples))))
      return { severity: 'note', facts: {} }
  }
  return undefined
}
