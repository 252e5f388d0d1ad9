import { routes } from '@printmarket/contract'
import { ownShopId } from '../../platform/caller.ts'
import { endpoint } from '../../platform/http/endpoint.ts'
import { listEntries } from './entries.ts'
import { setPayoutDetails } from './payout-details.ts'
import { readEarnings } from './read-earnings.ts'
import { statementOf } from './statement.ts'

export const earningEndpoints = [
  endpoint(routes.getEarnings, (ctx, { caller }) => readEarnings(ctx, ownShopId(caller))),
  endpoint(routes.listEarningEntries, (ctx, { caller, query }) =>
    listEntries(ctx, ownShopId(caller), query),
  ),
  endpoint(routes.getEarningStatement, (ctx, { caller, query }) =>
    statementOf(ctx.db, ownShopId(caller), query.month),
  ),
  endpoint(routes.setPayoutDetails, (ctx, { caller, body }) =>
    setPayoutDetails(ctx, ownShopId(caller), body),
  ),
]
