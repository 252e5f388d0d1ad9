import { type Paise, sum } from './money.ts'
import type { Piece } from './price.ts'

export const deliveryMethods = ['courier', 'transport', 'collect'] as const
export type DeliveryMethod = (typeof deliveryMethods)[number]

export type CourierRates = { base: Paise; perStartedKg: Paise }
export const defaultCourierRates: CourierRates = { base: 8000, perStartedKg: 500 }

/** A parcel's weight in whole grams, rounded up once. */
export function weightG(items: readonly { piece: Piece; qty: number }[]): number {
  const micrograms = items.map(
    ({ piece: { size, gsm, sheets }, qty }) =>
      Math.round(size.widthMm * size.heightMm) * gsm * sheets * qty,
  )
  return Math.ceil(sum(micrograms) / 1_000_000)
}

/** Charged once per order. Collection is free, and transport is agreed outside the order's total. */
export function deliveryFee(method: DeliveryMethod, grams: number, rates: CourierRates): Paise {
  if (method !== 'courier') return 0
  return rates.base + rates.perStartedKg * Math.max(1, Math.ceil(grams / 1000))
}
