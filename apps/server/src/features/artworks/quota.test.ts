import { routes } from '@printmarket/contract'
import { expect, test } from 'vitest'
import { addToCart, newCustomer, newSeller, photo, upload } from '../../testing/index.ts'
import { startServer } from '../../testing/server.ts'

const { origin } = await startServer({ UPLOAD_MB_PER_DAY: '1' })
const seller = await newSeller(origin)

test.each([
  [
    'previews',
    (customer, id, adjustments) =>
      customer.call(routes.checkArtwork, { id, body: { productId: 'visiting-card', adjustments } }),
  ],
  [
    'print files',
    (customer, artworkId, adjustments) =>
      addToCart(customer, seller, 100, { artworkId, artworkUse: { adjustments } }),
  ],
])('the %s made from one upload count against the day’s quota', async (_, make) => {
  const customer = await newCustomer(origin)
  const { id } = await upload(customer, await photo(700, 400).png().toBuffer(), 'noise.png')
  async function everyWay() {
    for (const rotation of [0, 90, 180, 270]) await make(customer, id, { rotation })
  }
  await expect(everyWay()).rejects.toMatchObject({ code: 'upload_quota' })
})
