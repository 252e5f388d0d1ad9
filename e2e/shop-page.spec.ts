import { execFileSync } from 'node:child_process'
import { expect, type Page, test } from '@playwright/test'
import { routes } from '@printmarket/contract'
import { newCustomer, newSeller, photo } from '@printmarket/server/testing'
import { deliveredOrder } from '../apps/server/src/testing/reviews.ts'
import { attach, messageBox } from './chatting.ts'
import { button, emptyPlace, field, openAs, openOnAnotherDevice, origin, shown } from './people.ts'

async function signUp(page: Page) {
  await button(page, 'Continue with Google').click()
  await button(page, /^New account/).click()
  await field(page, 'Your name').fill('Kavita Iyer')
  await field(page, 'Phone number').fill('98765 43210')
  await button(page, 'Continue').click()
}

test('a seller publishes their page, and a stranger goes from it through sign-up to the product they tapped', async ({
  page,
  browser,
}) => {
  const seller = await newSeller(origin, { shop: { shopPhone: '080 2553 1234' } })
  await page.clock.setFixedTime(new Date('2027-01-04T19:00:00+05:30'))
  await page.goto(`/shops/${seller.shop.id}`)
  await expect(button(page, 'Continue with Google')).toBeVisible()

  const counter = await openOnAnotherDevice(browser, seller, '/seller/shop')
  await field(counter, /^Building and street/).fill('12 Press Lane')
  await button(counter, 'Add opening hours').click()
  await field(counter, 'Closes').fill('8.30')
  await button(counter, 'Save').click()
  await button(counter, /^Shop page and poster/).click()
  await counter.getByRole('switch', { name: /^Public page/ }).click()
  const link = await shown(counter, /\/shops\//).innerText()
  await counter.context().close()

  await page.goto(link)
  for (const text of ['12 Press Lane', 'Open now', 'Closes at 8:30 pm', '10 am to 8:30 pm'])
    await expect(shown(page, text)).toBeVisible()
  await expect(button(page, `Call ${seller.shop.shopName}`)).toBeVisible()
  await button(page, /^Visiting Card/).click()
  await signUp(page)
  await expect(page).toHaveURL(`/customise/${seller.listing.id}`)
  await button(page, 'Back').click()
  await expect(page.getByRole('heading', { name: seller.shop.shopName })).toBeVisible()
})

test('a visitor who wanted to ask a question lands in the chat', async ({ page }) => {
  const { shop } = await newSeller(origin, { shop: { isPublic: true } })
  await page.goto(`/shops/${shop.id}`)
  await button(page, 'Ask a question').click()
  await signUp(page)
  await expect(messageBox(page)).toBeVisible()
})

test('a customer reviews a delivered order, and the shop and its visitors read it', async ({
  page,
  browser,
}) => {
  const customer = await newCustomer(origin, { name: 'Asha Rao' })
  const seller = await newSeller(origin, { shop: { isPublic: true } })
  const order = await deliveredOrder(customer, seller)
  const words = 'Crisp <b>cards</b>, a day early'

  const phone = await openOnAnotherDevice(browser, customer, `/orders/${order.id}`)
  await phone.getByRole('radio', { name: '4 stars' }).click()
  await field(phone, /^What should others know/).fill(words)
  await button(phone, 'Post review').click()
  await expect(phone.getByRole('heading', { name: 'Your review' })).toBeVisible()
  expect(await seller.call(routes.getOwnShop)).toMatchObject({ rating: 4, ratingCount: 1 })
  await phone.context().close()

  await page.goto(`/shops/${seller.shop.id}`)
  await expect(shown(page, words)).toBeVisible()
  await expect(shown(page, /^Asha ·/)).toBeVisible()

  await openAs(page, seller, '/seller/reviews')
  await button(page, new RegExp(order.number)).click()
  await expect(page.getByRole('heading', { name: 'The customer’s review' })).toBeVisible()
})

/** What a phone's camera would read from the printed page. */
function scan(pdf: string): string {
  const picture = `${pdf}.png`
  execFileSync('pdftoppm', ['-png', '-singlefile', '-r', '60', pdf, pdf])
  return execFileSync('zbarimg', ['--quiet', '--raw', '--nodbus', picture]).toString().trim()
}

test('from the counter poster, a stranger signs in, sends a photo, takes a quote and collects the order', async ({
  page,
  browser,
}) => {
  test.slow()
  const seller = await newSeller(origin, {
    shop: { ...emptyPlace(), deliveryMethods: ['collect'], upiId: 'kaveri@invalid' },
  })
  const counter = await openOnAnotherDevice(browser, seller, '/seller/share')
  await counter.getByRole('switch', { name: /^Public page/ }).click()
  const downloading = counter.waitForEvent('download')
  await button(counter, 'Download counter poster').click()
  const link = scan(await (await downloading).path())

  await page.goto(link)
  await button(page, 'Sign in').click()
  await signUp(page)
  await expect(button(page, /^Cart/)).toBeVisible()
  await expect(page).toHaveURL(link)
  await button(page, 'Ask a question').click()
  await messageBox(page).fill('300 like this one?')
  await attach(page, 'invitation.jpg', await photo(900, 600).jpeg().toBuffer())
  await expect(shown(page, /^invitation\./)).toBeVisible()
  await button(page, 'Send').click()

  await counter.goto('/seller/chats')
  await button(counter, /Kavita Iyer/).click()
  await expect(counter.getByRole('img', { name: 'Photo' })).toHaveJSProperty('naturalWidth', 400)
  await button(counter, 'Send a quote').click()
  await field(counter, 'What you will print').fill('Wedding cards, gold foil')
  await field(counter, 'Quantity').fill('300')
  await field(counter, 'Total').fill('Rs. 4,500/-')
  await button(counter, 'Send quote').click()

  await button(page, 'Add to cart').click()
  await button(page, 'Check out').click()
  await page.getByRole('radio', { name: /^Offline/ }).click()
  await expect(page.getByRole('status', { name: 'Total', exact: true })).toContainText('₹4,500.00')
  await button(page, 'Place order').click()
  await expect(shown(page, '₹4,500.00 to kaveri@invalid')).toBeVisible()

  await button(counter, 'See the order').click()
  await expect(button(counter, 'Call Kavita Iyer')).toBeVisible()
  for (const step of [/^Accept/, /^Start printing/, /^Mark ready to collect/])
    await button(counter, step).click()
  await expect(shown(page, 'Your order is waiting at the shop')).toBeVisible()
  for (const step of [/^Mark payment received/, 'Yes, received', /^Mark collected/])
    await button(counter, step).first().click()
  await expect(page.getByRole('listitem').last()).toHaveText(/^Collected.*\d:\d\d/)
  await expect(shown(page, 'Shipped')).toHaveCount(0)
  expect((await seller.call(routes.listOrders, { query: { as: 'seller' } })).items).toMatchObject([
    { status: 'delivered', paymentStatus: 'paid', deliveryFee: 0, total: 450_000 },
  ])
  await counter.context().close()
})
