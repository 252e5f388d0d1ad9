import { randomUUID } from 'node:crypto'
import { routes } from '@printmarket/contract'
import sharp from 'sharp'
import { expect, test } from 'vitest'
import {
  cardPdf,
  formWith,
  newCustomer,
  newSeller,
  photo,
  placeOrder,
  tell,
} from '../../testing/index.ts'
import { startServer } from '../../testing/server.ts'

const { origin, wait } = await startServer()

async function chat() {
  const [seller, customer] = [await newSeller(origin), await newCustomer(origin)]
  const thread = await customer.call(routes.openThread, {
    body: { type: 'seller', sellerId: seller.shop.id },
  })
  return { seller, customer, thread }
}
const texts = (page) => page.items.map((message) => message.text)

test('a message whose reply is lost and is resent posts once, and the same words typed again post twice', async () => {
  const { seller, customer, thread } = await chat()
  const clientId = randomUUID()
  const first = await tell(customer, thread, 'Hello', clientId)
  expect(await tell(customer, thread, 'Hello', clientId)).toEqual(first)
  expect(await tell(customer, thread, 'Hello')).toMatchObject({ seq: 2 })
  expect(texts(await seller.call(routes.listMessages, thread))).toEqual(['Hello', 'Hello'])
})

test('there is one thread for each order and one for questions, whichever side opens it', async () => {
  const { seller, customer, thread } = await chat()
  const about = (person, order) =>
    person.call(routes.openThread, { body: { type: 'seller', orderId: order.id } })
  const order = await placeOrder(customer, seller, 'offline')
  const ofOrder = await about(seller, order)
  expect(await about(customer, order)).toMatchObject({
    id: ofOrder.id,
    side: 'opener',
    order: { number: order.number, paymentMethod: 'offline', paymentStatus: 'pending' },
  })
  expect(ofOrder.id).not.toBe(thread.id)

  const unpaid = await placeOrder(customer, seller, 'online')
  expect(await about(customer, unpaid)).toMatchObject({ id: thread.id, order: null })
  await expect(about(seller, unpaid)).rejects.toMatchObject({ status: 404 })
  await expect(
    seller.call(routes.openThread, { body: { type: 'seller', sellerId: seller.shop.id } }),
  ).rejects.toMatchObject({ code: 'own_shop' })
})

test('unread counts and read marks follow what each side has seen, and never go back', async () => {
  const { seller, customer, thread } = await chat()
  expect((await seller.call(routes.listThreads)).items).toEqual([])
  for (const text of ['One', 'Two', 'Three']) await tell(customer, thread, text)
  expect((await seller.call(routes.listThreads, { query: { as: 'seller' } })).items).toMatchObject([
    { unread: 3, lastMessage: { text: 'Three' } },
  ])
  expect(await seller.call(routes.countUnread)).toEqual({ customer: 0, seller: 1 })
  for (const seq of [99, 1]) await seller.call(routes.markRead, { id: thread.id, body: { seq } })
  expect(await seller.call(routes.countUnread)).toEqual({ customer: 0, seller: 0 })
  expect(await customer.call(routes.getThread, thread)).toMatchObject({
    unread: 0,
    readByOtherSeq: 3,
  })
})

test('messages page from either end and catch up from a number, and conversations page from the latest', async () => {
  const { seller, customer, thread } = await chat()
  for (const text of 'abcde') await tell(customer, thread, text)
  const page = (query) =>
    seller.call(routes.listMessages, { id: thread.id, query: { limit: 2, ...query } })
  const [newest, missed] = [await page({ first: 'newest' }), await page({ afterSeq: 2 })]
  expect(
    [
      newest,
      await page({ first: 'newest', cursor: newest.nextCursor }),
      missed,
      await page({ afterSeq: 2, cursor: missed.nextCursor }),
    ]
      .map(texts)
      .map(String),
  ).toEqual(['e,d', 'c,b', 'c,d', 'e'])

  wait(1000)
  const support = await seller.call(routes.openThread, { body: { type: 'support' } })
  await tell(seller, support, 'Help')
  const latest = await seller.call(routes.listThreads, { query: { as: 'seller', limit: 1 } })
  const earlier = await seller.call(routes.listThreads, {
    query: { as: 'seller', cursor: latest.nextCursor },
  })
  expect([...latest.items, ...earlier.items].map(({ id }) => id)).toEqual([support.id, thread.id])
})

test('a photo reaches the other side without its location', async () => {
  const { seller, customer, thread } = await chat()
  const jpeg = await photo(400, 200)
    .withExif({ IFD3: { GPSLatitudeRef: 'N' } })
    .jpeg()
    .toBuffer()
  const { id: imageId } = await customer.call(routes.uploadChatImage, {
    form: formWith(jpeg, 'old-card.jpg'),
  })
  const send = (person) =>
    person.call(routes.sendMessage, { id: thread.id, body: { clientId: randomUUID(), imageId } })
  await expect(send(seller)).rejects.toMatchObject({ status: 404 })
  const message = await send(customer)
  expect(message).toMatchObject({
    text: '',
    imageAspect: 2,
    imageUrl: `/api/v1/messages/${message.id}/image`,
  })
  const { width, exif } = await sharp(
    await (await seller.send(routes.getMessageImage, message)).arrayBuffer(),
  ).metadata()
  expect([width, exif]).toEqual([400, undefined])
})

test('an empty or over-long message, and an oversized or non-image attachment, are refused with the reason', async () => {
  const { customer, thread } = await chat()
  await expect(tell(customer, thread, ' ')).rejects.toMatchObject({ code: 'invalid_input' })
  await expect(tell(customer, thread, 'x'.repeat(2001))).rejects.toThrow('at most 2,000 characters')
  const attach = (bytes) =>
    customer.call(routes.uploadChatImage, { form: formWith(bytes, 'photo.jpg') })
  await expect(attach(await cardPdf())).rejects.toMatchObject({ code: 'image_wrong_type' })
  await expect(attach(Buffer.alloc(5 * 1024 * 1024 + 1))).rejects.toThrow('over 5 MB')
  expect((await customer.call(routes.listMessages, thread)).items).toEqual([])
})
