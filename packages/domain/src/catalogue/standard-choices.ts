import type { Paise } from '../money.ts'
import type { QtyTier, SizeMm } from '../price.ts'
import type { StandardChoice, StandardGroup } from './product.ts'

export function mm(widthMm: number, heightMm: number): SizeMm {
  return { widthMm, heightMm }
}

export function feet(width: number, height: number): SizeMm {
  return mm(Math.round(width * 3048) / 10, Math.round(height * 3048) / 10)
}

export const A1 = mm(594, 841)
export const A2 = mm(420, 594)
export const A3 = mm(297, 420)
export const A4 = mm(210, 297)
export const A5 = mm(148, 210)
export const A6 = mm(105, 148)

/** In each of these builders a row ends with its price delta, and the usual choice comes first. */
export function sizes(...rows: [label: string, size: SizeMm, delta: Paise][]): StandardGroup {
  return {
    name: 'Size',
    choices: rows.map(([label, size, priceDelta]) => ({ label, size, priceDelta })),
  }
}

export function papers(...rows: [gsm: number, delta: Paise][]): StandardGroup {
  return {
    name: 'Paper',
    choices: rows.map(([gsm, priceDelta]) => ({ label: `${gsm} gsm`, gsm, priceDelta })),
  }
}

export function materials(...rows: [label: string, gsm: number, delta: Paise][]): StandardGroup {
  return {
    name: 'Material',
    choices: rows.map(([label, gsm, priceDelta]) => ({ label, gsm, priceDelta })),
  }
}

export function sides(bothDelta: Paise): StandardGroup {
  const choices: StandardChoice[] = [
    { label: 'One side', sides: 1, priceDelta: 0 },
    { label: 'Both sides', sides: 2, priceDelta: bothDelta },
  ]
  return { name: 'Sides', choices }
}

export function sheets(
  name: string,
  ...rows: [label: string, sheets: number, delta: Paise][]
): StandardGroup {
  return {
    name,
    choices: rows.map(([label, count, priceDelta]) => ({ label, sheets: count, priceDelta })),
  }
}

export function group(name: string, ...rows: [label: string, delta: Paise][]): StandardGroup {
  return { name, choices: rows.map(([label, priceDelta]) => ({ label, priceDelta })) }
}

export function tiers(...rows: [qty: number, multiplier: number][]): QtyTier[] {
  return rows.map(([qty, multiplier]) => ({ qty, multiplier }))
}
