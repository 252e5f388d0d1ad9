import { Refusal, refusal } from '@printmarket/contract'
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify'

export function sendRefusal(
  reply: FastifyReply,
  { code, message, facts, status }: Refusal,
  httpStatus = status,
): FastifyReply {
  return reply
    .code(httpStatus)
    .type('application/json')
    .send({ code, message, ...facts })
}

/** Gives every failure the one shape of a refusal. Only a fault of ours is logged. */
export function sendError(
  error: FastifyError | Refusal,
  request: FastifyRequest,
  reply: FastifyReply,
): FastifyReply {
  if (error instanceof Refusal) return sendRefusal(reply, error)
  if (error.statusCode && error.statusCode < 500) {
    return sendRefusal(reply, refusal('bad_request', { detail: error.message }), error.statusCode)
  }
  request.log.error({ err: error, route: request.routeOptions.url }, 'request failed')
  return sendRefusal(reply, refusal('server_fault'))
}
