import { routes } from '@printmarket/contract'
import { endpoint } from '../../platform/http/endpoint.ts'
import { compareShops } from './compare-shops.ts'

export const comparisonEndpoints = [
  endpoint(routes.compareShops, (ctx, { body, query }) => compareShops(ctx, body, query)),
]
