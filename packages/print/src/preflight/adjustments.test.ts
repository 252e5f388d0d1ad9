import { degrees, PDFName, PDFNumber, rgb } from '@cantoo/pdf-lib'
import sharp from 'sharp'
import { expect, test } from 'vitest'
import { nestedPdf, pdfOf, pieceOf, plain, pt } from '../testing/files.ts'
import { BLUE, pagesOf, RED, WHITE } from '../testing/index.ts'
import { checkFile, preflight, printFile } from './index.ts'

const card = pieceOf('visiting-card')

/** Blue, with its top left quarter red. */
async function marked(width, height) {
  const input = await plain(width / 2, height / 2, 'red')
    .png()
    .toBuffer()
  return plain(width, height, 'blue').composite([{ input, left: 0, top: 0 }])
}

/** The colour at each point, in mm from the bleed's corner. The preview and the print file must agree on it. */
async function coloursAt(file, asked, points, target = card) {
  const [printed] = await pagesOf(await printFile(file, target, asked))
  const { sides } = await checkFile(file, target, asked)
  const { data, info } = await sharp(sides[0].preview).raw().toBuffer({ resolveWithObject: true })
  const px = (mm) => Math.floor((mm * info.width) / 95)
  const previewed = points.map(([x, y]) => {
    const [red, green, blue] = data.subarray((px(y) * info.width + px(x)) * 3)
    return green > 200 ? WHITE : red > blue ? RED : BLUE
  })
  expect(points.map(([x, y]) => printed.colourAt(x, y))).toEqual(previewed)
  return previewed
}

/** Clockwise from the top left. */
const QUARTERS = [
  [40, 20],
  [55, 20],
  [55, 37],
  [40, 37],
]

test.each([0, 90, 180, 270])('a file turned by %i° prints as it is previewed', async (rotation) => {
  const file = await (await marked(890, 510)).png().toBuffer()
  expect((await coloursAt(file, { rotation }, QUARTERS)).indexOf(RED)).toBe(rotation / 90)
})

test.each([1, 2, 3, 4, 5, 6, 7, 8])(
  'a JPEG of orientation %i prints as it is displayed',
  async (orientation) => {
    const file = await (await marked(600, 600)).withMetadata({ orientation }).jpeg().toBuffer()
    const redQuarter = [0, 1, 2, 3, 0, 1, 2, 3][orientation - 1]
    expect((await coloursAt(file, {}, QUARTERS)).indexOf(RED)).toBe(redQuarter)
  },
)

test('fit leaves paper at the sides, fill covers the trim, and extending covers the bleed', async () => {
  const square = await plain(600, 600, 'blue').png().toBuffer()
  const inBleedAndTrim = [
    [1, 28],
    [6, 28],
  ]
  expect([
    await coloursAt(square, { scaling: 'fit' }, inBleedAndTrim),
    await coloursAt(square, { scaling: 'fill' }, inBleedAndTrim),
    await coloursAt(square, { scaling: 'fill', extendBleed: true }, inBleedAndTrim),
  ]).toEqual([
    [WHITE, WHITE],
    [WHITE, BLUE],
    [BLUE, BLUE],
  ])
})

test('the pages picked are printed, in the order picked', async () => {
  const say = (word) => (page) => page.drawText(word, { x: 50, y: 50, color: rgb(0, 0, 0) })
  const file = await pdfOf([89, 51], say('one'), say('two'), say('three'))
  const pages = await pagesOf(await printFile(file, { ...card, sides: 2 }, { pages: [3, 1] }))
  expect(pages.map((page) => page.text())).toEqual(['three', 'one'])
})

test('an upright card’s back turns against its front, so that their heads meet', async () => {
  const upright = await (await marked(510, 890)).png().toBuffer()
  const front = await coloursAt(upright, {}, QUARTERS)
  const back = await coloursAt(upright, {}, QUARTERS, { ...card, side: 'back' })
  expect([front.indexOf(RED), back.indexOf(RED)]).toEqual([1, 3])
})

test.each([
  ['its TrimBox', [95, 57], (page) => page.setTrimBox(pt(3), pt(3), pt(89), pt(51))],
  ['its rotation', [51, 89], (page) => page.setRotation(degrees(90))],
  ['its UserUnit', [8.9, 5.1], (page) => page.node.set(PDFName.of('UserUnit'), PDFNumber.of(10))],
])('a PDF’s size follows %s', async (_, size, draw) => {
  expect(await preflight(await pdfOf(size, draw), card)).toMatchObject({
    widthMm: 89,
    heightMm: 51,
  })
})

/** A whole JPEG whose header claims another size. */
async function claiming(width, height, options) {
  const jpeg = await plain(8, 8).jpeg(options).toBuffer()
  const frame = jpeg.indexOf(Buffer.from([0xff, options?.progressive ? 0xc2 : 0xc0]))
  jpeg.writeUInt16BE(height, frame + 5)
  jpeg.writeUInt16BE(width, frame + 7)
  return jpeg
}

test.each([
  ['too_many_pixels', () => claiming(16_000, 16_000)],
  ['too_complex', () => claiming(15_000, 15_000, { progressive: true })],
  ['too_many_pages', () => pdfOf([89, 51], ...Array.from({ length: 2001 }, () => () => {}))],
  ['too_complex', () => nestedPdf(9)],
])('a file past a limit is refused as %s', { timeout: 60_000 }, async (problem, make) => {
  expect(await preflight(await make(), card)).toBe(problem)
})
