import { expect, type Page, test } from '@playwright/test'
import { routes } from '@printmarket/contract'
import {
  cardPdf,
  move,
  newCustomer,
  newSeller,
  photo,
  placeOrder,
  sendProof,
  upload,
} from '@printmarket/server/testing'
import { button, downloadPdf, step } from './order-screens.ts'
import { openAs, openOnAnotherDevice, origin, shown } from './people.ts'

const people = () =>
  Promise.all([
    newCustomer(origin),
    newSeller(origin, { shop: { deliveryMethods: ['collect', 'transport'] } }),
  ])

async function chooseFile(page: Page, name: string, buffer: Buffer) {
  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    button(page, 'Upload a file').click(),
  ])
  await chooser.setFiles({ name, buffer, mimeType: 'application/octet-stream' })
  await expect(page.getByRole('button', { name: /^Remove/ })).toBeVisible()
}

async function sendCard(counter: Page, opener: string, words: string, note = '') {
  await button(counter, opener).click()
  await chooseFile(counter, 'redrawn.pdf', await cardPdf({ words }))
  await counter.getByRole('textbox', { name: 'Note for the customer' }).fill(note)
  await button(counter, 'Send proof').click()
  await expect(shown(counter, 'Waiting for the customer to approve it')).toBeVisible()
}

async function approve(page: Page) {
  await button(page, 'Approve').click()
  await button(page, 'Approve and print').click()
}

test('a blurred upload is warned of, redrawn, changed and approved, and the approved file is on the press sheet', async ({
  page,
  browser,
}) => {
  const [customer, seller] = await people()
  await openAs(page, customer, `/customise/${seller.listing.id}`)
  await page.getByRole('textbox', { name: 'Quantity' }).fill('500')
  await chooseFile(page, 'from-chat.jpg', await photo(210, 120).jpeg().toBuffer())
  await expect(shown(page, 'it will print blurred')).toBeVisible()
  await expect(shown(page, 'tick to print it anyway')).toBeVisible()
  await page.getByRole('checkbox', { name: /Print it anyway/ }).click()
  await button(page, 'Add to cart').click()
  await page.getByRole('button', { name: 'Check out' }).click()
  await page.getByRole('radio', { name: /offline|pay the shop/i }).click()
  await page.getByRole('button', { name: 'Place order' }).click()
  await page.waitForURL(/\/orders\/.+/)
  const [order] = (await customer.call(routes.listOrders)).items

  const counter = await openOnAnotherDevice(browser, seller, `/seller/orders/${order.id}`)
  await expect(shown(counter, 'Low resolution')).toBeVisible()
  await expect(shown(counter, 'Agreed to print anyway')).toBeVisible()
  await button(counter, 'Accept').click()
  await sendCard(
    counter,
    'Send a proof',
    'Usha Sweets',
    'Your picture was blurred, so we redrew it',
  )
  await expect(button(counter, 'Start printing')).toBeHidden()
  await expect(button(counter, 'Press sheet')).toBeHidden()

  await expect(button(page, 'Enlarge proof 1').locator('img')).not.toHaveJSProperty(
    'naturalWidth',
    0,
  )
  await expect(step(page, 'Proof 1 sent')).toContainText('so we redrew it')
  await button(page, 'Ask for changes').click()
  await page.getByRole('textbox', { name: 'What should change?' }).fill('It is Asha, not Usha')
  await button(page, 'Send to the shop').click()
  await expect(button(page, 'Approve')).toBeHidden()

  await expect(step(counter, 'Changes asked for')).toContainText('It is Asha, not Usha')
  await expect(button(counter, 'Start printing')).toBeHidden()
  await sendCard(counter, 'Send a new proof', 'Asha Sweets')
  await expect(button(page, 'Enlarge proof 2')).toBeVisible()
  await approve(page)
  await expect(step(page, 'Proof 2 approved')).toBeVisible()

  await expect(shown(counter, 'Run 24 sheets, 21 up.')).toBeVisible()
  const { fileName, pages } = await downloadPdf(counter, 'Press sheet')
  expect(fileName).toBe(`${order.number}-1-proof-2-12x18.pdf`)
  expect(pages).toHaveLength(1)
  expect(pages[0].text().match(/\w+ Sweets/g)).toEqual(Array(21).fill('Asha Sweets'))
  const [ticket] = (await downloadPdf(counter, 'Job ticket')).pages
  expect(ticket.text()).toContain('Proof 2, approved by the customer')

  await button(counter, 'Start printing').click()
  await expect(button(page, 'Cancel order')).toBeHidden()
})

test('a shop designs for a customer who sent no artwork, on the sheet that it runs', async ({
  page,
  browser,
}) => {
  const [customer, seller] = await people()
  const order = await placeOrder(customer, seller, 'offline', 500, { notes: 'For Meera Tailors' })
  const counter = await openOnAnotherDevice(browser, seller, `/seller/orders/${order.id}`)
  await expect(shown(counter, 'Design it, or get a file from the customer')).toBeVisible()
  await button(counter, 'Accept').click()
  await expect(button(counter, 'Press sheet')).toBeHidden()
  await sendCard(counter, 'Send a proof', 'Meera Tailors')

  await openAs(page, customer, '/orders')
  await shown(page, 'Proof to approve').click()
  await approve(page)

  await counter.getByRole('radio', { name: '13 × 19 in' }).click()
  await expect(shown(counter, 'Run 21 sheets, 24 up.')).toBeVisible()
  const { pages } = await downloadPdf(counter, 'Press sheet')
  expect(pages[0].text().match(/Meera Tailors/g)).toHaveLength(24)
  await expect.poll(async () => (await seller.call(routes.getOwnShop)).sheetSize).toBe('13x19')
})

test('a withdrawn proof leaves the customer’s own file to print', async ({ page, browser }) => {
  const [customer, seller] = await people()
  const { id: artworkId } = await upload(customer, await cardPdf({ words: 'Own Sweets' }))
  const order = await placeOrder(customer, seller, 'offline', 500, { artworkId })
  await sendProof(seller, await move(seller, order, 'accepted'))
  await openAs(page, customer, `/orders/${order.id}`)
  await expect(button(page, 'Approve')).toBeVisible()

  const counter = await openOnAnotherDevice(browser, seller, `/seller/orders/${order.id}`)
  await button(counter, 'Withdraw proof').click()
  await button(counter.getByRole('dialog'), 'Withdraw proof').click()
  await expect(step(page, 'Proof 1 withdrawn')).toBeVisible()
  await expect(button(page, 'Approve')).toBeHidden()
  await expect(button(counter, 'Start printing')).toBeVisible()
  const { pages } = await downloadPdf(counter, 'Print file')
  expect(pages[0].text()).toBe('Own Sweets')
})
