import {
  choiceInput,
  listingInput,
  type ListingInput,
  optionGroupInput,
  qtyTier,
  typedCount,
  typedMultiplier,
  typedRupees,
} from '@printmarket/contract'
import { formatCount, formatRupees, type Paise } from '@printmarket/domain'
import type { Control } from 'react-hook-form'
import { z } from 'zod'

/** A choice whose extra is left blank adds nothing. */
export const typedDelta = z
  .string()
  .transform((text) => text.trim() || '0')
  .pipe(typedRupees)
  .pipe(choiceInput.shape.priceDelta)

export const typedBasePrice = typedRupees.pipe(listingInput.shape.basePrice.unwrap())
export const typedQty = typedCount.pipe(qtyTier.shape.qty)
export const typedTier = z.object({
  qty: typedQty,
  multiplier: typedMultiplier.pipe(qtyTier.shape.multiplier),
})

const typedChoice = choiceInput.extend({ priceDelta: typedDelta })
const typedGroup = optionGroupInput.extend({ choices: z.array(typedChoice) })

/** Reads each field as it was typed, then holds the whole to the server's own rules. */
export const listingForm = z
  .object({
    ...listingInput.shape,
    basePrice: typedBasePrice,
    minQty: typedQty,
    turnaroundDays: typedCount.pipe(listingInput.shape.turnaroundDays),
    optionGroups: z.array(typedGroup),
    qtyTiers: z.array(typedTier),
  })
  .transform((listing): z.input<typeof listingInput> => listing)
  .pipe(listingInput)

export type TypedListing = z.input<typeof listingForm>
export type TypedGroup = z.input<typeof typedGroup>
export type TypedChoice = z.input<typeof typedChoice>
export type ListingControl = Control<TypedListing, unknown, ListingInput>

type Group = ListingInput['optionGroups'][number]

function rupeesText(amount: Paise): string {
  return formatRupees(amount, { short: true }).replace('₹', '')
}

/** The choice's id and facts ride along unseen, so that an edit cannot lose them. */
export function choiceAsTyped(choice: Group['choices'][number]): TypedChoice {
  return { ...choice, priceDelta: rupeesText(choice.priceDelta) }
}

export function groupAsTyped(group: Group): TypedGroup {
  return { ...group, choices: group.choices.map(choiceAsTyped) }
}

export function listingAsTyped(listing: ListingInput): TypedListing {
  return {
    productId: listing.productId,
    active: listing.active,
    basePrice: rupeesText(listing.basePrice),
    minQty: formatCount(listing.minQty),
    turnaroundDays: String(listing.turnaroundDays),
    optionGroups: listing.optionGroups.map(groupAsTyped),
    qtyTiers: listing.qtyTiers.map((tier) => ({
      qty: formatCount(tier.qty),
      multiplier: String(tier.multiplier),
    })),
  }
}
