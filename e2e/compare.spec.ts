import { expect, type Page, test } from '@playwright/test'
import { routes } from '@printmarket/contract'
import {
  cardPdf,
  kmNorthOf,
  moveThrough,
  newCustomer,
  newSeller,
  placeOrder,
  upload,
} from '@printmarket/server/testing'
import { openAs, origin, shown } from './people.ts'

const button = (page: Page, name: string | RegExp) => page.getByRole('button', { name })
const choices = (name: string, ...labels: string[]) => ({
  name,
  choices: labels.map((label) => ({ label, priceDelta: 0 })),
})

/** A customer and three shops, far from any other test's, so that a comparison holds only these. */
async function town(listing: object) {
  const at = { lat: -60 + Math.random() * 50, lng: -170 + Math.random() * 140 }
  const open = (shopName: string, km: number, basePrice: number, turnaroundDays: number) =>
    newSeller(origin, {
      shop: {
        shopName,
        ...kmNorthOf(at, km),
        deliveryMethods: ['courier', 'transport', 'collect'],
      },
      listing: { ...listing, basePrice, turnaroundDays },
    })
  const near = await open('Near Press', 1, 200, 3)
  await open('Thrifty Press', 6, 100, 5)
  await open('Quick Press', 3, 300, 1)
  return { near, customer: await newCustomer(origin, { at }) }
}

test('a job is compared, moved to the cheapest shop with its choices and artwork, and collected', async ({
  page,
}) => {
  const { near, customer } = await town({ optionGroups: [choices('Finish', 'Gloss', 'Matte')] })
  const artwork = await upload(customer, await cardPdf())
  await openAs(page, customer, `/customise/${near.listing.id}?artworkId=${artwork.id}`)
  await page.getByLabel('Quantity', { exact: true }).fill('500')
  await page.getByRole('radio', { name: 'Matte' }).click()
  await button(page, 'Extend the bleed').click()
  await page.getByLabel('Notes for the shop').fill('Round the corners')
  await button(page, 'Compare shops').click()
  await expect(button(page, / Press/)).toHaveText([
    /Near Press.*1\.0 km.*Ready by.*₹1,085\.00.*Your choice$/,
    /Quick Press.*3\.0 km.*₹1,585\.00.*Fastest$/,
    /Thrifty Press.*6\.0 km.*₹585\.00.*Cheapest$/,
  ])

  await page.getByRole('radio', { name: 'I will collect' }).click()
  await button(page, /Thrifty Press.*You collect it/).click()
  await expect(page.getByRole('status', { name: 'Item total' })).toContainText('₹500.00')
  await button(page, 'Add to cart').click()
  await button(page, 'Check out').click()
  await expect(page.getByRole('radio', { name: /Collect/ })).toBeChecked()
  await page.getByRole('radio', { name: /Offline/ }).click()
  await button(page, 'Place order').click()
  await page.waitForURL(/\/orders\/.+/)
  const { items } = await customer.call(routes.listOrders)
  expect(
    await Promise.all(items.map(({ id }) => customer.call(routes.getOrder, { id }))),
  ).toMatchObject([
    {
      shopName: 'Thrifty Press',
      total: 50_000,
      items: [
        {
          choices: [{ label: 'Matte' }],
          notes: 'Round the corners',
          artwork: { id: artwork.id, check: { adjustments: { extendBleed: true } } },
        },
      ],
    },
  ])
})

test('bill books are ordered again at today’s price, and their numbers carry on at another shop', async ({
  page,
}) => {
  const { near, customer } = await town({
    productId: 'bill-book',
    optionGroups: [choices('Sets', '100 sets')],
  })
  const order = await placeOrder(customer, near, 'offline', 10, { firstSerial: 501 })
  await moveThrough(near, order, 'accepted', 'printing', 'ready', 'shipped')
  await near.call(routes.markOfflinePaid, order)
  await moveThrough(near, order, 'delivered')
  await near.call(routes.updateListing, { id: near.listing.id, body: { basePrice: 250 } })

  await openAs(page, customer, `/orders/${order.id}`)
  await button(page, /Order again/).click()
  const total = page.getByRole('status', { name: 'Item total' })
  await expect(total).toContainText('₹25.00')
  await expect(page.getByLabel('First bill number')).toHaveValue('1501')
  await expect(shown(page, 'The last will be 2500.')).toBeVisible()

  await button(page, 'Compare shops').click()
  await button(page, /Quick Press/).click()
  await expect(total).toContainText('₹30.00')
  await button(page, 'Add to cart').click()
  await page.waitForURL(/\/cart/)
  await expect(shown(page, 'Quick Press')).toBeVisible()
  await expect(shown(page, /1501 to 2500/)).toBeVisible()
})
