import { standardProducts } from '@printmarket/domain'
import sharp from 'sharp'
import { expect, test } from 'vitest'
import { formatOf, sampleDesign, sampleShops } from '../pictures/sample-shops.ts'
import { renderPdf, renderPreviews } from './render.ts'

const card = sampleDesign(sampleShops.architect, 'soft-arcs', formatOf(standardProducts[0]))
const createdAt = new Date('2027-01-06T10:00:00Z')
const magenta = await sharp({
  create: { width: 300, height: 200, channels: 3, background: '#d0107a' },
})
  .png()
  .toBuffer()

async function magentaPixels(image) {
  const data = await sharp(image).removeAlpha().raw().toBuffer()
  return data.filter(
    (red, at) => at % 3 === 0 && red > 180 && data[at + 1] < 60 && data[at + 2] > 90,
  ).length
}

test('a card comes back as a thumbnail and a preview of each side, with what it prints', async () => {
  const { sides, ...facts } = await renderPreviews(card)
  expect(facts).toMatchObject({ template: 'soft-arcs', needsName: false, leftOut: [] })
  expect(facts.texts).toContain('meera@aangan.example')
  expect(sides).toHaveLength(2)
  expect(await sharp(sides[0].thumbnail).metadata()).toMatchObject({ format: 'webp', width: 400 })
  expect(await sharp(sides[1].preview).metadata()).toMatchObject({ width: 1600, height: 917 })
})

test('the same design gives the same bytes', async () => {
  const stored = JSON.parse(JSON.stringify(card))
  const options = { picture: { role: 'logo', bytes: magenta }, createdAt }
  for (const render of [renderPdf, renderPreviews]) {
    const [first, second] = [await render(card, options), await render(stored, options)]
    expect(
      Buffer.compare(first.pdf ?? first.sides[0].preview, second.pdf ?? second.sides[0].preview),
    ).toBe(0)
  }
})

test.for(['logo', 'photo'])("the customer's %s shows on the design", async (role) => {
  const plain = await renderPreviews(card)
  const pictured = await renderPreviews(card, { picture: { role, bytes: magenta } })
  expect(await magentaPixels(plain.sides[0].thumbnail)).toBe(0)
  expect(await magentaPixels(pictured.sides[0].thumbnail)).toBeGreaterThan(1000)
})

test('a picture that cannot be read is a problem, not a crash', async () => {
  const picture = { role: 'logo', bytes: magenta.subarray(0, 60) }
  expect(await renderPreviews(card, { picture })).toEqual({ problem: 'bad_picture' })
})
