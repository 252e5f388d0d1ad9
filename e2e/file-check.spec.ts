import { expect, type Page, test } from '@playwright/test'
import { routes } from '@printmarket/contract'
import { cardPdf, newCustomer, newSeller, photo } from '@printmarket/server/testing'
import { openAs, origin, shown } from './people.ts'

const button = (page: Page, name: string | RegExp) => page.getByRole('button', { name })

async function customise(page: Page, listing = {}) {
  const [customer, seller] = [await newCustomer(origin), await newSeller(origin, { listing })]
  await openAs(page, customer, `/customise/${seller.listing.id}`)
  const inCart = async () => (await customer.call(routes.getCart)).groups[0].items[0]
  return { customer, inCart }
}

async function upload(page: Page, name: string, buffer: Buffer) {
  const choosing = page.waitForEvent('filechooser')
  await button(page, 'Upload a file').click()
  await (await choosing).setFiles({ name, mimeType: 'application/octet-stream', buffer })
}

test('a small square picture is turned, filled and ticked, and is ordered just so', async ({
  page,
}) => {
  const { customer } = await customise(page)
  await upload(page, 'logo.png', await photo(200, 200).png().toBuffer())
  await expect(shown(page, 'Cut here')).toBeVisible()
  await expect(shown(page, /white paper will show/)).toBeVisible()
  await button(page, 'Rotate').click()
  await page.getByRole('radio', { name: 'Fill' }).click()
  await expect(shown(page, /only 57 pixels per inch/)).toBeVisible()
  await button(page, 'Extend the bleed').click()
  await expect(shown(page, 'No bleed')).toBeHidden()

  await expect(button(page, 'Add to cart')).toBeDisabled()
  await page.getByRole('checkbox', { name: /Print it anyway/ }).click()
  await button(page, 'Add to cart').click()
  await expect(shown(page, 'Agreed to print anyway')).toBeVisible()
  await expect(shown(page, 'Low resolution')).toBeVisible()
  await button(page, 'Check out').click()
  await page.getByRole('radio', { name: /Offline/ }).click()
  await button(page, 'Place order').click()
  await page.waitForURL(/\/orders\/.+/)
  const [{ id }] = (await customer.call(routes.listOrders)).items
  const order = await customer.call(routes.getOrder, { id })
  expect(order.items[0].artwork).toMatchObject({
    accepted: true,
    check: { adjustments: { rotation: 90, scaling: 'fill', extendBleed: true } },
  })
})

test('a locked PDF is refused with its remedy, and the pages of another are picked', async ({
  page,
}) => {
  const { inCart } = await customise(page, {
    optionGroups: [{ name: 'Sides', choices: [{ label: 'Both sides', priceDelta: 0 }] }],
  })
  await upload(page, 'locked.pdf', await cardPdf({ password: 'secret' }))
  await expect(shown(page, /needs a password. Save a copy without one/)).toBeVisible()
  await upload(page, 'cards.pdf', await cardPdf({ pages: 3 }))
  await page
    .getByRole('radiogroup', { name: 'Page for the front' })
    .getByRole('radio', { name: '3' })
    .click()
  await expect(shown(page, /only pages 3 and 2 will be printed/)).toBeVisible()
  await button(page, 'Add to cart').click()
  await page.waitForURL(/\/cart/)
  expect((await inCart()).artwork?.check?.adjustments.pages).toEqual([3, 2])
})

test('a sample to recreate loses its warnings, and needs no tick', async ({ page }) => {
  const { inCart } = await customise(page)
  await upload(page, 'old card.jpg', await photo(120, 90).jpeg().toBuffer())
  await expect(shown(page, 'Low resolution')).toBeVisible()
  await page.getByRole('switch', { name: 'This is a sample to recreate' }).click()
  await expect(shown(page, 'Low resolution')).toBeHidden()
  await button(page, 'Add to cart').click()
  await page.waitForURL(/\/cart/)
  expect((await inCart()).artwork).toMatchObject({ sample: true, check: null })
})

test('a banner’s typed size reaches the check and the Design tab', async ({ page }) => {
  await customise(page, { productId: 'banner', pricedBy: 'sqft' })
  await upload(page, 'board.png', await photo(700, 300).png().toBuffer())
  await expect(shown(page, 'A different shape')).toBeVisible()
  await page.getByLabel('Width').fill('7')
  await expect(shown(page, 'A different shape')).toBeHidden()

  await button(page, 'Remove board').click()
  await button(page, 'Design one').click()
  const width = page.getByLabel('Width').filter({ visible: true })
  await expect(page.getByRole('radio', { name: 'Type a size' })).toBeChecked()
  await expect(width).toHaveValue('7')
  await width.fill('9.5')
  await page.getByLabel('Describe your design').fill('Sharma Sweets, 98765 43210')
  const asked = page.waitForRequest('**/api/v1/designs')
  await button(page, 'Generate').click()
  expect((await asked).postDataJSON().size).toEqual({ widthMm: 2895.6, heightMm: 914.4 })
})
