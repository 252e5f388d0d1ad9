import { expect, type Page, test } from '@playwright/test'
import { routes } from '@printmarket/contract'
import {
  addToCart,
  cardPdf,
  deliveredOrder,
  move,
  newCustomer,
  newPerson,
  newSeller,
  pay,
  placeOrder,
  sendProof,
  upload,
} from '@printmarket/server/testing'
import { button, emptyPlace, field, openAs, origin, shown } from './people.ts'
import { openShop, selling } from './screens/trade.ts'

test.use({ viewport: { width: 360, height: 740 } })

async function neighbours() {
  const at = emptyPlace()
  const seller = await newSeller(origin, {
    shop: { ...at, deliveryMethods: ['courier', 'transport', 'collect'] },
  })
  return { at, seller, customer: await newCustomer(origin, { at }) }
}

/** Has the page count every press, whatever the test makes it on. */
async function countTaps(page: Page): Promise<() => number> {
  let taps = 0
  await page.exposeFunction('tapped', () => taps++)
  await page.addInitScript("addEventListener('pointerdown', () => tapped(), true)")
  return () => taps
}

async function buyAndPay(page: Page) {
  for (const name of ['Add to cart', 'Check out', 'Place order', /^Pay ₹/])
    await button(page, name).click()
  await expect(shown(page, 'Waiting for the shop to accept')).toBeVisible()
}

test('from Home, a new job with saved artwork is ordered and paid for in ten taps', async ({
  page,
}) => {
  const at = emptyPlace()
  await selling(await openShop(origin, 'Kaveri Offset', at), 'visiting-card')
  const customer = await newCustomer(origin, { at })
  const artwork = await upload(customer, await cardPdf())
  const taps = await countTaps(page)
  await openAs(page, customer)
  for (const name of ['Visiting Cards', /^Visiting Card The everyday/, 'Customise'])
    await button(page, name).click()
  await page.getByRole('radio', { name: /^500 / }).click()
  await button(page, 'From library').click()
  await button(page, /^card/).click()
  await buyAndPay(page)

  expect(taps()).toBe(10)
  expect((await customer.call(routes.listOrders)).items).toMatchObject([
    { paymentStatus: 'paid', items: [{ qty: 500, artwork: { id: artwork.id } }] },
  ])
})

test('Home repeats a delivered job in five taps, and leads to a proof that waits', async ({
  page,
}) => {
  const { seller, customer } = await neighbours()
  const delivered = await deliveredOrder(customer, seller)
  const proofed = await move(seller, await placeOrder(customer, seller, 'offline', 700), 'accepted')
  await sendProof(seller, proofed)
  const taps = await countTaps(page)
  const read = page.waitForResponse(`**/api/v1/orders/${delivered.id}`)
  await openAs(page, customer)
  await read
  await button(page, new RegExp(`^${delivered.items[0].qty} × Visiting Card`)).click()
  await buyAndPay(page)
  expect(taps()).toBe(5)

  await page.goto('/')
  await button(page, /Proof to approve/).click()
  await expect(page).toHaveURL(`/orders/${proofed.id}`)
})

test('a first address, added for one shop’s courier, leaves the other shop’s order collected', async ({
  page,
}) => {
  const { at, seller } = await neighbours()
  const other = await newSeller(origin, { shop: { ...at, deliveryMethods: ['courier'] } })
  const customer = await newPerson(origin, 'customer')
  for (const shop of [seller, other]) await addToCart(customer, shop, 100)
  await openAs(page, customer, '/checkout')
  const total = page.getByRole('status', { name: 'Total', exact: true })
  const before = (await total.textContent()) ?? ''

  await button(page, 'Add an address').click()
  await button(page, 'Paste a maps link').click()
  await field(page, 'Maps link or coordinates').fill(`${at.lat.toFixed(4)}, ${at.lng.toFixed(4)}`)
  await field(page, 'Building, street and area').fill('14 Market Road')
  await field(page, 'City').fill('Nagpur')
  await field(page, 'PIN code').fill('440001')
  await button(page, 'Save address').click()
  await expect(button(page, 'Place order')).toBeEnabled()
  await expect(page.getByRole('radio', { name: /^Collect/ })).toBeChecked()
  await expect(total).toHaveText(before)
})

test('a payment whose answer is lost with the network says so, and then that it went through', async ({
  page,
  context,
}) => {
  const { seller, customer } = await neighbours()
  const { paymentId } = await placeOrder(customer, seller, 'online')
  await openAs(page, customer, `/payments/${paymentId}`)
  await page.route('**/confirm', async (route) => {
    await context.setOffline(true)
    await pay(customer, paymentId)
    await route.abort()
  })
  await button(page, /^Pay ₹/).click()
  await expect(shown(page, 'The connection dropped while you were paying')).toBeVisible()
  await expect(button(page, 'Close without paying')).toBeHidden()

  await context.setOffline(false)
  await expect(shown(page, 'Payment received')).toBeVisible()
})

test('a sheet stays open, with its words, when the window grows a second pane', async ({
  page,
}) => {
  const { seller, customer } = await neighbours()
  const order = await move(seller, await placeOrder(customer, seller, 'offline'), 'accepted')
  await sendProof(seller, order)
  await openAs(page, customer, `/orders/${order.id}`)
  await button(page, 'Ask for changes').click()
  await field(page, 'What should change?').fill('A larger name')
  await page.setViewportSize({ width: 1280, height: 800 })
  await expect(page.locator('[role=navigation]')).toBeVisible()
  await expect(field(page, 'What should change?')).toHaveValue('A larger name')
})
