import { randomBytes } from 'node:crypto'
import { closeCodes, routes } from '@printmarket/contract'
import { expect, test } from 'vitest'
import { clientOf, connect, newCustomer, photo, upload } from '../../testing/index.ts'
import { startServer } from '../../testing/server.ts'
import { DAY_MS } from '../time.ts'
import { forgetUploadUsage } from '../upload-quota.ts'
import { createCapacity } from './capacity.ts'

const MB = 1024 * 1024
const { origin, ctx, wait } = await startServer({
  RATE_LIMIT_PER_MINUTE: '20',
  UPLOAD_MB_PER_DAY: '1',
})

async function statuses(client, route, count: number) {
  const seen = []
  for (let sent = 0; sent < count; sent++) seen.push((await client.send(route)).status)
  return seen
}

test('an account past its limit is told when to come back, and its neighbours carry on', async () => {
  const [busy, neighbour] = [await newCustomer(origin), await newCustomer(origin)]
  // Signing up took three.
  expect(await statuses(busy, routes.getWallet, 18)).toEqual([...Array(17).fill(200), 429])
  const refused = await busy.send(routes.getCart)
  expect(await refused.json()).toMatchObject({ code: 'too_many_requests' })
  expect(Number(refused.headers.get('retry-after'))).toBeGreaterThan(0)
  expect(await (await connect(busy)).closed).toBe(closeCodes.reconnect)
  expect(await statuses(neighbour, routes.getWallet, 1)).toEqual([200])
})

test('a socket that floods the server is dropped', async () => {
  const { socket, closed, heard } = await connect(await newCustomer(origin))
  for (let sent = 0; sent < 500; sent++) socket.send('{"type":"ping"}')
  await closed
  expect(heard.length).toBeLessThan(100)
})

test('uploads stop at the day’s quota, even sent together, and one that is refused costs nothing', async () => {
  const [customer, neighbour] = [await newCustomer(origin), await newCustomer(origin)]
  const picture = await photo(480, 480).png().toBuffer()
  expect(picture.length / MB).toBeCloseTo(0.6, 0.8)
  await expect(upload(customer, randomBytes(0.75 * MB))).rejects.toMatchObject({
    code: 'file_wrong_type',
  })
  const results = await Promise.allSettled([upload(customer, picture), upload(customer, picture)])
  expect(results.filter(({ status }) => status === 'rejected')).toMatchObject([
    { reason: { code: 'upload_quota', facts: { limitMb: 1 } } },
  ])
  await upload(neighbour, picture)
  wait(DAY_MS)
  await upload(customer, picture)
  await forgetUploadUsage(ctx)
  expect(await ctx.db.selectFrom('uploadUsage').select('bytes').execute()).toEqual([
    { bytes: picture.length },
  ])
})

test('an address past its limit holds up nobody who has signed in, and no health check', async () => {
  const customer = await newCustomer(origin)
  expect(new Set(await statuses(clientOf(origin, 'pm_guess'), routes.getWallet, 21))).toEqual(
    new Set([401, 429]),
  )
  expect(await statuses(clientOf(origin), routes.getConfig, 1)).toEqual([429])
  expect(await statuses(customer, routes.getWallet, 1)).toEqual([200])
  expect((await fetch(`${origin}/health`)).status).toBe(200)
})

test('bodies being read share a fixed room, of which no sender gets more than half', () => {
  const { reserve } = createCapacity()
  const free = reserve('one', 120 * MB)
  expect(() => reserve('one', 20 * MB)).toThrow('try again')
  reserve('two', 120 * MB)
  expect(() => reserve('three', 20 * MB)).toThrow('try again')
  free()
  expect(() => reserve('three', 20 * MB)).not.toThrow()
})
