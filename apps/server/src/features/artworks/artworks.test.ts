import { routes } from '@printmarket/contract'
import { limits } from '@printmarket/domain'
import sharp from 'sharp'
import { expect, test } from 'vitest'
import {
  addToCart,
  cardPdf,
  checkOut,
  checkoutOf,
  newCustomer,
  newSeller,
  photo,
  upload,
} from '../../testing/index.ts'
import { startServer } from '../../testing/server.ts'

const { origin, ctx } = await startServer()
const customer = await newCustomer(origin)

const bytesOf = async (response: Promise<Response>) =>
  Buffer.from(await (await response).arrayBuffer())

test('the shop downloads the customer’s very bytes, even after they leave the library', async () => {
  const [seller, buyer, pdf] = [
    await newSeller(origin),
    await newCustomer(origin),
    await cardPdf({ pages: 2 }),
  ]
  const artwork = await upload(buyer, pdf, 'आशा कार्ड.PDF')
  expect(artwork).toMatchObject({
    title: 'आशा कार्ड',
    format: 'pdf',
    pages: 2,
    aspect: expect.closeTo(89 / 51),
    bytes: pdf.length,
  })
  await addToCart(buyer, seller, 500, { artworkId: artwork.id })
  await buyer.call(routes.deleteArtwork, artwork)
  expect((await buyer.call(routes.listArtworks)).items).toEqual([])
  await checkOut(buyer, await checkoutOf(buyer, 'offline'))

  const download = seller.send(routes.getArtworkFile, artwork)
  expect(await bytesOf(download)).toEqual(pdf)
  expect(Object.fromEntries((await download).headers)).toMatchObject({
    'content-type': 'application/pdf',
    'content-disposition': expect.stringContaining(encodeURIComponent('आशा कार्ड.pdf')),
    'cache-control': 'no-store',
  })
})

test.each([
  ['a phone', encodeURIComponent('आशा 50% off.pdf')],
  ['a browser', 'आशा 50% off.pdf'],
])('a file keeps its name as %s sends it', async (_, name) => {
  expect((await upload(customer, await cardPdf(), name)).title).toBe('आशा 50% off')
})

test('a PDF’s thumbnail shows its first page, in its colours', async () => {
  const thumbnail = sharp(
    await bytesOf(
      customer.send(routes.getArtworkThumbnail, await upload(customer, await cardPdf())),
    ),
  )
  expect(await thumbnail.metadata()).toMatchObject({ width: 400, height: 229 })
  const [red, green, blue] = await thumbnail
    .extract({ left: 20, top: 20, width: 1, height: 1 })
    .raw()
    .toBuffer()
  expect([red / 255, green / 255, blue / 255]).toEqual(
    [0.8, 0.2, 0.1].map((part) => expect.closeTo(part, 1)),
  )
})

test('a phone’s sideways photo is pictured upright, without its location, whatever it is named', async () => {
  const jpeg = await photo(800, 600)
    .withMetadata({ orientation: 6 })
    .withExifMerge({ IFD3: { GPSLatitudeRef: 'N' } })
    .jpeg()
    .toBuffer()
  const artwork = await upload(customer, jpeg, 'a"b\u202e.png')
  expect(artwork).toMatchObject({
    format: 'jpeg',
    aspect: 0.75,
    fileName: expect.stringMatching(/^a[^"\u202e]*\.jpg$/),
  })
  const preview = await sharp(
    await bytesOf(customer.send(routes.getArtworkPreview, artwork)),
  ).metadata()
  expect([preview.width, preview.height, preview.exif]).toEqual([600, 800, undefined])
})

const half = (bytes: Buffer) => bytes.subarray(0, bytes.length / 2)
const padded = async (length: number) =>
  Buffer.concat([await photo(8, 8).jpeg().toBuffer()], length)

test.each([
  ['file_empty', async () => Buffer.alloc(0)],
  ['file_wrong_type', async () => Buffer.from('<svg xmlns="http://www.w3.org/2000/svg"/>')],
  ['file_wrong_type', () => photo(8, 8).gif().toBuffer()],
  ['file_heic', async () => Buffer.from('\0\0\0\x18ftypheic\0\0\0\0mif1heic', 'latin1')],
  ['file_locked', () => cardPdf({ password: 'secret' })],
  ['file_damaged', async () => half(await cardPdf())],
  ['file_damaged', async () => half(await photo(400, 400).jpeg().toBuffer())],
  ['file_damaged', async () => half(await photo(400, 400).png().toBuffer())],
  ...[1, 100, 5000, 60_000].map(
    (over) => ['file_too_large', () => padded(limits.artworkBytes + over)] as const,
  ),
])('a bad file named card.jpg is refused as %s, and nothing is kept', async (code, make) => {
  const person = await newCustomer(origin)
  await expect(upload(person, await make(), 'card.jpg')).rejects.toMatchObject({ code })
  expect(
    await ctx.db.selectFrom('files').select('id').where('ownerId', '=', person.user.id).execute(),
  ).toEqual([])
})

test('a PDF that starts with a blank line is still a PDF', async () => {
  expect(
    await upload(customer, Buffer.concat([Buffer.from('\r\n'), await cardPdf()])),
  ).toMatchObject({ format: 'pdf' })
})

test('a file of exactly 20 MB is accepted', async () => {
  expect(await upload(customer, await padded(limits.artworkBytes))).toMatchObject({
    bytes: limits.artworkBytes,
  })
})

test('a task that runs out of time loses its process, and the next upload gets another', async () => {
  await expect(
    ctx.workers.run('inspectUpload', [await photo(2000, 2000).png().toBuffer()], 1),
  ).rejects.toThrow('timed out')
  expect(await upload(customer, await cardPdf())).toMatchObject({ format: 'pdf' })
})

test('the library pages from the newest, and renames', async () => {
  const person = await newCustomer(origin)
  const [older, newer] = [
    await upload(person, await cardPdf()),
    await upload(person, await cardPdf()),
  ]
  await person.call(routes.renameArtwork, { id: older.id, body: { title: 'Diwali' } })
  const first = await person.call(routes.listArtworks, { query: { limit: 1 } })
  expect(first.items).toEqual([newer])
  expect(await person.call(routes.listArtworks, { query: { cursor: first.nextCursor } })).toEqual({
    items: [{ ...older, title: 'Diwali' }],
    nextCursor: null,
  })
})
