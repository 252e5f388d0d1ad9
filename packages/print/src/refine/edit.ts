import type { ColourName, Mood, QrKind, Words } from '../brief/brief.ts'

/** One change that a customer asked for. Whatever no edit mentions stays as it was. */
export type Edit =
  | { kind: 'colours'; colours: ColourName[]; of?: 'background' | 'text' | 'accent' }
  | { kind: 'anotherPalette' }
  | { kind: 'tone'; toward: 'darker' | 'lighter' }
  | { kind: 'size'; toward: 'bigger' | 'smaller'; of: keyof Words | 'text' | 'logo' }
  /** Without a mood, any other pair of fonts. */
  | { kind: 'font'; mood?: Mood }
  | { kind: 'anotherLayout' }
  | { kind: 'align'; to: 'left' | 'centre' | 'right' }
  | { kind: 'ornament'; toward: 'more' | 'less' }
  /** A Tabler outline icon's name, `next` for any other that suits, or null for none. */
  | { kind: 'motif'; motif: string | null }
  /** `best` picks whichever kind the words allow. */
  | { kind: 'qr'; qr: QrKind | 'best' | null }
  /** The design's whole new set of words. */
  | { kind: 'words'; words: Words }
