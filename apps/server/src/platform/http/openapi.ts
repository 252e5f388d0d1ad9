import type { FastifyInstance, RouteOptions } from 'fastify'

const PATH = '/api/docs'

/** Serves the API's reference, and its OpenAPI document at /json. Few ever ask, so it is built when one does. */
export function serveOpenApi(app: FastifyInstance): void {
  const described: RouteOptions[] = []
  app.addHook('onRoute', (route) => {
    if (route.schema?.tags && route.method !== 'HEAD') described.push({ ...route })
  })
  let reference: Promise<FastifyInstance> | undefined
  for (const url of [PATH, `${PATH}/*`])
    app.get(url, async (request, reply) => {
      const site = await (reference ??= import('./openapi-reference.ts').then(
        ({ buildReference }) => buildReference(described, PATH),
      ))
      site.routing(request.raw, reply.hijack().raw)
    })
}
