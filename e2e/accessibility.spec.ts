import { AxeBuilder } from '@axe-core/playwright'
import { expect, type Page, test } from '@playwright/test'
import { routes } from '@printmarket/contract'
import {
  addToCart,
  generate,
  newCustomer,
  newSeller,
  placeOrder,
  signIn,
  tell,
} from '@printmarket/server/testing'
import { openAs, origin } from './people.ts'

test.use({ viewport: { width: 360, height: 740 } })

/** Opens each screen by its address, as a deep link or a reload would. */
async function expectSound(page: Page, paths: string[]) {
  const errors: string[] = []
  page.on('pageerror', (error) => errors.push(error.message))
  for (const [index, path] of paths.entries()) {
    await page.emulateMedia({ colorScheme: index % 2 ? 'dark' : 'light' })
    await page.goto(path)
    await expect(page.getByRole('heading', { level: 1 })).toBeVisible()
    await expect(page.getByRole('progressbar', { name: 'Loading' })).toHaveCount(0)
    const { violations } = await new AxeBuilder({ page }).analyze()
    const overflows = await page.evaluate(() => document.documentElement.scrollWidth > innerWidth)
    expect
      .soft({
        path: new URL(page.url()).pathname,
        violations: violations.map(({ id }) => id),
        overflows,
        errors,
      })
      .toEqual({ path, violations: [], overflows: false, errors: [] })
  }
}

async function busyPeople() {
  const [seller, customer] = [await newSeller(origin), await newCustomer(origin)]
  const order = await placeOrder(customer, seller, 'offline')
  const chat = await customer.call(routes.openThread, {
    body: { type: 'seller', orderId: order.id },
  })
  await tell(seller, chat, 'It will be ready on Friday')
  return { seller, customer, order, chat }
}

test('each of a customer’s screens opens by its address, fits 360 px and passes axe', async ({
  page,
}) => {
  test.slow()
  const { seller, customer, order, chat } = await busyPeople()
  const { paymentId } = await placeOrder(customer, seller, 'online')
  const [concept] = (await generate(customer, 'Card for Asha Sweets, 98765 43210')).artworks
  await addToCart(customer, seller, 100, { artworkId: concept.id })
  await expectSound(await openAs(page, customer), [
    '/',
    '/search',
    '/location',
    '/categories/visiting-cards',
    '/products/visiting-card',
    `/shops/${seller.shop.id}`,
    `/customise/${seller.listing.id}`,
    '/cart',
    '/checkout',
    `/payments/${paymentId}`,
    '/orders',
    `/orders/${order.id}`,
    '/wallet',
    '/design',
    `/designs/${concept.id}`,
    '/library',
    '/subscription',
    '/chats',
    `/chats/${chat.id}`,
    '/help',
    '/account',
    '/account/profile',
    '/account/addresses',
    `/account/addresses/${customer.address.id}`,
    '/account/delete',
  ])
})

test('so does each of a seller’s', async ({ page }) => {
  const { seller, order, chat } = await busyPeople()
  await expectSound(await openAs(page, seller), [
    '/seller',
    '/seller/orders',
    `/seller/orders/${order.id}`,
    '/seller/listings',
    '/seller/listings/new',
    `/seller/listings/${seller.listing.id}`,
    '/seller/shop',
    '/seller/share',
    '/seller/reviews',
    '/seller/chats',
    `/seller/chats/${chat.id}`,
    '/seller/account',
  ])
})

test('so does each of an agent’s', async ({ page }) => {
  const { customer, order } = await busyPeople()
  const thread = await customer.call(routes.openThread, {
    body: { type: 'support', orderId: order.id },
  })
  await tell(customer, thread, 'It is late')
  await expectSound(await openAs(page, await signIn(origin, 'demo-support')), [
    '/support',
    `/support/${thread.id}`,
    '/support/account',
  ])
})
