import type { ListingInput } from '@printmarket/contract'
import {
  formatCount,
  formatRupees,
  hasRateCard,
  isOnRateCard,
  type LengthUnit,
  notableQuantities,
  type Paise,
  type TypedSize,
} from '@printmarket/domain'
import type { Control, UseFormReturn } from 'react-hook-form'

export const priceKinds = ['piece', 'card', 'sqft'] as const
export type PriceKind = (typeof priceKinds)[number]

type Group = ListingInput['optionGroups'][number]
type Choice = Group['choices'][number]

export type SizeText = { width: string; height: string; unit: LengthUnit }
export type TypedChoice = Omit<Choice, 'priceDelta'> & { key: string; priceDelta: string }
export type TypedGroup = Omit<Group, 'choices'> & {
  key: string
  onCard: boolean
  choices: TypedChoice[]
}
type TypedQuantity = { key: string; qty: string }

/**
 * A listing as the form holds it: the text of every kind of price, so that trying another kind loses
 * nothing. `totals` goes by the keys of choices and quantities, so that either can be retyped.
 */
export type TypedListing = {
  productId: string
  active: boolean
  kind: PriceKind
  basePrice: string
  minQty: string
  minCharge: string
  minSize: SizeText
  maxSize: SizeText
  turnaroundDays: string
  optionGroups: TypedGroup[]
  qtyTiers: { qty: string; multiplier: string }[]
  quantities: TypedQuantity[]
  totals: Record<string, string | undefined>
}

export type ListingControl = Control<TypedListing, unknown, ListingInput>
export type ListingForm = UseFormReturn<TypedListing, unknown, ListingInput>

let keysMade = 0

export function newKey(): string {
  keysMade += 1
  return `k${keysMade}`
}

export function cellKey(choices: { key: string }[], quantity: { key: string }): string {
  return [...choices, quantity].map(({ key }) => key).join('_')
}

export function rupeesText(amount: Paise): string {
  return formatRupees(amount, { short: true }).replace('₹', '')
}

export function sizeText(size: TypedSize | null | undefined, unit: LengthUnit = 'ft'): SizeText {
  return {
    width: String(size?.width ?? ''),
    height: String(size?.height ?? ''),
    unit: size?.unit ?? unit,
  }
}

/** The choice's id and facts ride along unseen, so that an edit cannot lose them. */
export function choiceAsTyped(choice: Choice): TypedChoice {
  return {
    ...choice,
    key: newKey(),
    priceDelta: choice.priceDelta ? rupeesText(choice.priceDelta) : '',
  }
}

export function groupAsTyped(group: Group): TypedGroup {
  // An extra typed beside a charge per job is meant per job too.
  const perJob = group.choices.some((choice) => choice.perJob)
  const choices = group.choices.map((one) => (perJob && !one.priceDelta ? { ...one, perJob } : one))
  return { ...group, key: newKey(), onCard: false, choices: choices.map(choiceAsTyped) }
}

function quantityAsTyped(qty: number): TypedQuantity {
  return { key: newKey(), qty: formatCount(qty) }
}

export type TypedCard = Pick<TypedListing, 'optionGroups' | 'quantities' | 'totals'>

/** A rate card laid over groups that already hold every choice that it names. */
export function cardAsTyped(groups: TypedGroup[], rateCard: ListingInput['rateCard']): TypedCard {
  const optionGroups = groups.map((group) => ({
    ...group,
    onCard: isOnRateCard({ rateCard }, group),
  }))
  const counts = [...new Set(rateCard.map((rate) => rate.qty))].sort((a, b) => a - b)
  const totals: TypedCard['totals'] = {}
  const quantities = counts.map((qty) => {
    const quantity = quantityAsTyped(qty)
    for (const rate of rateCard.filter((one) => one.qty === qty)) {
      const choices = optionGroups.flatMap(
        (group) => group.choices.find(({ label }) => label === rate.choices[group.name]) ?? [],
      )
      totals[cellKey(choices, quantity)] = rupeesText(rate.total)
    }
    return quantity
  })
  return { optionGroups, quantities, totals }
}

export function listingAsTyped(listing: ListingInput): TypedListing {
  const card = cardAsTyped(listing.optionGroups.map(groupAsTyped), listing.rateCard)
  return {
    ...card,
    productId: listing.productId,
    active: listing.active,
    kind: listing.rateCard.length > 0 ? 'card' : listing.pricedBy,
    basePrice: rupeesText(listing.basePrice),
    minQty: formatCount(listing.minQty),
    minCharge: listing.minCharge ? rupeesText(listing.minCharge) : '',
    minSize: sizeText(listing.minSize),
    maxSize: sizeText(listing.maxSize),
    turnaroundDays: String(listing.turnaroundDays),
    qtyTiers: listing.qtyTiers.map((tier) => ({
      qty: formatCount(tier.qty),
      multiplier: String(tier.multiplier),
    })),
    quantities: hasRateCard(listing)
      ? card.quantities
      : notableQuantities(listing).map(quantityAsTyped),
  }
}
