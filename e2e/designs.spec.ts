import { readFile } from 'node:fs/promises'
import { expect, type Page, test } from '@playwright/test'
import { routes } from '@printmarket/contract'
import { balanceOf, cardPdf, newCustomer, newSeller, topUp } from '@printmarket/server/testing'
import { openAs, origin, shown } from './people.ts'

const PROMPT = 'Asha Sweets, 12 MG Road, Pune. Phone 98765 43210'

const button = (page: Page, name: string | RegExp) => page.getByRole('button', { name })
const field = (page: Page, name: string) => page.getByRole('textbox', { name, exact: true })

async function generate(page: Page, prompt: string) {
  await field(page, 'Describe your design').fill(prompt)
  await button(page, /^Generate$/).click()
}

test('check 8: a third generate on the free plan shows the paywall', async ({ page }) => {
  await openAs(page, await newCustomer(origin), '/design')
  await expect(button(page, '8 credits left')).toBeVisible()
  for (const left of [4, 0]) {
    await generate(page, `${PROMPT}. ${left ? 'Festive' : 'Modern'}`)
    await expect(button(page, `${left} credits left`)).toBeVisible()
    await expect(button(page, /^Concept \d/)).toHaveCount(4)
  }

  await generate(page, PROMPT)
  const paywall = page.getByRole('dialog', { name: 'You need more credits' })
  await expect(paywall).toContainText('not a generative image model')
  await expect(paywall).toContainText('renews from your wallet')
  await paywall.getByRole('button', { name: 'Close' }).click()

  await button(page, '0 credits left').click()
  const entries = button(page, /^Generate .*Asha Sweets/)
  await expect(entries).toHaveText([/4 credits.*Modern/, /4 credits.*Festive/])
  await entries.last().click()
  await expect(button(page, /^Concept \d/)).toHaveCount(4)
})

test('check 9: a failed generate shows an error toast and costs no credits', async ({ page }) => {
  const customer = await newCustomer(origin)
  await openAs(page, customer, '/design')
  await page.getByRole('switch', { name: 'Make the next generation fail' }).click()
  await generate(page, PROMPT)

  await expect(page.locator('[data-sonner-toast]')).toContainText('The design could not be made')
  await expect(shown(page, 'No credits were used')).toBeVisible()
  await expect(button(page, '8 credits left')).toBeVisible()
  expect(await customer.call(routes.getSubscription)).toMatchObject({ creditsLeft: 8 })
  await expect(field(page, 'Describe your design')).toHaveValue(PROMPT)

  await button(page, 'Retry').click()
  await expect(button(page, /^Concept \d/)).toHaveCount(4)
})

test('a prompt becomes a refined, corrected and renamed design in the cart', async ({ page }) => {
  const at = { lat: 26.9124, lng: 70.9123 }
  const [customer] = await Promise.all([
    newCustomer(origin, { at }),
    newSeller(origin, { shop: at }),
  ])
  await openAs(page, customer, '/design')
  await page.getByRole('radio', { name: '90 × 53 mm' }).click()
  await generate(page, PROMPT)
  await expect(button(page, 'Concept 2')).toBeVisible()

  await page.reload()
  await expect(field(page, 'Describe your design')).toHaveValue(PROMPT)
  await expect(page.getByRole('radio', { name: '90 × 53 mm' })).toBeChecked()
  await button(page, 'Concept 2').click()

  await field(page, 'What should change?').fill('qwerty zxcvb')
  await button(page, 'Refine for 1 credit').click()
  await expect(shown(page, 'We did not understand that change')).toBeVisible()
  await field(page, 'What should change?').clear()
  await page.getByRole('checkbox', { name: 'Other colours' }).click()
  await button(page, 'Refine for 1 credit').click()
  await expect(page.getByRole('radio', { name: 'Version 2: Other colours' })).toBeChecked()

  await button(page, 'Correct the words').click()
  await field(page, 'Business name').fill('Asha Mithai')
  await button(page, 'Update design').click()
  await expect(page.getByRole('heading', { name: 'Asha Mithai Visiting Card' })).toBeVisible()
  await expect(button(page, '3 credits left')).toBeVisible()

  await page.getByRole('radio', { name: 'Version 1: Original' }).click()
  await expect(page.getByRole('heading', { name: 'Asha Sweets Visiting Card' })).toBeVisible()
  await page.getByRole('radio', { name: 'Version 3: Edited' }).click()
  await expect(page.getByRole('heading', { name: 'Asha Mithai Visiting Card' })).toBeVisible()

  await button(page, /^Save$/).click()
  await button(page, 'In library').click()
  await button(page, 'Options for Asha Mithai Visiting Card').click()
  await field(page, 'Name').fill('Diwali card')
  await button(page, 'Rename').click()
  await button(page, /^Diwali card/).click()

  await button(page, 'Order this').click()
  await button(page, 'Customise').click()
  await expect(button(page, 'Front of Diwali card')).toBeVisible()
  await button(page, 'Add to cart').click()
  await expect(page).toHaveURL(/\/cart/)
  await expect(button(page, 'Preview Diwali card')).toBeVisible()
})

test('a design made from Customise comes back to that form, as it was left', async ({ page }) => {
  const [customer, seller] = [await newCustomer(origin), await newSeller(origin)]
  await openAs(page, customer, `/customise/${seller.listing.id}`)
  await field(page, 'Quantity').fill('750')
  await field(page, 'Notes for the shop').fill('Round corners')
  await button(page, 'Design one').click()
  await generate(page, PROMPT)
  await button(page, 'Concept 1').click()
  await button(page, 'Order this').click()
  await button(page, 'Add to cart').click()

  await expect(page).toHaveURL(/\/cart/)
  expect((await customer.call(routes.getCart)).groups).toMatchObject([
    {
      sellerId: seller.shop.id,
      items: [{ qty: 750, notes: 'Round corners', artwork: { source: 'ai' } }],
    },
  ])
})

test('an upload is kept in the library until it is deleted', async ({ page }) => {
  async function upload(name: string, buffer: Buffer) {
    const chooser = page.waitForEvent('filechooser')
    await button(page, 'Upload artwork').click()
    await (await chooser).setFiles({ name, mimeType: 'application/pdf', buffer })
  }
  await openAs(page, await newCustomer(origin), '/library')
  await upload('locked.pdf', await cardPdf({ password: 'secret' }))
  await expect(shown(page, 'This PDF needs a password')).toBeVisible()

  const pdf = await cardPdf()
  await upload('my card.pdf', pdf)
  await button(page, 'Options for my card').click()
  const download = page.waitForEvent('download')
  await button(page, 'Download').click()
  expect(await readFile(await (await download).path())).toEqual(pdf)

  await button(page, 'Delete').click()
  await page
    .getByRole('dialog', { name: 'Delete “my card”?' })
    .getByRole('button', { name: 'Delete' })
    .click()
  await expect(shown(page, 'Your library is empty')).toBeVisible()
})

test('a plan is bought from the wallet, upgraded online and cancelled', async ({ page }) => {
  const customer = await newCustomer(origin)
  await topUp(customer, 10_000)
  await openAs(page, customer, '/account')
  await button(page, 'Subscription').click()
  await button(page, 'Upgrade').click()
  await expect(page.getByRole('radio', { name: 'Wallet' })).toBeChecked()
  await button(page, 'Get Basic for ₹99').click()
  await expect(shown(page, '100 credits left')).toBeVisible()

  await button(page, 'Upgrade').click()
  await expect(page.getByRole('radio', { name: 'Online' })).toBeChecked()
  await button(page, 'Get Pro for ₹299').click()
  await button(page, /^Pay ₹299/).click()
  await expect(shown(page, '400 credits left')).toBeVisible()
  expect(await balanceOf(customer)).toBe(100)

  await button(page, 'Manage plan').click()
  await page.getByRole('radio', { name: 'Cancel the plan' }).click()
  await button(page, 'Confirm').click()
  await expect(shown(page, /^Ends on /)).toBeVisible()
  await button(page, 'Restore purchase').click()
  await expect(shown(page, 'Your Pro plan is on this device')).toBeVisible()
})
