import { routes } from '@printmarket/contract'
import { expect, test, vi } from 'vitest'
import { addToCart, cardPdf, newCustomer, newSeller, upload } from '../../testing/index.ts'
import { startServer } from '../../testing/server.ts'

const { origin, ctx } = await startServer()

test('a quantity changed while a new file is being checked keeps both changes', async () => {
  const [customer, seller] = [await newCustomer(origin), await newSeller(origin)]
  const { id } = await addToCart(customer, seller, 100)
  const { id: artworkId } = await upload(customer, await cardPdf())
  const change = (body) => customer.call(routes.updateCartItem, { id, body })
  vi.spyOn(ctx.workers, 'run').mockImplementationOnce(async (...task) => {
    await change({ qty: 200 })
    return ctx.workers.run(...task)
  })

  await change({ artworkId })
  expect((await customer.call(routes.getCart)).groups[0].items).toMatchObject([
    { qty: 200, artwork: { id: artworkId } },
  ])
})
