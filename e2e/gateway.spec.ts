import { join } from 'node:path'
import { expect, type Page, test } from '@playwright/test'
import { balanceOf, newCustomer, newSeller, placeOrder } from '@printmarket/server/testing'
import { root } from '../scripts/folders.ts'
import { type Demo, startDemo } from '../scripts/system/demo.ts'
import { openAs, shown } from './people.ts'

let demo: Demo
test.beforeAll(async () => {
  demo = await startDemo(join(root, 'apps/server/src/testing/gateway-demo.ts'))
})
test.afterAll(() => demo.stop())

const button = (page: Page, name: string) => page.getByRole('button', { name, exact: true })

test('an order is paid on the gateway’s page, after leaving it once and failing once', async ({
  page,
}) => {
  const [customer, seller] = await Promise.all([newCustomer(demo.url), newSeller(demo.url)])
  const order = await placeOrder(customer, seller, 'online')
  await openAs(page, customer, `${demo.url}/orders/${order.id}`)
  await button(page, 'Pay now').click()
  await expect(shown(page, 'on a secure page')).toBeVisible()

  await button(page, 'Pay ₹500.00').click()
  await expect(page.getByRole('heading', { name: 'Fake Razorpay: ₹500.00' })).toBeVisible()
  await page.goBack()
  await expect(shown(page, 'Waiting for your payment')).toBeVisible()
  await button(page, 'I have paid: check now').click()
  await expect(shown(page, 'has not confirmed a payment yet')).toBeVisible()

  await button(page, 'Pay ₹500.00').click()
  await page.request.get(
    await page.getByRole('link', { name: 'Decline' }).evaluate((link) => link.href),
  )
  await page.goBack()
  await expect(shown(page, 'The payment failed')).toBeVisible()

  await button(page, 'Pay ₹500.00').click()
  await page.getByRole('link', { name: 'Pay by UPI' }).click()
  await expect(shown(page, 'Payment received')).toBeVisible()
  await button(page, 'View order').click()
  await expect(shown(page, 'Paid online')).toBeVisible()
})

test('a top-up through the gateway leads back to the wallet', async ({ page }) => {
  const customer = await newCustomer(demo.url)
  await openAs(page, customer, `${demo.url}/wallet`)
  await button(page, 'Top up').click()
  const amount = page.getByRole('textbox', { name: 'Amount in rupees' })
  await amount.fill('0.99')
  await button(page, 'Continue to payment').click()
  await expect(shown(page, 'Online payment starts at ₹1.00')).toBeVisible()
  await amount.fill('250')
  await button(page, 'Continue to payment').click()

  await button(page, 'Pay ₹250.00').click()
  await page.getByRole('link', { name: 'Pay by UPI' }).click()
  await button(page, 'Continue').click()
  await expect(page.getByRole('group', { name: 'Balance' })).toContainText('₹250.00')
  expect(await balanceOf(customer)).toBe(25_000)
})
