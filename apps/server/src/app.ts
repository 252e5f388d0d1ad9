import cors from '@fastify/cors'
import Fastify, { type FastifyInstance } from 'fastify'
import type { Context } from './context.ts'
import { endpoints } from './endpoints.ts'
import { identify } from './features/accounts/index.ts'
import { readCatalogue } from './features/catalogue/index.ts'
import { loadMessage } from './features/chat/index.ts'
import { createCapacity } from './platform/http/capacity.ts'
import type { Endpoint } from './platform/http/endpoint.ts'
import { sendError } from './platform/http/errors.ts'
import { serveHealth } from './platform/http/health.ts'
import { mount } from './platform/http/mount.ts'
import { serveOpenApi } from './platform/http/openapi.ts'
import { schemaController, setUpParsing } from './platform/http/parsing.ts'
import { limitRates } from './platform/http/rate-limit.ts'
import { readCertificate, requireTls, type Tls } from './platform/http/tls.ts'
import { serveWebApp, setSecurityHeaders } from './platform/http/web-app.ts'
import { keepFresh } from './platform/keep-fresh.ts'
import { followLanguage } from './platform/language.ts'
import { type LogLevel, logOptions, logRequests } from './platform/log.ts'
import { serveRealtime } from './platform/realtime/index.ts'
import { MINUTE_MS } from './platform/time.ts'

export type AppOptions = {
  /** Routes that only one mode has. */
  extraEndpoints?: Endpoint[]
  /** The exported web app. Without it, only the API is served. */
  webFolder?: string
  /** Another origin whose pages may call the API, such as Metro's. */
  appOrigin?: string
  /** Where people reach the server. Without it, each request is taken at its word. */
  publicUrl?: string
  /** Given, nothing is served unencrypted. */
  tls?: Tls
  logLevel?: LogLevel
}

export async function buildApp(
  ctx: Context,
  { extraEndpoints = [], webFolder, appOrigin, publicUrl, tls, logLevel = 'warn' }: AppOptions = {},
): Promise<FastifyInstance> {
  keepFresh(ctx, 'catalogue', async () => {
    ctx.catalogue = await readCatalogue(ctx.db)
  })
  const app = Fastify({
    ...logOptions(logLevel),
    ...(tls?.files && { https: readCertificate(tls.files) }),
    schemaController,
    trustProxy: tls?.proxies,
    // Enough for the largest upload on a poor mobile connection.
    requestTimeout: 10 * MINUTE_MS,
    connectionTimeout: 3 * MINUTE_MS,
    // A request that reaches a stopping server is answered, and its connection then closed.
    return503OnClosing: false,
    frameworkErrors: (error, request, reply) => void sendError(error, request, reply),
  })
  app.setErrorHandler(sendError)
  if (logLevel === 'debug') logRequests(app)
  setSecurityHeaders(app, tls !== undefined)
  if (appOrigin)
    await app.register(cors, { origin: appOrigin, methods: ['GET', 'POST', 'PATCH', 'DELETE'] })
  await setUpParsing(app)
  followLanguage(app)
  serveOpenApi(app)
  await serveWebApp(app, webFolder)
  serveHealth(app, ctx.db)

  const countRequest = await limitRates(app, ctx.settings.requestsPerMinute)
  const gate = { identify, countRequest, capacity: createCapacity() }
  await serveRealtime(app, ctx, gate, loadMessage)
  // After the socket's own hook, without which a refused upgrade would be left open.
  if (tls) requireTls(app)
  mount(app, ctx, gate, [...endpoints, ...extraEndpoints], publicUrl)
  return app
}
