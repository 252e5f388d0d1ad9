import { get } from 'node:http'
import { pathOf, type Route, routes } from '@printmarket/contract'
import { expect, test } from 'vitest'
import { addressBody, listingBody, newSeller, shopBody } from './testing/index.ts'
import { startServer } from './testing/server.ts'

const { origin } = await startServer()
const seller = await newSeller(origin)
const authorization = `Bearer ${seller.token}`

function post(route: Route, type: string, body: string) {
  return fetch(origin + pathOf(route), {
    method: 'POST',
    headers: { authorization, 'content-type': type },
    body,
  })
}

const wrongValues = [null, 'a\u0000b', '\ud800', 'x'.repeat(5000), -1e300, 1e300, [[]], {}]

test.each([
  ['createAddress', addressBody.build()],
  ['updateShop', shopBody.build()],
  ['createListing', listingBody.build()],
  ['updateProfile', { role: 'seller', name: 'A', phone: '9876543210' }],
  ['addCartItem', { listingId: 'a', qty: 1, notes: '' }],
  [
    'placeOrders',
    {
      addressId: 'a',
      paymentMethod: 'wallet',
      deliveries: [{ sellerId: 'a', method: 'courier' }],
      expectedTotal: 1,
    },
  ],
  ['topUpWallet', { amount: 1 }],
])('%s refuses a wrong value in any field by naming that field', async (name, body) => {
  for (const field of Object.keys(body)) {
    for (const value of wrongValues) {
      const response = await seller.send(routes[name], {
        body: { options: {}, ...body, [field]: value },
        idempotencyKey: 'key',
      })
      expect([field, value, response.status, (await response.json()).message]).toEqual([
        field,
        value,
        400,
        expect.stringContaining(field),
      ])
    }
  }
})

test.each([
  ['lat', { lat: '', lng: 77 }],
  ['lat', { lat: 91, lng: 77 }],
  ['lng', { lat: 12, lng: 'east' }],
  ['lng', { lat: 12 }],
  ['limit', { limit: 1000 }],
  ['cursor', { cursor: 'made-up' }],
  ['productId', { productId: 'a\u0000' }],
])('a list of shops refuses a bad %s: %j', async (field, query) => {
  expect(await (await seller.send(routes.listSellers, { query })).json()).toMatchObject({
    code: 'invalid_input',
    fields: { [field]: expect.any(String) },
  })
})

test('no route fails on a made-up id, an odd cursor, or a body that is missing or no object', async () => {
  for (const route of Object.values<Route>(routes).filter(
    (candidate) => candidate !== routes.endSession,
  )) {
    for (const [id, body] of [
      ['nope', undefined],
      ["'; --\u0000", []],
      ['x'.repeat(300), 'text'],
    ]) {
      const response = await seller.send(route, {
        id,
        query: { cursor: '9'.repeat(30), q: '\\' },
        body: route.method === 'GET' ? undefined : body,
      })
      expect([route.path, response.status < 500]).toEqual([route.path, true])
      if (!response.ok)
        expect(await response.json()).toMatchObject({
          code: expect.any(String),
          message: expect.any(String),
        })
    }
  }
})

test.each([
  [400, routes.createAddress, 'application/json', '{"label": '],
  [413, routes.createAddress, 'application/json', JSON.stringify('x'.repeat(1_100_000))],
  [415, routes.createAddress, 'application/xml', '<address/>'],
  [400, routes.uploadArtwork, 'application/json', '{}'],
  [400, routes.uploadArtwork, 'multipart/form-data', 'no boundary'],
  [
    400,
    routes.uploadArtwork,
    'multipart/form-data; boundary=b',
    '--b\r\nContent-Disposition: form-data; name="file"; filename="a.pdf"\r\n\r\n%PDF',
  ],
])(
  'a body that cannot be read gets a %i in the shape of a refusal (case %#)',
  async (status, route, type, body) => {
    const response = await post(route, type, body)
    expect([response.status, await response.json()]).toEqual([
      status,
      expect.objectContaining({ code: expect.any(String) }),
    ])
  },
)

test('the demo does not answer to another site’s name', async () => {
  const status = await new Promise((resolve) =>
    get(
      origin + pathOf(routes.listDemoAccounts),
      { headers: { host: 'shop.example' } },
      (response) => resolve(response.resume().statusCode),
    ),
  )
  expect(status).toBe(400)
})
