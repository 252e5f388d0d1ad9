import { type Face, faceOf } from './faces.ts'
import { fontPairs, type Voice } from './font-pairs.ts'

const notoFamilies = [
  ...['Bengali', 'Gujarati', 'Gurmukhi', 'Oriya', 'Tamil', 'Telugu', 'Kannada', 'Malayalam'].map(
    (script) => ({ script: new RegExp(`\\p{sc=${script}}`, 'u'), family: `Noto Sans ${script}` }),
  ),
  { script: /\p{scx=Arabic}/u, family: 'Noto Naskh Arabic' },
]

/** The face of this voice that draws a character, if any does. */
export function faceFor(character: string, voice: Voice): Face | undefined {
  const noto = notoFamilies.find(({ script }) => script.test(character))
  const own = /[\u0900-\u097f]/.test(character) ? voice.devanagari : voice.latin
  const first = faceOf(noto ? [noto.family, voice.weight] : own)
  if (first.has(character)) return first
  const spare = faceOf(['Mukta', voice.weight])
  return spare.has(character) ? spare : undefined
}

/** Joiners steer the shaping of their neighbours and print nothing. */
export const JOINER = /[\u200c\u200d]/

function everyVoiceDraws(character: string): boolean {
  const ownScript = notoFamilies.some(({ script }) => script.test(character))
  return ownScript
    ? faceFor(character, fontPairs.geometric.text) !== undefined
    : faceOf(['Mukta', 400]).has(character)
}

const EMOJI =
  /(?![©®™])\p{Extended_Pictographic}\u200d?|\p{Emoji_Modifier}|\p{Variation_Selector}|\u20e3/gu

/** Styled letters, as pasted from a chat, and rare accents have a plain form that can be drawn. */
function drawable(character: string): string {
  if (JOINER.test(character) || everyVoiceDraws(character)) return character
  const plain = character.normalize('NFKD').replace(/[\u0300-\u036f]/g, '')
  if (plain && Array.from(plain).every(everyVoiceDraws)) return plain
  if (/[\u0300-\u036f]/.test(character)) return ''
  return /[\p{L}\p{M}\p{Nd}]/u.test(character) ? character : ' '
}

/** Text without the emoji, controls and symbols that no font draws. Letters always stay. */
export function printable(text: string): string {
  const tidy = text
    .normalize('NFC')
    .replace(EMOJI, ' ')
    .replace(/[\s\p{Cc}]/gu, ' ')
  const visible = tidy.replace(/(?![\u200c\u200d])\p{Cf}/gu, '')
  const line = Array.from(visible, drawable).join('').replace(/ +/g, ' ').trim()
  return /[^\p{Cf} ]/u.test(line) ? line : ''
}

/** The letters of printable text that belong to a script which we have no font for. */
export function unsupportedIn(text: string): string[] {
  return [...new Set(text)].filter((letter) => !JOINER.test(letter) && !everyVoiceDraws(letter))
}

/** Whether capitals and letter-spacing suit the text. They would tear a joined script apart. */
export function isLatin(text: string): boolean {
  return !/[\u0600-\u0dff\ufb50-\ufeff]/.test(text)
}

export function isUrdu(text: string): boolean {
  return /\p{sc=Arabic}/u.test(text)
}

/** Our Devanagari and Urdu faces look smaller than the others at one size, and are set larger. */
export function opticalScale(text: string): number {
  return isUrdu(text) || /\p{sc=Devanagari}/u.test(text) ? 1.14 : 1
}

/** Any text as a line that can be set. A stretch of letters that we have no font for reads "[?]". */
export function settable(text: string): string {
  const line = printable(text)
  const unsupported = unsupportedIn(line).join('')
  return unsupported ? line.replace(new RegExp(`[${unsupported}]+`, 'gu'), '[?]') : line
}
