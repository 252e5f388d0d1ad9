import { refusal, type Role } from '@printmarket/contract'
import { type RawBuilder, sql } from 'kysely'
import type { Context } from '../../context.ts'
import type { Caller } from '../../platform/caller.ts'
import { anyOf, type Db, type Row, type Trx } from '../../platform/database/index.ts'
import { newId } from '../../platform/ids.ts'

type Profile = { role: Role; name: string; phone: string; gstin?: string | null }

export const callerColumns = [
  'users.id',
  'users.name',
  'users.phone',
  'users.roles',
  'users.gstin',
  sql<string | null>`(select id from shops where user_id = users.id)`.as('shopId'),
] as const

export function rolesWith(role: Role): RawBuilder<Role[]> {
  return sql`case when ${role} = any(users.roles) then users.roles else array_append(users.roles, ${role}) end`
}

export async function findCaller(db: Db, googleSub: string): Promise<Caller | null> {
  const user = await db
    .selectFrom('users')
    .select([...callerColumns, 'suspended'])
    .where('googleSub', '=', googleSub)
    .executeTakeFirst()
  if (!user) return null
  const { suspended, ...caller } = user
  if (suspended) throw refusal('account_suspended')
  return caller
}

/** Sent twice, as after a lost reply, it updates the profile that the first one made. */
export function createProfile(
  ctx: Context,
  googleSub: string,
  { role, ...details }: Profile,
): Promise<Caller> {
  return ctx.db
    .insertInto('users')
    .values({ id: newId(), googleSub, ...details, roles: [role], createdAt: ctx.now() })
    .onConflict((conflict) =>
      conflict.column('googleSub').doUpdateSet({ ...details, roles: rolesWith(role) }),
    )
    .returning(callerColumns)
    .executeTakeFirstOrThrow()
}

export function updateProfile(
  ctx: Context,
  caller: Caller,
  { role, ...details }: Partial<Profile>,
): Promise<Caller> {
  return ctx.db
    .updateTable('users')
    .set({ ...details, roles: role ? rolesWith(role) : sql`roles` })
    .where('id', '=', caller.id)
    .returning(callerColumns)
    .executeTakeFirstOrThrow()
}

/** Makes one person's changes take turns, so that a limit counted under this lock holds. */
export function lockAccount(trx: Trx, userId: string): Promise<Row<'users'>> {
  return trx
    .selectFrom('users')
    .selectAll()
    .where('id', '=', userId)
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow()
}

/**
 * Keeps a customer's account and those of these shops from being deleted or suspended until the transaction ends.
 * Says whether the customer's still stands.
 */
export async function holdAccounts(
  trx: Trx,
  customerId: string,
  shopIds: string[],
): Promise<boolean> {
  const sellerIds = trx.selectFrom('shops').select('userId').where('id', '=', anyOf(shopIds))
  const held = await trx
    .selectFrom('users')
    .select(['id', 'googleSub', 'suspended'])
    .where('id', '=', sql<string>`any(array_append(array${sellerIds}, ${customerId}))`)
    .orderBy('id')
    .forShare()
    .execute()
  return held.some(
    ({ id, googleSub, suspended }) => id === customerId && googleSub !== null && !suspended,
  )
}
