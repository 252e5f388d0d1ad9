import { routes } from '@printmarket/contract'
import { expect, test } from 'vitest'
import { newCustomer, newSeller } from '../../testing/index.ts'
import { deliveredOrder } from '../../testing/reviews.ts'
import { startServer } from '../../testing/server.ts'

const { origin } = await startServer()

test('reviews that are all sent twice at once, while the shop is edited, each count once', async () => {
  const seller = await newSeller(origin)
  const reviews = await Promise.all(
    [5, 4, 4, 3, 1, 5, 2].map(async (rating) => {
      const customer = await newCustomer(origin)
      const { id } = await deliveredOrder(customer, seller)
      return () => customer.send(routes.reviewOrder, { id, body: { rating } })
    }),
  )
  const edit = () => seller.send(routes.updateShop, { body: { radiusKm: 12 } })
  const replies = await Promise.all(reviews.flatMap((send) => [send(), edit(), send()]))
  expect(replies.filter(({ ok }) => !ok).map(({ status }) => status)).toEqual(
    reviews.map(() => 409),
  )
  expect(await seller.call(routes.getOwnShop)).toMatchObject({ rating: 24 / 7, ratingCount: 7 })
})
