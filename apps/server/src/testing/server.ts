import { mkdtempDisposable } from 'node:fs/promises'
import { tmpdir } from 'node:os'
import { join } from 'node:path'
import { afterAll, expect } from 'vitest'
import { buildDemoApp } from '../commands/demo-app.ts'
import { readSettings } from '../commands/settings.ts'
import type { Context } from '../context.ts'
import { setSupportRole } from '../features/accounts/index.ts'
import { audit } from '../features/settlement/index.ts'
import { jobsOf } from '../jobs.ts'
import { openInMemory } from '../platform/database/embedded.ts'
import { connectPostgres, type Database } from '../platform/database/index.ts'
import { localDisk } from '../platform/disk.ts'
import { listenForEvents } from '../platform/events.ts'
import { later } from '../platform/time.ts'
import { createWorkers } from '../platform/workers/pool.ts'
import { type FakeExpo, startFakeExpo } from './fake-expo.ts'
import { type Customer, newCustomer } from './people.ts'
import { newPostgresUrl } from './postgres.ts'

export { newPostgresUrl }

export type TestServer = {
  origin: string
  ctx: Context
  expo: FakeExpo
  /** Moves the server's clock, which otherwise stands still. No job runs until `runJobs`. */
  wait: (ms: number) => void
  runJobs: () => Promise<void>
  /** Somebody to whom the operator has given the support role. */
  newAgent: () => Promise<Customer>
  /** The rules of money and orders that do not hold. */
  brokenRules: () => Promise<string[]>
}

async function newDatabase(): Promise<Database> {
  return process.env.TEST_DATABASE_URL ? connectPostgres(await newPostgresUrl()) : openInMemory()
}

/** The real server on an empty database, for one test file. Whatever its tests do, the audit must pass after them. */
export async function startServer(environment: NodeJS.ProcessEnv = {}): Promise<TestServer> {
  const held = new AsyncDisposableStack()
  const folder = held.use(await mkdtempDisposable(join(tmpdir(), 'printmarket-')))
  const database = held.use(await newDatabase())
  const expo = held.use(await startFakeExpo())
  let now = new Date()
  const { app, ctx } = await buildDemoApp({
    db: database.db,
    events: held.use(await listenForEvents(database)),
    disk: localDisk(folder.path),
    workers: held.use(createWorkers()),
    now: () => now,
    logFault: console.error,
    settings: readSettings({ ...environment, EXPO_PUSH_URL: expo.origin }),
  })
  const server: TestServer = {
    origin: await held.use(app).listen({ host: '127.0.0.1', port: 0 }),
    ctx,
    expo,
    wait: (ms) => void (now = later(now, ms)),
    async runJobs() {
      for (const job of jobsOf(ctx)) await job.run()
    },
    async newAgent() {
      const agent = await newCustomer(server.origin, { name: 'Agent' })
      await setSupportRole(ctx.db, agent.user.id, true, now)
      return agent
    },
    brokenRules: async () =>
      (await audit(ctx.db)).filter(({ brokenBy }) => brokenBy.length > 0).map(({ rule }) => rule),
  }
  afterAll(async () => {
    await using _ = held
    expect(await server.brokenRules()).toEqual([])
  })
  return server
}
