import swagger, { type SwaggerTransform } from '@fastify/swagger'
import swaggerUi from '@fastify/swagger-ui'
import type { FastifyInstance } from 'fastify'
import { jsonSchemaTransform } from 'fastify-type-provider-zod'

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

/** Serves the API's reference at /api/docs, and its OpenAPI document at /api/docs/json. */
export async function serveOpenApi(app: FastifyInstance): Promise<void> {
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
  await app.register(swaggerUi, { routePrefix: '/api/docs' })
}
