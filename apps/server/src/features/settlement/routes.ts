import { routes } from '@printmarket/contract'
import { endpoint } from '../../platform/http/endpoint.ts'
import { openPage, receiveWebhook, returnPayer } from './gateway.ts'
import { confirmPayment, readPayment, topUpWallet } from './pay.ts'

export const settlementEndpoints = [
  endpoint(routes.topUpWallet, (ctx, { caller, attempt, body }) =>
    topUpWallet(ctx, caller, attempt, body.amount),
  ),
  endpoint(routes.getPayment, (ctx, { caller, id }) => readPayment(ctx, caller, id)),
  endpoint(routes.confirmPayment, (ctx, { caller, id, body }) =>
    confirmPayment(ctx, caller, id, body.outcome),
  ),
  endpoint(routes.openPaymentPage, (ctx, { caller, id, body, origin }) =>
    openPage(ctx, caller, id, { returnTo: body.returnTo, origin }),
  ),
  endpoint(routes.returnFromPayment, (ctx, { id, query }) => returnPayer(ctx, id, query)),
  endpoint(routes.receivePaymentWebhook, (ctx, { raw }) => receiveWebhook(ctx, raw)),
]
