// Stands in for phone.ts on the web, where the world's numbering plans would add 40 kB to the first screen.
import { plainDigits } from './typed-text.ts'

const INDIAN = /^(?:\+91|0091|91)?0?([1-9]\d{9})$/
const FOREIGN = /^(?:\+|00)(?!91)(\d{7,15})$/

/** Catches a number of the wrong length. Whether it exists is for the server to say. */
export function parsePhone(text: string): string | null {
  const typed = plainDigits(text).replace(/[^+\p{L}\d]/gu, '')
  if (FOREIGN.test(typed)) return typed.replace(FOREIGN, '+$1')
  return INDIAN.test(typed) ? typed.replace(INDIAN, '+91$1') : null
}

/** +91 98765 43210 */
export function formatPhone(e164: string): string {
  return e164.replace(/^\+91(\d{5})(\d{5})$/, '+91 $1 $2')
}
