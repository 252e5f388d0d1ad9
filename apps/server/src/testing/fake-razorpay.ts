import { createHmac } from 'node:crypto'
import { pathOf, routes } from '@printmarket/contract'
import { formatRupees } from '@printmarket/domain'
import Fastify from 'fastify'
import {
  type Attempt,
  eventsOf,
  type Link,
  type LinkBody,
  linkEntity,
  orderEntity,
  paymentEntity,
  razorpayId,
  wrongField,
} from './fake-razorpay-books.ts'

const keys = {
  RAZORPAY_KEY_ID: 'rzp_test_fake',
  RAZORPAY_KEY_SECRET: 'test_key_secret',
  RAZORPAY_WEBHOOK_SECRET: 'test_webhook_secret',
}

export type Hook = { body: string; headers: Record<string, string> }
type ById = { Params: { id: string } }

export type FakeRazorpay = AsyncDisposable & {
  /** The settings that point a server here. */
  environment: Record<string, string>
  /** Each call to the API, such as `POST /payment_links`. */
  calls: string[]
  down: boolean
  /** Each runs once. `afterCreate` runs before the answer is sent, and drops it by giving `drop`. */
  afterCreate?: (url: string) => Promise<unknown>
  beforeCancel?: () => void
  linkAt(url: string): Link
  /** Pays a link, or else makes or changes the attempt described. Gives the webhooks, unsent. */
  pay(url: string, attempt?: Partial<Attempt>): Hook[]
  /** The webhook for a refund (`rfnd_…`) or a dispute (`disp_…`) of a link's last attempt, unsent. */
  reverse(url: string, entity: { id: string; status: string; amount?: number }): Hook
  /** Sends webhooks in turn, and gives the status of each answer. */
  deliver(origin: string, ...hooks: Hook[]): Promise<number[]>
  /** The signed address to which a link sends its payer back. */
  returnUrl(url: string): string
}

function sign(message: string, secret: string): string {
  return createHmac('sha256', secret).update(message).digest('hex')
}

export function signedHook(body: string, secret: string = keys.RAZORPAY_WEBHOOK_SECRET): Hook {
  const headers = {
    'content-type': 'application/json',
    'x-razorpay-event-id': razorpayId('evt'),
    'x-razorpay-signature': sign(body, secret),
  }
  return { body, headers }
}

function hookOf(event: string, entities: Record<string, object>, created_at: number): Hook {
  const contains = Object.keys(entities)
  const payload = Object.fromEntries(contains.map((name) => [name, { entity: entities[name] }]))
  // Indented, so that a signature checked over anything but the bytes sent is wrong.
  return signedHook(
    JSON.stringify({ entity: 'event', event, contains, payload, created_at }, null, 1),
  )
}

function refuse(statusCode: number, field?: string): never {
  throw Object.assign(new Error('The request was refused'), { statusCode, field })
}

function pageOf({ id, amount, status, attempts }: Link): string {
  const choices = `<a href="/pay/${id}/captured">Pay by UPI</a> <a href="/pay/${id}/failed">Decline</a>`
  return `<!doctype html><html lang="en"><meta charset="utf-8"><title>Fake Razorpay</title>
    <h1>Fake Razorpay: ${formatRupees(amount)}</h1>
    <p>Last attempt: ${attempts.at(-1)?.status ?? 'none'}</p>
    <p>${status === 'created' ? choices : `This link is ${status}.`}</p>`
}

/** Stands in for Razorpay's Payment Links on loopback, as its documentation describes them. */
export async function startFakeRazorpay(now = () => new Date()): Promise<FakeRazorpay> {
  const app = Fastify({ forceCloseConnections: true })
  const links: Link[] = []
  const nowS = (): number => Math.floor(now().getTime() / 1000)

  function find(by: 'id' | 'orderId' | 'short_url', value: string): Link {
    const link = links.find((candidate) => candidate[by] === value) ?? refuse(400, by)
    if (link.status === 'created' && link.expire_by <= nowS()) link.status = 'expired'
    return link
  }

  const fake: FakeRazorpay = {
    environment: keys,
    calls: [],
    down: false,
    linkAt: (url) => find('short_url', url),
    pay(url, { id = razorpayId('pay'), status = 'captured', amount } = {}) {
      const link = fake.linkAt(url)
      const earlier = link.attempts.find((attempt) => attempt.id === id)
      const attempt = Object.assign(earlier ?? { id, amount: amount ?? link.amount }, { status })
      if (!earlier) link.attempts.push(attempt)
      if (status === 'captured' && link.status === 'created') {
        link.paidBy.push(attempt)
        link.status = attempt.amount < link.amount ? 'partially_paid' : 'paid'
      }
      return eventsOf(link, attempt).map(([event, entities]) => hookOf(event, entities, nowS()))
    },
    reverse(url, entity) {
      const link = fake.linkAt(url)
      const attempt = link.attempts.at(-1) ?? refuse(400)
      const reversal = { payment_id: attempt.id, amount: attempt.amount, ...entity }
      const payment = paymentEntity(link, attempt)
      return entity.id.startsWith('rfnd_')
        ? hookOf(`refund.${entity.status}`, { refund: reversal, payment }, nowS())
        : hookOf(`payment.dispute.${entity.status}`, { payment, dispute: reversal }, nowS())
    },
    async deliver(origin, ...hooks) {
      const statuses = []
      for (const hook of hooks) {
        const address = origin + pathOf(routes.receivePaymentWebhook)
        const response = await fetch(address, { method: 'POST', ...hook })
        await response.arrayBuffer()
        statuses.push(response.status)
      }
      return statuses
    },
    returnUrl(url) {
      const link = fake.linkAt(url)
      const facts = {
        razorpay_payment_link_id: link.id,
        razorpay_payment_link_reference_id: link.reference_id,
        razorpay_payment_link_status: link.status,
        razorpay_payment_id: link.attempts.at(-1)?.id ?? '',
      }
      const razorpay_signature = sign(Object.values(facts).join('|'), keys.RAZORPAY_KEY_SECRET)
      return `${link.callback_url}?${new URLSearchParams({ ...facts, razorpay_signature }).toString()}`
    },
    [Symbol.asyncDispose]: () => app.close(),
  }

  app.setErrorHandler<Error & { statusCode?: number; field?: string }>((error, _, reply) => {
    const { statusCode = 500, message: description, field } = error
    const code = statusCode < 500 ? 'BAD_REQUEST_ERROR' : 'SERVER_ERROR'
    return reply.code(statusCode).send({ error: { code, description, field } })
  })
  app.addHook('onRequest', async ({ method, url, headers }) => {
    if (!url.startsWith('/v1/')) return
    fake.calls.push(`${method} ${url.slice('/v1'.length)}`)
    if (fake.down) refuse(503)
    const credentials = btoa(`${keys.RAZORPAY_KEY_ID}:${keys.RAZORPAY_KEY_SECRET}`)
    if (headers.authorization !== `Basic ${credentials}`) refuse(401)
  })

  app.post<{ Body: LinkBody }>('/v1/payment_links', async ({ body, socket }) => {
    const field = wrongField(body, links, nowS())
    if (field) refuse(400, field)
    const [id, orderId] = [razorpayId('plink'), razorpayId('order')]
    const short_url = `${app.listeningOrigin}/pay/${id}`
    links.push({ ...body, id, orderId, short_url, status: 'created', attempts: [], paidBy: [] })
    const answer = linkEntity(find('id', id), null)
    const { afterCreate } = fake
    fake.afterCreate = undefined
    if ((await afterCreate?.(short_url)) === 'drop') socket.destroy()
    return answer
  })
  app.get<{ Querystring: { reference_id: string } }>('/v1/payment_links', ({ query }) => ({
    payment_links: links
      .filter((link) => link.reference_id === query.reference_id)
      .map(({ id }) => linkEntity(find('id', id), [])),
  }))
  app.get<ById>('/v1/payment_links/:id', ({ params }) => linkEntity(find('id', params.id), null))
  app.post<ById>('/v1/payment_links/:id/cancel', ({ params }) => {
    fake.beforeCancel?.()
    fake.beforeCancel = undefined
    const link = find('id', params.id)
    if (link.status !== 'created') refuse(400)
    link.status = 'cancelled'
    return linkEntity(link, [])
  })
  app.get<ById>('/v1/orders/:id', ({ params }) => orderEntity(find('orderId', params.id)))
  app.get<ById>('/v1/orders/:id/payments', ({ params }) => {
    const link = find('orderId', params.id)
    const items = link.attempts.map((attempt) => paymentEntity(link, attempt))
    return { entity: 'collection', count: items.length, items }
  })

  app.get<ById>('/pay/:id', ({ params }, reply) =>
    reply.type('text/html').send(pageOf(find('id', params.id))),
  )
  for (const status of ['captured', 'failed'] as const)
    app.get<ById>(`/pay/:id/${status}`, ({ params }, reply) => {
      const link = find('id', params.id)
      if (link.status === 'created') fake.pay(link.short_url, { status })
      // As on Razorpay's page, a payer whose attempt failed stays there.
      return reply.redirect(
        link.status === 'paid' ? fake.returnUrl(link.short_url) : link.short_url,
      )
    })

  const origin = await app.listen({ host: '127.0.0.1', port: 0 })
  fake.environment = { ...keys, RAZORPAY_API_URL: `${origin}/v1` }
  return fake
}
