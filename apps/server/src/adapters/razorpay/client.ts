import { refusal } from '@printmarket/contract'
import { z } from 'zod'
import type { RazorpaySettings } from './settings.ts'

/** Razorpay gives a webhook five seconds, and answering one can take a call. */
const TIMEOUT_MS = 4000

const amount = z.int().positive()

export const paymentEntity = z.object({
  id: z.string(),
  amount,
  currency: z.string(),
  status: z.string(),
  order_id: z.string().nullish(),
})
export type PaymentEntity = z.infer<typeof paymentEntity>

/** Razorpay makes an order behind each link, with the link's reference as its receipt. */
export const orderEntity = z.object({ receipt: z.string().nullish() })

const link = z.object({
  id: z.string(),
  short_url: z.url({ protocol: /^https?$/ }),
  status: z.string(),
  reference_id: z.string().nullish(),
  order_id: z.string().nullish(),
  payments: z.array(z.object({ payment_id: z.string(), amount, status: z.string() })).nullish(),
})
export type Link = z.infer<typeof link>

/** Links are listed under a name of their own in Razorpay's samples, and as `items` in its general rule. */
const links = z.union([
  z.object({ payment_links: z.array(link) }).transform((list) => list.payment_links),
  z.object({ items: z.array(link) }).transform((list) => list.items),
])
const payments = z.object({ items: z.array(paymentEntity) }).transform((list) => list.items)

/** Razorpay understood a request and said no. Its wording varies, so nothing may depend on it. */
class Declined extends Error {}

/** For `catch`: recovers from Razorpay's "no", and from no other failure. */
export function ifDeclined<Result>(recover: () => Result): (error: Error) => Result {
  return (error) => {
    if (error.cause instanceof Declined) return recover()
    throw error
  }
}

export type RazorpayClient = {
  createLink(body: object): Promise<Link>
  getLink(id: string): Promise<Link>
  findLink(reference: string): Promise<Link | undefined>
  cancelLink(id: string): Promise<Link>
  getOrder(id: string): Promise<z.infer<typeof orderEntity>>
  listPayments(orderId: string): Promise<PaymentEntity[]>
}

/** Every failure is a `try_again`, with its cause for the log. Razorpay's own SDK has no timeout and a fixed host. */
export function razorpayClient({ apiUrl, keyId, keySecret }: RazorpaySettings): RazorpayClient {
  const authorization = `Basic ${Buffer.from(`${keyId}:${keySecret}`).toString('base64')}`

  async function call<Reply>(path: string, reply: z.ZodType<Reply>, body?: object): Promise<Reply> {
    try {
      const response = await fetch(apiUrl + path, {
        headers: { authorization, ...(body && { 'content-type': 'application/json' }) },
        signal: AbortSignal.timeout(TIMEOUT_MS),
        ...(body && { method: 'POST', body: JSON.stringify(body) }),
      })
      if (response.ok) return reply.parse(await response.json())
      const answer = `Razorpay answered ${response.status}: ${(await response.text()).slice(0, 300)}`
      throw [400, 404].includes(response.status) ? new Declined(answer) : new Error(answer)
    } catch (cause) {
      throw Object.assign(refusal('try_again'), { cause })
    }
  }

  return {
    createLink: (body) => call('/payment_links', link, body),
    getLink: (id) => call(`/payment_links/${id}`, link),
    findLink: async (reference) =>
      (await call(`/payment_links?reference_id=${reference}`, links)).find(
        (found) => found.reference_id === reference,
      ),
    cancelLink: (id) => call(`/payment_links/${id}/cancel`, link, {}),
    getOrder: (id) => call(`/orders/${id}`, orderEntity),
    listPayments: (orderId) => call(`/orders/${orderId}/payments`, payments),
  }
}
