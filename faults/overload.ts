import assert from 'node:assert/strict'
import { randomUUID } from 'node:crypto'
import { readFileSync } from 'node:fs'
import { Agent, request } from 'node:http'
import { json } from 'node:stream/consumers'
import { setTimeout as sleep } from 'node:timers/promises'
import { type Message, pathOf, readRefusal, routes } from '@printmarket/contract'
import { tell } from '../apps/server/src/testing/index.ts'
import { quantile, timeMs } from '../bench/figures.ts'
import { startPostgres } from '../scripts/system/postgres.ts'
import { productionSite } from './site.ts'
import type { Tally } from './tally.ts'
import { type Options, type Stage, trial } from './trial.ts'

const STEADY_CLIENTS = 16
const TIMES_SUSTAINABLE = 10
/** Several times what the server takes on at once, and within one address's ports. */
const MOST_CONNECTIONS = 8000
const LONGEST_FLOOD_S = 60
const MOST_MEMORY_MB = 768

function peakMemoryMb(pid: number | undefined): number {
  const kb = /VmHWM:\s*(\d+)/.exec(readFileSync(`/proc/${pid}/status`, 'utf8'))?.[1]
  return Math.round(Number(kb) / 1024)
}

/** Sends one message straight to the server, once. If that is refused, the books hold nothing of it. */
async function post(stage: Stage, agent: Agent): Promise<'taken' | 'refused' | 'cut off'> {
  const { id, customer, noteSent } = stage.random.oneOf(stage.chats)
  const body = { clientId: randomUUID(), text: 'Is it ready?' }
  const headers = {
    'x-forwarded-proto': 'https',
    authorization: `Bearer ${customer.token}`,
    'content-type': 'application/json',
  }
  const address = stage.server.origin + pathOf(routes.sendMessage, { id })
  const reply = await new Promise((resolve, reject) =>
    request(address, { method: 'POST', agent, headers }, (response) => resolve(json(response)))
      .on('error', reject)
      .end(JSON.stringify(body)),
  ).catch(() => null)

  const refused = readRefusal(reply)
  if (refused?.code === 'try_again') return 'refused'
  if (refused) throw refused
  noteSent((reply as Message | null) ?? (await tell(customer, { id }, body.text, body.clientId)))
  return reply ? 'taken' : 'cut off'
}

/** Messages a second, when each client waits for its reply. */
async function sustained(stage: Stage, agent: Agent, seconds: number): Promise<number> {
  const end = performance.now() + seconds * 1000
  let taken = 0
  async function client(): Promise<void> {
    while (performance.now() < end) if ((await post(stage, agent)) === 'taken') taken++
  }
  await Promise.all(Array.from({ length: STEADY_CLIENTS }, client))
  return Math.round(taken / seconds)
}

/** Sends by the clock, whether or not anything has been answered. */
async function flood(stage: Stage, agent: Agent, rate: number, seconds: number): Promise<void> {
  const { tally } = stage
  const start = performance.now()
  const requests: Promise<void>[] = []
  const waits: number[] = []
  async function one(): Promise<void> {
    waits.push(await timeMs(async () => tally.add(`flood: ${await post(stage, agent)}`)))
  }
  // On a slow machine it takes longer to fill the server's queue.
  const length = (): number => (tally.has('flood: refused') ? seconds : LONGEST_FLOOD_S)
  for (let spentS = 0; spentS < length(); await sleep(5)) {
    spentS = (performance.now() - start) / 1000
    while (requests.length < spentS * rate) requests.push(one())
  }
  tally.set(
    'flood: ms from its end to the last answer',
    Math.round(await timeMs(() => Promise.all(requests))),
  )
  tally.set('flood: p99 ms to an answer', Math.round(quantile(waits, 0.99)))
}

export async function overload({ seed, long }: Options): Promise<Tally> {
  using postgres = await startPostgres({ settings: {} })
  await using site = await productionSite(postgres)
  return await trial(site, seed, async (stage) => {
    const { tally, server } = stage
    const agent = new Agent({
      keepAlive: true,
      maxSockets: MOST_CONNECTIONS,
      maxFreeSockets: MOST_CONNECTIONS,
    })
    const steadyS = long ? 10 : 2
    await sustained(stage, agent, steadyS / 2)
    const rate = await sustained(stage, agent, steadyS)
    tally.set('sustained a second, before', rate)
    tally.set('peak MB, before', peakMemoryMb(server.pid))
    await flood(stage, agent, rate * TIMES_SUSTAINABLE, long ? 30 : 3)
    tally.set('peak MB', peakMemoryMb(server.pid))
    tally.set('sustained a second, after', await sustained(stage, agent, steadyS))
    agent.destroy()
    assert(tally.has('flood: refused'), 'The flood never filled the server.')
    assert(peakMemoryMb(server.pid) < MOST_MEMORY_MB, `The server grew past ${MOST_MEMORY_MB} MB.`)
    await stage.progress(50)
  })
}
