import { cmyk, rgb } from '@cantoo/pdf-lib'
import { findingCodes, standardProducts } from '@printmarket/domain'
import { describe, expect, test } from 'vitest'
import { directionIds } from '../design/taste.ts'
import { proposeDesigns, readPrompt, renderPdf } from '../index.ts'
import { pdfOf, pieceOf, plain, pt } from '../testing/files.ts'
import { checkFile, preflight } from './index.ts'

const CARD = [89, 51]
const [card, banner] = [pieceOf('visiting-card'), pieceOf('banner')]
const twoSided = { ...card, sides: 2 }
const sevenByThree = { ...banner, size: { widthMm: 2133.6, heightMm: 914.4 } }

const png = (width, height, colour) => () => plain(width, height, colour).png().toBuffer()
const pdf =
  (...pages) =>
  () =>
    pdfOf(CARD, ...pages)
const sized = (size, draw) => () => pdfOf(size, draw)
const nothing = () => {}
const text =
  (xMm, size = 10, yMm = 25) =>
  (page) =>
    page.drawText('Asha Sweets', { x: pt(xMm), y: pt(yMm), size })
const line = (thickness) => (page) =>
  page.drawLine({ start: { x: 30, y: 50 }, end: { x: 200, y: 50 }, thickness })
const flood = (color) => (page) => page.drawRectangle({ ...page.getSize(), x: 0, y: 0, color })
const cyan = flood(cmyk(1, 0, 0, 0))
const picture = (pixels) => async (page, document) =>
  page.drawImage(await document.embedPng(await png(pixels, pixels)()), { width: 72, height: 72 })

const PROMPT =
  'Sharma Sweets, Rajesh Sharma, 98765 43210, sharma@example.com, 12 MG Road Pune, 20% off this Diwali, kaju katli, ladoo, barfi'
const designsFor = (format) => proposeDesigns(readPrompt(PROMPT), format, 0)
const pdfOfDesign = async (design) => (await renderPdf(design, { createdAt: new Date(0) })).pdf

// Each row is a story, a file, the severity that it earns or null, and any piece and adjustments.
const cases = {
  low_resolution: [
    ['150 ppi', png(526, 302), null],
    ['150 ppi once turned', png(302, 526), null],
    ['148 ppi', png(520, 298), 'warning'],
    ['96 ppi', png(337, 193), 'warning'],
    ['94 ppi', png(330, 189), 'serious'],
    ['a picture of 72 ppi in a PDF', pdf(picture(72)), 'serious'],
    ['a picture of 300 ppi in a PDF', pdf(picture(300)), null],
    ['50 ppi on a banner', png(3600, 1800), null, banner],
    ['14 ppi on a banner', png(1000, 500), 'serious', banner],
  ],
  wrong_shape: [
    ['the trim', pdf(cyan), null],
    ['the trim with bleed', sized([95, 57], cyan), null],
    ['the trim on its side', sized([51, 89], cyan), null],
    ['A4', sized([210, 297], cyan), 'warning'],
    ['7 × 3 on the usual banner', png(700, 300), 'warning', banner],
    ['7 × 3 on a banner typed as 7 × 3 ft', png(700, 300), null, sevenByThree],
  ],
  no_bleed: [
    ['colour that stops at the cut', pdf(cyan), 'warning'],
    ['the same, extended', pdf(cyan), null, card, { extendBleed: true }],
    ['colour 3 mm past the cut', sized([95, 57], cyan), null],
    ['white edges', pdf(text(20)), null],
    ['a bill book, which has no bleed', sized([148, 210], cyan), null, pieceOf('bill-book')],
  ],
  near_edge: [
    ['text 5 mm in', pdf(text(5)), null],
    ['text 2 mm in', pdf(text(2)), 'warning'],
    ['text across the cut', sized([95, 57], text(1)), 'serious'],
    ['text 10 mm from a spine', sized([148, 210], text(10)), 'warning', pieceOf('bill-book')],
    [
      'text in a round sticker’s corner',
      sized([50, 50], text(9, 10, 10)),
      'warning',
      pieceOf('sticker'),
    ],
  ],
  font_missing: [
    ['Helvetica, named and not embedded', pdf(text(20)), 'warning'],
    ['the same on a page that is not printed', pdf(cyan, text(20)), 'note'],
    ['embedded fonts', () => pdfOfDesign(designsFor(card)[0]), null],
  ],
  small_text: [
    ['5 pt', pdf(text(20, 5)), null],
    ['4.5 pt', pdf(text(20, 4.5)), 'warning'],
    ['8 pt on a page that prints at half size', sized([178, 102], text(40, 8)), 'warning'],
  ],
  thin_line: [
    ['0.25 pt', pdf(line(0.25)), null],
    ['0.2 pt', pdf(line(0.2)), 'warning'],
  ],
  page_count: [
    ['two pages for two sides', pdf(cyan, cyan), null, twoSided],
    ['two pages for one side', pdf(cyan, cyan), 'warning'],
    ['one page for two sides', pdf(cyan), 'warning', twoSided],
  ],
  blank_page: [
    ['an empty front', pdf(nothing), 'serious'],
    ['a white picture', png(890, 510, 'white'), 'serious'],
    ['an empty back', pdf(cyan, nothing), 'warning', twoSided],
    ['an empty page that is passed over', pdf(nothing, cyan), null, card, { pages: [2] }],
    ['one small word', pdf(text(20, 6)), null],
  ],
  rgb_colour: [
    ['a green PNG', png(890, 510, 'lime'), 'note'],
    ['a PDF in screen green', pdf(flood(rgb(0, 1, 0))), 'note'],
    ['a grey PNG', png(890, 510), null],
    ['a PDF in cyan ink', pdf(cyan), null],
  ],
}

describe.each(findingCodes)('%s', (code) => {
  test.for(cases[code])('%s', async ([, make, severity, target = card, adjustments]) => {
    const { findings } = await checkFile(await make(), target, adjustments)
    expect(findings.find((finding) => finding.code === code)?.severity ?? null).toBe(severity)
  })
})

const formats = [
  ...standardProducts.map(({ id, piece }) => pieceOf(id, { sides: piece.sides })),
  twoSided,
  sevenByThree,
]

// Directions take turns, so that each is met on several products.
test.for(formats)(
  'our own designs for $productId, $size.widthMm mm wide with $sides sides, raise no warning',
  { timeout: 60_000 },
  async (format) => {
    for (const [index, design] of designsFor(format).entries()) {
      const template = directionIds[(4 * formats.indexOf(format) + index) % directionIds.length]
      const { findings } = await preflight(await pdfOfDesign({ ...design, template }), format)
      expect([template, findings]).toEqual([template, []])
    }
  },
)
