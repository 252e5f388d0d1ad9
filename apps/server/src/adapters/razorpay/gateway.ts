import { refusal } from '@printmarket/contract'
import { z } from 'zod'
import { MINUTE_MS } from '../../platform/time.ts'
import type { Gateway, KnownPayment, PaymentRequest, Report } from '../payment-provider.ts'
import {
  ifDeclined,
  type Link,
  orderEntity,
  type PaymentEntity,
  paymentEntity,
  razorpayClient,
} from './client.ts'
import type { RazorpaySettings } from './settings.ts'
import { isSignedReturn, isSignedWebhook } from './signatures.ts'

/** Razorpay wants 15 minutes, by its own clock. A link that outlives its payment is cancelled. */
const SHORTEST_LINK_MS = 17 * MINUTE_MS

const descriptions = { order: 'Print order', topup: 'Wallet top-up', plan: 'Design plan' }

const event = z.object({
  payload: z
    .object({
      payment: z.object({ entity: paymentEntity }),
      order: z.object({ entity: orderEntity }),
      payment_link: z.object({ entity: z.object({ reference_id: z.string().nullish() }) }),
    })
    .partial()
    .default({}),
})

function linkFor({ id, amount, purpose, now, expiresAt, returnUrl }: PaymentRequest): object {
  return {
    amount,
    currency: 'INR',
    reference_id: id,
    description: descriptions[purpose],
    expire_by: Math.ceil(Math.max(expiresAt.getTime(), now.getTime() + SHORTEST_LINK_MS) / 1000),
    accept_partial: false,
    notify: { sms: false, email: false },
    reminder_enable: false,
    callback_url: returnUrl,
    callback_method: 'get',
  }
}

/** Money that is only authorised is not ours yet: Razorpay goes on to capture it or to refund it. */
function reportOf({ id, amount, currency, status }: PaymentEntity): Report | undefined {
  if (status === 'captured' && currency === 'INR') return { outcome: 'succeeded', ref: id, amount }
  return status === 'failed' ? { outcome: 'failed' } : undefined
}

/** Razorpay, through Payment Links. A link's reference is our payment's id. */
export function razorpay(settings: RazorpaySettings): Gateway {
  const client = razorpayClient(settings)
  const asUnknown = ifDeclined(() => undefined)

  function linkOf({ id, pageRef }: KnownPayment): Promise<Link | undefined> {
    return pageRef ? client.getLink(pageRef).catch(asUnknown) : client.findLink(id)
  }

  /** A link lists only what paid it. Failures, and a capture after it closed, are on its order. */
  async function reportsOf(link: Link | undefined): Promise<Report[]> {
    const attempts =
      link?.order_id && !link.payments?.length
        ? await client.listPayments(link.order_id).catch(asUnknown)
        : link?.payments?.map((paid) => ({ ...paid, id: paid.payment_id, currency: 'INR' }))
    return attempts?.flatMap((attempt) => reportOf(attempt) ?? []) ?? []
  }

  async function referenceOf({ order_id }: PaymentEntity): Promise<string | null | undefined> {
    return order_id && (await client.getOrder(order_id).catch(asUnknown))?.receipt
  }

  return {
    kind: 'gateway',
    minimum: 100,

    async createPayment(request) {
      // This request or an earlier one may have made the link, and lost the answer.
      const link = await client
        .createLink(linkFor(request))
        .catch(async (error: Error) => (await client.findLink(request.id)) ?? Promise.reject(error))
      return { pageRef: link.id, pageUrl: link.short_url }
    },

    confirm: async (payment) => reportsOf(await linkOf(payment)),

    async cancel(payment) {
      const link = await linkOf(payment)
      if (link?.status !== 'created') return reportsOf(link)
      return reportsOf(
        await client.cancelLink(link.id).catch(ifDeclined(() => client.getLink(link.id))),
      )
    },

    async readWebhook(webhook) {
      if (!isSignedWebhook(webhook, settings.webhookSecrets))
        throw refusal('bad_request', { detail: 'Its signature is wrong.' })
      const { payload } = event.parse(JSON.parse(webhook.body.toString()))
      const attempt = payload.payment?.entity
      const report = attempt && reportOf(attempt)
      if (!report) return null
      const paymentId =
        payload.payment_link?.entity.reference_id ??
        payload.order?.entity.receipt ??
        (await referenceOf(attempt))
      return paymentId ? { paymentId, report } : null
    },

    signedReturn: (paymentId, query) => isSignedReturn(paymentId, query, settings.keySecret),
  }
}
