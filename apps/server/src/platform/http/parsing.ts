import multipart from '@fastify/multipart'
import type { FastifyInstance, FastifyServerOptions } from 'fastify'
import type { z } from 'zod'
import { refusalOfIssues } from '../validation.ts'

const compilersFactory = {
  buildValidator:
    () =>
    ({ schema }: { schema: z.ZodType }) =>
    (data: unknown) => {
      const result = schema.safeParse(data)
      return result.success ? { value: result.data } : { error: refusalOfIssues(result.error) }
    },
  // Replies are checked against the contract by the compiler and in every test, not on each request.
  buildSerializer: () => () => (data: unknown) => JSON.stringify(data),
}

/** Given at the start, these keep Fastify from loading compilers of its own, for which their types are written. */
export const schemaController = {
  compilersFactory,
} as unknown as FastifyServerOptions['schemaController']

/** How bodies are read. */
export async function setUpParsing(app: FastifyInstance): Promise<void> {
  await app.register(multipart, { limits: { files: 1, fields: 10 } })

  // Many clients send the JSON content type on every request, even one that has no body.
  const parseJson = app.getDefaultJsonParser('error', 'error')
  app.addContentTypeParser<string>(
    'application/json',
    { parseAs: 'string' },
    (request, body, done) => (body === '' ? done(null) : parseJson(request, body, done)),
  )
}

/** For a scope whose routes check a signature over the very bytes that were sent. */
export function keepBodiesRaw(scope: FastifyInstance): void {
  scope.removeAllContentTypeParsers()
  scope.addContentTypeParser('*', { parseAs: 'buffer' }, (_request, body, done) => done(null, body))
}
