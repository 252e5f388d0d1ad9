import { expect, test } from '@playwright/test'
import { newCustomer, newSeller, placeOrder } from '@printmarket/server/testing'
import { installed } from './device.ts'
import { openAs, origin, shown } from './people.ts'

test('an order that arrives at the top of a list is also read first', async ({ page }) => {
  const [seller, customer] = [await newSeller(origin), await newCustomer(origin)]
  await openAs(page, customer, '/orders')
  const numbers = []
  for (let count = 0; count < 3; count++) {
    numbers.unshift((await placeOrder(customer, seller, 'offline')).number)
    await expect(page.getByRole('button', { name: /500 ×/ })).toContainText(numbers)
  }
})

test('a long list reads on to its end, holds only nearby rows, and keeps its place behind other screens', async ({
  page,
}) => {
  const [seller, customer] = [await newSeller(origin), await newCustomer(origin)]
  const { number } = await placeOrder(customer, seller, 'offline')
  for (let count = 1; count < 35; count++) await placeOrder(customer, seller, 'offline')
  await openAs(page, customer, '/orders')
  const rows = page.getByRole('button', { name: /500 ×/ })
  const oldest = rows.filter({ hasText: number })
  await rows.first().hover()
  await expect(async () => {
    await page.mouse.wheel(0, 1500)
    await expect(oldest).toBeInViewport({ timeout: 200 })
  }).toPass({ intervals: [100] })
  await expect.poll(() => rows.count()).toBeLessThan(30)

  await page.getByRole('tab', { name: 'Home' }).click()
  await expect(shown(page, number)).toHaveCount(0)
  await page.getByRole('tab', { name: 'Orders' }).click()
  await expect(oldest).toBeInViewport()
  await oldest.click()
  await page.getByRole('button', { name: 'Back' }).click()
  await expect(oldest).toBeInViewport()
})

test('a tap on a phone browser’s notification opens its order', async ({ page, context }) => {
  // As on a phone whose owner is in another app: allowed, but only through the worker.
  await page.addInitScript(() => {
    document.hasFocus = () => false
    window.Notification = Object.assign(
      function () {
        throw new TypeError('Illegal constructor')
      },
      { permission: 'granted' },
    )
    ServiceWorkerRegistration.prototype.showNotification = async (_, { data }) => {
      window.raised = data
    }
  })
  const seller = await newSeller(origin)
  await openAs(page, seller, '/seller')
  await installed(page)
  await expect(shown(page, 'In progress')).toBeVisible()
  const order = await placeOrder(await newCustomer(origin), seller, 'offline')
  const data = await (await page.waitForFunction(() => window.raised)).jsonValue()

  await context.serviceWorkers()[0].evaluate((carried) => {
    const tap = {
      notification: { data: carried, close() {} },
      waitUntil: (work) => work.catch(() => {}),
    }
    self.dispatchEvent(Object.assign(new Event('notificationclick'), tap))
  }, data)
  await expect(page).toHaveURL(`/seller/orders/${order.id}`)
  expect(data.path).toBe(`/seller/orders/${order.id}`)
})
