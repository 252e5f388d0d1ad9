import { once } from 'node:events'
import { createServer } from 'node:http'
import type { AddressInfo } from 'node:net'
import type { FastifyInstance } from 'fastify'
import type { Pool } from 'pg'
import { collectDefaultMetrics, Counter, Gauge, Histogram, register } from 'prom-client'
import type { Job } from './jobs.ts'

function gauge(name: string, help: string, read: () => number): Gauge {
  return new Gauge({
    name,
    help,
    collect() {
      this.set(read())
    },
  })
}

/** Labels hold a route's pattern, never its address, so their number is fixed and they name nobody. */
export function measureServer(app: FastifyInstance, pool: Pool): void {
  collectDefaultMetrics()
  gauge('printmarket_sockets', 'Open sockets', () => app.websocketServer.clients.size)
  gauge(
    'printmarket_database_connections_busy',
    'Connections in use',
    () => pool.totalCount - pool.idleCount,
  )
  gauge('printmarket_database_queue', 'Queries waiting for a connection', () => pool.waitingCount)
  const durations = new Histogram({
    name: 'printmarket_request_duration_seconds',
    help: 'Time taken to answer a request',
    labelNames: ['method', 'route', 'status'],
    buckets: [0.005, 0.025, 0.1, 0.25, 1, 2.5, 10],
  })
  app.addHook('onResponse', ({ method, routeOptions }, reply, done) => {
    const labels = { method, route: routeOptions.url ?? 'other', status: reply.statusCode }
    durations.observe(labels, reply.elapsedTime / 1000)
    done()
  })
}

export function measureJobs(jobs: Job[]): Job[] {
  const runs = new Counter({
    name: 'printmarket_job_runs_total',
    help: 'Runs of each job in this process',
    labelNames: ['name', 'outcome'],
  })
  return jobs.map(({ name, cron, run }) => {
    // An alert on a rise cannot see a series that begins at one.
    runs.inc({ name, outcome: 'failed' }, 0)
    const counted = (): Promise<void> =>
      run().then(
        () => runs.inc({ name, outcome: 'succeeded' }),
        (error: unknown) => {
          runs.inc({ name, outcome: 'failed' })
          throw error
        },
      )
    return { name, cron, run: counted }
  })
}

/** Serves /metrics on a port of its own, so that no rule of a proxy has to keep it private. */
export async function serveMetrics(
  host: string,
  port: number,
): Promise<AsyncDisposable & { port: number }> {
  const server = createServer(({ url }, response) => {
    if (url !== '/metrics') return void response.writeHead(404).end()
    register.metrics().then(
      (text) => response.writeHead(200, { 'content-type': register.contentType }).end(text),
      () => response.writeHead(500).end(),
    )
  })
  await once(server.listen(port, host), 'listening')
  return {
    port: (server.address() as AddressInfo).port,
    [Symbol.asyncDispose]: () => server[Symbol.asyncDispose](),
  }
}
