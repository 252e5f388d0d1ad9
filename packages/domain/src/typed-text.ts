/** The zero of each digit block in use in India: Urdu's two, then Devanagari to Malayalam. */
const ZEROS = [0x660, 0x6f0, 0x966, 0x9e6, 0xa66, 0xae6, 0xb66, 0xbe6, 0xc66, 0xce6, 0xd66]

function westernDigit(digit: string): string {
  const code = digit.charCodeAt(0)
  const zero = ZEROS.find((start) => code >= start && code <= start + 9)
  return zero === undefined ? digit : String(code - zero)
}

/** Readies typed or pasted text for parsing: Western digits, plain minus signs, no invisible marks. */
export function plainDigits(text: string): string {
  return text
    .normalize('NFKC')
    .replace(/[\u0660-\u0d6f]/g, westernDigit)
    .replace(/[\u200b-\u200f\u202a-\u202e\u2066-\u2069\ufeff]/g, '')
    .replace(/[\u2010-\u2015\u2212]/g, '-')
    .trim()
}

/** No grouping, Indian grouping (1,00,000) or Western grouping (100,000). */
const WHOLE = /^(?:\d*|[1-9]\d?(?:,\d\d)*,\d{3}|[1-9]\d{0,2}(?:,\d{3})+)$/

/**
 * Reads an unsigned decimal as a whole number of its smallest unit: "12.5" with 2 places is 1250.
 * Gives null rather than a guess for "12,50" or for more decimals than the unit has.
 */
export function parseScaled(text: string, places: number): number | null {
  const [grouped = '', decimals = '', ...rest] = plainDigits(text).split('.')
  const whole = grouped.replace(/,? (?=\d)/g, ',')
  const wellFormed = rest.length === 0 && WHOLE.test(whole) && /^\d*$/.test(decimals)
  if (!wellFormed || whole + decimals === '') return null
  if (decimals.length > Math.max(places, 2) || /[1-9]/.test(decimals.slice(places))) return null
  const scaled = Number(whole.replaceAll(',', '') + decimals.slice(0, places).padEnd(places, '0'))
  return Number.isSafeInteger(scaled) ? scaled : null
}

/** Reads a count as people type it: "1,000", "५००". */
export function parseCount(text: string): number | null {
  return parseScaled(text, 0)
}

/** Writes a whole number with Indian grouping: 1,00,000. */
export function formatCount(count: number): string {
  return String(count).replace(/(\d)(?=(?:\d\d)*\d{3}$)/g, '$1,')
}
