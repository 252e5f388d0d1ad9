import type { Brief, QrKind, Words } from '../brief/brief.ts'
import type { Palette } from '../colour/palettes.ts'
import type { Align } from '../directions/direction.ts'
import type { DirectionId } from '../directions/index.ts'
import type { Format } from '../structures/structure.ts'
import type { FontPairId } from '../type/font-pairs.ts'

/** Everything that a design is drawn from, as plain JSON. */
export type Design = {
  format: Format
  words: Words
  /** What the prompt asked for and what suits its trade, kept for "another layout" and the like. */
  wishes: Pick<Brief, 'colours' | 'mood' | 'suits'>
  /** The art direction. */
  template: DirectionId
  /** By value, so that a stored design keeps its colours when the list of palettes changes. */
  palette: Palette
  fonts: FontPairId
  /** A Tabler icon's name, `initials`, or null for none. */
  motif: string | null
  qr?: QrKind
  /** The customer's own choices, over the direction's. Colours are `#rrggbb`. */
  ground?: string
  textColour?: string
  align?: Align
  /** From −2 to 2. */
  ornament?: number
  scales?: Partial<Record<keyof Words | 'text' | 'logo', number>>
}

/** Why a design cannot be drawn. */
export type DesignProblem =
  | { problem: 'unsupported_script'; letters: string }
  | { problem: 'does_not_fit'; longest: keyof Words }
  | { problem: 'bad_picture' }
