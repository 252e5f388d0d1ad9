import cors from '@fastify/cors'
import { routes } from '@printmarket/contract'
import Fastify, { type FastifyInstance } from 'fastify'
import { sql } from 'kysely'
import type { Context } from './context.ts'
import { accountEndpoints, identify } from './features/accounts/index.ts'
import { artworkEndpoints } from './features/artworks/index.ts'
import { cartEndpoints } from './features/cart/index.ts'
import { catalogueEndpoints } from './features/catalogue/index.ts'
import { chatEndpoints, loadMessage } from './features/chat/index.ts'
import { checkoutEndpoints } from './features/checkout/index.ts'
import { deletionEndpoints } from './features/deletion/index.ts'
import { designEndpoints } from './features/designs/index.ts'
import { downloadEndpoints } from './features/downloads/index.ts'
import { ledgerEndpoints } from './features/ledger/index.ts'
import { notificationEndpoints } from './features/notifications/index.ts'
import { orderEndpoints } from './features/orders/index.ts'
import { settlementEndpoints } from './features/settlement/index.ts'
import { shopEndpoints } from './features/shops/index.ts'
import { subscriptionEndpoints } from './features/subscriptions/index.ts'
import { supportEndpoints } from './features/support/index.ts'
import { type Endpoint, endpoint } from './platform/http/endpoint.ts'
import { sendError } from './platform/http/errors.ts'
import { mount } from './platform/http/mount.ts'
import { serveOpenApi } from './platform/http/openapi.ts'
import { setUpParsing } from './platform/http/parsing.ts'
import { serveWebApp, setSecurityHeaders } from './platform/http/web-app.ts'
import { serveRealtime } from './platform/realtime/index.ts'

export type AppOptions = {
  /** Routes that only one mode has. */
  extraEndpoints?: Endpoint[]
  /** The exported web app. Without it, only the API is served. */
  webFolder?: string
  /** Another origin whose pages may call the API, such as Metro's. */
  appOrigin?: string
}

const endpoints = [
  endpoint(routes.getConfig, ({ settings: { mode, google, topUps }, paymentProvider }) => {
    const onlinePayments = paymentProvider !== null
    return { mode, google, onlinePayments, topUps: topUps && onlinePayments }
  }),
  ...accountEndpoints,
  ...catalogueEndpoints,
  ...shopEndpoints,
  ...artworkEndpoints,
  ...designEndpoints,
  ...downloadEndpoints,
  ...cartEndpoints,
  ...checkoutEndpoints,
  ...orderEndpoints,
  ...settlementEndpoints,
  ...ledgerEndpoints,
  ...deletionEndpoints,
  ...notificationEndpoints,
  ...subscriptionEndpoints,
  ...supportEndpoints,
  ...chatEndpoints,
]

export async function buildApp(
  ctx: Context,
  { extraEndpoints = [], webFolder, appOrigin }: AppOptions = {},
): Promise<FastifyInstance> {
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
  mount(app, ctx, identify, [...endpoints, ...extraEndpoints])
  return app
}
