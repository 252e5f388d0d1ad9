import Fastify from 'fastify'
import type { PushContent, Verdict } from '../adapters/expo-push.ts'

type Push = PushContent & { to: string }

export type FakeExpo = AsyncDisposable & {
  origin: string
  /** Every push that it took. */
  taken: Push[]
  /** Statuses with which to fail the next whole requests. */
  outages: number[]
  /** The error to give a token, in its next ticket or in its receipts. */
  ticketErrors: Map<string, string>
  receiptErrors: Map<string, string>
}

function failure(error: string): Verdict {
  return { status: 'error', details: { error } }
}

/** Stands in for Expo's push service on loopback, as its documentation describes it. */
export async function startFakeExpo(): Promise<FakeExpo> {
  const app = Fastify()
  const state: Omit<FakeExpo, 'origin' | typeof Symbol.asyncDispose> = {
    taken: [],
    outages: [],
    ticketErrors: new Map(),
    receiptErrors: new Map(),
  }

  app.post<{ Body: Push[] }>('/--/api/v2/push/send', ({ body }, reply) => {
    const status = body.length > 100 ? 400 : state.outages.shift()
    if (status) return reply.code(status).send({ errors: [{ code: 'TOO_MANY_REQUESTS' }] })
    const tickets = body.map((push) => {
      const error = state.ticketErrors.get(push.to)
      state.ticketErrors.delete(push.to)
      return error ? failure(error) : { status: 'ok', id: String(state.taken.push(push) - 1) }
    })
    return { data: tickets.length === 1 ? tickets[0] : tickets }
  })
  app.post<{ Body: { ids: string[] } }>('/--/api/v2/push/getReceipts', ({ body }) => {
    const receipts = body.ids.map((id) => {
      const error = state.receiptErrors.get(state.taken[Number(id)]?.to ?? '')
      return [id, error ? failure(error) : { status: 'ok' }]
    })
    return { data: Object.fromEntries(receipts) }
  })
  return {
    ...state,
    origin: await app.listen({ host: '127.0.0.1', port: 0 }),
    [Symbol.asyncDispose]: () => app.close(),
  }
}
