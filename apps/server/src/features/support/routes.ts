import { routes } from '@printmarket/contract'
import { endpoint } from '../../platform/http/endpoint.ts'
import { closeThread, listInbox } from './cases.ts'
import { creditWallet } from './credit-wallet.ts'
import { readCase } from './read-case.ts'

export const supportEndpoints = [
  endpoint(routes.listInbox, (ctx, { caller, query }) => listInbox(ctx.db, caller, query)),
  endpoint(routes.getCase, (ctx, { caller, id }) => readCase(ctx, caller, id)),
  endpoint(routes.creditWallet, (ctx, { caller, attempt, id, body }) =>
    creditWallet(ctx, caller, attempt, id, body),
  ),
  endpoint(routes.closeThread, (ctx, { caller, id }) => closeThread(ctx, caller, id)),
]
