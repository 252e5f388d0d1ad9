import { randomUUID } from 'node:crypto'
import { PDFDocument } from '@cantoo/pdf-lib'
import { routes } from '@printmarket/contract'
import { expect, test, vi } from 'vitest'
import { DAY_MS } from '../../platform/time.ts'
import {
  addToCart,
  cardPdf,
  creditsOf,
  finished,
  generate,
  newCustomer,
  newSeller,
  photo,
  placeOrder,
  startGenerating,
  upload,
} from '../../testing/index.ts'
import { startServer } from '../../testing/server.ts'

const { origin, ctx, wait, runJobs } = await startServer()

const PROMPT = 'Visiting card for Sharma Sweets, call 98765 43210'
const refine = (person, { id }, change) =>
  finished(
    person,
    person.call(routes.refineDesign, { id, idempotencyKey: randomUUID(), body: { change } }),
  )
const bytesOf = async (person, route, request) =>
  Buffer.from(await (await person.send(route, request)).arrayBuffer())

async function designer(prompt = PROMPT) {
  const person = await newCustomer(origin)
  const job = await generate(person, prompt)
  return { person, job, concept: job.artworks[0] }
}

test('one sentence gives four concepts with both sides, for 4 credits, once however often it is sent', async () => {
  const person = await newCustomer(origin)
  const start = () => startGenerating(person, PROMPT, 'visiting-card', 'key')
  const [first, again] = await Promise.all([start(), start()])
  expect(again).toEqual(first)
  const { artworks } = await finished(person, first)
  expect(artworks).toMatchObject(
    Array.from({ length: 4 }, () => ({
      source: 'ai',
      pages: 2,
      inLibrary: false,
      needsName: false,
    })),
  )
  expect(await person.call(routes.getDesign, artworks[0])).toMatchObject({
    words: { business: 'Sharma Sweets' },
  })
  const [front, back] = await Promise.all(
    ['front', 'back'].map((side) =>
      bytesOf(person, routes.getArtworkPreview, { id: artworks[0].id, query: { side } }),
    ),
  )
  expect(front).not.toEqual(back)
  expect([await creditsOf(person), (await person.call(routes.listAiUsage)).items]).toMatchObject([
    4,
    [{ action: 'generate', credits: 4, cover: { id: artworks[0].id } }],
  ])
})

test('the same sentence again gives four other directions', async () => {
  const { person } = await designer()
  await generate(person, PROMPT)
  const made = await ctx.db
    .selectFrom('artworks')
    .select('recipe')
    .where('userId', '=', person.user.id)
    .execute()
  expect(new Set(made.map(({ recipe }) => recipe.design.template)).size).toBe(8)
})

test('ten simultaneous generates on 8 credits charge for exactly two', async () => {
  const person = await newCustomer(origin)
  const endings = await Promise.allSettled(
    Array.from({ length: 10 }, () => generate(person, PROMPT)),
  )
  expect(endings.filter((ending) => ending.value?.status === 'succeeded')).toHaveLength(2)
  expect(endings.filter((ending) => ending.reason?.status === 402)).toHaveLength(8)
  expect([await creditsOf(person), (await person.call(routes.listAiUsage)).items.length]).toEqual([
    0, 2,
  ])
})

test('a refine and a match cost 1 each, a correction is free, and each leads back to its earlier versions', async () => {
  const { person, concept } = await designer()
  const [refined] = (await refine(person, concept, 'make it navy and add email hello@sharma.in'))
    .artworks
  const { words } = await person.call(routes.getDesign, refined)
  const corrected = await person.call(routes.correctDesign, {
    id: refined.id,
    body: { words: { ...words, business: 'Sharma Mithai', phones: [''] } },
  })
  const [flyer] = (
    await finished(
      person,
      person.call(routes.matchDesign, {
        id: corrected.id,
        idempotencyKey: 'key',
        body: { productId: 'flyer' },
      }),
    )
  ).artworks

  const design = await person.call(routes.getDesign, flyer)
  expect(design).toMatchObject({
    productId: 'flyer',
    size: { widthMm: 148 },
    words: { business: 'Sharma Mithai', email: 'hello@sharma.in' },
  })
  expect(design.words.phones).toBeUndefined()
  expect(design.versions.map(({ id }) => id)).toEqual([
    concept.id,
    refined.id,
    corrected.id,
    flyer.id,
  ])
  expect(await creditsOf(person)).toBe(2)
})

test('whatever goes wrong says why, costs nothing and stays out of the history', async () => {
  const { person, concept } = await designer()
  for (const prompt of ['  ', 'x'.repeat(1001)])
    await expect(generate(person, prompt)).rejects.toMatchObject({
      facts: { fields: { prompt: expect.any(String) } },
    })
  expect((await generate(person, 'Card for "北京烤鸭", call 98765 43210')).failure).toMatchObject({
    code: 'unsupported_script',
    message: expect.stringContaining('北京'),
  })
  expect((await refine(person, concept, 'make it taste better')).failure).toMatchObject({
    code: 'change_not_understood',
    message: expect.stringContaining('Try'),
  })
  await person.call(routes.failNextGeneration)
  expect(await generate(person, PROMPT)).toMatchObject({
    status: 'failed',
    artworks: [],
    failure: { code: 'design_failed' },
  })
  expect([await creditsOf(person), (await person.call(routes.listAiUsage)).items.length]).toEqual([
    4, 1,
  ])
})

test('each change that the refusal suggests is understood', async () => {
  const { person, concept } = await designer('Visiting card for Sharma Sweets')
  const { failure } = await refine(person, concept, 'hmm')
  const examples = [...failure.message.matchAll(/“(.+?)”/g)]
  expect(examples).toHaveLength(3)
  for (const [, example] of examples)
    expect([example, (await refine(person, concept, example)).status]).toEqual([
      example,
      'succeeded',
    ])
})

test('a job that outlasts its 90 seconds is refunded once, and its late result is dropped', async () => {
  const person = await newCustomer(origin)
  const { promise: released, resolve: release } = Promise.withResolvers()
  const real = ctx.imageGenerator.generate.bind(null)
  using slow = vi
    .spyOn(ctx.imageGenerator, 'generate')
    .mockImplementation((...args) => released.then(() => real(...args)))
  const job = await startGenerating(person, PROMPT)
  expect(await creditsOf(person)).toBe(4)
  wait(90_000)
  await runJobs()
  release(undefined)
  await slow.mock.results[0].value
  slow.mockRestore()

  expect((await generate(person, PROMPT)).status).toBe('succeeded')
  expect(await finished(person, job)).toMatchObject({
    status: 'failed',
    artworks: [],
    failure: { code: 'design_timed_out' },
  })
  expect(await creditsOf(person)).toBe(4)
})

test('a design is laid out again for the size ordered, and the shop gets that PDF', async () => {
  const { person, concept } = await designer()
  const size = { widthMm: 91, heightMm: 55 }
  const seller = await newSeller(origin, {
    listing: {
      optionGroups: [{ name: 'Size', choices: [{ label: 'Large', priceDelta: 0, size }] }],
    },
  })
  await person.call(routes.renameArtwork, { id: concept.id, body: { title: 'Diwali card' } })
  await addToCart(person, seller, 100, { artworkId: concept.id })
  const { items } = await placeOrder(person, seller, 'offline', 200, { artworkId: concept.id })
  expect(items[0].artwork).toMatchObject({ title: 'Diwali card' })
  expect(items[1].artwork).toEqual(items[0].artwork)

  const pdf = await bytesOf(seller, routes.getArtworkFile, items[0].artwork)
  const pages = (await PDFDocument.load(pdf)).getPages()
  expect(pages.map((page) => Math.round((page.getTrimBox().width * 25.4) / 72))).toEqual([91])
  expect(await bytesOf(person, routes.getArtworkFile, items[0].artwork)).toEqual(pdf)
  expect(await creditsOf(person)).toBe(4)
})

test('a design with no business name, or made for another kind of product, cannot be ordered', async () => {
  const { person, concept } = await designer('a nice card for my sweet shop')
  const [cards, banners] = [
    await newSeller(origin),
    await newSeller(origin, { listing: { productId: 'banner' } }),
  ]
  await expect(addToCart(person, cards, 1, { artworkId: concept.id })).rejects.toThrow(
    'Add your business name',
  )
  const named = await person.call(routes.correctDesign, {
    id: concept.id,
    body: { words: { business: 'Asha Sweets' } },
  })
  await expect(addToCart(person, banners, 1, { artworkId: named.id })).rejects.toThrow(
    'another kind of product',
  )
  expect(await addToCart(person, cards, 1, { artworkId: named.id })).toMatchObject({ total: 100 })
})

test('a logo must be the customer’s own picture', async () => {
  const { person, concept } = await designer()
  const png = await photo(300, 200).png().toBuffer()
  const withLogo = ({ id }) =>
    person.call(routes.correctDesign, {
      id: concept.id,
      body: { picture: { artworkId: id, role: 'logo' } },
    })
  await expect(withLogo(await upload(await newCustomer(origin), png))).rejects.toMatchObject({
    status: 404,
  })
  await expect(withLogo(await upload(person, await cardPdf()))).rejects.toMatchObject({
    code: 'bad_picture',
  })
  expect(
    await bytesOf(person, routes.getArtworkThumbnail, await withLogo(await upload(person, png))),
  ).not.toEqual(await bytesOf(person, routes.getArtworkThumbnail, concept))
})

test('only saved concepts are in the library, and after 30 days those neither saved nor in a cart are gone', async () => {
  const { person, job } = await designer()
  const [saved, inCart] = job.artworks
  await person.call(routes.saveArtwork, saved)
  await addToCart(
    person,
    await newSeller(origin, { listing: { productId: 'premium-visiting-card' } }),
    1,
    { artworkId: inCart.id },
  )
  expect((await person.call(routes.listArtworks)).items).toMatchObject([{ id: saved.id }])
  wait(29 * DAY_MS)
  await runJobs()
  expect((await finished(person, job)).artworks).toHaveLength(4)
  wait(2 * DAY_MS)
  await runJobs()
  expect((await finished(person, job)).artworks).toMatchObject([{ id: saved.id }])
  const [{ artwork }] = (await person.call(routes.getCart)).groups[0].items
  expect((await person.send(routes.getArtworkFile, artwork)).status).toBe(200)
})

async function bannerOf(size) {
  const person = await newCustomer(origin)
  const body = { productId: 'banner', prompt: 'Sharma Sweets, 98765 43210', size }
  const started = person.call(routes.generateDesigns, { idempotencyKey: randomUUID(), body })
  return { person, job: await finished(person, started) }
}

test('a banner is designed at the size typed, and printed at the size ordered', async () => {
  const { person, job } = await bannerOf({ widthMm: 2133.6, heightMm: 914.4 })
  expect(job.artworks.map(({ aspect }) => aspect)).toEqual(
    Array.from({ length: 4 }, () => expect.closeTo(7 / 3)),
  )
  const seller = await newSeller(origin, { listing: { productId: 'banner', pricedBy: 'sqft' } })
  const { items } = await placeOrder(person, seller, 'offline', 1, {
    artworkId: job.artworks[0].id,
    size: { width: 2.5, height: 9, unit: 'ft' },
  })
  const pdf = await PDFDocument.load(await bytesOf(seller, routes.getArtworkFile, items[0].artwork))
  expect(pdf.getPage(0).getTrimBox()).toMatchObject({
    width: expect.closeTo(2.5 * 864),
    height: expect.closeTo(9 * 864),
  })
})

test('a typed size that cannot hold the words costs nothing', async () => {
  const { person, job } = await bannerOf({ widthMm: 9000, heightMm: 1 })
  expect([job.status, await creditsOf(person)]).toEqual([
    'failed',
    await creditsOf(await newCustomer(origin)),
  ])
})
