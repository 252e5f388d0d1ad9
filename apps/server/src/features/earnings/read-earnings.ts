import type { routes } from '@printmarket/contract'
import type { Context } from '../../context.ts'
import type { Output } from '../../platform/http/endpoint.ts'
import { balancesOf } from './balances.ts'
import { payoutDetailsOf } from './payout-details.ts'

export async function readEarnings(
  { db, now, settings }: Context,
  shopId: string,
): Promise<Output<typeof routes.getEarnings>> {
  const months = await db
    .selectFrom('monthlyEarnings')
    .select('month')
    .where('shopId', '=', shopId)
    .orderBy('month', 'desc')
    .execute()
  return {
    ...(await balancesOf(db, shopId, now())),
    payableAfterDays: settings.payableAfterDays,
    commissionBasisPoints: settings.commissionBasisPoints,
    months: months.map(({ month }) => month),
    payoutDetails: await payoutDetailsOf(db, shopId),
  }
}
