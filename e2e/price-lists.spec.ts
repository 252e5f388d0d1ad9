import { expect, type Page, test } from '@playwright/test'
import { routes } from '@printmarket/contract'
import { newCustomer, newSeller } from '@printmarket/server/testing'
import { button, emptyPlace, field, openAs, openOnAnotherDevice, origin, shown } from './people.ts'

test.use({ permissions: ['clipboard-read', 'clipboard-write'] })

const choose = (page: Page, name: RegExp) => page.getByRole('radio', { name }).click()
const itemTotal = (page: Page) => page.getByRole('status', { name: 'Item total' })

/** The listing has one price and no options, so a total can come out right only by being entered. */
async function openEditor(page: Page, productId: string) {
  const place = emptyPlace()
  const seller = await newSeller(origin, {
    shop: place,
    listing: { productId, basePrice: 777, optionGroups: [], qtyTiers: [] },
  })
  const customer = await newCustomer(origin, { at: place })
  await openAs(page, seller, `/seller/listings/${seller.listing.id}`)
  async function saveAndCustomise() {
    await button(page, 'Save').click()
    await expect(page.getByRole('heading', { name: 'Listings' })).toBeVisible()
    return openOnAnotherDevice(
      page.context().browser(),
      customer,
      `/customise/${seller.listing.id}`,
    )
  }
  async function addToCart(phone: Page) {
    await button(phone, 'Add to cart').click()
    await expect(phone).toHaveURL(/\/cart/)
    await phone.context().close()
    return (await customer.call(routes.getCart)).groups[0].subtotal
  }
  return { saveAndCustomise, addToCart }
}

async function paste(page: Page, into: string, text: string) {
  await page.evaluate((copied) => navigator.clipboard.writeText(copied), text)
  await field(page, into).press('ControlOrMeta+V')
}

async function expectTotals(phone: Page, totals: Record<string, string>) {
  for (const [qty, total] of Object.entries(totals)) {
    await choose(phone, new RegExp(`^${qty} ₹`))
    await expect(itemTotal(phone)).toContainText(`₹${total}.00`)
  }
}

test('cards are typed into the grid, and a total of nothing cannot be saved', async ({ page }) => {
  const card = {
    'One side': { '100': '180', '200': '260', '500': '500', '1,000': '900' },
    'Both sides': { '100': '240', '200': '380', '500': '800', '1,000': '1,500' },
  }
  const { saveAndCustomise, addToCart } = await openEditor(page, 'visiting-card')
  await choose(page, /^Rate card/)
  await button(page, 'Sides').click()
  await page.getByRole('checkbox', { name: 'Sides' }).click()
  for (const [at, qty] of Object.keys(card['One side']).entries()) {
    if (at > 0) await button(page, 'Add a quantity').click()
    await field(page, `Quantity ${at + 1}`).fill(qty)
    for (const [sides, totals] of Object.entries(card))
      await field(page, `${sides}, for ${qty}`).fill(totals[qty])
  }
  await field(page, 'Both sides, for 200').fill('0')
  await button(page, 'Save').click()
  await expect(shown(page, /^Both sides, for 200: /)).toBeVisible()
  await field(page, 'Both sides, for 200').fill('₹ 380')

  const phone = await saveAndCustomise()
  for (const [sides, totals] of Object.entries(card)) {
    await choose(phone, new RegExp(`^${sides}`))
    await expectTotals(phone, totals)
  }
  expect(await addToCart(phone)).toBe(150_000)
})

test('flex is priced by the square foot, within the shop’s sizes and above its minimum', async ({
  page,
}) => {
  const { saveAndCustomise, addToCart } = await openEditor(page, 'banner')
  await choose(page, /^Per square foot/)
  await field(page, 'Base price').fill('12')
  await field(page, 'Minimum charge').fill('100')
  await field(page, 'Largest size: width').fill('30')
  await field(page, 'Largest size: height').fill('10')
  await button(page, 'Material').click()
  await field(page, 'Extra for Star flex').fill('8')

  const phone = await saveAndCustomise()
  for (const [material, width, height, total] of [
    [/^Flex/, '2', '2', '₹100.00'],
    [/^Flex/, '7', '3', '₹252.00'],
    [/^Flex/, '12', '11', 'Check the size'],
    [/^Star flex/, '7', '3', '₹420.00'],
    [/^Star flex/, '10', '4', '₹800.00'],
  ] as const) {
    await choose(phone, material)
    await field(phone, 'Width').fill(width)
    await field(phone, 'Height').fill(height)
    await expect(itemTotal(phone)).toContainText(total)
  }
  expect(await addToCart(phone)).toBe(80_000)
})

test('bill books are pasted from a spreadsheet, and design is charged once', async ({ page }) => {
  const sheet = (third: string) =>
    [
      'Bill book rates 2027\t\t\t\t',
      '\t\t\t\t',
      'Size\tCopies\t5 books\t10 books\t20 books',
      `A5\tDuplicate\t ₹ 575.00 \t ₹ 1,050.00 \t${third}`,
      '\tTriplicate\t ₹ 730.00 \t ₹ 1,333.00 \t ₹ 2,450.00 ',
      'A4\tDuplicate\t ₹ 990.00 \t ₹ 1,799.00 \t ₹ 3,250.00 ',
      '\tTriplicate\t\t ₹ 2,300.00 \t ₹ 4,200.00 ',
      '',
    ].join('\r\n')
  const { saveAndCustomise, addToCart } = await openEditor(page, 'bill-book')
  await choose(page, /^Rate card/)
  await paste(page, 'Quantity 1', sheet('19,00'))
  await expect(shown(page, /^Cell E4 should be a total.*“19,00”/)).toBeVisible()
  await field(page, 'Your table').fill(sheet('1,900'))
  await button(page, 'Use these totals').click()
  await button(page, 'Design').click()
  await field(page, 'Extra for Design it for me').fill('200')

  const phone = await saveAndCustomise()
  for (const [size, copies, totals] of [
    [/^A5/, /^Duplicate/, { 5: '575', 10: '1,050', 20: '1,900' }],
    [/^A5/, /^Triplicate/, { 5: '730', 10: '1,333', 20: '2,450' }],
    [/^A4/, /^Duplicate/, { 5: '990', 10: '1,799', 20: '3,250' }],
    [/^A4/, /^Triplicate/, { 10: '2,300', 20: '4,200' }],
  ] as const) {
    await choose(phone, size)
    await choose(phone, copies)
    await expectTotals(phone, totals)
  }
  await expect(phone.getByRole('radio', { name: /^5 ₹/ })).toHaveCount(0)
  await choose(phone, /^Design it for me/)
  await expectTotals(phone, { 10: '2,500', 20: '4,400' })
  expect(await addToCart(phone)).toBe(440_000)
})
