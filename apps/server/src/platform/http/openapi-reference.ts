import swagger, { type SwaggerTransform } from '@fastify/swagger'
import swaggerUi from '@fastify/swagger-ui'
import Fastify, { type FastifyInstance, type RouteOptions } from 'fastify'
import { jsonSchemaTransform } from 'fastify-type-provider-zod'
import { schemaController } from './parsing.ts'

/** An upload is read as a stream, so its form has no schema of its own to describe it. */
const uploadForm = {
  type: 'object',
  required: ['file'],
  properties: { file: { type: 'string', format: 'binary' } },
}

const transform: SwaggerTransform = (route) => {
  const { schema, url } = jsonSchemaTransform(route)
  return { url, schema: schema?.consumes ? { ...schema, body: uploadForm } : schema }
}

/** A site that never listens, and serves only a description of another's routes. */
export async function buildReference(
  routes: RouteOptions[],
  routePrefix: string,
): Promise<FastifyInstance> {
  const app = Fastify({ schemaController })
  await app.register(swagger, {
    transform,
    hideUntagged: true,
    openapi: {
      openapi: '3.1.0',
      info: {
        title: 'Printing Marketplace API',
        version: '1',
        description:
          'Amounts are whole paise. A refusal is `{code, message}` with its facts beside them.',
      },
      components: { securitySchemes: { bearer: { type: 'http', scheme: 'bearer' } } },
    },
  })
  await app.register(swaggerUi, { routePrefix })
  for (const { method, url, schema } of routes)
    app.route({ method, url, schema, handler: (_request, reply) => reply.callNotFound() })
  await app.ready()
  return app
}
