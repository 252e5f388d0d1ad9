import { readFileSync } from 'node:fs'
import {
  cmsFLAGS_BLACKPOINTCOMPENSATION,
  instantiate,
  INTENT_RELATIVE_COLORIMETRIC,
  TYPE_CMYK_8,
  TYPE_RGB_8,
} from 'lcms-wasm'

/** Offset on coated paper with at most 300% ink: the condition that every design is built for. */
export const pressProfile: Buffer = readFileSync(
  new URL('../../assets/ISOcoated_v2_300_bas.icc', import.meta.url),
)

const lcms = await instantiate()
const press = [lcms.cmsOpenProfileFromMem(pressProfile, pressProfile.length), TYPE_CMYK_8] as const
const screen = [lcms.cmsCreate_sRGBProfile(), TYPE_RGB_8] as const
const intent = [INTENT_RELATIVE_COLORIMETRIC, cmsFLAGS_BLACKPOINTCOMPENSATION] as const
const separation = lcms.cmsCreateTransform(...screen, ...press, ...intent)
const proof = lcms.cmsCreateTransform(...press, ...screen, ...intent)

/** 8-bit sRGB pixels as the 8-bit CMYK that prints them. */
export function separate(rgb: Uint8Array): Uint8Array {
  return lcms.cmsDoTransform(separation, rgb, rgb.length / 3)
}

/** 8-bit CMYK pixels as the 8-bit sRGB that they look like on paper. */
export function softProof(cmyk: Uint8Array): Uint8Array {
  return lcms.cmsDoTransform(proof, cmyk, cmyk.length / 4)
}
