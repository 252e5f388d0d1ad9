import type { Paise } from '../money.ts'
import type { QtyTier, Rate, SizeMm } from '../price.ts'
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

export function design(charge: Paise): StandardGroup {
  const choices = [
    { label: 'My own design', priceDelta: 0, perJob: true },
    { label: 'Design it for me', priceDelta: charge, perJob: true },
  ]
  return { name: 'Design', choices }
}

/** As a shop writes one: each row has a label for each group, then a total in rupees for each quantity. */
export function rateCard(
  [groupNames, quantities]: [string[], number[]],
  ...rows: [labels: string[], rupees: number[]][]
): Rate[] {
  return rows.flatMap(([labels, rupees]) => {
    const choices = Object.fromEntries(groupNames.map((name, at) => [name, labels[at] ?? '']))
    return quantities.map((qty, at) => ({ choices, qty, total: (rupees[at] ?? 0) * 100 }))
  })
}
