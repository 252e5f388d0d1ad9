import { expect, type Page, test } from '@playwright/test'
import { routes } from '@printmarket/contract'
import {
  balanceOf,
  moveThrough,
  newCustomer,
  newSeller,
  pay,
  placeOrder,
  signIn,
  tell,
} from '@printmarket/server/testing'
import { messagesOn, say } from './chatting.ts'
import { openAs, openOnAnotherDevice, origin } from './people.ts'

/** Far from every other journey's shops. */
const at = { lat: 25.57, lng: 91.88 }

/** The inbox is shared and oldest first, so a new thread is at its far end. */
async function openFromInbox(desk: Page, name: RegExp) {
  const row = desk.getByRole('button', { name })
  await desk.getByRole('main').hover()
  await expect(async () => {
    await desk.mouse.wheel(0, 2000)
    await row.click({ timeout: 1000 })
  }).toPass()
}

test('an agent reads the order, cancels it, credits the wallet and closes the thread', async ({
  page,
  browser,
}) => {
  const seller = await newSeller(origin, { shop: at })
  const customer = await newCustomer(origin, { at, name: 'Meban Lyngdoh' })
  const order = await placeOrder(customer, seller, 'online')
  await pay(customer, order.paymentId)
  await moveThrough(seller, order, 'accepted', 'printing')
  const shopChat = await seller.call(routes.openThread, {
    body: { type: 'seller', orderId: order.id },
  })
  await tell(seller, shopChat, 'Our press is down this week.')
  const desk = await openOnAnotherDevice(browser, await signIn(origin, 'demo-support'), '/support')

  await openAs(page, customer, '/account')
  await page.getByRole('button', { name: 'Support' }).click()
  await page.getByRole('button', { name: order.number }).click()
  await say(page, 'The shop cannot print my cards.')

  await openFromInbox(desk, new RegExp(`Meban Lyngdoh.*Order ${order.number}`))
  await say(desk, 'Sorry about that. I will cancel it.')
  await expect(messagesOn(page).last()).toContainText('I will cancel it.')
  await desk.getByRole('radio', { name: 'Shop chat' }).click()
  await expect(messagesOn(desk)).toContainText(['Our press is down this week.'])
  await expect(desk.getByRole('textbox')).toBeHidden()
  await tell(seller, shopChat, 'Perhaps next week.')
  await expect(messagesOn(desk).last()).toContainText('Perhaps next week.')

  const sheet = desk.getByRole('dialog')
  await desk.getByRole('radio', { name: 'Order' }).click()
  await expect(desk.getByRole('button', { name: `Call ${seller.shop.shopName}` })).toBeVisible()
  await seller.call(routes.setTrackingRef, { id: order.id, body: { trackingRef: 'VRL 4471' } })
  await expect(desk.getByText('VRL 4471')).toBeVisible()
  await desk.getByRole('button', { name: 'Cancel order' }).click()
  await sheet.getByRole('button', { name: 'Cancel order' }).click()
  await expect(sheet.getByRole('alert')).toHaveText('Fill this in.')
  await sheet.getByLabel('Reason').fill('The press is down')
  await sheet.getByRole('button', { name: 'Cancel order' }).click()
  await expect(desk.getByText('Refund to wallet')).toBeVisible()
  await expect(page.getByRole('link', { name: order.number })).toContainText('Cancelled')

  await desk.getByRole('button', { name: 'Credit wallet' }).click()
  await sheet.getByLabel('Amount').fill('5,001')
  await sheet.getByLabel('Reason').fill('For the delay')
  await sheet.getByRole('button', { name: 'Credit wallet' }).click()
  await expect(sheet.getByRole('alert')).toHaveText('Enter at most ₹5,000.00.')
  await sheet.getByLabel('Amount').fill('Rs. 50')
  await sheet.getByRole('button', { name: 'Credit ₹50.00' }).click()
  await expect(desk.getByText('For the delay')).toBeVisible()
  expect(await balanceOf(customer)).toBe(order.total + 5000)
  await desk.getByRole('radio', { name: 'Thread' }).click()
  await expect(desk.getByRole('button', { name: /Refunded to wallet/ })).toContainText(
    '₹50.00 credited',
  )

  await desk.getByRole('button', { name: 'Close thread' }).click()
  await expect(desk.getByRole('heading', { name: 'Inbox' })).toBeVisible()
  await expect(desk.getByRole('button', { name: order.number })).toBeHidden()
  await expect(page.getByText('Support closed this chat.')).toBeVisible()
  await say(page, 'One more thing.')
  await openFromInbox(desk, new RegExp(`${order.number}.*One more thing`))
})

test('a seller reports a message, and the agent can read the chat that it came from', async ({
  page,
  browser,
}) => {
  const seller = await newSeller(origin, { shop: at })
  const customer = await newCustomer(origin, { at })
  const chat = await customer.call(routes.openThread, {
    body: { type: 'seller', sellerId: seller.shop.id },
  })
  await tell(customer, chat, 'Can you copy a bank’s letterhead?')

  await openAs(page, seller, `/seller/chats/${chat.id}`)
  await page.getByRole('button', { name: 'Report a message' }).click()
  await page.getByRole('button', { name: 'Report this message' }).click()
  await page.getByLabel('What is wrong?').fill(`Forgery, in chat ${chat.id}`)
  await page.getByRole('button', { name: 'Close', exact: true }).click()
  await page.getByRole('button', { name: 'Keep editing' }).click()
  await page.getByRole('button', { name: 'Send report' }).click()
  await expect(page.getByRole('dialog')).toBeHidden()
  await page.goto('/seller/help')
  await page.getByRole('button', { name: /Support.*You: Forgery/ }).click()
  await expect(page).toHaveURL(/\/seller\/chats\//)

  const desk = await openOnAnotherDevice(browser, await signIn(origin, 'demo-support'), '/support')
  await openFromInbox(desk, new RegExp(chat.id))
  await desk.getByRole('radio', { name: 'Details' }).click()
  await expect(desk.getByText('Reported message')).toBeVisible()
  await desk.getByRole('radio', { name: 'Reported chat 1' }).click()
  await expect(messagesOn(desk)).toContainText(['Can you copy a bank’s letterhead?'])
})
