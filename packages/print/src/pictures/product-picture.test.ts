import { standardProducts } from '@printmarket/domain'
import sharp from 'sharp'
import { expect, test } from 'vitest'
import { productPicture } from './product-picture.ts'

test('every product, and one added later, has a picture unlike any other', async () => {
  const added = { ...standardProducts[0], id: 'envelope', categoryId: 'envelopes' }
  const pictures = await Promise.all([...standardProducts, added].map(productPicture))
  expect(await sharp(pictures[0]).metadata()).toMatchObject({
    format: 'webp',
    width: 800,
    height: 600,
  })

  const glances = await Promise.all(
    pictures.map((picture) => sharp(picture).resize(16, 12).raw().toBuffer()),
  )
  const unlikeness = (a, b) =>
    a.reduce((sum, value, at) => sum + Math.abs(value - b[at]), 0) / a.length
  const pairs = glances.flatMap((one, index) =>
    glances.slice(index + 1).map((other) => unlikeness(one, other)),
  )
  expect(Math.min(...pairs)).toBeGreaterThan(10)
})
