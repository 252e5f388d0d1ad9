import { type Address, refusal } from '@printmarket/contract'
import { limits } from '@printmarket/domain'
import type { Context } from '../../context.ts'
import type { Caller } from '../../platform/caller.ts'
import { type Db, inTransaction } from '../../platform/database/index.ts'
import { newId } from '../../platform/ids.ts'
import { notFound } from '../../platform/validation.ts'
import { lockAccount } from './profile.ts'

type AddressInput = Omit<Address, 'id'>

const columns = ['id', 'label', 'line', 'city', 'postcode', 'lat', 'lng'] as const

export function listAddresses(db: Db, caller: Caller): Promise<Address[]> {
  return db
    .selectFrom('addresses')
    .select(columns)
    .where('userId', '=', caller.id)
    .orderBy('id')
    .execute()
}

export function findAddress(db: Db, caller: Caller, id: string): Promise<Address> {
  return db
    .selectFrom('addresses')
    .select(columns)
    .where('id', '=', id)
    .where('userId', '=', caller.id)
    .executeTakeFirstOrThrow(notFound)
}

export function createAddress(ctx: Context, caller: Caller, input: AddressInput): Promise<Address> {
  return inTransaction(ctx.db, async (trx) => {
    await lockAccount(trx, caller.id)
    const saved = await listAddresses(trx, caller)
    if (saved.length >= limits.addresses)
      throw refusal('too_many_addresses', { limit: limits.addresses })
    const address = { id: newId(), ...input }
    await trx
      .insertInto('addresses')
      .values({ ...address, userId: caller.id })
      .execute()
    return address
  })
}

export function updateAddress(
  ctx: Context,
  caller: Caller,
  id: string,
  change: Partial<AddressInput>,
): Promise<Address> {
  return ctx.db
    .updateTable('addresses')
    .set({ ...change, id })
    .where('id', '=', id)
    .where('userId', '=', caller.id)
    .returning(columns)
    .executeTakeFirstOrThrow(notFound)
}

export async function deleteAddress(ctx: Context, caller: Caller, id: string): Promise<void> {
  await ctx.db
    .deleteFrom('addresses')
    .where('id', '=', id)
    .where('userId', '=', caller.id)
    .returning('id')
    .executeTakeFirstOrThrow(notFound)
}
