import { pathOf, routes } from '@printmarket/contract'
import { expect, test } from 'vitest'
import { newCustomer, newSeller, placeOrder } from '../testing/index.ts'
import { startServer } from '../testing/server.ts'

const { origin } = await startServer()
const [customer, seller] = [await newCustomer(origin), await newSeller(origin)]

async function ask(language, route, body, token = customer.token) {
  const headers = {
    'content-type': 'application/json',
    authorization: `Bearer ${token}`,
    'accept-language': language,
  }
  const reply = await fetch(origin + pathOf(route), {
    method: route.method,
    headers,
    body: JSON.stringify(body),
  })
  return reply.json()
}

test('a refusal is in the language that was asked for, and otherwise in English', async () => {
  const said = async (language) =>
    (await ask(language, routes.listOrders, undefined, 'nobody')).message
  expect(await said('hi-IN,hi;q=0.9,en;q=0.8')).toBe('कृपया फिर से साइन इन करें।')
  for (const language of ['*', 'fr', 'en-IN,hi;q=0.5', ';;,'])
    expect(await said(language)).toBe('Please sign in again.')
})

test('what a schema or a use case finds wrong with a field is in each asker’s own language', async () => {
  const askers = Array.from({ length: 10 }, (_, at) => (at % 2 ? 'hi' : 'en'))
  const problems = (route, body) =>
    Promise.all(
      askers.map(async (language) => Object.values((await ask(language, route, body)).fields)[0]),
    )
  const each = (words) => askers.map((language) => words[language])

  expect(await problems(routes.registerPushToken, {})).toEqual(
    each({ en: 'Fill this in.', hi: 'इसे भरें।' }),
  )
  expect(
    await problems(routes.addCartItem, {
      listingId: seller.listing.id,
      qty: 500,
      options: { no: 'such' },
    }),
  ).toEqual(
    each({
      en: 'Pick one of this listing’s choices in each group.',
      hi: 'हर ऑप्शन में इस लिस्टिंग का एक विकल्प चुनें।',
    }),
  )
})

test('a shop finds an order by its product’s Hindi name', async () => {
  const order = await placeOrder(customer, seller, 'offline')
  const found = async (q) =>
    (await seller.call(routes.listOrders, { query: { as: 'seller', q } })).items
  expect(await found('विजिटिंग')).toMatchObject([{ id: order.id }])
  expect(await found('बैनर')).toEqual([])
})
