import { spawn } from 'node:child_process'
import { once } from 'node:events'
import { mkdtempDisposable } from 'node:fs/promises'
import { tmpdir } from 'node:os'
import { join } from 'node:path'
import { createInterface } from 'node:readline'
import { routes } from '@printmarket/contract'
import { openDatabase } from '../apps/server/src/commands/store.ts'
import { setSupportRole } from '../apps/server/src/features/accounts/index.ts'
import type { Database } from '../apps/server/src/platform/database/index.ts'
import {
  type Client,
  type Customer,
  newCustomer,
  newSeller,
  pay,
  type Seller,
  signIn,
} from '../apps/server/src/testing/index.ts'
import { startProduction } from '../apps/server/src/testing/production.ts'
import { behindProxy } from '../bench/lean-client.ts'
import type { Random } from '../bench/random.ts'
import { serverMain } from '../scripts/folders.ts'
import type { Postgres } from '../scripts/system/postgres.ts'
import { persist } from './persist.ts'

/** A few people here do the work of thousands. */
const unlimited = { RATE_LIMIT_PER_MINUTE: '100000000' }

export type Server = {
  origin: string
  pid: number | undefined
  log: string[]
  stop(signal: NodeJS.Signals): Promise<unknown>
}

/** A store, and whatever differs between serving it in production and as the demo. */
export type Site = AsyncDisposable & {
  /** Holds the stored files. */
  folder: string
  start(): Promise<Server>
  /** The embedded database opens only while no server has it. */
  open(): Promise<Database>
  newCustomer(origin: string): Promise<Customer>
  newSeller(origin: string): Promise<Seller>
  newAgent(origin: string): Promise<Client>
  /** Pays once, and returns when the server has said that it has the money. */
  pay(payer: Client, id: string, random: Random): Promise<unknown>
}

/** `serve`, with stand-ins for Google, Razorpay and Expo. */
export async function productionSite(postgres: Postgres, filesIn?: string): Promise<Site> {
  const production = await startProduction({
    DATABASE_URL: postgres.url,
    TOP_UPS: 'on',
    ...behindProxy,
    ...unlimited,
    ...(filesIn && { DATA_DIR: filesIn }),
  })
  const { razorpay } = production
  const folder = filesIn ?? production.folder
  const open = (): Promise<Database> => openDatabase({ data: folder, databaseUrl: postgres.url })
  return {
    folder,
    open,
    start: () => production.serve(),
    newCustomer: (origin) => production.newCustomer({ origin }),
    newSeller: (origin) => production.newSeller({ origin }),
    async newAgent(origin) {
      const agent = await production.newCustomer({ origin })
      await using database = await open()
      await setSupportRole(database.db, agent.user.id, true, new Date())
      return agent
    },
    async pay(payer, id, random) {
      const { url } = await payer.call(routes.openPaymentPage, { id, body: {} })
      const hooks = razorpay.pay(url ?? '')
      // Razorpay repeats a webhook until it is taken. They race the payer's return, or never come.
      const deliver = (): Promise<void> =>
        persist(async () => {
          const statuses = await razorpay.deliver(payer.origin, ...hooks)
          if (statuses.some((status) => status >= 500)) throw new TypeError('Not taken')
        })
      await Promise.all([
        random.below(3) > 0 && deliver(),
        payer.call(routes.confirmPayment, { id, body: {} }),
      ])
    },
    [Symbol.asyncDispose]: () => production[Symbol.asyncDispose](),
  }
}

async function startDemo(folder: string, held: AsyncDisposableStack): Promise<Server> {
  const child = spawn(process.execPath, [serverMain, 'demo', '--port=0', `--data=${folder}`], {
    env: unlimited,
  })
  const exit = once(child, 'exit')
  const log: string[] = []
  createInterface(child.stderr).on('line', (line) => log.push(line))
  async function stop(signal: NodeJS.Signals): Promise<void> {
    child.kill(signal)
    await exit
  }
  held.defer(() => stop('SIGKILL'))
  const [line] = await Promise.race([once(child.stdout, 'data'), exit])
  const origin = /http:\S+/.exec(String(line))?.[0]
  if (!origin) throw new Error(`The demo did not start:\n${log.join('\n')}`)
  return { origin, pid: child.pid, log, stop }
}

/** `demo`, on the embedded engine. */
export async function demoSite(within = tmpdir()): Promise<Site> {
  const held = new AsyncDisposableStack()
  const { path: folder } = held.use(await mkdtempDisposable(join(within, 'printmarket-')))
  return {
    folder,
    start: () => startDemo(folder, held),
    open: () => openDatabase({ data: folder }),
    newCustomer,
    newSeller,
    newAgent: (origin) => signIn(origin, 'demo-support'),
    pay: (payer, id) => pay(payer, id),
    [Symbol.asyncDispose]: () => held.disposeAsync(),
  }
}
