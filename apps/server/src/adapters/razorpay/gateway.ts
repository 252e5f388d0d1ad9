import { refusal } from '@printmarket/contract'
import { MINUTE_MS } from '../../platform/time.ts'
import type { Gateway, KnownPayment, PaymentRequest, Report } from '../payment-provider.ts'
import { ifDeclined, type Link, type PaymentEntity, razorpayClient } from './client.ts'
import { readEvent, reportOf, reversalOf } from './events.ts'
import type { RazorpaySettings } from './settings.ts'
import { isSignedReturn, isSignedWebhook } from './signatures.ts'

/** Razorpay wants 15 minutes, by its own clock. A link that outlives its payment is cancelled. */
const SHORTEST_LINK_MS = 17 * MINUTE_MS

const descriptions = { order: 'Print order', topup: 'Wallet top-up', plan: 'Design plan' }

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
    isLive: !settings.keyId.startsWith('rzp_test_'),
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
      const { payload } = readEvent(webhook.body)
      const reversal = reversalOf(payload)
      if (reversal) return reversal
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
