import { routes } from '@printmarket/contract'
import { expect, test } from 'vitest'
import {
  clientOf,
  type Customer,
  newCustomer,
  newSeller,
  placeOrder,
  type Seller,
} from '../../testing/index.ts'
import { deliveredOrder } from '../../testing/reviews.ts'
import { startServer } from '../../testing/server.ts'
import { countRating } from '../shops/index.ts'
import { strikeReviewWords } from './index.ts'

const { origin, ctx, wait, runJobs } = await startServer()

async function review(customer: Customer, seller: Seller, rating: number, text?: string) {
  const order = await deliveredOrder(customer, seller)
  await customer.call(routes.reviewOrder, { id: order.id, body: { rating, text } })
  return order
}

test('an order is rated once, after delivery, and both sides then see the review', async () => {
  const [customer, seller] = [
    await newCustomer(origin, { name: 'Asha Rao' }),
    await newSeller(origin),
  ]
  const open = await placeOrder(customer, seller, 'offline')
  const rate = (id: string, rating: number) =>
    customer.call(routes.reviewOrder, { id, body: { rating, text: ' Crisp ' } })
  await expect(rate(open.id, 5)).rejects.toMatchObject({ code: 'not_delivered' })

  const { id } = await deliveredOrder(customer, seller)
  expect(await customer.call(routes.getOrderReview, { id })).toEqual({ review: null })
  for (const rating of [0, 6, 4.5])
    await expect(rate(id, rating)).rejects.toMatchObject({ code: 'invalid_input' })
  const posted = await rate(id, 4)
  await expect(rate(id, 1)).rejects.toMatchObject({ code: 'already_reviewed' })

  expect(posted).toMatchObject({ rating: 4, text: 'Crisp', firstName: 'Asha' })
  expect(await seller.call(routes.getOrderReview, { id })).toEqual({ review: posted })
  expect(await seller.call(routes.getOwnShop)).toMatchObject({ rating: 4, ratingCount: 1 })
})

test('of two shops as near as each other, the better rated comes first', async () => {
  const place = { lat: 26.9, lng: 75.8 }
  const customer = await newCustomer(origin, { at: place })
  const [first, second] = [
    await newSeller(origin, { shop: place }),
    await newSeller(origin, { shop: place }),
  ]
  await review(customer, first, 4)
  await review(customer, second, 4)
  await review(customer, second, 5)
  expect((await customer.call(routes.listSellers, { query: place })).items).toMatchObject([
    { id: second.shop.id, rating: 4.5, ratingCount: 2 },
    { id: first.shop.id, rating: 4, ratingCount: 1 },
  ])
})

test('a visitor pages through reviews, newest first, and learns only first names', async () => {
  const seller = await newSeller(origin, { shop: { isPublic: true } })
  for (const name of ['Asha Rao', 'सीमा देशपांडे', 'Imran.Pasha 9876543210']) {
    await review(await newCustomer(origin, { name }), seller, 5)
    wait(1000)
  }
  const read = (cursor?: string) =>
    clientOf(origin).call(routes.listPublicShopReviews, {
      id: seller.shop.id,
      query: { limit: 2, cursor },
    })
  const first = await read()
  const second = await read(first.nextCursor ?? '')
  expect([...first.items, ...second.items].map(({ firstName }) => firstName)).toEqual([
    'Imran',
    'सीमा',
    'Asha',
  ])
  expect(second.nextCursor).toBeNull()
})

test('a review joins a sample shop’s ratings, and leaves them when its author’s account does', async () => {
  const [customer, seller] = [await newCustomer(origin), await newSeller(origin)]
  await countRating(ctx.db, seller.shop.id, { stars: 14, ratings: 3 })
  await review(customer, seller, 1, 'Smudged')
  expect(await seller.call(routes.getOwnShop)).toMatchObject({ rating: 3.75, ratingCount: 4 })
  expect(await (await customer.send(routes.exportData)).text()).toContain('Smudged')

  await customer.call(routes.deleteAccount, { body: { confirmation: 'DELETE' } })
  await runJobs()
  expect((await seller.call(routes.listOwnShopReviews)).items).toEqual([])
  expect(await seller.call(routes.getOwnShop)).toMatchObject({ rating: 14 / 3, ratingCount: 3 })
})

test('the operator strikes out a review’s words, and its stars stay', async () => {
  const seller = await newSeller(origin)
  const { number } = await review(await newCustomer(origin), seller, 1, 'Something vile')
  await strikeReviewWords(ctx.db, Number(number.slice(3)), ctx.now())
  expect((await seller.call(routes.listOwnShopReviews)).items).toMatchObject([
    { rating: 1, text: '', orderNumber: number },
  ])
})
