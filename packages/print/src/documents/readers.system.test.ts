import { execFile } from 'node:child_process'
import { mkdtemp, rm, writeFile } from 'node:fs/promises'
import { tmpdir } from 'node:os'
import { join } from 'node:path'
import { promisify } from 'node:util'
import { planPress, printAreaOf, standardProducts } from '@printmarket/domain'
import sharp from 'sharp'
import { afterAll, expect, test } from 'vitest'
import { sampleWords } from '../design/sample-words.ts'
import { rasterise } from '../output/raster.ts'
import { renderPdf } from '../output/render.ts'
import { formatOf, sampleDesign, sampleShops } from '../pictures/sample-shops.ts'
import { imposePdf } from '../press/index.ts'
import { posterPdf, receiptPdf, ticketPdf } from './index.ts'
import { sampleDocuments } from './sample-documents.ts'
import { ticketPage } from './ticket.ts'

const folder = await mkdtemp(join(tmpdir(), 'documents-'))
afterAll(() => rm(folder, { recursive: true }))

const run = async (program, ...args) =>
  (await promisify(execFile)(program, args, { cwd: folder, maxBuffer: 1 << 26 })).stdout

async function sound(name, pdf) {
  await writeFile(join(folder, `${name}.pdf`), await pdf)
  expect(await run('qpdf', '--check', `${name}.pdf`)).toContain(
    'No syntax or stream encoding errors',
  )
  return `${name}.pdf`
}

async function pictureOf(file, pxPerMm) {
  await run('pdftoppm', '-png', '-singlefile', '-r', `${pxPerMm * 25.4}`, file, file)
  return join(folder, `${file}.png`)
}

async function pressSheet(productId, order) {
  const format = formatOf(standardProducts.find(({ id }) => id === productId))
  const { pdf } = await renderPdf(sampleDesign(sampleShops.sweets, 'rangoli', format), {
    createdAt: new Date(0),
  })
  const job = { size: format.size, bleedMm: printAreaOf(format).bleedMm, sides: 2, ...order }
  const file = await sound(productId, imposePdf({ pdfs: [pdf], job, sheet: '12x18', name: 'Test' }))
  return { file, ...planPress(job, '12x18') }
}

test.each(sampleWords)(
  'poppler draws a $script ticket’s fonts as HarfBuzz shaped them',
  async ({ script, usual }) => {
    const { ticket } = sampleDocuments(usual)
    const small = (image) =>
      image.greyscale().resize(420, 594, { fit: 'fill' }).blur(1).extractChannel(0).raw().toBuffer()
    const theirs = await small(
      sharp(await pictureOf(await sound(script, ticketPdf(ticket)), 6)).extract({
        left: 0,
        top: 0,
        width: 1260,
        height: 1782,
      }),
    )
    const ours = await small(
      sharp(
        await rasterise(ticketPage(ticket, []), 1782)
          .flatten({ background: 'white' })
          .png()
          .toBuffer(),
      ),
    )
    expect(ours.filter((grey, at) => Math.abs(grey - theirs[at]) > 48).length).toBeLessThan(20)
  },
)

test('a receipt’s text can be copied, Devanagari included', async () => {
  const { usual } = sampleWords[1]
  const text = await run(
    'pdftotext',
    await sound('receipt', receiptPdf(sampleDocuments(usual).receipt)),
    '-',
  )
  for (const words of [usual.business, usual.person, '₹585.00', 'This is not a tax invoice'])
    expect(text).toContain(words)
})

test('a poster’s code scans as the shop’s link, even from a coarse picture', async () => {
  const { poster } = sampleDocuments(sampleWords[0].usual)
  const picture = await pictureOf(await sound('poster', posterPdf(poster)), 2)
  expect((await run('zbarimg', '--quiet', '--raw', '--nodbus', picture)).trim()).toBe(poster.link)
})

test('a sheet has a crop mark in line with every cut, and none between', async () => {
  const { file, slots, paper } = await pressSheet('visiting-card', { qty: 500 })
  const { data, info } = await sharp(await pictureOf(file, 5))
    .extractChannel(1)
    .raw()
    .toBuffer({ resolveWithObject: true })
  const inkedAlong = (lengthMm, pixelAt) =>
    Array.from({ length: lengthMm * 5 }, (_, px) => px)
      .filter((px) => px > 0 && data[pixelAt(px)] < 230 && data[pixelAt(px - 1)] >= 230)
      .map((px) => px / 5)
  const near = (cuts) => [...new Set(cuts)].map((mm) => expect.closeTo(mm, 0))
  const [row, column] = [slots[0].y, slots[0].x].map((mm) => Math.round((mm - 6) * 5))
  expect(inkedAlong(paper.widthMm, (px) => row * info.width + px)).toEqual(
    near(slots.flatMap(({ x, w }) => [x, x + w])),
  )
  expect(inkedAlong(paper.heightMm - 30, (px) => px * info.width + column)).toEqual(
    near(slots.flatMap(({ y, h }) => [y, y + h])),
  )
})

test('a numbered book’s file has every sheet, its fonts and its press profile', async () => {
  const { file } = await pressSheet('bill-book', {
    qty: 1,
    book: { sets: 50, copies: 2 },
    firstNumber: 7001,
  })
  expect(await run('pdfinfo', file)).toMatch(/Pages: +34\n/)
  expect((await run('pdftotext', file, '-')).match(/\b70\d\d\b/g)).toHaveLength(100)
  expect(await run('qpdf', '--qdf', file, '-')).toMatch(/\/DestOutputProfile[^]*\/FontFile2/)
})
