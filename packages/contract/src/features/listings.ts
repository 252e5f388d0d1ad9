import {
  BASIS_POINTS,
  limits,
  multiplierBasisPoints,
  priceLimits,
  pricingUnits,
} from '@printmarket/domain'
import { z } from 'zod'
import { amountBetween, distinctBy, id, paise, nameText } from '../fields.ts'
import { pageOf } from '../paging.ts'
import type { Route } from '../route.ts'
import { because } from '../words/index.ts'
import { choiceFacts, productCard, qty, typedSize } from './catalogue.ts'
import { checkPriceList } from './listing-rules.ts'
import { shop } from './shops.ts'

/** A choice or group keeps its id through an edit if it is sent back, or if its name is unchanged. */
export const choiceInput = choiceFacts.extend({
  id: id.optional(),
  label: nameText(priceLimits.labelLength),
  priceDelta: amountBetween(-limits.piecePrice, limits.piecePrice),
  /** The delta is charged once, after the multiplier. */
  perJob: z.boolean().optional(),
})

export const optionGroupInput = z.object({
  id: id.optional(),
  name: nameText(40),
  choices: z
    .array(choiceInput)
    .min(1)
    .max(limits.choicesPerGroup)
    .superRefine(distinctBy((choice) => choice.label.toLowerCase(), 'label')),
})

function isMultiplier(value: number): boolean {
  const hasFourPlacesAtMost = multiplierBasisPoints(value) / BASIS_POINTS === value
  return value > 0 && value <= limits.multiplier && hasFourPlacesAtMost
}

export const qtyTier = z.object({
  qty,
  multiplier: z.number().refine(isMultiplier, because('multiplier')),
})

export const rate = z.object({
  /** Label by group name. */
  choices: z.record(optionGroupInput.shape.name, choiceInput.shape.label),
  qty,
  total: amountBetween(1, limits.lineTotal),
})

const listingFields = z.object({
  productId: id,
  pricedBy: z.enum(pricingUnits),
  basePrice: amountBetween(0, limits.piecePrice),
  minQty: qty,
  minCharge: amountBetween(0, limits.piecePrice),
  minSize: typedSize.nullable(),
  maxSize: typedSize.nullable(),
  turnaroundDays: z.int().min(0).max(limits.turnaroundDays),
  optionGroups: z
    .array(optionGroupInput)
    .max(limits.optionGroups)
    .superRefine(distinctBy((group) => group.name.toLowerCase(), 'name')),
  qtyTiers: z
    .array(qtyTier)
    .max(limits.qtyTiers)
    .superRefine(distinctBy((tier) => tier.qty, 'qty')),
  rateCard: z.array(rate).max(priceLimits.rates),
  active: z.boolean(),
})

const { pricedBy, basePrice, minCharge, minSize, maxSize, rateCard } = listingFields.shape

export const listingInput = listingFields
  .extend({
    pricedBy: pricedBy.default('piece'),
    basePrice: basePrice.default(0),
    minQty: qty.default(1),
    minCharge: minCharge.default(0),
    minSize: minSize.default(null),
    maxSize: maxSize.default(null),
    rateCard: rateCard.default([]),
    active: z.boolean().default(true),
  })
  .superRefine(checkPriceList, { when: ({ issues }) => issues.length === 0 })
export type ListingInput = z.output<typeof listingInput>

export const listing = listingFields.extend({
  id,
  sellerId: id,
  productName: z.string(),
  optionGroups: z.array(
    z.object({ id, name: z.string(), choices: z.array(choiceInput.extend({ id })) }),
  ),
  fromPrice: paise,
  fromQty: qty,
})
export type Listing = z.infer<typeof listing>

const listingDetail = listing.extend({ shop, product: productCard })
export type ListingDetail = z.infer<typeof listingDetail>

export const listingRoutes = {
  listOwnListings: {
    method: 'GET',
    path: '/listings',
    summary: 'List all of one’s own listings',
    access: 'account',
    reply: pageOf(listing),
  },
  createListing: {
    method: 'POST',
    path: '/listings',
    summary: 'Add a listing',
    access: 'account',
    body: listingInput,
    reply: listing,
  },
  getListing: {
    method: 'GET',
    path: '/listings/:id',
    summary: 'Read a listing that is on sale, or one’s own',
    access: 'account',
    reply: listingDetail,
  },
  updateListing: {
    method: 'PATCH',
    path: '/listings/:id',
    summary: 'Change a listing, or turn it on or off',
    access: 'account',
    body: listingFields.partial(),
    reply: listing,
  },
  deleteListing: {
    method: 'DELETE',
    path: '/listings/:id',
    summary: 'Remove a listing. Its orders go on.',
    access: 'account',
  },
  getSeller: {
    method: 'GET',
    path: '/sellers/:id',
    summary: 'Read a shop with the listings that it has on sale',
    access: 'account',
    reply: shop.extend({ listings: z.array(listing) }),
  },
} as const satisfies Record<string, Route>
