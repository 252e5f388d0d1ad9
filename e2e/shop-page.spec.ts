import { expect, type Page, test } from '@playwright/test'
import { routes } from '@printmarket/contract'
import { newCustomer, newSeller } from '@printmarket/server/testing'
import { deliveredOrder } from '../apps/server/src/testing/reviews.ts'
import { messageBox } from './chatting.ts'
import { openAs, openOnAnotherDevice, origin, shown } from './people.ts'

const button = (page: Page, name: string | RegExp) =>
  page.getByRole('button', { name, exact: true })
const field = (page: Page, name: string | RegExp) =>
  page.getByRole('textbox', { name, exact: true })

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
