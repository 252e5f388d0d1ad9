import { spawn } from 'node:child_process'
import { randomUUID } from 'node:crypto'
import { once } from 'node:events'
import { mkdtempDisposable } from 'node:fs/promises'
import { tmpdir } from 'node:os'
import { join } from 'node:path'
import { createInterface } from 'node:readline'
import { fileURLToPath } from 'node:url'
import { routes } from '@printmarket/contract'
import { writeCertificate } from './certificate.ts'
import { type Client, clientOf } from './client.ts'
import { addressBody, listingBody, shopBody } from './factories.ts'
import { type FakeExpo, startFakeExpo } from './fake-expo.ts'
import { type FakeGoogle, startFakeGoogle } from './fake-google.ts'
import { type FakeRazorpay, startFakeRazorpay } from './fake-razorpay.ts'
import type { Customer, Person, Seller } from './people.ts'

const main = fileURLToPath(new URL('../main.ts', import.meta.url))

type RunningServe = {
  origin: string
  pid: number | undefined
  /** If METRICS_PORT was set. */
  metricsUrl: string
  /** Every line so far. */
  log: string[]
  signal(signal: NodeJS.Signals): void
  /** Gives the exit code. */
  stop: (signal: NodeJS.Signals) => Promise<unknown>
}

export type Production = AsyncDisposable & {
  /** What every process is started with. Operator commands take the same. */
  environment: NodeJS.ProcessEnv
  folder: string
  google: FakeGoogle
  razorpay: FakeRazorpay
  expo: FakeExpo
  /** Starts one more process. It rejects with the process's own words if that does not start. */
  serve(changes?: NodeJS.ProcessEnv): Promise<RunningServe>
  /** Each signs in through the fake Google, and sends its requests to these servers in turn. */
  newCustomer(...servers: Reachable[]): Promise<Customer>
  newSeller(...servers: Reachable[]): Promise<Seller>
}

type Reachable = { origin: string }

async function startServe(
  env: NodeJS.ProcessEnv,
  held: AsyncDisposableStack,
): Promise<RunningServe> {
  const child = spawn(process.execPath, [main, 'serve'], {
    env,
    stdio: ['ignore', 'inherit', 'pipe'],
  })
  const exit = once(child, 'exit')
  async function stop(signal: NodeJS.Signals): Promise<unknown> {
    child.kill(signal)
    return (await exit)[0]
  }
  held.defer(async () => {
    await stop('SIGKILL')
  })
  const log: string[] = []
  const ready = await new Promise<string>((resolve, reject) => {
    createInterface(child.stderr)
      .on('line', (line) => log.push(line) && line.includes('"msg":"ready"') && resolve(line))
      .on('close', () => reject(new Error(log.join('\n'))))
  })
  const { address, metricsPort } = JSON.parse(ready)
  const metricsUrl = `http://127.0.0.1:${metricsPort}/metrics`
  return {
    origin: address,
    pid: child.pid,
    metricsUrl,
    log,
    signal: (signal) => child.kill(signal),
    stop,
  }
}

/** Makes clients that share one turn, so that no two requests in a row reach the same server. */
function inTurn(servers: Reachable[]): (token: string) => Client {
  let turn = 0
  const next = (): string => servers[turn++ % servers.length]?.origin ?? ''
  return (token) => ({
    origin: servers[0]?.origin ?? '',
    token,
    send: (route, request) => clientOf(next(), token).send(route, request),
    call: (route, request) => clientOf(next(), token).call(route, request),
  })
}

async function newPerson(
  google: FakeGoogle,
  servers: Reachable[],
  role: 'customer' | 'seller',
): Promise<Person> {
  const [sub, bearing] = [randomUUID(), inTurn(servers)]
  const { token } = await bearing(await google.idToken(sub)).call(routes.createSession)
  const client = bearing(token)
  const body = { role, name: `Test ${role}`, phone: '98765 43210' }
  return { ...client, sub, user: await client.call(routes.createProfile, { body }) }
}

/**
 * What `serve` needs beside its database: a certificate, a folder unless S3 is given, and fakes for
 * Google, Razorpay and Expo. Disposing of it kills the processes that it started.
 */
export async function startProduction(
  settings: NodeJS.ProcessEnv & { DATABASE_URL: string },
): Promise<Production> {
  const held = new AsyncDisposableStack()
  const { path: folder } = held.use(await mkdtempDisposable(join(tmpdir(), 'printmarket-')))
  const google = held.use(await startFakeGoogle())
  const razorpay = held.use(await startFakeRazorpay())
  const expo = held.use(await startFakeExpo())
  const environment = {
    HOST: '127.0.0.1',
    PORT: '0',
    PUBLIC_URL: 'https://print.example',
    DATA_DIR: settings.S3_BUCKET ? undefined : folder,
    EXPO_PUSH_URL: expo.origin,
    AWS_EC2_METADATA_DISABLED: 'true',
    ...(await writeCertificate(folder)),
    ...google.environment,
    ...razorpay.environment,
    ...settings,
  }
  return {
    environment,
    folder,
    google,
    razorpay,
    expo,
    serve: (changes) => startServe({ ...environment, ...changes }, held),
    async newCustomer(...servers) {
      const person = await newPerson(google, servers, 'customer')
      return {
        ...person,
        address: await person.call(routes.createAddress, { body: addressBody.build() }),
      }
    },
    async newSeller(...servers) {
      const person = await newPerson(google, servers, 'seller')
      const shop = await person.call(routes.createShop, { body: shopBody.build() })
      return {
        ...person,
        shop,
        listing: await person.call(routes.createListing, { body: listingBody.build() }),
      }
    },
    [Symbol.asyncDispose]: () => held.disposeAsync(),
  }
}
