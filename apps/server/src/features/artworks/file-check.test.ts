import { printFilesOf, routes } from '@printmarket/contract'
import { nestedPdf, plain } from '@printmarket/print/testing'
import sharp from 'sharp'
import { expect, test } from 'vitest'
import {
  addToCart,
  cardPdf,
  move,
  newCustomer,
  newSeller,
  photo,
  placeOrder,
  sendProof,
  upload,
} from '../../testing/index.ts'
import { startServer } from '../../testing/server.ts'

const { origin } = await startServer()
const [customer, seller] = [await newCustomer(origin), await newSeller(origin)]

const bytesOf = async (response) => Buffer.from(await (await response).arrayBuffer())
const check = ({ id }, body) =>
  customer.call(routes.checkArtwork, { id, body: { productId: 'visiting-card', ...body } })
const codesOf = ({ findings }) => findings.map(({ code }) => code)

test('a 4000 × 3000 JPEG with orientation 6 is upright in thumbnail, file check and proof', async () => {
  // The left half of the stored pixels is the top of the picture.
  const input = await plain(2000, 3000, 'red').png().toBuffer()
  const jpeg = await plain(4000, 3000, 'blue')
    .composite([{ input, left: 0, top: 0 }])
    .withMetadata({ orientation: 6 })
    .jpeg()
    .toBuffer()
  async function looksOf(response) {
    const picture = sharp(await bytesOf(response)).removeAlpha()
    const { width, height } = await picture.metadata()
    const pixels = await picture.resize(2, 2, { fit: 'fill' }).raw().toBuffer()
    const corners = [0, 3, 6, 9].map((at) => (pixels[at] > pixels[at + 2] ? 'red' : 'blue'))
    return [height > width ? 'tall' : 'wide', ...corners].join(' ')
  }
  const printer = await newSeller(origin, { listing: { productId: 'flyer' } })
  const order = await move(printer, await placeOrder(customer, printer, 'offline'), 'accepted')
  const artwork = await upload(customer, jpeg, 'photo.jpg')
  const checked = await check(artwork, { productId: 'flyer' })
  const proof = await sendProof(printer, order, { bytes: jpeg })

  expect(checked.adjustments.rotation).toBe(0)
  expect([
    await looksOf(customer.send(routes.getArtworkThumbnail, artwork)),
    await looksOf(customer.send(routes.getArtworkThumbnail, checked)),
    await looksOf(customer.send(routes.getArtworkPreview, checked)),
    await looksOf(customer.send(routes.getProofThumbnail, proof)),
    await looksOf(customer.send(routes.getProofPreview, proof)),
  ]).toEqual(Array.from({ length: 5 }, () => 'tall red red blue blue'))
})

test('HEIC bytes named card.jpg are refused by name, with what to do', async () => {
  const heic = Buffer.from('\0\0\0\x18ftypheic\0\0\0\0mif1heic', 'latin1')
  await expect(upload(customer, heic, 'card.jpg')).rejects.toThrow(/HEIC.*as a JPG/)
})

test('the shop gets the very check that the customer saw, the tick, and the untouched original', async () => {
  const png = await photo(178, 102).png().toBuffer()
  const artwork = await upload(customer, png, 'small.png')
  const adjustments = { rotation: 180, extendBleed: true }
  expect(codesOf(await check(artwork))).toContain('no_bleed')
  const seen = await check(artwork, { adjustments })
  expect(codesOf(seen)).not.toContain('no_bleed')

  const order = await placeOrder(customer, seller, 'offline', 100, {
    artworkId: artwork.id,
    artworkUse: { adjustments, accepted: true },
  })
  const [item] = (await seller.call(routes.getOrder, order)).items
  expect(item.artwork).toMatchObject({ accepted: true, check: seen })
  expect(seen.findings[0]).toMatchObject({ code: 'low_resolution', severity: 'serious' })
  expect(await bytesOf(seller.send(routes.getArtworkFile, artwork))).toEqual(png)
})

test('a sample to recreate has no findings and no print file', async () => {
  const { id: artworkId } = await upload(customer, await photo(40, 40).png().toBuffer())
  const { items } = await placeOrder(customer, seller, 'offline', 100, {
    artworkId,
    artworkUse: { sample: true },
  })
  expect(items[0].artwork).toMatchObject({ sample: true, check: null })
  expect(printFilesOf(items[0])).toEqual([])
})

test('a back in a file of its own is turned as a back', async () => {
  const printer = await newSeller(origin, {
    listing: {
      optionGroups: [{ name: 'Sides', choices: [{ label: 'Both sides', priceDelta: 0 }] }],
    },
  })
  const { id } = await upload(customer, await photo(102, 178).png().toBuffer())
  const { items } = await placeOrder(customer, printer, 'offline', 100, {
    artworkId: id,
    backArtworkId: id,
  })
  expect(printFilesOf(items[0]).map((file) => file.check.adjustments.rotation)).toEqual([90, 270])
})

test('a banner’s file is checked against the size typed, and again when that changes', async () => {
  const buyer = await newCustomer(origin)
  const printer = await newSeller(origin, { listing: { productId: 'banner', pricedBy: 'sqft' } })
  const { id: artworkId } = await upload(buyer, await plain(700, 300).png().toBuffer())
  const inCart = async () => (await buyer.call(routes.getCart)).groups[0].items[0].artwork.check
  const { id } = await addToCart(buyer, printer, 1, {
    artworkId,
    size: { width: 7, height: 3, unit: 'ft' },
  })
  expect((await inCart()).size).toEqual({ widthMm: 2133.6, heightMm: 914.4 })
  expect(codesOf(await inCart())).not.toContain('wrong_shape')
  await buyer.call(routes.updateCartItem, {
    id,
    body: { size: { width: 4, height: 3, unit: 'ft' } },
  })
  expect(codesOf(await inCart())).toContain('wrong_shape')
})

test('a page that the file lacks is refused by its field', async () => {
  const artwork = await upload(customer, await cardPdf({ pages: 2 }))
  await expect(check(artwork, { adjustments: { pages: [3] } })).rejects.toMatchObject({
    facts: { fields: { 'adjustments.pages': expect.stringContaining('2') } },
  })
})

test(
  'a file that exhausts its worker is refused, while other people’s are read',
  { timeout: 90_000 },
  async () => {
    const [other, pdf, nested] = [await newCustomer(origin), await cardPdf(), await nestedPdf(9)]
    const [heavy, ...ordinary] = await Promise.allSettled([
      upload(other, nested),
      upload(customer, pdf),
      upload(customer, pdf),
    ])
    expect(heavy).toMatchObject({ reason: { code: 'file_too_complex' } })
    expect(ordinary).toMatchObject([{ status: 'fulfilled' }, { status: 'fulfilled' }])
    expect(await upload(other, pdf)).toMatchObject({ format: 'pdf' })
  },
)
