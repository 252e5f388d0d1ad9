import rateLimit from '@fastify/rate-limit'
import { refusal } from '@printmarket/contract'
import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify'
import type { Settings } from '../../context.ts'
import type { Identity } from '../caller.ts'
import { MINUTE_MS } from '../time.ts'

declare module 'fastify' {
  interface FastifyRequest {
    /** Null until a token has been checked. */
    identity: Identity | null
  }
}

/** How many accounts, and how many addresses, are remembered. The quietest are forgotten first. */
const REMEMBERED = 50_000

/** Counts a request against its account, or its address if it has none, and refuses one too many. */
export type CountRequest = (request: FastifyRequest, reply?: FastifyReply) => Promise<void>

export async function limitRates(
  app: FastifyInstance,
  { perAccount, perAddress }: Settings['requestsPerMinute'],
): Promise<CountRequest> {
  app.decorateRequest('identity', null)
  await app.register(rateLimit, { global: false })
  const window = { timeWindow: MINUTE_MS, cache: REMEMBERED }
  const byAddress = app.createRateLimit({ ...window, max: perAddress })
  const byAccount = app.createRateLimit({
    ...window,
    max: perAccount,
    keyGenerator: ({ identity }) => identity?.googleSub ?? '',
  })
  return async (request, reply) => {
    const count = await (request.identity ? byAccount : byAddress)(request)
    if (count.isAllowed || !count.isExceeded) return
    void reply?.header('retry-after', count.ttlInSeconds)
    throw refusal('too_many_requests')
  }
}
