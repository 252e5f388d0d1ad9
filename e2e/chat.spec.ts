import { expect, type Page, test, type WebSocketRoute } from '@playwright/test'
import { REALTIME_PATH, routes } from '@printmarket/contract'
import { move, newCustomer, newSeller, photo, placeOrder, tell } from '@printmarket/server/testing'
import { attach, messageBox, messagesOn, say } from './chatting.ts'
import { openAs, openOnAnotherDevice, origin } from './people.ts'

/** Far from every other journey's shops. */
const at = { lat: 26.14, lng: 91.73 }

async function orderWithChat() {
  const seller = await newSeller(origin, { shop: { ...at, shopName: 'Brahmaputra Press' } })
  const customer = await newCustomer(origin, { at, name: 'Anjali Das' })
  const order = await placeOrder(customer, seller, 'offline')
  const thread = await customer.call(routes.openThread, {
    body: { type: 'seller', orderId: order.id },
  })
  return { seller, customer, order, thread }
}

/** Stands between a page and the server's socket, so that the line can be cut and mended. */
async function tapLine(page: Page) {
  const lines: WebSocketRoute[] = []
  let cut = false
  await page.routeWebSocket(`**${REALTIME_PATH}`, async (line) => {
    if (cut) await line.close()
    else lines.push(line, line.connectToServer())
  })
  return {
    async cut() {
      cut = true
      for (const line of lines.splice(0)) await line.close()
    },
    mend: () => (cut = false),
  }
}

/** The next message reaches the server, and its reply never comes back. */
function loseNextReply(page: Page) {
  return page.route(
    '**/threads/*/messages',
    async (route) => {
      await route.fetch()
      await route.abort()
    },
    { times: 1 },
  )
}

test('check 10: a message appears on the other device', async ({ page, browser }) => {
  const { seller, customer, thread } = await orderWithChat()
  const shop = await openOnAnotherDevice(browser, seller, '/seller/chats')
  await expect(shop.getByText('No chats yet')).toBeVisible()
  await openAs(page, customer, `/chats/${thread.id}`)

  await say(page, 'Can you deliver by Friday?')
  await expect(messagesOn(page).getByRole('img', { name: 'Sent' })).toBeVisible()
  await expect(shop.getByRole('tab', { name: 'Chats, 1 unread' })).toBeVisible()
  await shop.getByRole('button', { name: /Anjali Das.*1 unread/ }).click()
  await expect(messagesOn(page).getByRole('img', { name: 'Read' })).toBeVisible()

  await say(shop, 'Yes, by noon.')
  await expect(messagesOn(page)).toContainText(['Can you deliver by Friday?', 'Yes, by noon.'])
  await say(page, 'Thank you')
  await expect(messagesOn(shop).last()).toContainText('Thank you')
})

test('a message whose reply is lost is sent once, and the same words typed again twice', async ({
  page,
}) => {
  const { customer, thread } = await orderWithChat()
  const stored = async () => (await customer.call(routes.listMessages, { id: thread.id })).items
  const line = await tapLine(page)
  await line.cut()
  await openAs(page, customer, `/chats/${thread.id}`)
  await loseNextReply(page)

  await messageBox(page).fill('ok')
  await messageBox(page).press('Enter')
  await expect(page.getByRole('alert')).toContainText('This may not have been sent')
  await expect(messageBox(page)).toHaveValue('ok')
  await page.getByRole('button', { name: 'Send' }).click()
  await expect(messageBox(page)).toHaveValue('')
  expect(await stored()).toHaveLength(1)

  // With the socket up, hearing the message is as good as the reply.
  line.mend()
  await expect(page.getByText('Reconnecting…')).toBeHidden()
  await loseNextReply(page)
  await say(page, 'ok')
  await expect(messagesOn(page)).toHaveCount(2)
  await expect(page.getByRole('alert')).toBeHidden()
  expect(await stored()).toHaveLength(2)
})

test('what happened while the socket was down appears once, in order, unrefreshed', async ({
  page,
}) => {
  const { seller, customer, order, thread } = await orderWithChat()
  const line = await tapLine(page)
  await openAs(page, customer, `/chats/${thread.id}`)
  await expect(page.getByText('Start the conversation')).toBeVisible()
  await tell(seller, thread, 'Before')
  await expect(messagesOn(page)).toHaveCount(1)

  await line.cut()
  await expect(page.getByText('Reconnecting…')).toBeVisible()
  for (const text of ['One', 'Two', 'Three']) await tell(seller, thread, text)
  await move(seller, order, 'accepted')
  line.mend()

  await expect(messagesOn(page)).toHaveText([/^Before/, /^One/, /^Two/, /^Three/], {
    timeout: 30_000,
  })
  await expect(page.getByRole('link', { name: order.number })).toContainText('Accepted')
  await expect(page.getByText('Reconnecting…')).toBeHidden()
})

test('markup stays text, and a refused or offline message stays in the box', async ({
  page,
  context,
}) => {
  const { customer, thread } = await orderWithChat()
  await openAs(page, customer, `/chats/${thread.id}`)
  const markup = '<img src=x onerror=alert(1)> <b>bold</b> {{total}} $t(chat.title)'
  await say(page, markup)
  await expect(messagesOn(page)).toContainText([markup])

  const essay = 'a'.repeat(2001)
  await messageBox(page).fill(essay)
  await messageBox(page).press('Enter')
  await expect(page.getByRole('alert')).toContainText('Use at most 2,000 characters.')
  await expect(messageBox(page)).toHaveValue(essay)

  await messageBox(page).fill('Half a thought')
  await context.setOffline(true)
  await expect(page.getByRole('button', { name: 'Send' })).toBeDisabled()
  await messageBox(page).press('Enter')
  await context.setOffline(false)
  await page.reload()
  await expect(messageBox(page)).toHaveValue('Half a thought')
  await expect(messagesOn(page)).toHaveCount(1)
})

test('a photo is sent and opens large, and a file that is no picture is refused', async ({
  page,
}) => {
  const { customer, thread } = await orderWithChat()
  await openAs(page, customer, `/chats/${thread.id}`)
  await messageBox(page).fill('Like this one')
  await attach(page, 'notes.jpg', Buffer.from('These are only words.'))
  await page.getByRole('button', { name: 'Send' }).click()
  await expect(page.getByRole('alert')).toContainText('PNG or JPG')
  await expect(messageBox(page)).toHaveValue('Like this one')

  await attach(page, 'sample.jpg', await photo(3000, 2000).jpeg().toBuffer())
  await expect(page.getByText(/^sample\./)).toBeVisible()
  await page.getByRole('button', { name: 'Send' }).click()
  await page.getByRole('button', { name: 'Open photo' }).click()
  await expect(page.getByRole('dialog').getByRole('img', { name: 'Photo' })).toHaveJSProperty(
    'naturalWidth',
    1600,
  )
})

test('a long history opens at its end and pages back to its start', async ({ page }) => {
  const { seller, customer, thread } = await orderWithChat()
  for (let number = 1; number <= 75; number++) await tell(seller, thread, `Note ${number}.`)
  await openAs(page, customer, `/chats/${thread.id}`)
  await expect(page.getByText('Note 75.')).toBeInViewport()
  await expect(page.getByText('Note 1.')).toBeHidden()

  await page.getByRole('log').hover()
  await expect(async () => {
    await page.mouse.wheel(0, -2000)
    await expect(page.getByText('Note 1.')).toBeInViewport({ timeout: 500 })
  }).toPass()
  await page.getByRole('button', { name: 'Go to the latest message' }).click()
  await expect(page.getByText('Note 75.')).toBeInViewport()
})

test('a new order reaches the dashboard and the tab’s title unrefreshed', async ({ page }) => {
  const seller = await newSeller(origin, { shop: at })
  const customer = await newCustomer(origin, { at, name: 'Anjali Das' })
  const dashboardRead = page.waitForResponse('**/shop/dashboard')
  await openAs(page, seller, '/seller')
  await dashboardRead

  const order = await placeOrder(customer, seller, 'offline')
  await expect(page.getByText(order.number)).toBeVisible()
  await expect(page).toHaveTitle(/^\(1\) /)
  await move(customer, order, 'cancelled')
  await expect(page.getByText(order.number)).toBeHidden()
  await expect(page).not.toHaveTitle(/^\(/)
})

test('a device whose token is revoked is signed out at once', async ({ page }) => {
  const customer = await newCustomer(origin)
  await openAs(page, customer, '/chats')
  await expect(page.getByText('No chats yet')).toBeVisible()
  await customer.call(routes.endSession)
  await expect(page.getByRole('tab', { name: 'Chats' })).toBeHidden()
  expect(await page.evaluate(() => sessionStorage.getItem('session'))).toBeNull()
})
