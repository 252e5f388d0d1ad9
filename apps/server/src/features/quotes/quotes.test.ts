import { randomUUID } from 'node:crypto'
import { routes } from '@printmarket/contract'
import { expect, test } from 'vitest'
import { DAY_MS, HOUR_MS } from '../../platform/time.ts'
import {
  cardPdf,
  checkOut,
  checkoutOf,
  generate,
  move,
  newCustomer,
  newSeller,
  sendProof,
  sendQuote,
  upload,
  weddingCards,
} from '../../testing/index.ts'
import { startServer } from '../../testing/server.ts'

const { origin, wait, runJobs } = await startServer()

async function quoteInCart() {
  const [customer, seller] = [await newCustomer(origin), await newSeller(origin)]
  const quote = await sendQuote(seller, customer)
  const line = await customer.call(routes.addQuoteToCart, quote)
  const inCart = async () =>
    (await customer.call(routes.getCart)).groups.flatMap((group) => group.items)
  const order = async (method) =>
    (await checkOut(customer, await checkoutOf(customer, method))).orders[0]
  return { customer, seller, quote, line, inCart, order }
}

test('a quote is ordered once, on its terms, however often it is tapped', async () => {
  const { customer, seller, quote, line, order } = await quoteInCart()
  expect(await customer.call(routes.addQuoteToCart, quote)).toEqual(line)
  wait(DAY_MS)
  const placed = await order('offline')
  const { readyBy, ...now } = await seller.call(routes.getQuote, quote)
  expect(now).toMatchObject({ status: 'ordered', orderId: placed.id })
  expect(placed).toMatchObject({
    total: 450_000,
    dueAt: readyBy,
    items: [{ productName: weddingCards.description, qty: 300 }],
  })
  await move(customer, placed, 'cancelled')
  for (const attempt of [
    customer.call(routes.addQuoteToCart, quote),
    seller.call(routes.withdrawQuote, quote),
  ].map((call) => call.catch((error) => error.code)))
    expect(await attempt).toBe('quote_closed')
})

test.each([
  ['expired', () => wait(3 * DAY_MS)],
  ['withdrawn', ({ seller, quote }) => seller.call(routes.withdrawQuote, quote)],
])('a quote that has %s in the cart blocks checkout', async (status, close) => {
  const world = await quoteInCart()
  await close(world)
  expect(await world.customer.call(routes.getQuote, world.quote)).toMatchObject({ status })
  expect(await world.inCart()).toMatchObject([{ available: false, total: 0 }])
  await expect(world.order('offline')).rejects.toMatchObject({ code: 'unavailable' })
})

test('a checkout that is never paid is hidden from the shop, and gives the quote back', async () => {
  const { seller, quote, inCart, order } = await quoteInCart()
  await order('online')
  expect(await seller.call(routes.getQuote, quote)).toMatchObject({ status: 'open', orderId: null })
  wait(HOUR_MS)
  await runJobs()
  expect(await inCart()).toMatchObject([{ quoteId: quote.id, available: true }])
  expect((await order('offline')).total).toBe(450_000)
})

test('a quoted item takes artwork and a proof, but no other quantity', async () => {
  const { customer, seller, line, order } = await quoteInCart()
  await expect(
    customer.call(routes.updateCartItem, { id: line.id, body: { qty: 3000 } }),
  ).rejects.toThrow(/quote fixes/)
  const { id: artworkId } = await upload(customer, await cardPdf())
  await customer.call(routes.updateCartItem, { id: line.id, body: { artworkId } })
  const placed = await move(seller, await order('offline'), 'accepted')
  const proof = await sendProof(seller, placed)
  await customer.call(routes.approveProof, proof)
  expect((await seller.call(routes.getOrder, placed)).items).toMatchObject([
    { artwork: { id: artworkId }, proof: { id: proof.id } },
  ])
})

test('a customer cannot quote themselves a price, and a quote cannot outlive its ready date', async () => {
  const { customer, seller } = await quoteInCart()
  for (const body of [{ type: 'seller', sellerId: seller.shop.id }, { type: 'support' }]) {
    const { id } = await customer.call(routes.openThread, { body })
    await expect(
      customer.call(routes.sendMessage, {
        id,
        body: { clientId: randomUUID(), quote: weddingCards },
      }),
    ).rejects.toMatchObject({ code: 'not_your_quote' })
  }
  await expect(sendQuote(seller, customer, { validForDays: 6 })).rejects.toThrow(/ready date/)
})

test('a design that still lacks its business’s name cannot go on a quoted item', async () => {
  const { customer, line } = await quoteInCart()
  const [{ id: artworkId }] = (await generate(customer, 'a nice card for my sweet shop')).artworks
  await expect(
    customer.call(routes.updateCartItem, { id: line.id, body: { artworkId } }),
  ).rejects.toThrow(/name/)
})
