import { API_PREFIX, routes } from '@printmarket/contract'
import { expect, test } from 'vitest'
import { accessTable as table } from './testing/access/index.ts'
import { newWorld, OK } from './testing/access/world.ts'
import { assertAsDeclared } from './testing/client.ts'
import { addToCart, move, tell } from './testing/index.ts'
import { startServer } from './testing/server.ts'

const server = await startServer()
const { origin } = server

test('the table has every route that the server serves', async () => {
  const { paths } = await (await fetch(`${origin}/api/docs/json`)).json()
  const served = Object.entries(paths).flatMap(([path, methods]) =>
    Object.keys(methods).map((method) => `${method.toUpperCase()} ${path.replace('{id}', ':id')}`),
  )
  const listed = Object.keys(table).map(
    (name) => `${routes[name].method} ${API_PREFIX}${routes[name].path}`,
  )
  expect(served.sort()).toEqual(listed.sort())
  expect(Object.keys(routes).sort()).toEqual(Object.keys(table).sort())
})

test.each(Object.entries(table))(
  '%s answers each kind of caller as the table says, with no more than its contract',
  async (name, [answers, prepare]) => {
    const world = await newWorld(server)
    const request = await prepare?.(world)
    const actual = {}
    for (const [kind, caller] of Object.entries(world.callers)) {
      const response = await caller.send(routes[name], request)
      const text = await response.text()
      if (response.ok && typeof routes[name].reply === 'object')
        assertAsDeclared(routes[name], JSON.parse(text))
      actual[kind] = response.ok ? OK : response.status
    }
    expect(actual).toEqual(
      Object.fromEntries(Object.keys(world.callers).map((kind, at) => [kind, answers[at]])),
    )
  },
)

test('a list holds nothing of anybody else’s', async () => {
  const { callers, owner, seller, orderedArtwork, chat } = await newWorld(server)
  const { id: artworkId } = await orderedArtwork()
  const [order] = (await owner.call(routes.listOrders)).items
  await move(owner, order, 'cancelled')
  const line = await addToCart(owner, seller, 1)
  const { threadId } = await tell(owner, await chat(), 'Hello')
  const secrets = new RegExp([threadId, artworkId, order.id, line.id, owner.address.id].join('|'))
  for (const stranger of [callers.otherCustomer, callers.otherSeller, callers.support]) {
    for (const route of [
      routes.listOrders,
      routes.listArtworks,
      routes.listAddresses,
      routes.getCart,
      routes.getWallet,
      routes.getDashboard,
      routes.listThreads,
      routes.listInbox,
      routes.exportData,
    ]) {
      for (const as of ['customer', 'seller'])
        expect(await (await stranger.send(route, { query: { as } })).text()).not.toMatch(secrets)
    }
  }
})
