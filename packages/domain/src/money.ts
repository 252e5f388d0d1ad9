import { formatCount, parseScaled, plainDigits } from './typed-text.ts'

/** A whole number of paise. Every amount in the project is one. */
export type Paise = number

/** Ten thousand basis points make a whole. */
export const BASIS_POINTS = 10_000

/** ₹1,00,000.00. With `short`, whole rupees lose their ".00". */
export function formatRupees(amount: Paise, { short = false }: { short?: boolean } = {}): string {
  const paise = Math.abs(amount) % 100
  const rupees = formatCount((Math.abs(amount) - paise) / 100)
  const decimals = short && paise === 0 ? '' : `.${String(paise).padStart(2, '0')}`
  return `${amount < 0 ? '-' : ''}₹${rupees}${decimals}`
}

const CURRENCY = '(?:₹|rupees?|inr|रुपये|रुपए|(?:rs|re|रु|रू)\\.?)'
/** A mark, a sign and a figure. "₹.50" and "Rs-50" are left out: each is written for two different amounts. */
const RUPEES = new RegExp(
  String.raw`^([+-]?) ?(?:${CURRENCY}(?!-)(?! ?\.) ?([+-]?))? ?([\d.,][\d., ]*?) ?(?:/[-=]?)? ?${CURRENCY}? ?(?:only\.?)?$`,
  'i',
)

/** Reads rupees as people type them: "1,200", "₹ 1200.50", "Rs. 2/-", "-५०". Null if unclear. */
export function parseRupees(text: string): Paise | null {
  const [, before = '', after = '', figure = ''] =
    RUPEES.exec(plainDigits(text).replace(/\s+/g, ' ')) ?? []
  const paise = before && after ? null : parseScaled(figure, 2)
  return paise && before + after === '-' ? -paise : paise
}

/** amount × count × basisPoints ÷ 10,000, exactly, rounded half up once. */
export function scaleAmount(amount: Paise, basisPoints: number, count = 1): Paise {
  const exact = BigInt(amount) * BigInt(basisPoints) * BigInt(count)
  return Number((exact + BigInt(BASIS_POINTS / 2)) / BigInt(BASIS_POINTS))
}

export function sum(amounts: readonly number[]): number {
  return amounts.reduce((total, amount) => total + amount, 0)
}
