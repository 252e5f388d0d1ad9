import type { Paise } from './money.ts'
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

/** Whole grams, rounded up. */
export function weightG({ size, gsm, sheets }: Piece, qty: number): number {
  return Math.ceil((size.widthMm * size.heightMm * gsm * sheets * qty) / 1_000_000)
}

/** Charged once per order. Transport is agreed with the shop, outside the order's total. */
export function deliveryFee(method: DeliveryMethod, grams: number, rates: CourierRates): Paise {
  if (method === 'transport') return 0
  return rates.base + rates.perStartedKg * Math.max(1, Math.ceil(grams / 1000))
}
