import type { FastifyInstance } from 'fastify'
import { expoPush } from '../adapters/expo-push.ts'
import { createIdTokenVerifier, google } from '../adapters/id-token-verifier.ts'
import { localGenerator } from '../adapters/image-generator.ts'
import { buildApp } from '../app.ts'
import type { Context } from '../context.ts'
import { loadCatalogue } from '../features/catalogue/index.ts'
import { refuseOtherKeys } from '../features/payments/index.ts'
import type { ServeSettings } from './serve-settings.ts'

type Parts = Pick<Context, 'db' | 'events' | 'disk' | 'workers'>

/** The server as the public meets it: only Google signs people in, and only the gateway brings money. */
export async function buildProductionApp(
  parts: Parts,
  { server, shared, tls, paymentGateway }: ServeSettings,
  webFolder: string | undefined,
): Promise<{ app: FastifyInstance; ctx: Context }> {
  if (paymentGateway) await refuseOtherKeys(parts.db, paymentGateway)
  const now = (): Date => new Date()
  const ctx: Context = {
    ...parts,
    now,
    logFault: (err) => app.log.error({ err }, 'background work failed'),
    settings: { ...shared, mode: 'production', topUps: server.TOP_UPS },
    catalogue: await loadCatalogue(parts.db),
    verifyIdToken: createIdTokenVerifier(
      [google(shared.googleClientIds, shared.googleKeysUrl)],
      now,
    ),
    paymentProvider: paymentGateway,
    imageGenerator: localGenerator(parts.workers),
    push: expoPush(shared.expoPush),
  }
  const app = await buildApp(ctx, {
    webFolder,
    tls,
    publicUrl: server.PUBLIC_URL,
    logLevel: server.LOG_LEVEL,
  })
  return { app, ctx }
}
