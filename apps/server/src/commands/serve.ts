import { randomUUID } from 'node:crypto'
import { resolve } from 'node:path'
import type { FastifyInstance } from 'fastify'
import type { Disk } from 'flydrive'
import { jobsOf } from '../jobs.ts'
import { connectPostgres } from '../platform/database/index.ts'
import { listenForEvents } from '../platform/events.ts'
import { drain } from '../platform/http/drain.ts'
import { reloadCertificate } from '../platform/http/tls.ts'
import { releaseStartUpMemory } from '../platform/release-memory.ts'
import { createWorkers } from '../platform/workers/pool.ts'
import { prepareStore } from './prepare-store.ts'
import { buildProductionApp } from './serve-app.ts'
import type { ServeSettings } from './serve-settings.ts'
import { stopRequested } from './stop-requested.ts'
import { diskAt, openPostgres } from './store.ts'

/** Whatever still hangs by then, such as a query to a frozen database, is safe to abandon. */
const STOP_WITHIN_MS = 30_000

/** On connections of its own, which have no time limit: a migration may be long, or wait for another's. */
async function prepareDatabase(url: string): Promise<void> {
  await using database = await openPostgres(url)
  await prepareStore(database.db, 'production')
}

/** A wrong key or a read-only folder should stop the start, and not the first customer. */
async function openWritableDisk(
  { s3, dataFolder }: ServeSettings,
  timeoutMs: number,
): Promise<Disk> {
  const disk = await diskAt(s3 ?? dataFolder, timeoutMs)
  const key = `probe-${randomUUID()}`
  try {
    await disk.put(key, 'probe')
    await disk.delete(key)
    return disk
  } catch (error) {
    const { message, code } = (error as Error).cause as NodeJS.ErrnoException
    throw new Error(
      `Could not write a file to ${s3 ? 'S3_BUCKET' : 'DATA_DIR'}: ${message || code}`,
      { cause: error },
    )
  }
}

function listen(app: FastifyInstance, { server, tls }: ServeSettings): Promise<string> {
  const host = server.HOST ?? (tls.files ? '0.0.0.0' : '127.0.0.1')
  const port = server.PORT ?? (tls.files ? 443 : 3000)
  return app.listen({ host, port }).catch((cause: Error) => {
    throw new Error(`Could not listen. Check HOST and PORT: ${cause.message}`, { cause })
  })
}

function guardProcess(app: FastifyInstance): void {
  // A log that cannot be written, as on a full disk, is no reason to stop serving.
  process.stderr.on('error', () => {})
  // Node's own report would print the error whole, with whatever it quotes.
  process.on('uncaughtException', (err) => {
    app.log.fatal({ err }, 'crashed')
    process.exit(1)
  })
}

export async function serve(settings: ServeSettings, web: string | undefined): Promise<void> {
  const { server, tls } = settings
  const timeoutMs = server.STORE_TIMEOUT_SECONDS * 1000
  const [disk] = await Promise.all([
    openWritableDisk(settings, timeoutMs),
    prepareDatabase(server.DATABASE_URL),
  ])
  const stopped = stopRequested()
  await using database = connectPostgres(server.DATABASE_URL, {
    size: server.DATABASE_POOL_SIZE,
    timeoutMs,
  })
  await using events = await listenForEvents(database)
  await using workers = createWorkers()
  const parts = { db: database.db, events, disk, workers }
  const { app, ctx } = await buildProductionApp(parts, settings, web && resolve(web))
  guardProcess(app)
  process.on('SIGHUP', () => reloadCertificate(app, tls))

  const metrics = server.METRICS_PORT === undefined ? null : await import('../platform/metrics.ts')
  metrics?.measureServer(app, database.pool)
  await using exporter = await metrics?.serveMetrics(server.METRICS_HOST, server.METRICS_PORT ?? 0)

  await using _app = app
  const address = await listen(app, settings)
  // Requests need none of the job queue, so they do not wait for it.
  const { startJobs } = await import('../platform/jobs.ts')
  const jobs = jobsOf(ctx)
  await using _jobs = await startJobs(
    database,
    events,
    metrics?.measureJobs(jobs) ?? jobs,
    ctx.logFault,
  )
  await releaseStartUpMemory()
  const onlinePayments = ctx.paymentProvider !== null
  app.log.info({ address, metricsPort: exporter?.port, onlinePayments }, 'ready')

  await stopped
  app.log.info('stopping')
  setTimeout(() => process.exit(1), STOP_WITHIN_MS).unref()
  await drain(app)
}
