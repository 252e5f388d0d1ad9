import { Refusal, refusal, say } from '@printmarket/contract'
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify'
import { languageOf } from '../language.ts'
import { isOutage } from '../outage.ts'

const RETRY_AFTER_S = 2
const OUTAGE_LOGGED_EVERY_MS = 1000

export function sendRefusal(
  reply: FastifyReply,
  { code, facts, status }: Refusal,
  httpStatus = status,
): FastifyReply {
  const message = say(`refusals.${code}`, facts, languageOf(reply.request))
  if (code === 'try_again') void reply.header('retry-after', RETRY_AFTER_S)
  return reply
    .code(httpStatus)
    .type('application/json')
    .send({ code, message, ...facts })
}

let outageLoggedAt = -Infinity

/** An outage fails every request, and one line a second says as much as thousands. */
function logOutage(request: FastifyRequest, err: unknown): void {
  if (performance.now() - outageLoggedAt < OUTAGE_LOGGED_EVERY_MS) return
  outageLoggedAt = performance.now()
  request.log.warn({ err, route: request.routeOptions.url }, 'outage')
}

/** Gives every failure the one shape of a refusal. Only a fault of ours, or an outage, is logged. */
export function sendError(
  error: FastifyError | Refusal,
  request: FastifyRequest,
  reply: FastifyReply,
): FastifyReply {
  if (error instanceof Refusal) {
    if (error.code === 'try_again' && error.cause) logOutage(request, error.cause)
    return sendRefusal(reply, error)
  }
  if (isOutage(error)) {
    logOutage(request, error)
    return sendRefusal(reply, refusal('try_again'))
  }
  if (error.statusCode && error.statusCode < 500) {
    return sendRefusal(reply, refusal('bad_request', { detail: error.message }), error.statusCode)
  }
  request.log.error({ err: error, route: request.routeOptions.url }, 'request failed')
  return sendRefusal(reply, refusal('server_fault'))
}
