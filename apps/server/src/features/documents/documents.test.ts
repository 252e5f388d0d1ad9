import { randomUUID } from 'node:crypto'
import { routes } from '@printmarket/contract'
import { BLUE, GREEN, pagesOf, RED } from '@printmarket/print/testing'
import sharp from 'sharp'
import { expect, test, vi } from 'vitest'
import {
  addToCart,
  checkOut,
  move,
  newCustomer,
  newSeller,
  pay,
  placeOrder,
  sendProof,
  upload,
} from '../../testing/index.ts'
import { startServer } from '../../testing/server.ts'

const { origin, ctx } = await startServer()
const customer = await newCustomer(origin, { name: 'Asha Rao' })
const seller = await newSeller(origin, {
  shop: { deliveryMethods: ['transport', 'collect'], address: '4 Press Lane', city: 'Nagpur' },
  listing: { productId: 'premium-visiting-card' },
})

async function plainCard(person, background, width = 1051) {
  const create = { width, height: Math.round((width * 51) / 89), channels: 3, background }
  return (await upload(person, await sharp({ create }).png().toBuffer(), `${background}.png`)).id
}

async function download(person, route, { id }, query) {
  const response = await person.send(route, { id, query })
  if (!response.ok) return (await response.json()).code
  expect(response.headers.get('content-type')).toBe('application/pdf')
  return pagesOf(await response.bytes())
}

const textOf = async (...request) =>
  (await download(...request)).map((page) => page.text()).join(' ')

/** The colour of each page of the print file and of the press sheet, or why there is none. */
function printed(order) {
  return Promise.all(
    [routes.getPrintFile, routes.getPressSheet].map(async (route) => {
      const pages = await download(seller, route, order)
      return typeof pages === 'string' ? pages : pages.map((page) => page.colourAt(50, 45))
    }),
  )
}

test('the press gets the customer’s artwork, then nothing while a proof is open, then the approved proof', async () => {
  const order = await placeOrder(customer, seller, 'offline', 500, {
    artworkId: await plainCard(customer, 'red'),
  })
  const proofIn = async (colour) =>
    seller.call(routes.sendProof, {
      id: order.id,
      idempotencyKey: randomUUID(),
      body: { itemId: order.items[0].id, artworkId: await plainCard(seller, colour) },
    })
  await move(seller, order, 'accepted')
  expect(await printed(order)).toEqual([[RED], [RED]])

  await customer.call(routes.requestProofChanges, {
    ...(await proofIn('lime')),
    body: { changes: 'Blue' },
  })
  const second = await proofIn('blue')
  expect(await printed(order)).toEqual(['proof_open', 'proof_open'])
  expect(await textOf(seller, routes.getTicket, order)).toContain('Do not print yet')

  await customer.call(routes.approveProof, second)
  expect(await printed(order)).toEqual([[BLUE], [BLUE]])
  const [ticket] = await download(seller, routes.getTicket, order)
  expect(ticket.text()).toMatch(/Proof 2, approved by the customer blue\.png/)
  expect(ticket.colourAt(160, 85)).toBe(BLUE)
  for (const route of [routes.getPrintFile, routes.getPressSheet, routes.getTicket])
    expect(await download(customer, route, order)).toBe('not_found')
})

test('a front and a back that came as two files are printed as one', async () => {
  const order = await placeOrder(customer, seller, 'offline', 500, {
    artworkId: await plainCard(customer, 'red'),
    backArtworkId: await plainCard(customer, 'lime'),
  })
  expect(await printed(order)).toEqual([
    [RED, GREEN],
    [RED, GREEN],
  ])
  const [back] = await download(seller, routes.getPrintFile, order, { side: 'back' })
  expect(back.colourAt(50, 45)).toBe(GREEN)
})

test('a photo with orientation 6 is upright as a proof, and on the sheet made from it', async () => {
  const flat = (width, background) => ({ create: { width, height: 1200, channels: 3, background } })
  // The stored picture's left edge is the top of what the camera saw.
  const bytes = await sharp(flat(1600, 'blue'))
    .composite([{ input: flat(400, 'red'), left: 0, top: 0 }])
    .withMetadata({ orientation: 6 })
    .jpeg()
    .toBuffer()
  const printer = await newSeller(origin, { listing: { productId: 'flyer' } })
  const order = await move(printer, await placeOrder(customer, printer, 'offline'), 'accepted')
  const proof = await sendProof(printer, order, { bytes })
  const preview = await (await customer.send(routes.getProofPreview, proof)).bytes()
  const quarters = await sharp(preview).removeAlpha().resize(2, 4, { fit: 'fill' }).raw().toBuffer()
  const isRed = (place) => quarters[place * 3] > quarters[place * 3 + 2]
  expect([0, 1, 6, 7].map(isRed)).toEqual([true, true, false, false])

  await customer.call(routes.approveProof, proof)
  const [sheet] = await download(printer, routes.getPressSheet, order)
  expect([sheet.colourAt(90, 40), sheet.colourAt(215, 40), sheet.colourAt(90, 200)]).toEqual([
    RED,
    RED,
    BLUE,
  ])
})

test('a sample is pictured on the ticket and never printed', async () => {
  const sample = { artworkId: await plainCard(customer, 'red'), artworkUse: { sample: true } }
  const order = await placeOrder(customer, seller, 'offline', 500, sample)
  expect(await printed(order)).toEqual(['no_print_file', 'no_print_file'])
  expect(await textOf(seller, routes.getTicket, order)).toContain('A sample to recreate')
})

test('bill books are numbered as ordered, on the shop’s sheet unless another is asked for', async () => {
  const binder = await newSeller(origin, {
    shop: { sheetSize: '13x19' },
    listing: { productId: 'bill-book' },
  })
  const order = await placeOrder(customer, binder, 'offline', 2, {
    artworkId: await plainCard(customer, 'white', 2400),
    artworkUse: { accepted: true },
    firstSerial: 501,
  })
  const pages = await download(binder, routes.getPressSheet, order)
  expect(pages).toHaveLength(50)
  expect(pages[1].text()).toMatch(/^No. 501 No. 526 No. 551 No. 576 /)
  expect(await download(binder, routes.getPressSheet, order, { sheet: '12x18' })).toHaveLength(68)
  expect(await download(binder, routes.getPressSheet, order, { part: 2 })).toBe('not_found')
  expect(await textOf(binder, routes.getTicket, order)).toMatch(
    /501 to 600.*50 sheets, 4 up on 13 × 19 in/,
  )
})

test('a ticket is one page with the job, its findings, the amount to collect and the address', async () => {
  const order = await placeOrder(customer, seller, 'offline', 1500, {
    artworkId: await plainCard(customer, 'red', 200),
    artworkUse: { accepted: true },
    notes: 'Round corners 🙏 (please) \\',
  })
  const pages = await download(seller, routes.getTicket, order)
  expect(pages).toHaveLength(1)
  for (const words of [
    order.number,
    '1,500',
    'Round corners (please) \\',
    'Low resolution',
    'accepted by the customer',
    '₹1,500.00',
    'Asha Rao',
    'Nagpur 440001',
  ])
    expect(pages[0].text()).toContain(words)

  await seller.call(routes.markOfflinePaid, order)
  expect(await textOf(seller, routes.getTicket, order)).not.toContain('₹')
  expect(await download(seller, routes.getTicket, order, { itemId: randomUUID() })).toBe(
    'not_found',
  )
})

test('a collected order’s label has a name and a phone, and no address', async () => {
  const { total } = await addToCart(customer, seller, 100)
  const deliveries = [{ sellerId: seller.shop.id, method: 'collect' }]
  const { orders } = await checkOut(customer, {
    paymentMethod: 'offline',
    deliveries,
    expectedTotal: total,
  })
  expect(await textOf(seller, routes.getTicket, orders[0])).toMatch(
    /TO BE COLLECTED BY.*Asha Rao \+91 98765 43210/,
  )
})

test('a receipt has the GSTINs that were given, and says that it is not a tax invoice', async () => {
  const order = await placeOrder(customer, seller, 'online')
  await pay(customer, order.paymentId)
  expect(await textOf(customer, routes.getReceipt, order)).not.toContain('GSTIN')

  await seller.call(routes.updateShop, { body: { gstin: '27AAPFU0939F1ZV' } })
  await customer.call(routes.updateProfile, { body: { gstin: '29AAGCB7383J1Z4' } })
  expect(await textOf(customer, routes.getReceipt, order)).toMatch(
    /GSTIN 27AAPFU0939F1ZV.*GSTIN 29AAGCB7383J1Z4.*This is not a tax invoice.*Transport Agreed with the shop Total ₹500.00 Paid ₹500.00/,
  )
})

test('a receipt tells the truth about money not paid, owed back and returned', async () => {
  const receipt = (order) => textOf(customer, routes.getReceipt, order)
  const offline = await placeOrder(customer, seller, 'offline')
  expect(await receipt(offline)).toMatch(/^Order summary.*UNPAID.*Amount due ₹500.00/)
  await move(customer, await seller.call(routes.markOfflinePaid, offline), 'cancelled')
  expect(await receipt(offline)).toMatch(/^Receipt.*REFUND DUE.*Refund due ₹500.00/)
  await seller.call(routes.markOfflineRefunded, offline)
  expect(await receipt(offline)).toMatch(/REFUNDED.*returned the money.*Refunded ₹500.00/)

  const online = await placeOrder(customer, seller, 'online')
  await pay(customer, online.paymentId)
  await move(seller, online, 'rejected', 'Closed')
  expect(await receipt(online)).toMatch(/REFUNDED.*rejected.*refunded to the wallet/)

  const unpaid = await placeOrder(customer, seller, 'online')
  expect(await download(seller, routes.getTicket, unpaid)).toBe('not_found')
  expect(await receipt(unpaid)).toContain('UNPAID')
  await move(customer, unpaid, 'cancelled')
  expect(await receipt(unpaid)).toMatch(/^Order summary.*NOT CHARGED.*nothing is due/)
})

test('a poster bears the link of the shop’s page, once that is public', async () => {
  expect(await download(seller, routes.getPoster, {})).toBe('shop_not_public')
  await seller.call(routes.updateShop, { body: { isPublic: true } })
  const text = await textOf(seller, routes.getPoster, {})
  expect(text.replaceAll(' ', '')).toContain(`${origin}/shops/${seller.shop.id}`)
  expect(text).toMatch(/Visiting Cards.*4 Press Lane, Nagpur$/)
})

test('documents count against the share of the workers of whoever asks for them', async () => {
  const order = await placeOrder(customer, seller, 'offline', 500, {
    artworkId: await plainCard(customer, 'red'),
  })
  using tasks = vi.spyOn(ctx.workers, 'run')
  for (const route of [routes.getPressSheet, routes.getTicket]) await download(seller, route, order)
  await download(customer, routes.getReceipt, order)
  expect(tasks.mock.calls.map(([name, , , ownerId]) => [name, ownerId])).toEqual([
    ['imposePdf', seller.user.id],
    ['ticketPdf', seller.user.id],
    ['receiptPdf', customer.user.id],
  ])
})
