import { execFileSync } from 'node:child_process'
import { readFile } from 'node:fs/promises'
import { expect, type Page, test } from '@playwright/test'
import { routes } from '@printmarket/contract'
import {
  addToCart,
  balanceOf,
  cardPdf,
  checkOut,
  checkoutOf,
  move,
  moveThrough,
  newCustomer,
  newSeller,
  pay,
  placeOrder,
  topUp,
  upload,
} from '@printmarket/server/testing'
import { button, downloadPdf, step } from './order-screens.ts'
import { openAs, openOnAnotherDevice, origin, shown } from './people.ts'

const TIME = /\d{1,2} \w+( \d{4})?, \d{1,2}:\d\d\s[ap]m/

const people = () => Promise.all([newCustomer(origin), newSeller(origin)])
const cardOf = (page: Page, order: { number: string }) =>
  page.getByRole('button', { name: `${order.number} ·` })

test('check 6: the timeline shows accepted and printing, with times', async ({ page, browser }) => {
  const [customer, seller] = await people()
  const order = await placeOrder(customer, seller, 'offline')

  const counter = await openOnAnotherDevice(browser, seller, '/seller/orders')
  await cardOf(counter, order).click()
  await expect(shown(counter, 'left to answer')).toBeVisible()
  await button(counter, 'Accept').click()
  await button(counter, 'Start printing').click()
  await expect(button(counter, 'Mark ready')).toBeVisible()

  await openAs(page, customer, '/orders')
  await cardOf(page, order).click()
  await expect(step(page, 'Accepted')).toContainText(TIME)
  await expect(step(page, 'Printing')).toContainText(TIME)
  await expect(step(page, 'Ready')).not.toContainText(TIME)
  await expect(shown(page, 'Agreed with the shop in chat')).toBeVisible()
  await expect(button(page, 'Cancel order')).toBeHidden()
})

test('check 7: cancelling an accepted online order puts its total in the wallet', async ({
  page,
}) => {
  const [customer, seller] = await people()
  const order = await placeOrder(customer, seller, 'online', 1250)

  await openAs(page, customer, `/orders/${order.id}`)
  await expect(shown(page, 'left to pay')).toBeVisible()
  await button(page, 'Pay now').click()
  await button(page, 'Pay ₹1,250.00').click()
  await expect(shown(page, 'Paid online')).toBeVisible()
  await move(seller, order, 'accepted')
  await page.reload()
  await expect(step(page, 'Accepted')).toContainText(TIME)

  await button(page, 'Cancel order').click()
  const question = page.getByRole('dialog')
  await expect(question).toContainText('The full ₹1,250.00 is refunded to your wallet')
  await button(question, 'Cancel order').click()
  await expect(step(page, 'Cancelled')).toContainText(TIME)
  await button(page, 'Open wallet').click()
  await expect(page.getByRole('group', { name: 'Balance' })).toContainText('₹1,250.00')
  await expect(shown(page, `Refund for ${order.number}`)).toBeVisible()
})

test('a top-up that fails at first reaches the wallet once', async ({ page }) => {
  const customer = await newCustomer(origin)
  await openAs(page, customer, '/wallet')
  await button(page, 'Top up').click()
  const amount = page.getByRole('textbox', { name: 'Amount in rupees' })
  await amount.fill('12,50')
  await button(page, 'Continue to payment').click()
  await expect(shown(page, 'Enter an amount in rupees')).toBeVisible()
  await amount.fill('Rs. 1,200.50/-')
  await button(page, 'Continue to payment').click()

  await expect(shown(page, 'Simulated payment')).toBeVisible()
  await button(page, 'Simulate a failure').click()
  await expect(shown(page, 'The payment failed')).toBeVisible()
  expect(await balanceOf(customer)).toBe(0)

  await button(page, 'Pay ₹1,200.50').click()
  await expect(page.getByRole('group', { name: 'Balance' })).toContainText('₹1,200.50')
  await expect(shown(page, '+₹1,200.50')).toHaveCount(1)
})

test('an unpaid checkout is cancelled whole, and money that comes late is kept', async ({
  page,
}) => {
  const [customer, seller] = await people()
  await addToCart(customer, await newSeller(origin), 100)
  await addToCart(customer, seller, 200)
  const { payment } = await checkOut(customer, await checkoutOf(customer, 'online'))
  const paymentId = payment?.id ?? ''

  await openAs(page, customer, `/payments/${paymentId}`)
  await expect(shown(page, 'For your 2 orders')).toBeVisible()
  await button(page, 'Close without paying').click()
  await expect(shown(page, 'Awaiting payment')).toHaveCount(2)
  await page.getByRole('button', { name: seller.shop.shopName }).click()
  await button(page, 'Cancel order').click()
  await expect(page.getByRole('dialog')).toContainText('all cancelled together')
  await button(page.getByRole('dialog'), 'Cancel order').click()
  await expect(shown(page, 'You cancelled this order')).toBeVisible()
  await button(page, 'Back').click()
  await expect(shown(page, 'No active orders')).toBeVisible()

  await page.goto(`/payments/${paymentId}`)
  await expect(shown(page, 'This can no longer be paid')).toBeVisible()
  await pay(customer, paymentId)
  await page.reload()
  await expect(shown(page, 'all ₹300.00 went to your wallet')).toBeVisible()
})

test('a shop finds an order, takes its file and its payment, and delivers it', async ({ page }) => {
  const [customer, seller] = await people()
  const bytes = await cardPdf()
  const { id: artworkId } = await upload(customer, bytes)
  const order = await placeOrder(customer, seller, 'offline', 500, { artworkId })
  const other = await placeOrder(customer, seller, 'offline')
  await moveThrough(seller, order, 'accepted', 'printing', 'ready')

  await openAs(page, seller, '/seller/orders?stage=new')
  await expect(cardOf(page, other)).toBeVisible()
  await expect(cardOf(page, order)).toBeHidden()
  await page.getByRole('searchbox').fill(order.number)
  await expect(cardOf(page, other)).toBeHidden()
  await cardOf(page, order).click()

  const download = page.waitForEvent('download')
  await button(page, 'Download').click()
  expect(await readFile(await (await download).path())).toEqual(bytes)

  await page.getByRole('button', { name: 'Tracking reference' }).click()
  await page.getByRole('textbox', { name: 'Tracking reference' }).fill('VRL 40028811')
  await button(page, 'Save').click()
  await button(page, 'Mark shipped').click()
  await expect(step(page, 'Shipped')).toContainText(TIME)
  await expect(button(page, 'Mark delivered')).toBeHidden()
  await button(page, 'Mark payment received').click()
  await button(page, 'Yes, received').click()
  await button(page, 'Mark delivered').click()
  await expect(step(page, 'Delivered')).toContainText(TIME)
  expect(await customer.call(routes.getOrder, order)).toMatchObject({
    paymentStatus: 'paid',
    trackingRef: 'VRL 40028811',
  })
})

test('a shop that rejects a paid offline order owes the refund itself', async ({
  page,
  browser,
}) => {
  const [customer, seller] = await people()
  const order = await placeOrder(customer, seller, 'offline')
  await seller.call(routes.markOfflinePaid, order)

  const counter = await openOnAnotherDevice(browser, seller, `/seller/orders/${order.id}`)
  await button(counter, 'Reject').click()
  await button(counter, 'Reject order').click()
  await expect(shown(counter, 'Give a reason')).toBeVisible()
  await counter.getByRole('textbox', { name: 'Reason' }).fill('No matte stock until Monday')
  await button(counter, 'Reject order').click()
  await expect(button(counter, 'Mark payment returned')).toBeVisible()

  await openAs(page, customer, `/orders/${order.id}`)
  await expect(shown(page, 'No matte stock until Monday')).toBeVisible()
  await expect(shown(page, 'Refund due from the shop')).toBeVisible()

  await button(counter, 'Mark payment returned').click()
  await button(counter, 'Yes, returned').click()
  await expect(shown(counter, 'You have returned ₹500.00')).toBeVisible()
  await page.reload()
  await expect(shown(page, 'Returned by the shop')).toBeVisible()
  expect(await balanceOf(customer)).toBe(0)
})

test('a cancel that comes after printing began reloads the order and says so', async ({ page }) => {
  const [customer, seller] = await people()
  await topUp(customer, 50_000)
  const order = await placeOrder(customer, seller, 'wallet')
  // With no live events, only the refusal can tell the screen that it is out of date.
  await page.routeWebSocket(/realtime/, () => {})

  await openAs(page, customer, `/orders/${order.id}`)
  await button(page, 'Cancel order').click()
  await moveThrough(seller, order, 'accepted', 'printing')
  await button(page.getByRole('dialog'), 'Cancel order').click()
  await expect(shown(page, 'This order had changed')).toBeVisible()
  await expect(step(page, 'Printing')).toContainText(TIME)
  expect(await balanceOf(customer)).toBe(0)
})

test('a collected order is paid by UPI, and then has a receipt and a review', async ({
  page,
  browser,
  context,
}) => {
  const customer = await newCustomer(origin)
  const seller = await newSeller(origin, {
    shop: { deliveryMethods: ['collect'], upiId: 'press@okbank' },
  })
  const { total } = await addToCart(customer, seller, 1250)
  const deliveries = [{ sellerId: seller.shop.id, method: 'collect' as const }]
  const {
    orders: [order],
  } = await checkOut(customer, { paymentMethod: 'offline', deliveries, expectedTotal: total })
  await moveThrough(seller, order, 'accepted', 'printing')

  await context.grantPermissions(['clipboard-read', 'clipboard-write'])
  await openAs(page, customer, `/orders/${order.id}`)
  await expect(shown(page, '₹1,250.00 to press@okbank')).toBeVisible()
  await button(page, 'Copy the UPI id').click()
  await expect.poll(() => page.evaluate(() => navigator.clipboard.readText())).toBe('press@okbank')
  const code = page.getByRole('img', { name: 'QR code to pay the shop by UPI' })
  const scanned = execFileSync('zbarimg', ['--quiet', '--raw', '--nodbus', '-'], {
    input: await code.screenshot(),
  })
  const link = new URL(String(scanned))
  expect([link.protocol, link.searchParams.get('pa'), link.searchParams.get('am')]).toEqual([
    'upi:',
    'press@okbank',
    '1250.00',
  ])

  const counter = await openOnAnotherDevice(browser, seller, `/seller/orders/${order.id}`)
  await button(counter, 'Mark ready to collect').click()
  await expect(shown(page, 'Your order is waiting at the shop')).toBeVisible()
  await expect(step(page, 'Shipped')).toBeHidden()
  await button(counter, 'Mark payment received').click()
  await button(counter, 'Yes, received').click()
  await button(counter, 'Mark collected').click()
  await expect(step(page, 'Collected')).toContainText(TIME)
  await expect(code).toBeHidden()

  const [receipt] = (await downloadPdf(page, 'Download receipt')).pages
  expect(receipt.text()).toMatch(/PAID.*not a tax invoice.*Total ₹1,250.00/)

  await page.getByRole('radio', { name: '4 stars' }).click()
  await page.getByRole('textbox', { name: 'What should others know?' }).fill('Sharp, and on time')
  await button(page, 'Post review').click()
  await expect(page.getByRole('heading', { name: 'Your review' })).toBeVisible()
  await expect(shown(counter, 'Sharp, and on time')).toBeVisible()
})

test('a shop’s queue is in order of due date, flags what is overdue, and moves an order in one tap', async ({
  page,
}) => {
  const customer = await newCustomer(origin, { name: 'Asha Rao' })
  const seller = await newSeller(origin)
  const dueIn = async (turnaroundDays: number) => {
    await seller.call(routes.updateListing, { id: seller.listing.id, body: { turnaroundDays } })
    return move(seller, await placeOrder(customer, seller, 'offline'), 'accepted')
  }
  const [later, soon, last] = [await dueIn(5), await dueIn(1), await dueIn(9)]
  await page.clock.install({ time: Date.parse(soon.dueAt) + 3_600_000 })

  await openAs(page, seller, '/seller/orders')
  await expect(cardOf(page, soon)).toContainText('Overdue')
  await expect(shown(page, 'Overdue')).toHaveCount(1)
  const tops = await Promise.all(
    [soon, later, last].map(async (order) => (await cardOf(page, order).boundingBox())?.y ?? NaN),
  )
  expect(tops[0]).toBeLessThan(tops[1])
  expect(tops[1]).toBeLessThan(tops[2])
  await expect(button(page, 'Call Asha Rao')).toHaveCount(3)

  await button(page, `Start printing, order ${soon.number}`).click()
  await expect(button(page, `Mark ready, order ${soon.number}`)).toBeVisible()
})
