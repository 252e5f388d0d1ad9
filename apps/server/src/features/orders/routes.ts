import { routes } from '@printmarket/contract'
import { ownShopId } from '../../platform/caller.ts'
import { endpoint } from '../../platform/http/endpoint.ts'
import { findOrder } from './access.ts'
import { changeStatus } from './change-status.ts'
import { readDashboard } from './dashboard.ts'
import { listOrders } from './list-orders.ts'
import { readRepeat } from './repeat.ts'
import { markOfflinePaid, markOfflineRefunded, setTrackingRef } from './seller-records.ts'
import { detailOf } from './views.ts'

export const orderEndpoints = [
  endpoint(routes.listOrders, (ctx, { caller, query }) => listOrders(ctx.db, caller, query)),
  endpoint(routes.getOrder, async ({ db }, { caller, id }) =>
    detailOf(db, caller, await findOrder(db, caller, id)),
  ),
  endpoint(routes.getRepeat, ({ db }, { caller, id, query }) =>
    readRepeat(db, caller, { orderId: id, ...query }),
  ),
  endpoint(routes.changeOrderStatus, (ctx, { caller, id, body }) =>
    changeStatus(ctx, caller, id, body),
  ),
  endpoint(routes.setTrackingRef, (ctx, { caller, id, body }) =>
    setTrackingRef(ctx, caller, id, body.trackingRef),
  ),
  endpoint(routes.markOfflinePaid, (ctx, { caller, id }) => markOfflinePaid(ctx, caller, id)),
  endpoint(routes.markOfflineRefunded, (ctx, { caller, id }) =>
    markOfflineRefunded(ctx, caller, id),
  ),
  endpoint(routes.getDashboard, (ctx, { caller }) => readDashboard(ctx, ownShopId(caller))),
]
