import { routes } from '@printmarket/contract'
import { endpoint } from '../../platform/http/endpoint.ts'
import { readWallet } from './wallet.ts'

export const ledgerEndpoints = [
  endpoint(routes.getWallet, (ctx, { caller, query }) => readWallet(ctx.db, caller.id, query)),
]
