import type { routes } from '@printmarket/contract'
import { freeMonth, graceEnd, rollOver, type Subscription } from '@printmarket/domain'
import { sql } from 'kysely'
import type { Context } from '../../context.ts'
import type { Caller } from '../../platform/caller.ts'
import { type Db, inTransaction, type Trx } from '../../platform/database/index.ts'
import type { Output } from '../../platform/http/endpoint.ts'
import type { PersonalData } from '../../platform/personal-data.ts'
import { forEachDue } from '../../platform/sweep.ts'
import { lockAccount } from '../accounts/index.ts'
import { lockWallet, transfer } from '../ledger/index.ts'

export type SubscriptionView = Output<typeof routes.getSubscription>

const columns = ['plan', 'nextPlan', 'status', 'creditsLeft', 'periodEnd'] as const

export function viewOf(ctx: Context, subscription: Subscription): SubscriptionView {
  return {
    ...subscription,
    graceEnd: subscription.status === 'grace' ? graceEnd(subscription) : null,
    prices: ctx.settings.planPrices,
  }
}

function findSubscription(db: Db, userId: string): Promise<Subscription | undefined> {
  return db
    .selectFrom('subscriptions')
    .select(columns)
    .where('userId', '=', userId)
    .executeTakeFirst()
}

export async function save(
  trx: Trx,
  userId: string,
  subscription: Subscription,
): Promise<Subscription> {
  await trx
    .insertInto('subscriptions')
    .values({ userId, ...subscription })
    .onConflict((conflict) => conflict.column('userId').doUpdateSet(subscription))
    .execute()
  return subscription
}

/** A person's subscription under their account's lock, with any renewal, grace or reset that was due applied. */
export async function lockSubscription(
  ctx: Context,
  trx: Trx,
  userId: string,
): Promise<Subscription> {
  const now = ctx.now()
  const { createdAt: signedUpAt } = await lockAccount(trx, userId)
  const stored = await findSubscription(trx, userId)
  if (!stored) return save(trx, userId, freeMonth(signedUpAt, now))
  if (now < stored.periodEnd) return stored

  const { next, charge } = rollOver(stored, {
    now,
    signedUpAt,
    balance: await lockWallet(trx, userId),
    prices: ctx.settings.planPrices,
  })
  const reference = `renewal:${userId}:${stored.periodEnd.getTime()}`
  await transfer(trx, {
    reference,
    kind: 'payment',
    from: `wallet:${userId}`,
    to: 'plans',
    amount: charge,
    at: now,
  })
  return save(trx, userId, next)
}

export async function readSubscription(ctx: Context, caller: Caller): Promise<SubscriptionView> {
  const stored = await findSubscription(ctx.db, caller.id)
  const isCurrent = stored && ctx.now() < stored.periodEnd
  return viewOf(
    ctx,
    isCurrent
      ? stored
      : await inTransaction(ctx.db, (trx) => lockSubscription(ctx, trx, caller.id)),
  )
}

/** Free plans need no job: they reset when they are next looked at. */
export async function renewSubscriptions(ctx: Context): Promise<void> {
  const due = await ctx.db
    .selectFrom('subscriptions')
    .select('userId')
    .where('plan', '<>', sql.lit('free'))
    .where('periodEnd', '<=', ctx.now())
    .execute()
  await forEachDue(due, ({ userId }) =>
    inTransaction(ctx.db, (trx) => lockSubscription(ctx, trx, userId)),
  )
}

export async function stopRenewal(trx: Trx, userId: string): Promise<void> {
  await trx
    .updateTable('subscriptions')
    .set({ nextPlan: 'free' })
    .where('userId', '=', userId)
    .execute()
}

export const subscriptionData: PersonalData = {
  export: async (db, { id }) => ({ subscription: await findSubscription(db, id) }),
  async erase(trx, { id }) {
    await trx.deleteFrom('subscriptions').where('userId', '=', id).execute()
  },
}
