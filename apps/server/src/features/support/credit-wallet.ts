import { type creditInput, invalidField, refusal, phrase } from '@printmarket/contract'
import type { Paise } from '@printmarket/domain'
import { sql } from 'kysely'
import type { z } from 'zod'
import type { Context } from '../../context.ts'
import { logAction } from '../../platform/audit-log.ts'
import type { Caller } from '../../platform/caller.ts'
import type { Db, Trx } from '../../platform/database/index.ts'
import { type Attempt, once } from '../../platform/idempotency.ts'
import { newId } from '../../platform/ids.ts'
import { DAY_MS, later } from '../../platform/time.ts'
import { lockAccount } from '../accounts/index.ts'
import { tellShop } from '../earnings/index.ts'
import { transfer, unpaidOnOrder } from '../ledger/index.ts'
import { notify } from '../notifications/index.ts'
import { lockOrder, tellSupport } from '../orders/index.ts'
import { type Case, findCase } from './cases.ts'

/** A shop can be made to pay its own customer, out of what it is still owed for that order and no more. */
export async function chargeableToShop(db: Db, { thread, order }: Case): Promise<Paise> {
  return order?.customerId === thread.openerId ? unpaidOnOrder(db, order.id) : 0
}

async function ownerOfShop(trx: Trx, shopId: string): Promise<string> {
  const shop = trx.selectFrom('shops').select('userId').where('id', '=', shopId)
  return (await shop.executeTakeFirstOrThrow()).userId
}

async function creditedInLastDay(ctx: Context, trx: Trx, agent: Caller): Promise<Paise> {
  const { total } = await trx
    .selectFrom('supportCredits')
    .select(sql<Paise>`coalesce(sum(amount), 0)::int8`.as('total'))
    .where('agentId', '=', agent.id)
    .where('at', '>', later(ctx.now(), -DAY_MS))
    .executeTakeFirstOrThrow()
  return total
}

export function creditWallet(
  ctx: Context,
  agent: Caller,
  attempt: Attempt,
  threadId: string,
  { amount, reason, chargeShop }: z.output<typeof creditInput>,
): Promise<{ id: string }> {
  const caps = ctx.settings.creditCaps
  if (amount > caps.each) throw invalidField('amount', 'amount_at_most', { limit: caps.each })
  return once(ctx, attempt, async (trx) => {
    const { thread, order } = await findCase(trx, agent, threadId)
    // A payout locks the shop's owner too, so the two never spend the same earnings.
    const sellerId = chargeShop && order ? [await ownerOfShop(trx, order.shopId)] : []
    const parties = [agent.id, thread.openerId]
    for (const id of [...parties, ...sellerId].sort()) {
      const { googleSub } = await lockAccount(trx, id)
      if (googleSub === null && parties.includes(id)) throw refusal('account_gone')
    }
    const left = caps.daily - (await creditedInLastDay(ctx, trx, agent))
    if (amount > left) throw refusal('daily_credit_cap', { left: Math.max(0, left) })
    if (chargeShop) {
      if (order) await lockOrder(trx, order)
      const chargeable = await chargeableToShop(trx, { thread, order })
      if (amount > chargeable) throw refusal('earnings_too_low', { chargeable })
    }

    const [id, at, userId] = [newId(), ctx.now(), thread.openerId]
    const from = chargeShop && order ? (`earnings:${order.shopId}` as const) : 'goodwill'
    await transfer(trx, {
      reference: `credit:${id}`,
      kind: 'credit',
      from,
      to: `wallet:${userId}`,
      amount,
      orderId: order?.id,
      at,
    })
    await trx
      .insertInto('supportCredits')
      .values({ id, threadId, agentId: agent.id, amount, chargedToShop: chargeShop, reason, at })
      .execute()
    await logAction(trx, { actorId: agent.id, action: 'credit_wallet', subjectId: id, at })
    await notify(
      ctx,
      trx,
      { userId },
      {
        title: phrase('pushes.wallet'),
        body: phrase('pushes.credit', { amount }),
        data: { screen: 'wallet', id, as: 'customer' },
      },
    )
    if (order) await tellSupport(trx, 'id', order.id)
    if (order && chargeShop)
      await tellShop(
        trx,
        order.shopId,
        phrase('pushes.charged', { amount, number: order.number }),
        at,
      )
    return { id }
  })
}
