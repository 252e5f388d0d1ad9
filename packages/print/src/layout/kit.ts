import type { Words } from '../brief/brief.ts'
import type { Scheme, Tone } from '../colour/scheme.ts'
import type { Align, Direction } from '../directions/direction.ts'
import type { FontPair } from '../type/font-pairs.ts'

export type Field = keyof Words

export type PictureRole = 'logo' | 'photo'

/** What layout needs to know of the customer's logo or photo. */
export type PictureFacts = { role: PictureRole; aspect: number; isLight: boolean }

/** A design resolved into what a structure draws with. */
export type Kit = {
  words: Words
  /** Taken from the whole name, so that they stay when a side prints only some of the words. */
  initials: string
  direction: Direction
  fonts: FontPair
  tones: Scheme
  motif: string | null
  qr?: { payload: string; caption: string }
  picture?: PictureFacts
  /** The alignment to use where the direction's own would be `usual`. */
  align(usual: Align): Align
  /** From −2 to 2. */
  ornament: number
  /** How much larger than usual the customer wants this. */
  scale(of: Field | 'logo'): number
}

/** Where a block is going: its width, ground and alignment, and the size of ordinary text there. */
export type Setting = { width: number; tone: Tone; align: Align; size: number }

export function fieldsIn(words: Words): Field[] {
  return Object.keys(words).filter((key): key is Field => key in words)
}

export function only(kit: Kit, fields: Field[]): Kit {
  const kept = fields.filter((field) => kit.words[field]).map((field) => [field, kit.words[field]])
  return { ...kit, words: Object.fromEntries(kept) }
}

export const PERSON: Field[] = ['person', 'title']
export const CONTACTS: Field[] = ['phones', 'email', 'site', 'address', 'gstin', 'upiId']
export const PITCH: Field[] = ['offer', 'dates', 'goods']
export const IDENTITY: Field[] = ['business', 'trade', 'tagline']
