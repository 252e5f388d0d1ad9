import cors from '@fastify/cors'
import Fastify, { type FastifyInstance } from 'fastify'
import { sql } from 'kysely'
import type { Context } from './context.ts'
import { endpoints } from './endpoints.ts'
import { identify } from './features/accounts/index.ts'
import { loadCatalogue } from './features/catalogue/index.ts'
import { loadMessage } from './features/chat/index.ts'
import type { Endpoint } from './platform/http/endpoint.ts'
import { sendError } from './platform/http/errors.ts'
import { mount } from './platform/http/mount.ts'
import { serveOpenApi } from './platform/http/openapi.ts'
import { setUpParsing } from './platform/http/parsing.ts'
import { serveWebApp, setSecurityHeaders } from './platform/http/web-app.ts'
import { keepFresh } from './platform/keep-fresh.ts'
import { serveRealtime } from './platform/realtime/index.ts'

export type AppOptions = {
  /** Routes that only one mode has. */
  extraEndpoints?: Endpoint[]
  /** The exported web app. Without it, only the API is served. */
  webFolder?: string
  /** Another origin whose pages may call the API, such as Metro's. */
  appOrigin?: string
  /** Where people reach the server. Without it, each request is taken at its word. */
  publicUrl?: string
}

export async function buildApp(
  ctx: Context,
  { extraEndpoints = [], webFolder, appOrigin, publicUrl }: AppOptions = {},
): Promise<FastifyInstance> {
  keepFresh(ctx, 'catalogue', async () => {
    ctx.catalogue = await loadCatalogue(ctx.db)
  })
  const app = Fastify({
    // Requests are not logged: a browsing customer's coordinates are in their addresses.
    logger: {
      level: 'warn',
      stream: process.stderr,
      serializers: { req: ({ method }) => ({ method }) },
    },
    frameworkErrors: (error, request, reply) => void sendError(error, request, reply),
  })
  app.setErrorHandler(sendError)
  await setSecurityHeaders(app)
  if (appOrigin)
    await app.register(cors, { origin: appOrigin, methods: ['GET', 'POST', 'PATCH', 'DELETE'] })
  await setUpParsing(app)
  await serveOpenApi(app)
  await serveWebApp(app, webFolder)
  await serveRealtime(app, ctx, { identify, loadMessage })

  app.get('/health', async () => {
    await sql`select 1`.execute(ctx.db)
    return { status: 'ready' }
  })
  mount(app, ctx, identify, [...endpoints, ...extraEndpoints], publicUrl)
  return app
}
