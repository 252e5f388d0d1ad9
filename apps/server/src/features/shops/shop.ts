import { type OwnShop, refusal, type Shop, type shopInput } from '@printmarket/contract'
import type { z } from 'zod'
import type { Context } from '../../context.ts'
import { type Caller, ownShopId } from '../../platform/caller.ts'
import { type Db, inTransaction, json, type Trx } from '../../platform/database/index.ts'
import { publish } from '../../platform/events.ts'
import { newId } from '../../platform/ids.ts'
import { notFound } from '../../platform/validation.ts'
import { refreshOffers } from './offers/refresh-offers.ts'
import { holdCatalogue } from './offers/withdraw-archived.ts'

export const shopColumns = [
  'shops.id',
  'shopName',
  'shops.lat',
  'shops.lng',
  'radiusKm',
  'deliveryMethods',
  'acceptsOffline',
  'locality',
  'city',
  'rating',
  'ratingCount',
] as const

const ownShopColumns = [
  ...shopColumns,
  'paused',
  'suspended',
  'address',
  'hours',
  'shopPhone',
  'upiId',
  'gstin',
  'sheetSize',
  'isPublic',
] as const

export function findOwnShop(db: Db, caller: Caller): Promise<OwnShop> {
  return db
    .selectFrom('shops')
    .select(ownShopColumns)
    .where('id', '=', ownShopId(caller))
    .executeTakeFirstOrThrow()
}

/** A shop goes with its owner's account. */
export function findShop(db: Db, id: string): Promise<Shop> {
  return db
    .selectFrom('shops')
    .innerJoin('users', 'users.id', 'userId')
    .select([...shopColumns, 'paused'])
    .where('shops.id', '=', id)
    .where('googleSub', 'is not', null)
    .executeTakeFirstOrThrow(notFound)
}

/** Every change to a shop or its listings goes through here, so that its offers are never stale. */
export function changeShop<Result>(
  ctx: Pick<Context, 'db'>,
  shopId: string,
  change: (trx: Trx) => Promise<Result>,
): Promise<Result> {
  return inTransaction(ctx.db, async (trx) => {
    await holdCatalogue(trx)
    await trx.selectFrom('shops').select('id').where('id', '=', shopId).forNoKeyUpdate().execute()
    const result = await change(trx)
    await refreshOffers(trx, shopId)
    return result
  })
}

export function createShop(
  ctx: Context,
  caller: Caller,
  { hours = [], ...input }: z.output<typeof shopInput>,
): Promise<OwnShop> {
  if (!caller.roles.includes('seller')) throw refusal('seller_role_required')
  const id = newId()
  return changeShop(ctx, id, async (trx) => {
    // The owner's sockets must now hear the shop's events too.
    await publish(trx, { kind: 'recheck', userId: caller.id })
    return trx
      .insertInto('shops')
      .values({ id, userId: caller.id, ...input, hours: json(hours) })
      .onConflict((conflict) => conflict.doNothing())
      .returning(ownShopColumns)
      .executeTakeFirstOrThrow(() => refusal('shop_exists'))
  })
}

export function updateShop(
  ctx: Context,
  id: string,
  { hours, ...change }: Partial<OwnShop>,
): Promise<OwnShop> {
  return changeShop(ctx, id, (trx) =>
    trx
      .updateTable('shops')
      .set({ ...change, hours: hours && json(hours), id })
      .where('id', '=', id)
      .$if(change.paused === false, (query) => query.where('suspended', '=', false))
      .returning(ownShopColumns)
      .executeTakeFirstOrThrow(() => refusal('shop_suspended')),
  )
}
