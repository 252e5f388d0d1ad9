import sharp from 'sharp'
import { separate, softProof } from '../colour/press.ts'
import type { PictureFacts, PictureRole } from '../layout/kit.ts'

/** The customer's own PNG or JPEG. A logo is shown whole, and a photo is cropped to fill its place. */
export type Picture = { role: PictureRole; bytes: Uint8Array }

/** A picture as the press will print it: CMYK and opacity, eight bits each. */
export type Plates = PictureFacts & {
  width: number
  height: number
  cmyk: Uint8Array
  alpha: Buffer
}

function blackPlate(rgb: Uint8Array): Uint8Array {
  const cmyk = new Uint8Array((rgb.length / 3) * 4)
  for (let pixel = 0; pixel * 3 < rgb.length; pixel++)
    cmyk[pixel * 4 + 3] = 255 - (rgb[pixel * 3 + 1] ?? 0)
  return cmyk
}

/** A mark drawn in white on nothing would vanish on a white plate. */
function isLightMark(rgb: Uint8Array, alpha: Uint8Array): boolean {
  let [light, opaque] = [0, 0]
  for (const [pixel, opacity] of alpha.entries()) {
    if (opacity > 127) opaque++
    if (opacity > 127 && (rgb[pixel * 3 + 1] ?? 0) > 225) light++
  }
  return opaque < alpha.length * 0.7 && light > opaque * 0.6
}

/** Undefined when the bytes are not a picture that can be read. */
export async function separatePicture(
  { role, bytes }: Picture,
  longSidePx: number,
  blackOnly: boolean,
): Promise<Plates | undefined> {
  try {
    const source = sharp(bytes, { autoOrient: true, failOn: 'error' })
    const { autoOrient } = await source.metadata()
    const { data, info } = await source
      .resize(longSidePx, longSidePx, { fit: 'inside', withoutEnlargement: true })
      .toColourspace('srgb')
      .ensureAlpha()
      .raw()
      .toBuffer({ resolveWithObject: true })
    const { width, height } = info
    const raw = { width, height, channels: 4 } as const
    const [rgb, alpha] = await Promise.all([
      sharp(data, { raw }).removeAlpha().raw().toBuffer(),
      sharp(data, { raw }).extractChannel('alpha').raw().toBuffer(),
    ])
    const cmyk = blackOnly ? blackPlate(rgb) : separate(rgb)
    return {
      role,
      aspect: autoOrient.width / autoOrient.height,
      isLight: isLightMark(rgb, alpha),
      width,
      height,
      cmyk,
      alpha,
    }
  } catch {
    return undefined
  }
}

/** The plates as they will look on paper, for an SVG to embed. */
export async function proofUrl({ width, height, cmyk, alpha }: Plates): Promise<string> {
  const png = await sharp(softProof(cmyk), { raw: { width, height, channels: 3 } })
    .joinChannel(alpha, { raw: { width, height, channels: 1 } })
    .png({ compressionLevel: 1 })
    .toBuffer()
  return `data:image/png;base64,${png.toString('base64')}`
}
