export const colourNames = [
  'red',
  'maroon',
  'orange',
  'saffron',
  'yellow',
  'gold',
  'green',
  'teal',
  'blue',
  'navy',
  'purple',
  'pink',
  'brown',
  'cream',
  'white',
  'grey',
  'silver',
  'black',
] as const
export type ColourName = (typeof colourNames)[number]

const moods = [
  'modern',
  'classic',
  'elegant',
  'bold',
  'playful',
  'traditional',
  'festive',
  'minimal',
] as const
export type Mood = (typeof moods)[number]

/** What a design prints. A field that the customer did not give is absent, never invented. */
export type Words = {
  business?: string
  person?: string
  /** The person's title or qualification. */
  title?: string
  /** The line that says what the business is, or the occasion: "Sweets & Namkeen". */
  trade?: string
  tagline?: string
  offer?: string
  dates?: string
  goods?: string[]
  phones?: string[]
  email?: string
  site?: string
  address?: string
  gstin?: string
  upiId?: string
}

export type QrKind = 'contact' | 'site' | 'upi'

/** What a prompt says: the words to print, and how they should look. */
export type Brief = {
  words: Words
  /** Colours that the customer named, most important first. Every concept honours them. */
  colours: ColourName[]
  /** A mood that the customer named. */
  mood?: Mood
  qr?: QrKind
  /** What suits the trade or occasion, best first. Motifs are names of Tabler outline icons. */
  suits: { motifs: string[]; colours: ColourName[]; moods: Mood[] }
}
