import { routes } from '@printmarket/contract'
import { endpoint } from '../../platform/http/endpoint.ts'
import { placeOrders } from './place-orders.ts'

export const checkoutEndpoints = [
  endpoint(routes.placeOrders, (ctx, { caller, attempt, body }) =>
    placeOrders(ctx, caller, attempt, body),
  ),
]
