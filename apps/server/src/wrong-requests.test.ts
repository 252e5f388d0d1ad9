import { randomUUID } from 'node:crypto'
import { once } from 'node:events'
import { request } from 'node:http'
import { text } from 'node:stream/consumers'
import { readRefusal, routes } from '@printmarket/contract'
import { expect, test } from 'vitest'
import { accessTable } from './testing/access/index.ts'
import { OK, png, worldOf } from './testing/access/world.ts'
import { newCustomer, newPerson, newSeller, signIn } from './testing/index.ts'
import { startServer } from './testing/server.ts'
import { spoilsOf } from './testing/wrong/requests.ts'

const { origin, ctx, newAgent } = await startServer()
const agent = await newAgent()
const backgroundFaults = []
ctx.logFault = (fault) => backgroundFaults.push(fault)
const statuses = []

/** Nobody in the access table is new enough for these. */
const newcomers = {
  createProfile: () => signIn(origin, randomUUID()),
  createShop: () => newPerson(origin, 'seller'),
}

/** Each request that these take costs a drawing. After the first few, they get only bodies that their schema refuses. */
const drawing = new Set(['checkArtwork', 'correctDesign', 'sendProof'])
const MOST_DRAWINGS = 5

function fitsSchema(route, { body }) {
  try {
    return route.body.safeParse(JSON.parse(body)).success
  } catch {
    return false
  }
}

/** Real records, a request that is right for them, and somebody who may make it. */
async function stage(name) {
  const [answers, prepare] = accessTable[name]
  const newcomer = await newcomers[name]?.()
  const [owner, seller] = newcomer
    ? []
    : await Promise.all([newCustomer(origin), newSeller(origin)])
  const allowed = [agent, seller, owner].findLast((_, at) => answers[at + 3] === OK)
  const { token } = newcomer ?? allowed ?? owner
  const { id, query, body } = (await prepare?.(worldOf(owner, seller))) ?? {}
  return { token, valid: { id, query, body }, used: false }
}

/** `fetch` would mend or refuse much of what is sent here. */
async function send({ method }, token, { path, headers, body = '' }) {
  const usual = {
    authorization: `Bearer ${token}`,
    'idempotency-key': randomUUID(),
    'content-type': 'application/json',
    'content-length': Buffer.byteLength(body),
  }
  const sent = request(origin, { method, path, headers: { ...usual, ...headers } })
  const [response] = await once(sent.end(Buffer.from(body)), 'response')
  return { status: response.statusCode, reply: await text(response) }
}

test.each(Object.entries(routes))(
  '%s takes or refuses every wrong request',
  async (name, route) => {
    let scene = await stage(name)
    const failures = []
    let taken = 0
    for (const spoil of spoilsOf(route, png)) {
      const hasDrawnEnough = drawing.has(name) && taken >= MOST_DRAWINGS
      if (hasDrawnEnough && fitsSchema(route, spoil(scene.valid))) continue
      let answer = await send(route, scene.token, spoil(scene.valid))
      // A request that was taken may have spent the record, and the rest would get no further than that.
      if (scene.used && answer.status === 409) {
        scene = await stage(name)
        answer = await send(route, scene.token, spoil(scene.valid))
      }
      const { status, reply } = answer
      scene.used ||= status < 300 && route.method !== 'GET'
      if (status < 300) taken++
      statuses.push(status)
      if (status >= 500 || (status >= 400 && !readRefusal(JSON.parse(reply))))
        failures.push(`${status} ${JSON.stringify(spoil(scene.valid)).slice(0, 400)}`)
    }
    expect(failures).toEqual([])
  },
  240_000,
)

test('there were 10,000 refusals, and none of what was taken failed later', async () => {
  expect(statuses.filter((status) => status >= 400).length).toBeGreaterThanOrEqual(10_000)
  const running = ctx.db.selectFrom('designJobs').select('id').where('status', '=', 'running')
  await expect.poll(() => running.execute(), { timeout: 80_000 }).toEqual([])
  expect(backgroundFaults).toEqual([])
})
