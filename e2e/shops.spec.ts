import { randomUUID } from 'node:crypto'
import { expect, type Page, test } from '@playwright/test'
import { routes } from '@printmarket/contract'
import type { Point } from '@printmarket/domain'
import {
  kmNorthOf,
  move,
  newCustomer,
  newPerson,
  newSeller,
  placeOrder,
} from '@printmarket/server/testing'
import { button, emptyPlace, field, openAs, openOnAnotherDevice, origin, shown } from './people.ts'

const newName = () => `Kaveri Press ${randomUUID().slice(0, 4)}`

/** From a seller with no shop to a live one: a 10 km radius, and visiting cards on sale. */
async function openShop(page: Page, shopName: string, { lat, lng }: Point) {
  await openAs(page, await newPerson(origin, 'seller'), '/seller')
  await field(page, 'Shop name').fill(shopName)
  await button(page, 'Paste a maps link').click()
  await field(page, 'Maps link or coordinates').fill(`${lat.toFixed(4)}, ${lng.toFixed(4)}`)
  await field(page, 'Service radius').fill('10')
  await button(page, 'Open shop').click()
  await page.getByRole('checkbox', { name: /^Visiting Card/ }).click()
  await button(page, 'Put 1 product on sale').click()
  await expect(page.getByRole('heading', { name: 'Dashboard' })).toBeVisible()
}

async function openVisitingCards(page: Page) {
  await button(page, /Visiting Cards/).click()
  await expect(page.getByRole('heading', { name: 'Visiting Cards' })).toBeVisible()
}

test('check 2: a shop 3 km away is listed with 3.0 km', async ({ page, browser }) => {
  const [shopName, place] = [newName(), emptyPlace()]
  await openShop(page, shopName, place)

  const customer = await newCustomer(origin, { at: kmNorthOf(place, 3) })
  const phone = await openOnAnotherDevice(browser, customer)
  await openVisitingCards(phone)
  await expect(button(phone, new RegExp(shopName))).toContainText('3.0 km')
  await phone.context().close()
})

test('check 3: from 15 km away, the same customer no longer sees the shop', async ({ page }) => {
  const [shopName, place] = [newName(), emptyPlace()]
  await newSeller(origin, { shop: { shopName, ...place, radiusKm: 10 } })
  await openAs(page, await newCustomer(origin, { at: kmNorthOf(place, 3) }))
  await openVisitingCards(page)
  await expect(shown(page, shopName)).toBeVisible()

  const far = kmNorthOf(place, 15)
  await page.goto('/location')
  await button(page, 'Paste a maps link').click()
  await field(page, 'Maps link or coordinates').fill(`${far.lat.toFixed(5)}, ${far.lng.toFixed(5)}`)
  await button(page, 'Show shops near here').click()
  await openVisitingCards(page)
  await expect(shown(page, 'No shops in range')).toBeVisible()
  await expect(shown(page, shopName)).toHaveCount(0)
})

test('check 4: base ₹2, Matte ₹0.50 and 500 at 0.8 come to ₹1,000', async ({ page, browser }) => {
  const place = emptyPlace()
  const seller = await newSeller(origin, { shop: place, listing: { productId: 'banner' } })
  await openAs(page, seller, '/seller/listings')
  await button(page, 'Add a listing').click()
  await button(page, 'Visiting Card').click()
  await page.getByRole('radio', { name: /^Per piece/ }).click()
  await field(page, 'Base price').fill('2')
  await button(page, /^Finish/).click()
  await field(page, 'Extra for Matte').fill('0.50')
  await field(page, 'Multiplier from 500').fill('0.8')
  await page.getByRole('radio', { name: 'Matte' }).click()
  await expect(page.getByRole('row', { name: /^500 / })).toContainText('₹1,000.00')
  await button(page, 'Add listing').click()
  await expect(button(page, /^Visiting Card/)).toContainText('From ₹200 for 100')

  const customer = await newCustomer(origin, { at: kmNorthOf(place, 3) })
  const phone = await openOnAnotherDevice(browser, customer)
  await openVisitingCards(phone)
  await button(phone, /^Visiting Card/).click()
  await button(phone, 'Customise').click()
  await phone.getByRole('radio', { name: /^Matte/ }).click()
  await field(phone, 'Quantity').fill('500')
  await expect(phone.getByRole('status', { name: 'Item total' })).toContainText('₹1,000.00')
  await button(phone, 'Add to cart').click()
  await expect
    .poll(async () => (await customer.call(routes.getCart)).groups[0]?.subtotal)
    .toBe(100_000)
  await phone.context().close()
})

test('an edit keeps ids and facts, a mistake keeps what was typed, and deleting asks', async ({
  page,
}) => {
  const choices = [
    { label: '300 gsm', gsm: 300, priceDelta: 0 },
    { label: '250 gsm', gsm: 250, priceDelta: 0 },
  ]
  const seller = await newSeller(origin, {
    shop: emptyPlace(),
    listing: { optionGroups: [{ name: 'Paper', choices }] },
  })
  const [paper] = seller.listing.optionGroups
  await openAs(page, seller, '/seller/listings')
  await button(page, /^Visiting Card/).click()
  await button(page, /^Paper/).click()
  await field(page, 'Name of option 1').fill('Card')
  await button(page, '350 gsm').click()
  await button(page, 'Remove 300 gsm').click()
  await field(page, 'Choice 1 of Card').fill('Light')
  await button(page, 'New choice').click()
  await field(page, 'Choice 3 of Card').fill('Board')
  await button(page, 'Set its gsm').click()
  await field(page, 'Weight in gsm').fill('450')
  await button(page, 'Done').click()
  await field(page, 'Extra for Board').fill('1,5')
  await button(page, 'Fold away Card').click()
  await button(page, 'Save').click()
  await expect(shown(page, 'Enter an amount in rupees')).toBeVisible()

  await button(page, 'Back').click()
  await button(page, 'Keep editing').click()
  await field(page, 'Extra for Board').fill('Rs. 1.50/-')
  await button(page, 'Save').click()
  await expect(page.getByRole('heading', { name: 'Listings' })).toBeVisible()
  const saved = await seller.call(routes.getListing, { id: seller.listing.id })
  expect(saved.optionGroups).toMatchObject([
    {
      id: paper?.id,
      name: 'Card',
      choices: [
        { id: paper?.choices[1]?.id, label: 'Light', gsm: 250 },
        { label: '350 gsm', gsm: 350, priceDelta: 25 },
        { label: 'Board', gsm: 450, priceDelta: 150 },
      ],
    },
  ])

  await button(page, 'Add a listing').click()
  await button(page, /^Visiting Card.*Already listed/).click()
  await expect(button(page, /^Card/)).toContainText('Light · 350 gsm +₹0.25 · Board +₹1.50')
  await button(page, 'Delete listing').click()
  await button(page, 'Delete').click()
  await expect(shown(page, 'Nothing on sale yet')).toBeVisible()
})

test('a shop works from its dashboard, changes its settings, pauses and resumes', async ({
  page,
}) => {
  const place = emptyPlace()
  const seller = await newSeller(origin, { shop: place })
  const customer = await newCustomer(origin, { name: 'Meena Rao', at: kmNorthOf(place, 3) })
  await placeOrder(customer, seller, 'offline')
  const calledOff = await placeOrder(customer, seller, 'offline')
  await seller.call(routes.markOfflinePaid, { id: calledOff.id })
  await move(customer, calledOff, 'cancelled')

  await openAs(page, seller, '/seller')
  await expect(page.getByRole('heading', { name: 'Refunds due' })).toBeVisible()
  await expect(button(page, '1 New')).toBeVisible()
  await button(page, /^Accept/).click()
  await expect(button(page, '1 In progress')).toBeVisible()

  await button(page, 'Shop settings').click()
  await page.getByRole('radio', { name: '25 km' }).click()
  await page.getByRole('switch', { name: /^Taking orders/ }).click()
  await button(page, 'Save').click()
  await expect(shown(page, 'Your shop is paused')).toBeVisible()
  await button(page, 'Resume').click()
  await expect(shown(page, 'Your shop is paused')).toHaveCount(0)
  expect(await seller.call(routes.getOwnShop)).toMatchObject({ radiusKm: 25, paused: false })

  await button(page, '1 In progress').click()
  await expect(page).toHaveURL(/\/seller\/orders\?stage=inProgress/)
  await expect(button(page, 'Call Meena Rao')).toHaveCount(1)
})

test('the dashboard’s overdue count leads to the queue', async ({ page }) => {
  const place = emptyPlace()
  const seller = await newSeller(origin, { shop: place })
  const order = await placeOrder(await newCustomer(origin, { at: place }), seller, 'offline')
  // The demo's clock cannot be moved. The server's own tests show how it counts.
  const counts = { ...(await seller.call(routes.getDashboard)), overdue: 1 }
  await page.route('**/shop/dashboard', (route) => route.fulfill({ json: counts }))
  await openAs(page, seller, '/seller')
  await button(page, /^1 order is overdue/).click()
  await expect(page.getByRole('radio', { name: 'Active' })).toBeChecked()
  await expect(shown(page, order.number).first()).toBeVisible()
})

test('someone half way through setting up a shop can go and buy instead', async ({ page }) => {
  await openAs(page, await newPerson(origin, 'seller'), '/seller')
  await field(page, 'Shop name').fill('Kaveri Press')
  await button(page, 'Open shop').click()
  await expect(shown(page, 'Set where your shop is.')).toBeVisible()
  await button(page, 'Buy instead').click()
  await button(page, 'Leave').click()
  await expect(button(page, /Visiting Cards/)).toBeVisible()
})
