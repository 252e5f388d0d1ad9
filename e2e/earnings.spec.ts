import { readFile } from 'node:fs/promises'
import { expect, test } from '@playwright/test'
import { routes } from '@printmarket/contract'
import {
  chargeShop,
  complain,
  earn,
  newCustomer,
  newSeller,
  signIn,
} from '@printmarket/server/testing'
import { openAs, origin, shown } from './people.ts'

test('a seller reads their earnings, says where to be paid, and downloads a statement', async ({
  page,
}) => {
  const [customer, seller] = await Promise.all([newCustomer(origin), newSeller(origin)])
  const order = await earn(customer, seller, 1250)
  const [agent, thread] = [await signIn(origin, 'demo-support'), await complain(customer, order)]
  await chargeShop(agent, thread, 5000)
  await agent.call(routes.closeThread, thread)
  const press = (name: string | RegExp) => page.getByRole('button', { name }).click()
  const field = (name: string) => page.getByRole('textbox', { name, exact: true })

  await openAs(page, seller, '/seller/earnings')
  await expect(page.getByRole('group', { name: 'Pending' })).toContainText('₹1,200.00')
  await expect(page.getByRole('group', { name: 'Payable' })).toContainText('₹0.00')
  await expect(page.getByRole('group', { name: 'Coming to you' })).toContainText('₹1,200.00')
  await expect(shown(page, /Payable from \d/)).toBeVisible()
  await expect(shown(page, `Support credited the customer for ${order.number}`)).toBeVisible()
  await expect(shown(page, 'Misprint')).toBeVisible()

  await press('Add payout details')
  await field('Account holder’s name').fill('Asha Rao')
  await field('Account number').fill('0012 3456 7890')
  await field('Account number again').fill('001234567809')
  await field('IFSC').fill('sbin0001234')
  await press('Save')
  await expect(shown(page, 'not the same as the number above')).toBeVisible()
  await field('Account number again').fill('001234567890')
  await press('Save')
  await press('Account ending 7890, SBIN0001234')
  await page.getByRole('radio', { name: 'UPI' }).click()
  await field('UPI id').fill('Asha@OKSBI')
  await press('Save')
  await expect(shown(page, 'asha@oksbi')).toBeVisible()

  await chargeShop(agent, thread, 2500)
  await expect(page.getByRole('group', { name: 'Pending' })).toContainText('₹1,175.00')

  await press('Monthly statements')
  const [download] = await Promise.all([page.waitForEvent('download'), press(/^\w+ \d{4}$/)])
  expect(download.suggestedFilename()).toMatch(/^earnings-\d{4}-\d\d\.csv$/)
  expect(await readFile(await download.path(), 'utf8')).toContain('Closing balance,,,,1175.00')
})
