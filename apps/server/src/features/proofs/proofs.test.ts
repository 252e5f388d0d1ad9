import { printFilesOf, routes } from '@printmarket/contract'
import { plain } from '@printmarket/print/testing'
import sharp from 'sharp'
import { expect, test } from 'vitest'
import {
  addToCart,
  cardPdf,
  move,
  moveThrough,
  newCustomer,
  newSeller,
  placeOrder,
  sendProof,
  upload,
} from '../../testing/index.ts'
import { startServer } from '../../testing/server.ts'

const { origin, ctx, runJobs } = await startServer()

const storedFor = async ({ user }) =>
  Array.from((await ctx.disk.listAll(user.id, { recursive: true })).objects, (file) => file.key)

async function acceptedOrder({ items = 1 } = {}) {
  const [customer, seller] = [await newCustomer(origin), await newSeller(origin)]
  const { id: artworkId } = await upload(customer, await cardPdf())
  if (items === 2) await addToCart(customer, seller, 100)
  const order = await move(
    seller,
    await placeOrder(customer, seller, 'offline', 500, { artworkId }),
    'accepted',
  )
  const read = () => customer.call(routes.getOrder, order)
  const toPrint = async () => printFilesOf((await read()).items.at(-1)).map((file) => file.id)
  return { customer, seller, order, artworkId, read, toPrint }
}

test('an open proof holds printing through a change, and the one approved is the file to print', async () => {
  const { customer, seller, order, artworkId, read, toPrint } = await acceptedOrder()
  const first = await sendProof(seller, order)
  await expect(move(seller, order, 'printing')).rejects.toMatchObject({ code: 'proof_open' })
  await customer.call(routes.requestProofChanges, { ...first, body: { changes: 'Bigger name' } })
  await expect(move(seller, order, 'printing')).rejects.toMatchObject({ code: 'proof_open' })
  expect([(await read()).proofWaitsOn, await toPrint()]).toEqual(['seller', [artworkId]])

  const second = await sendProof(seller, order)
  await customer.call(routes.approveProof, second)
  await move(seller, order, 'printing')
  await customer.call(routes.approveProof, second)
  expect(await toPrint()).toEqual([second.artworkId])
  expect((await read()).proofs).toMatchObject([
    { version: 1, status: 'changes_requested', changes: 'Bigger name' },
    { version: 2, status: 'approved', answeredAt: expect.any(String) },
  ])
  await expect(sendProof(seller, order)).rejects.toMatchObject({ code: 'proof_too_late' })
})

test('an approval cannot fall on a proof that has been replaced, and cannot be taken back', async () => {
  const { customer, seller, order } = await acceptedOrder()
  const [old, latest] = [await sendProof(seller, order), await sendProof(seller, order)]
  await expect(customer.call(routes.approveProof, old)).rejects.toMatchObject({
    code: 'proof_outdated',
  })
  await customer.call(routes.approveProof, latest)
  await expect(seller.call(routes.withdrawProof, latest)).rejects.toMatchObject({
    code: 'proof_outdated',
  })
  await expect(
    customer.call(routes.requestProofChanges, { ...latest, body: { changes: 'No' } }),
  ).rejects.toMatchObject({ code: 'proof_outdated' })
})

test('a withdrawn proof leaves the item as it stood', async () => {
  const { customer, seller, order, toPrint } = await acceptedOrder()
  const approved = await sendProof(seller, order)
  await customer.call(routes.approveProof, approved)
  await seller.call(routes.withdrawProof, await sendProof(seller, order))
  await move(seller, order, 'printing')
  expect(await toPrint()).toEqual([approved.artworkId])
})

test('an order waits for the proof of each of its items', async () => {
  const { customer, seller, order, read } = await acceptedOrder({ items: 2 })
  const proofs = [await sendProof(seller, order), await sendProof(seller, order, { item: 1 })]
  await customer.call(routes.approveProof, proofs[1])
  expect((await read()).proofWaitsOn).toBe('customer')
  await customer.call(routes.approveProof, proofs[0])
  expect(await read()).toMatchObject({
    proofWaitsOn: null,
    items: proofs.map(({ id }) => ({ proof: { id } })),
  })
})

test('a customer gets the watermarked picture, and nothing else of the shop’s file', async () => {
  const { customer, seller, order, read } = await acceptedOrder()
  const proof = await sendProof(seller, order)
  await customer.call(routes.approveProof, proof)
  const [{ file }] = (await read()).proofs
  expect((await customer.send(routes.getProofPreview, proof)).headers.get('content-type')).toBe(
    'image/webp',
  )
  for (const id of [file.id, file.check.id])
    for (const route of [
      routes.getArtworkFile,
      routes.getArtworkPreview,
      routes.getArtworkThumbnail,
    ])
      expect((await customer.send(route, { id })).status).toBe(404)
})

test('a proof’s thumbnail is small, and under the watermark too', async () => {
  const { customer, seller, order } = await acceptedOrder()
  const bytes = await plain(2100, 1200, 'gray').png().toBuffer()
  const proof = await sendProof(seller, order, { bytes })
  const thumbnail = sharp(await (await customer.send(routes.getProofThumbnail, proof)).bytes())
  expect((await thumbnail.metadata()).width).toBe(400)
  // The file is of one shade, so any other is the watermark's.
  const [{ min, max }] = (await thumbnail.stats()).channels
  expect(max - min).toBeGreaterThan(20)
})

async function approvedOrder() {
  const world = await acceptedOrder()
  const { customer, seller, order } = world
  const proof = await sendProof(seller, order)
  await customer.call(routes.approveProof, proof)
  const repeatOf = { orderId: order.id, itemId: order.items[0].id, keepProof: true }
  return { ...world, proof, repeatOf }
}

test('ordering again reprints the approved proof at its own shop, and at no other', async () => {
  const { customer, seller, order, proof, repeatOf } = await approvedOrder()
  await move(seller, order, 'printing')
  const again = await placeOrder(customer, seller, 'offline', 200, { repeatOf })
  expect(printFilesOf(again.items[0])).toMatchObject([{ id: proof.artworkId }])
  await expect(addToCart(customer, await newSeller(origin), 200, { repeatOf })).rejects.toThrow(
    /same shop/,
  )
})

test('a shop’s design cannot be ordered again from an order that can be, or was, refunded', async () => {
  const { customer, seller, order, repeatOf } = await approvedOrder()
  const repeat = () => addToCart(customer, seller, 200, { repeatOf })
  await expect(repeat()).rejects.toMatchObject({ status: 400 })
  await move(customer, order, 'cancelled')
  await expect(repeat()).rejects.toMatchObject({ status: 400 })
  expect(
    await customer.call(routes.getRepeat, { id: order.id, query: { itemId: repeatOf.itemId } }),
  ).toMatchObject({ item: { proof: null } })
})

test('a new file on a repeated line is printed instead of last time’s proof', async () => {
  const { customer, seller, order, repeatOf } = await approvedOrder()
  await move(seller, order, 'printing')
  const { id } = await addToCart(customer, seller, 200, { repeatOf })
  const { id: artworkId } = await upload(customer, await cardPdf())
  await customer.call(routes.updateCartItem, { id, body: { artworkId } })
  const { groups } = await customer.call(routes.getCart)
  expect(printFilesOf(groups[0].items[0])).toMatchObject([{ id: artworkId }])
})

test('a proof that is refused leaves no picture in the customer’s files', async () => {
  const { customer, seller, order } = await acceptedOrder()
  await move(seller, order, 'printing')
  const before = await storedFor(customer)
  await expect(sendProof(seller, order)).rejects.toMatchObject({ code: 'proof_too_late' })
  expect(await storedFor(customer)).toEqual(before)
})

test.each(['customer', 'seller'])('a proof is erased with its %s', async (side) => {
  const world = await acceptedOrder()
  const { customer, seller, order } = world
  await customer.call(routes.approveProof, await sendProof(seller, order, { note: 'For Asha' }))
  await seller.call(routes.markOfflinePaid, order)
  await moveThrough(seller, order, 'printing', 'ready', 'shipped', 'delivered')
  await world[side].call(routes.deleteAccount, { body: { confirmation: 'DELETE' } })
  await runJobs()

  const other = side === 'customer' ? seller : customer
  expect(await other.call(routes.getOrder, order)).toMatchObject({
    proofs: [],
    items: [{ proof: null }],
  })
  expect(
    await ctx.db
      .selectFrom('artworks')
      .select('id')
      .where('userId', '=', seller.user.id)
      .where('inLibrary', '=', true)
      .execute(),
  ).toEqual([])
})

test('a shop that leaves takes the pictures of its proofs with it', async () => {
  const { customer, seller, order } = await acceptedOrder()
  const before = await storedFor(customer)
  await sendProof(seller, order)
  await move(customer, order, 'cancelled')
  await seller.call(routes.deleteAccount, { body: { confirmation: 'DELETE' } })
  await runJobs()
  expect(await storedFor(customer)).toEqual(before)
})
