import { formatRupees, type Paise } from '@printmarket/domain'
import { sql } from 'kysely'
import type { Trx } from '../../platform/database/index.ts'
import { newId } from '../../platform/ids.ts'
import { indiaClock, lockWallet, markPaidOut, transfer } from '../ledger/index.ts'
import { isPayable } from './balances.ts'

/** Money that the operator has sent by hand. If it is `early`, pending earnings may cover it. */
export type Sent = { amount: Paise; reference: string; at: Date; early?: boolean }

/** `left` is what could still be paid now. */
export type Recorded = { isRepeat: boolean; left: Paise }

/** Gives the new payout's id, or null if this very payout is already recorded. */
export async function claimReference(trx: Trx, userId: string, sent: Sent): Promise<string | null> {
  const claimed = await trx
    .insertInto('payouts')
    .values({ id: newId(), userId, amount: sent.amount, reference: sent.reference, at: sent.at })
    .onConflict((conflict) => conflict.doNothing())
    .returning('id')
    .executeTakeFirst()
  if (claimed) return claimed.id
  const first = await trx
    .selectFrom('payouts')
    .selectAll()
    .where('reference', '=', sent.reference)
    .executeTakeFirstOrThrow()
  if (first.userId === userId && first.amount === sent.amount) return null
  const payee = first.userId === userId ? 'the same payee' : 'another payee'
  throw new Error(
    `The reference ${sent.reference} was used on ${indiaClock(first.at)} IST, for ${formatRupees(first.amount)} to ${payee}. Nothing was recorded.`,
  )
}

export function tooMuch({ amount, early }: Sent, most: Paise): Error {
  const more = `${formatRupees(amount)} is more than the ${formatRupees(most)}`
  return new Error(
    early
      ? `${more} that is payable or pending. Nothing was recorded.`
      : `${more} that is payable now. Nothing was recorded. If it is already sent and earnings are pending, add --early.`,
  )
}

/** Takes up to `amount` from the wallet of a person who is locked. Gives how much it took. */
export async function drawOnWallet(
  trx: Trx,
  userId: string,
  payoutId: string,
  { amount, at }: Sent,
): Promise<Paise> {
  const taken = Math.min(amount, await lockWallet(trx, userId))
  await transfer(trx, {
    reference: `repayment:${payoutId}`,
    kind: 'payout',
    from: `wallet:${userId}`,
    to: 'bank',
    amount: taken,
    payoutId,
    at,
  })
  return taken
}

/** Takes up to `amount` from what is payable to a shop whose owner is locked. Gives how much it took. */
export async function drawOnEarnings(
  trx: Trx,
  shopId: string,
  payoutId: string,
  { amount, at, early }: Sent,
): Promise<Paise> {
  let taken = await markPaidOut(trx, shopId, amount, isPayable(at))
  // A complaint can put earnings on hold between the bank transfer and its recording.
  if (early) taken += await markPaidOut(trx, shopId, amount - taken, sql`true`)
  await transfer(trx, {
    reference: `payout:${payoutId}`,
    kind: 'payout',
    from: `earnings:${shopId}`,
    to: 'bank',
    amount: taken,
    payoutId,
    at,
  })
  return taken
}
