import { routes } from '@printmarket/contract'
import { expect, test } from 'vitest'
import { checkOut, checkoutOf, newCustomer, newSeller, sendQuote } from '../../testing/index.ts'
import { startServer } from '../../testing/server.ts'

if (!process.env.TEST_DATABASE_URL)
  throw new Error('Races need PostgreSQL: run npm run test:system')
const { origin } = await startServer()

async function quoteInCart() {
  const [customer, seller] = [await newCustomer(origin), await newSeller(origin)]
  const quote = await sendQuote(seller, customer)
  const take = () => customer.call(routes.addQuoteToCart, quote)
  const lines = await Promise.all(Array.from({ length: 5 }, take))
  expect(new Set(lines.map((line) => line.id)).size).toBe(1)
  const body = await checkoutOf(customer, 'offline')
  const orders = async () => (await customer.call(routes.listOrders)).items
  return { seller, quote, take, order: () => checkOut(customer, body), orders }
}

const ending = (call) =>
  call.then(
    () => 'ok',
    (error) => error.code,
  )

test('ten devices that each put a quote in the cart and check out make one order', async () => {
  for (let round = 0; round < 5; round++) {
    const { take, order, orders } = await quoteInCart()
    const endings = await Promise.all(
      Array.from({ length: 10 }, (_, at) => ending(at % 2 ? order() : take().then(order))),
    )
    const refusals = ['cart_changed', 'quote_closed', 'unavailable']
    expect(endings.filter((one) => !refusals.includes(one))).toEqual(['ok'])
    expect(await ending(order())).toBeOneOf(refusals)
    expect(await orders()).toMatchObject([{ total: 450_000 }])
  }
})

test('a quote that is ordered and withdrawn at once ends as one or the other', async () => {
  for (let round = 0; round < 10; round++) {
    const { seller, quote, order, orders } = await quoteInCart()
    const endings = await Promise.all(
      [order(), seller.call(routes.withdrawQuote, quote)].map(ending),
    )
    const { status } = await seller.call(routes.getQuote, quote)
    expect([...endings, status, (await orders()).length]).toBeOneOf([
      ['ok', 'quote_closed', 'ordered', 1],
      ['unavailable', 'ok', 'withdrawn', 0],
    ])
  }
})
