import { readFile } from 'node:fs/promises'
import { expect, type Page, test } from '@playwright/test'
import { routes } from '@printmarket/contract'
import {
  addToCart,
  balanceOf,
  cardPdf,
  checkOut,
  checkoutOf,
  newCustomer,
  newSeller,
  topUp,
} from '@printmarket/server/testing'
import { openAs, origin, shown } from './people.ts'

const tap = (page: Page, name: string | RegExp) => page.getByRole('button', { name }).click()

async function signInAs(page: Page, account: string) {
  await page.goto('/')
  await tap(page, 'Continue with Google')
  await tap(page, account)
}

test('check 1: a new customer lands on Home, with no orders, cart or designs', async ({ page }) => {
  await signInAs(page, 'New account')
  await page.getByRole('radio', { name: 'Customer' }).click()
  await page.getByLabel('Your name').fill('Kavita Iyer')
  await page.getByLabel('Phone number').fill('098765 43210')
  await tap(page, 'Continue')
  await expect(page.getByRole('heading', { name: 'Namaste, Kavita' })).toBeVisible()

  await tap(page, 'Cart, 0 items')
  await expect(shown(page, 'Your cart is empty')).toBeVisible()
  await page.goBack()
  await page.getByRole('tab', { name: 'Orders' }).click()
  await expect(shown(page, /^No .*orders/)).toBeVisible()
  await page.goto('/library')
  await expect(shown(page, /library is empty/)).toBeVisible()
})

test('check 5: a wallet of 50 cannot pay a cart of 120', async ({ page }) => {
  const [seller, customer] = [
    await newSeller(origin, { shop: { deliveryMethods: ['transport'] } }),
    await newCustomer(origin),
  ]
  await topUp(customer, 5000)
  await addToCart(customer, seller, 120)
  await openAs(page, customer, '/cart')
  await tap(page, 'Check out')
  await page.getByRole('radio', { name: /Wallet/ }).click()
  await tap(page, 'Place order')

  await expect(page.getByRole('alert')).toContainText('insufficient balance: it is ₹70.00 short')
  await expect(page.getByRole('button', { name: 'Top up wallet' })).toBeVisible()
  expect((await customer.call(routes.listOrders)).items).toEqual([])
})

test('a customer orders 500 cards with their own PDF, and in a second tab the seller delivers them', async ({
  page,
  context,
}) => {
  const pdf = await cardPdf()
  await signInAs(page, 'Sample customer')
  await tap(page, 'Visiting Cards')
  await tap(page, /^Visiting Card The everyday/)
  await page.getByRole('radio', { name: /Sri Ganesh Printers 3\.0 km/ }).click()
  await tap(page, 'Customise')
  await page.getByRole('radio', { name: /^500 / }).click()
  const choosing = page.waitForEvent('filechooser')
  await tap(page, /Upload/)
  await (
    await choosing
  ).setFiles({ name: 'asha-card.pdf', mimeType: 'application/pdf', buffer: pdf })
  await expect(page.getByRole('button', { name: /Remove/ })).toBeVisible()
  await tap(page, 'Add to cart')
  await tap(page, 'Check out')
  await expect(page.getByRole('status', { name: 'Total', exact: true })).toContainText('₹585.00')
  await tap(page, 'Place order')
  await tap(page, /^Pay ₹585/)
  await page.waitForURL(/\/orders\/.+/)

  const seller = await context.newPage()
  await signInAs(seller, 'Sample seller')
  await expect(seller).toHaveURL(/\/seller$/)
  await seller.goto(`/seller${new URL(page.url()).pathname}`)
  await tap(seller, /^Accept/)
  const downloading = seller.waitForEvent('download')
  await tap(seller, /^Download$/)
  expect(await readFile(await (await downloading).path())).toEqual(pdf)
  for (const step of [/Start printing/, /Mark ready/, /Mark shipped/, /Mark delivered/])
    await tap(seller, step)
  await expect(shown(page, 'Delivered').nth(1)).toBeVisible()
})

test('a checkout whose reply is lost can be pressed again, and makes one order', async ({
  page,
}) => {
  const [seller, customer] = [
    await newSeller(origin, { shop: { deliveryMethods: ['transport'] } }),
    await newCustomer(origin),
  ]
  await topUp(customer, 300_000)
  await addToCart(customer, seller, 1000)
  await openAs(page, customer, '/checkout')
  await page.getByRole('radio', { name: /Wallet/ }).click()
  let lost = false
  await page.route('**/api/v1/orders', async (route) => {
    if (lost || route.request().method() !== 'POST') return route.fallback()
    lost = true
    await route.fetch()
    await route.abort()
  })
  await tap(page, 'Place order')
  await expect(page.getByRole('alert')).toContainText('could not reach')
  await tap(page, 'Place order')

  await page.waitForURL(/\/orders\/.+/)
  expect([
    (await customer.call(routes.listOrders)).items.length,
    await balanceOf(customer),
  ]).toEqual([1, 200_000])
})

test('a price raised during checkout is shown, and nothing is charged until it is accepted', async ({
  page,
}) => {
  const [seller, customer] = [
    await newSeller(origin, { shop: { deliveryMethods: ['transport'] } }),
    await newCustomer(origin),
  ]
  await addToCart(customer, seller, 1000)
  await openAs(page, customer, '/checkout')
  await page.getByRole('radio', { name: /Offline/ }).click()
  await seller.call(routes.updateListing, { id: seller.listing.id, body: { basePrice: 140 } })
  await tap(page, 'Place order')
  await expect(page.getByRole('alert')).toContainText('The total is now ₹1,400.00')
  await expect(page.getByRole('status', { name: 'Total', exact: true })).toContainText('₹1,400.00')
  await tap(page, 'Place order')
  await page.waitForURL(/\/orders\/.+/)
  expect((await customer.call(routes.listOrders)).items).toMatchObject([{ total: 140_000 }])
})

test('an unpaid order of a two-shop checkout shows what the one payment will take', async ({
  page,
}) => {
  const customer = await newCustomer(origin)
  for (const qty of [100, 250]) await addToCart(customer, await newSeller(origin), qty)
  const { orders } = await checkOut(customer, await checkoutOf(customer, 'online'))
  await openAs(page, customer, `/orders/${orders[0].id}`)
  await expect(shown(page, 'For 2 orders together')).toBeVisible()
  await expect(shown(page, '₹350.00')).toBeVisible()
})

test('checkout sends an unavailable item back to the cart, where it is removed', async ({
  page,
}) => {
  const [seller, customer] = [await newSeller(origin), await newCustomer(origin)]
  await addToCart(customer, seller, 100)
  await seller.call(routes.updateListing, { id: seller.listing.id, body: { active: false } })
  await openAs(page, customer, '/checkout')
  await tap(page, 'Open cart')
  await expect(page.getByRole('button', { name: 'Check out' })).toBeDisabled()
  await tap(page, 'Remove Visiting Card')
  await expect(shown(page, 'Your cart is empty')).toBeVisible()
})

test.describe('from a place with no shops', () => {
  test.use({ geolocation: { latitude: 51.5, longitude: -0.12 }, permissions: ['geolocation'] })

  test('one tap reaches the sample shops, and a search forgives a typo', async ({ page }) => {
    await openAs(page, await newCustomer(origin))
    await expect(shown(page, 'No shop delivers here yet')).toBeVisible()
    await tap(page, 'Pune')
    await expect(page.getByRole('button', { name: /Peshwa Mudranalay/ })).toBeVisible()
    await tap(page, 'Search products and shops')
    await page.getByRole('searchbox').fill('busines card')
    await expect(
      page.getByRole('button', { name: /^Visiting Card The everyday.*From ₹/ }),
    ).toBeVisible()
  })
})
