import {
  invalidField,
  type Listing,
  type ListingInput,
  listingInput,
  refusal,
} from '@printmarket/contract'
import { limits, notableQuantities, type OptionGroup } from '@printmarket/domain'
import type { InsertObject } from 'kysely'
import type { Context } from '../../../context.ts'
import { type Caller, ownShopId } from '../../../platform/caller.ts'
import { json, type Row, type Tables, type Trx } from '../../../platform/database/index.ts'
import { newId } from '../../../platform/ids.ts'
import { notFound, parseOrRefuse } from '../../../platform/validation.ts'
import { changeShop } from '../shop.ts'
import { carryRateCard } from './carry-rate-card.ts'
import { toListing } from './read-listings.ts'
import { withStableIds } from './stable-ids.ts'

function toColumns(
  ctx: Context,
  input: ListingInput,
  groupsBefore: OptionGroup[],
): Omit<InsertObject<Tables, 'listings'>, 'id' | 'shopId' | 'deleted'> {
  if (!ctx.catalogue.products.has(input.productId))
    throw invalidField('productId', 'unknown_product')
  const [minQty = input.minQty] = notableQuantities(input)
  return {
    ...input,
    minQty,
    minSize: input.minSize && json(input.minSize),
    maxSize: input.maxSize && json(input.maxSize),
    optionGroups: json(withStableIds(input.optionGroups, groupsBefore)),
    qtyTiers: json(input.qtyTiers.toSorted((a, b) => a.qty - b.qty)),
    rateCard: json(input.rateCard),
  }
}

function changeOwnListing<Result>(
  ctx: Context,
  { shopId }: Caller,
  id: string,
  change: (trx: Trx, listing: Row<'listings'>) => Promise<Result>,
): Promise<Result> {
  if (!shopId) throw notFound()
  return changeShop(ctx, shopId, async (trx) => {
    const listing = await trx
      .selectFrom('listings')
      .selectAll()
      .where((eb) => eb.and({ id, shopId, deleted: false }))
      .executeTakeFirstOrThrow(notFound)
    return change(trx, listing)
  })
}

export function createListing(ctx: Context, caller: Caller, input: ListingInput): Promise<Listing> {
  const shopId = ownShopId(caller)
  return changeShop(ctx, shopId, async (trx) => {
    const existing = await trx
      .selectFrom('listings')
      .select('id')
      .where('shopId', '=', shopId)
      .where('deleted', '=', false)
      .execute()
    if (existing.length >= limits.listingsPerShop)
      throw refusal('too_many_listings', { limit: limits.listingsPerShop })
    const row = await trx
      .insertInto('listings')
      .values({ id: newId(), shopId, ...toColumns(ctx, input, []) })
      .returningAll()
      .executeTakeFirstOrThrow()
    return toListing(ctx.catalogue, row)
  })
}

export function updateListing(
  ctx: Context,
  caller: Caller,
  id: string,
  change: Partial<ListingInput>,
): Promise<Listing> {
  return changeOwnListing(ctx, caller, id, async (trx, listing) => {
    const rateCard = carryRateCard(listing, change)
    // A new base price and the old deltas must still make a sound list together.
    const input = parseOrRefuse(listingInput, { ...listing, ...change, rateCard })
    const row = await trx
      .updateTable('listings')
      .set(toColumns(ctx, input, listing.optionGroups))
      .where('id', '=', id)
      .returningAll()
      .executeTakeFirstOrThrow()
    return toListing(ctx.catalogue, row)
  })
}

export function deleteListing(ctx: Context, caller: Caller, id: string): Promise<void> {
  return changeOwnListing(ctx, caller, id, async (trx) => {
    await trx
      .updateTable('listings')
      .set({ deleted: true, active: false })
      .where('id', '=', id)
      .execute()
  })
}
