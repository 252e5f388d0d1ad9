import { type Paise, sum } from './money.ts'
import type { ChoiceFacts } from './price.ts'

export const deliveryMethods = ['courier', 'transport'] as const
export type DeliveryMethod = (typeof deliveryMethods)[number]

export type CourierRates = { base: Paise; perStartedKg: Paise }
export const defaultCourierRates: CourierRates = { base: 8000, perStartedKg: 500 }

/** One printed piece, fully described. */
export type Piece = Required<ChoiceFacts>

/** A product's usual piece, as changed by the customer's choices. */
export function pieceWith(usual: Piece, choices: readonly ChoiceFacts[]): Piece {
  return choices.reduce<Piece>(
    (piece, choice) => ({
      size: choice.size ?? piece.size,
      gsm: choice.gsm ?? piece.gsm,
      sides: choice.sides ?? piece.sides,
      sheets: choice.sheets ?? piece.sheets,
    }),
    usual,
  )
}

/** A parcel's weight in whole grams, rounded up once. */
export function weightG(items: readonly { piece: Piece; qty: number }[]): number {
  const micrograms = items.map(
    ({ piece: { size, gsm, sheets }, qty }) =>
      Math.round(size.widthMm * size.heightMm) * gsm * sheets * qty,
  )
  return Math.ceil(sum(micrograms) / 1_000_000)
}

/** Charged once per order. Transport is agreed with the shop, outside the order's total. */
export function deliveryFee(method: DeliveryMethod, grams: number, rates: CourierRates): Paise {
  if (method === 'transport') return 0
  return rates.base + rates.perStartedKg * Math.max(1, Math.ceil(grams / 1000))
}
