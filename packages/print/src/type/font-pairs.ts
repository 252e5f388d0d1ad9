import type { Mood } from '../brief/brief.ts'
import type { FaceName } from './faces.ts'

/** One voice of type: a Latin face, the Devanagari that goes with it, and how it is set. */
export type Voice = {
  latin: FaceName
  devanagari: FaceName
  /** The weight of the other scripts. */
  weight: 400 | 700
  capitals?: boolean
  trackingEm?: number
  leadingEm?: number
  /** Which way a line of mixed scripts reads. Without it, its first letter decides. */
  direction?: 'ltr' | 'rtl'
}

export type FontPair = { moods: Mood[]; display: Voice; text: Voice; strong: Voice }

function textIn(
  family: string,
  regular: FaceName[1],
  strong: FaceName[1],
): Pick<FontPair, 'text' | 'strong'> {
  return {
    text: { latin: [family, regular], devanagari: ['Mukta', 500], weight: 400 },
    strong: { latin: [family, strong], devanagari: ['Mukta', 700], weight: 700 },
  }
}

const poppins = textIn('Poppins', 400, 600)
const jost = textIn('Jost', 400, 600)
const mukta = textIn('Mukta', 400, 700)
const grotesk = textIn('Space Grotesk', 400, 700)

const sans = { devanagari: ['Poppins', 700], weight: 700, leadingEm: 1.04 } as const
const serif = { devanagari: ['Rozha One', 400], weight: 700, leadingEm: 1.04 } as const
const round = { devanagari: ['Baloo 2', 800], weight: 700, leadingEm: 1 } as const
const brush = { devanagari: ['Yatra One', 400], weight: 700, leadingEm: 1.08 } as const

// prettier-ignore
export const fontPairs = {
  geometric: { moods: ['modern'], display: { ...sans, latin: ['Poppins', 700], trackingEm: -0.02 }, ...poppins },
  grotesque: { moods: ['modern', 'minimal'], display: { ...sans, latin: ['Space Grotesk', 700], trackingEm: -0.03, leadingEm: 0.98 }, ...grotesk },
  spaced: { moods: ['minimal', 'elegant'], display: { ...sans, latin: ['Jost', 500], weight: 400, capitals: true, trackingEm: 0.12, leadingEm: 1.2 }, ...jost },
  editorial: { moods: ['classic', 'elegant'], display: { ...serif, latin: ['DM Serif Display', 400] }, ...jost },
  engraved: { moods: ['elegant', 'classic'], display: { ...serif, latin: ['Cinzel', 700], trackingEm: 0.04, leadingEm: 1.12 }, ...jost },
  flared: { moods: ['elegant', 'traditional'], display: { ...serif, latin: ['Marcellus', 400], weight: 400, capitals: true, trackingEm: 0.06, leadingEm: 1.14 }, ...jost },
  oldStyle: { moods: ['classic', 'traditional'], display: { ...serif, latin: ['Young Serif', 400], trackingEm: -0.01, leadingEm: 1.08 }, ...mukta },
  ceremonial: { moods: ['traditional', 'festive'], display: { ...serif, latin: ['Rozha One', 400], leadingEm: 0.94 }, ...mukta },
  painted: { moods: ['festive', 'traditional'], display: { ...brush, latin: ['Berkshire Swash', 400] }, ...mukta },
  condensed: { moods: ['bold'], display: { ...sans, latin: ['Anton', 400], capitals: true, trackingEm: 0.01, leadingEm: 1 }, ...poppins },
  heavy: { moods: ['bold', 'modern'], display: { ...sans, latin: ['Archivo Black', 400], trackingEm: -0.02, leadingEm: 1 }, ...poppins },
  slab: { moods: ['bold'], display: { ...round, latin: ['Alfa Slab One', 400], trackingEm: 0.01, leadingEm: 1.08 }, ...poppins },
  rounded: { moods: ['playful'], display: { ...round, latin: ['Baloo 2', 800], leadingEm: 0.94 }, ...poppins },
  script: { moods: ['playful', 'festive'], display: { ...brush, latin: ['Kaushan Script', 400] }, ...poppins },
} satisfies Record<string, FontPair>

export type FontPairId = keyof typeof fontPairs
