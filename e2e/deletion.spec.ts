import { json } from 'node:stream/consumers'
import { expect, test } from '@playwright/test'
import { routes } from '@printmarket/contract'
import { newCustomer, newSeller, placeOrder, topUp } from '@printmarket/server/testing'
import { storedOn } from './device.ts'
import { openAs, openOnAnotherDevice, origin } from './people.ts'

const button = (page, name) => page.getByRole('button', { name })

test('check 12: deletion is refused while an order is active, and the message names it', async ({
  page,
}) => {
  const customer = await newCustomer(origin)
  const order = await placeOrder(customer, await newSeller(origin), 'offline')
  await openAs(page, customer, '/account')
  await button(page, 'Delete account').click()
  await expect(button(page, 'Delete my account')).toBeDisabled()
  await page.getByLabel('Type DELETE to confirm').fill('DELETE')
  await button(page, 'Delete my account').click()

  await expect(page.getByRole('alert')).toContainText(
    new RegExp(`cannot be deleted.*${order.number}`),
  )
  expect(await customer.call(routes.getProfile)).toMatchObject({ id: customer.user.id })
})

test('a person is told what they are owed, takes their data and deletes the account, on every device', async ({
  page,
  browser,
}) => {
  const customer = await newCustomer(origin, { name: 'Farida Leaving' })
  await topUp(customer, 120_000)
  const tablet = await openOnAnotherDevice(browser, customer)
  await expect.poll(() => storedOn(tablet)).toContain('Farida Leaving')

  await openAs(page, customer, '/account/delete')
  await expect(page.getByText('₹1,200.00 will be repaid to you')).toBeVisible()
  const downloading = page.waitForEvent('download')
  await button(page, 'Download my data').click()
  const data = await json(await (await downloading).createReadStream())
  expect(JSON.stringify(data)).toContain('Farida Leaving')

  await page.getByLabel('Type DELETE to confirm').fill(' delete ')
  await button(page, 'Delete my account').click()
  await expect(page.getByText('Your account has been deleted')).toBeVisible()
  for (const device of [page, tablet]) {
    await expect(button(device, 'Continue with Google')).toBeVisible()
    await expect.poll(() => storedOn(device)).not.toMatch(/Farida|account:|token/)
  }
})

test('Profile copies the account’s id', async ({ page, context }) => {
  await context.grantPermissions(['clipboard-read', 'clipboard-write'])
  const customer = await newCustomer(origin)
  await openAs(page, customer, '/account/profile')
  await button(page, 'Copy my account id').click()
  await expect(page.getByText('Account id copied')).toBeVisible()
  expect(await page.evaluate(() => navigator.clipboard.readText())).toBe(customer.user.id)
})
