import type { Mood } from '../brief/brief.ts'
import type { Palette } from '../colour/palettes.ts'
import type { Scheme, Tone } from '../colour/scheme.ts'
import type { Border } from '../ornament/borders.ts'
import type { Box, Disc } from '../scene/geometry.ts'
import type { Item } from '../scene/scene.ts'
import type { FontPairId } from '../type/font-pairs.ts'

export type Align = 'left' | 'centre' | 'right'

/** A place for words: a plain stretch of one ground. */
export type Zone = { box: Box; tone: Tone; align: Align }

/** One rectangle to compose, already painted in the base tone, with its corner at the origin. */
export type Canvas = {
  w: number
  h: number
  /** A hundredth of the shorter side, in which ornament is measured. */
  u: number
  /** The usual margin for words. */
  m: number
  wide: boolean
  /** Read in the hand, so details may stand beside the name instead of under it. */
  handheld: boolean
  /** The rectangle with its bleed. */
  all: Box
  tones: Scheme
  /** How much room ornament takes: 1 as designed, less when there is much to say. */
  rich: number
  /** The heights that the body and the foot need, or 0 where there is none. */
  bodyMm: number
  footMm: number
  /** The trade's picture, or the initials, drawn in a unit disc in the tone's trim. */
  mark(tone: Tone): Item
}

/** The name leads, the body says what is on offer, and the foot says where to find it. */
export type Zones = { lead: Zone; body: Zone; foot: Zone }

export type Stage = Zones & {
  /** Where the art holds the emblem. Otherwise it goes with the name. */
  emblem?: { disc: Disc; tone: Tone; bare?: boolean }
  /** Lazy, because many stages are tried and one is drawn. */
  art(): Item[]
}

export type Direction = {
  moods: Mood[]
  /** Motifs of trades and occasions that this direction's ornament would be wrong for. */
  unsuitedTo?: RegExp
  ground: keyof Palette | 'white'
  /** Its ornament is lost on a bright ground, so a bright palette lends it the deep colour. */
  needsDark?: boolean
  fonts: [FontPairId, ...FontPairId[]]
  border: Border
  emblem: 'ring' | 'initials' | 'disc' | 'rosette'
  /** The name's size against the usual. */
  nameScale: number
  shadowed?: boolean
  /** How the trade is set off from the name. */
  divider: 'none' | 'bar' | 'diamond' | 'plate'
  plate: 'pill' | 'ribbon' | 'ticket' | 'slant' | 'block'
  list: 'ruled' | 'chips' | 'bullets'
  letterhead: 'left' | 'centre' | 'solid'
  stage(canvas: Canvas): Stage
}
