import { PDFDocument, PDFName, rgb } from '@cantoo/pdf-lib'
import { planPress, standardProducts } from '@printmarket/domain'
import sharp from 'sharp'
import { expect, test } from 'vitest'
import { layOut } from '../design/lay-out.ts'
import { directionIds } from '../design/taste.ts'
import { renderPdf } from '../output/render.ts'
import { formatOf, sampleDesign, sampleShops } from '../pictures/sample-shops.ts'
import { printFile } from '../preflight/index.ts'
import { box, MM_PER_PT } from '../scene/geometry.ts'
import { BLUE, GREEN, pagesOf, RED, WHITE } from '../testing/index.ts'
import { imposePdf, joinSides } from './index.ts'

const pt = (mm) => mm / MM_PER_PT
const format = (id) => formatOf(standardProducts.find((product) => product.id === id))
const card = { size: { widthMm: 89, heightMm: 51 }, bleedMm: 3, sides: 2, qty: 500 }
const book = {
  size: { widthMm: 148, heightMm: 210 },
  bleedMm: 0,
  sides: 1,
  qty: 1,
  book: { sets: 1, copies: 1 },
  firstNumber: 7351,
}

async function printPdf({ size, bleedMm }, ...pages) {
  const pdf = await PDFDocument.create()
  for (const draw of pages) {
    const page = pdf.addPage([pt(size.widthMm + 2 * bleedMm), pt(size.heightMm + 2 * bleedMm)])
    page.setTrimBox(pt(bleedMm), pt(bleedMm), pt(size.widthMm), pt(size.heightMm))
    draw(page)
  }
  return pdf.save()
}

/** Green all over, with a square in a top corner. */
const flagged = (color, isLeft) => (page) => {
  const { width, height } = page.getSize()
  page.drawRectangle({
    x: -99,
    y: -99,
    width: width + 200,
    height: height + 200,
    color: rgb(0, 1, 0),
  })
  page.drawSquare({ x: isLeft ? 0 : width - pt(15), y: height - pt(15), size: pt(15), color })
}
const [front, back] = [flagged(rgb(1, 0, 0), true), flagged(rgb(0, 0, 1), false)]

async function imposed(pdfs, job, sheet = '13x19') {
  const pdf = await imposePdf({ pdfs, job, sheet, name: 'PM-1' })
  return { pdf, pages: await pagesOf(pdf), ...planPress(job, sheet) }
}

test.each([
  ['upright', card, 0],
  ['turned', { ...card, size: { widthMm: 51, heightMm: 89 } }, 90],
])('each %s front has its back behind it, head to head', async (_, job, degrees) => {
  const { pages, slots, paper } = await imposed([await printPdf(job, front, back)], job, '12x18')
  expect([pages.length, slots.length, slots[0].degrees]).toEqual([2, 21, degrees])
  for (const { x, y, w } of slots) {
    const flag = degrees ? x + w - 5 : x + 5
    expect([
      pages[0].colourAt(flag, y + 5),
      pages[1].colourAt(paper.widthMm - flag, y + 5),
    ]).toEqual([RED, BLUE])
  }
  expect(pages[0].text()).toMatch(/21 up on 12 × 18 in · Run 24 sheets .* Front/)
})

test('artwork reaches its bleed and no further, and a one-sided job has no back', async () => {
  const { pages, slots } = await imposed([await printPdf(card, front, back)], { ...card, sides: 1 })
  const [{ x, y }] = slots
  expect(pages).toHaveLength(1)
  expect([pages[0].colourAt(x - 2, y + 30), pages[0].colourAt(x - 4, y + 30)]).toEqual([
    GREEN,
    WHITE,
  ])
})

test('a front and a back from two files are joined, and imposed, as one', async () => {
  const pdfs = [await printPdf(card, front), await printPdf(card, back)]
  const [first, second] = await pagesOf(await joinSides(pdfs, card, 'Card'))
  expect([first.colourAt(5, 5), second.colourAt(90, 5)]).toEqual([RED, BLUE])
  const { pages, slots } = await imposed(pdfs, card)
  expect(pages[1].colourAt(slots[0].x + 85, slots[0].y + 5)).toBe(BLUE)
})

test('a layer that its designer hid stays hidden', async () => {
  const pdf = await printPdf(card, ({ doc: { context, catalog }, node }) => {
    const layer = context.register(context.obj({ Type: 'OCG' }))
    catalog.set(PDFName.of('OCProperties'), context.obj({ OCGs: [layer], D: { OFF: [layer] } }))
    node.set(PDFName.of('Resources'), context.obj({ Properties: { Guides: layer } }))
    const content = '0 1 0 rg 0 0 300 200 re f /OC /Guides BDC 1 0 0 rg 0 0 300 200 re f EMC'
    node.set(PDFName.of('Contents'), context.register(context.stream(content)))
  })
  const { pages, slots } = await imposed([pdf], card)
  expect(pages[0].colourAt(slots[0].x + 20, slots[0].y + 20)).toBe(GREEN)
})

test('a banner of 30 feet comes at full size, on a page that a reader will open', async () => {
  const job = { size: { widthMm: 9144, heightMm: 1219.2 }, bleedMm: 3, sides: 1, qty: 2 }
  const { pdf } = await imposed([await printPdf(job, front)], job)
  const [page] = (await PDFDocument.load(pdf)).getPages()
  const unit = page.node.get(PDFName.of('UserUnit')).asNumber()
  expect(page.getWidth()).toBeLessThanOrEqual(14_400)
  expect(page.getTrimBox().width * unit * MM_PER_PT).toBeCloseTo(9144)
})

test('a 4000 × 3000 photo with orientation 6 is upright on the press sheet', async () => {
  const flat = (width, background) => ({ create: { width, height: 3000, channels: 3, background } })
  // The stored picture's left edge is the top of what the camera saw.
  const photo = await sharp(flat(4000, 'blue'))
    .composite([{ input: flat(1000, 'red'), left: 0, top: 0 }])
    .withMetadata({ orientation: 6 })
    .jpeg()
    .toBuffer()
  const job = { ...format('flyer'), sides: 1, bleedMm: 3, qty: 100 }
  const { pages, slots } = await imposed([await printFile(photo, job)], job)
  const [{ x, y, degrees }] = slots
  const corners = [
    [10, 20],
    [138, 20],
    [10, 190],
    [138, 190],
  ]
  expect(degrees).toBe(0)
  expect(corners.map(([across, down]) => pages[0].colourAt(x + across, y + down))).toEqual([
    RED,
    RED,
    BLUE,
    BLUE,
  ])
})

test('ten duplicate books of 100 from 501, cut and stacked, read 501, 501, 502 and so on to 1500', async () => {
  const job = { ...book, qty: 10, book: { sets: 100, copies: 2 }, firstNumber: 501 }
  const { pages, slots } = await imposed([await printPdf(job, () => {})], job, '12x18')
  const leaves = slots.flatMap((slot) => pages.map((page) => page.textIn(slot)))
  expect(leaves).toEqual([
    ...Array.from({ length: 2000 }, (_, leaf) => `No. ${501 + (leaf >> 1)}`),
    '',
    '',
    '',
    '',
  ])
  expect(pages.at(-1).text()).toMatch(/668 sheets.*Duplicate/)
})

test('every design of ours has its number in its "No." blank', async () => {
  const shops = Object.values(sampleShops)
  for (const [index, direction] of directionIds.entries()) {
    const product = format(['bill-book', 'gst-invoice-book', 'receipt-book'][index % 3])
    const design = sampleDesign(shops[index], direction, product)
    const label = layOut(design).scenes[0].items.find(({ source }) => source === 'No.').box
    const { pdf } = await renderPdf(design, { createdAt: new Date(0) })
    const { pages, slots } = await imposed(
      [pdf],
      { ...book, size: product.size },
      index % 3 === 1 ? '12x18' : '13x19',
    )
    const blank = box(slots[0].x + label.x + label.w + 1, slots[0].y + label.y, 14, label.h)
    expect([direction, pages[0].textIn(blank)]).toEqual([direction, '7351'])
  }
})

test('an upload is numbered beside its bill number, and not beside a phone’s, a shop’s or a column’s', async () => {
  const lines = [
    ['Ph. No.', 20],
    ['Shop No. 5, Main Road', 30],
    ['No.   Particulars', 40],
    ['Sl. No. ............', 60],
  ]
  const form = (rows) =>
    printPdf(book, (page) => {
      for (const [words, y] of rows) page.drawText(words, { x: pt(20), y: pt(210 - y), size: 10 })
    })
  const numberedRows = async (rows) => {
    const { pages, slots } = await imposed([await form(rows)], book)
    return rows.filter(([, y]) =>
      /7.*3.*5.*1/.test(pages[0].textIn(box(slots[0].x, slots[0].y + y - 3, 148, 2))),
    )
  }
  expect(await numberedRows(lines)).toEqual([lines[3]])
  expect(await numberedRows([...lines, ['INVOICE NO :', 80]])).toEqual([['INVOICE NO :', 80]])
})

test('with no "No.", the number goes in a clear corner, or else on a white patch', async () => {
  const inkedAbove = (mm) =>
    printPdf(book, (page) =>
      page.drawRectangle({ x: 0, y: pt(210 - mm), width: 999, height: 999, color: rgb(0, 0, 1) }),
    )
  const headed = await imposed([await inkedAbove(70)], book)
  const [{ x, y }] = headed.slots
  expect(headed.pages[0].textIn(box(x + 110, y + 195, 34, 11))).toBe('No. 7351')

  const [covered] = (await imposed([await inkedAbove(210)], book)).pages
  expect(covered.textIn(box(x + 110, y + 4, 34, 11))).toBe('No. 7351')
  expect([covered.colourAt(x + 135, y + 5.2), covered.colourAt(x + 135, y + 15)]).toEqual([
    WHITE,
    BLUE,
  ])
})
