import { expect, test } from '@playwright/test'
import { routes } from '@printmarket/contract'
import {
  addToCart,
  cardPdf,
  newCustomer,
  newSeller,
  placeOrder,
  tell,
  upload,
} from '@printmarket/server/testing'
import { messageBox } from './chatting.ts'
import { installed, storedOn } from './device.ts'
import { openAs, origin, shown } from './people.ts'

const button = (page, name) => page.getByRole('button', { name })
const tab = (page, name) => page.getByRole('tab', { name })
const banner = (page) => page.getByRole('status').filter({ hasText: /^Offline/ })

/** The addresses of the pictures that have really been drawn. */
const drawn = (page) =>
  page.locator('img').evaluateAll((images) =>
    images
      .filter((image) => image.checkVisibility() && image.naturalWidth > 0)
      .map(({ src }) => src.slice(0, 80))
      .join(),
  )

async function customerWithOrder(name) {
  const [seller, customer] = [await newSeller(origin), await newCustomer(origin, { name })]
  const artwork = await upload(customer, await cardPdf())
  const order = await placeOrder(customer, seller, 'offline', 500, { artworkId: artwork.id })
  const chat = await customer.call(routes.openThread, {
    body: { type: 'seller', orderId: order.id },
  })
  await tell(seller, chat, 'Matte or gloss?')
  // An ordered artwork is pictured as it was checked.
  const thumbnail = `${order.items[0].artwork.check.id}/thumbnail`
  return { seller, customer, artwork, thumbnail, order, chat }
}

test('check 11: with the network off, Orders shows the cached orders under the banner, and Checkout is disabled', async ({
  page,
  context,
}) => {
  const { seller, customer, order } = await customerWithOrder()
  await addToCart(customer, seller, 100)
  await openAs(page, customer)
  await installed(page)
  await expect.poll(() => storedOn(page)).toContain(order.number)
  await context.setOffline(true)

  for (const _restart of [1, 2]) {
    await page.goto('/')
    await tab(page, 'Orders').click()
    await expect(banner(page)).toBeVisible()
    await expect(shown(page, order.number).first()).toBeVisible()
    await button(page, 'Cart, 1 item').click()
    await expect(button(page, 'Check out')).toBeDisabled()
    await expect(shown(page, 'You need to be online for this.').first()).toBeVisible()
  }
  await page.goto('/checkout')
  await expect(button(page, 'Place order')).toBeDisabled()

  await context.setOffline(false)
  await expect(banner(page)).toBeHidden()
  await expect(button(page, 'Place order')).toBeEnabled()
})

test('weeks later and offline, the catalogue, plan, order and chat open with their pictures, and nothing is queued', async ({
  page,
  context,
}) => {
  const { customer, thumbnail, order, chat } = await customerWithOrder('Meena Joshi')
  await openAs(page, customer)
  await installed(page)
  await expect.poll(() => drawn(page)).toContain('/visiting-card/picture')
  await page.goto(`/orders/${order.id}`)
  await expect.poll(() => storedOn(page)).toContain(thumbnail)
  await page.goto(`/chats/${chat.id}`)
  await expect.poll(() => storedOn(page)).toContain('/threads/:id/messages')
  await context.setOffline(true)
  await page.clock.setSystemTime(Date.now() + 20 * 24 * 3600_000)

  await page.goto('/')
  await expect(shown(page, 'Namaste, Meena').first()).toBeVisible()
  await expect.poll(() => drawn(page)).toContain('/visiting-card/picture')
  await tab(page, 'Design').click()
  await expect(shown(page, /8 credits/).first()).toBeVisible()
  await expect(button(page, 'Generate')).toBeDisabled()
  await page.goto(`/orders/${order.id}`)
  await expect.poll(() => drawn(page)).toContain('data:image/webp')
  await expect(button(page, 'Cancel order')).toBeDisabled()
  await page.goto(`/chats/${chat.id}`)
  await expect(shown(page, 'Matte or gloss?').first()).toBeVisible()
  await messageBox(page).fill('Matte')
  await messageBox(page).press('Enter')
  await expect(button(page, 'Send')).toBeDisabled()

  await context.setOffline(false)
  await expect(button(page, 'Send')).toBeEnabled()
  await expect(messageBox(page)).toHaveValue('Matte')
  expect((await customer.call(routes.listMessages, { id: chat.id })).items).toHaveLength(1)
})

test('on a shared phone, nothing of one person is on screen or in storage after the next goes offline and restarts', async ({
  page,
  context,
}) => {
  const { customer, artwork, thumbnail, order, chat } = await customerWithOrder('Zubin Earlier')
  const traces = [
    'Zubin Earlier',
    'An unsent secret',
    'Matte or gloss?',
    order.number,
    artwork.id,
    thumbnail,
    customer.token,
  ]
  const tracesLeft = async () => {
    const held = (await storedOn(page)) + (await page.content())
    return traces.filter((trace) => held.includes(trace))
  }
  await openAs(page, customer, `/orders/${order.id}`)
  await installed(page)
  await expect.poll(() => storedOn(page)).toContain(thumbnail)
  await page.goto(`/chats/${chat.id}`)
  await messageBox(page).fill('An unsent secret')
  await expect.poll(tracesLeft).toEqual(traces)

  await context.setOffline(true)
  await page.goto('/account')
  await button(page, 'Sign out').click()
  await expect.poll(tracesLeft).toEqual([])

  await context.setOffline(false)
  await button(page, 'Continue with Google').click()
  await button(page, 'New account').click()
  await page.getByLabel('Your name').fill('Lata Later')
  await page.getByLabel('Phone number').fill('9876543210')
  await button(page, 'Continue').click()
  await expect.poll(() => storedOn(page)).toContain('"stage\\":\\"active')
  await context.setOffline(true)
  await page.goto('/orders')
  await expect(banner(page)).toBeVisible()
  await expect(shown(page, 'No active orders').first()).toBeVisible()
  expect(await tracesLeft()).toEqual([])
})

test('signing out offline signs out the other tabs of that browser too', async ({
  page,
  context,
}) => {
  await openAs(page, await newCustomer(origin), '/account')
  // Outside the demo, a sign-in is shared by every tab.
  await page.evaluate(() => localStorage.setItem('session', sessionStorage.getItem('session')))
  const otherTab = await context.newPage()
  await otherTab.goto('/account')
  for (const each of [page, otherTab]) await expect(button(each, 'Sign out')).toBeVisible()
  await context.setOffline(true)
  await button(page, 'Sign out').click()
  await expect(shown(otherTab, 'Good printing, from a shop near you').first()).toBeVisible()
  await expect.poll(() => storedOn(otherTab)).not.toMatch(/account:|token/)
})

test('an answer that takes over 10 seconds offers a retry', async ({ page }) => {
  await page.route('**/api/v1/wallet*', () => {})
  await openAs(page, await newCustomer(origin), '/wallet')
  await expect(shown(page, 'The server is taking too long').first()).toBeVisible({
    timeout: 30_000,
  })
  await expect(banner(page)).toBeHidden()
  await page.unroute('**/api/v1/wallet*')
  await button(page, 'Retry').click()
  await expect(shown(page, '₹0.00').first()).toBeVisible()
})

test('the web app can be installed, and offers a new version without forcing it', async ({
  page,
}) => {
  await openAs(page, await newCustomer(origin))
  await installed(page)
  const browser = await page.context().newCDPSession(page)
  const { installabilityErrors } = await browser.send('Page.getInstallabilityErrors')
  expect(installabilityErrors.filter(({ errorId }) => errorId !== 'in-incognito')).toEqual([])

  // To a browser, a worker at another address is a new version, as one with other bytes is.
  await page.evaluate(() => navigator.serviceWorker.register('/sw.js?next').then(() => {}))
  await expect(shown(page, 'A new version is ready').first()).toBeVisible()
  await Promise.all([page.waitForEvent('load'), button(page, 'Reload').click()])
  expect(await page.evaluate(() => navigator.serviceWorker.controller.scriptURL)).toContain('next')
})
