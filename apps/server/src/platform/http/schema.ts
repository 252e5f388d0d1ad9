import { refusalBody, requiredText, type Route } from '@printmarket/contract'
import type { FastifySchema } from 'fastify'
import { z } from 'zod'

const idempotencyHeader = z.looseObject({ 'idempotency-key': requiredText(200) })

function successOf({ reply }: Route): Record<number, z.ZodType> {
  if (reply === 'file') return { 200: z.file() }
  if (reply === 'redirect') return { 303: z.undefined() }
  return reply ? { 200: reply } : { 204: z.undefined() }
}

/** A declared route, as Fastify checks it and the OpenAPI page shows it. */
export function schemaOf(route: Route): FastifySchema {
  return {
    summary: route.summary,
    tags: [route.path.split('/')[1] ?? ''],
    security: route.access === 'public' ? [] : [{ bearer: [] }],
    response: { ...successOf(route), '4xx': refusalBody },
    ...(route.query && { querystring: route.query }),
    ...(route.body && { body: route.body }),
    ...(route.idempotent && { headers: idempotencyHeader }),
    ...(route.upload !== undefined && { consumes: ['multipart/form-data'] }),
  }
}
