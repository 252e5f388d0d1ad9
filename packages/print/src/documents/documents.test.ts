import * as fc from 'fast-check'
import { expect, test } from 'vitest'
import { sampleWords } from '../design/sample-words.ts'
import { box, overlap, times } from '../scene/geometry.ts'
import { settable } from '../type/coverage.ts'
import { posterPage } from './poster.ts'
import { receiptPages } from './receipt.ts'
import { sampleDocuments } from './sample-documents.ts'
import { ticketPage, ticketPdf } from './ticket.ts'

const usual = sampleDocuments(sampleWords[0].usual)
const unspaced = (text) => text.replace(/\s/g, '')
const filled = (text, length) => `${text} `.repeat(length).slice(0, length)

/** Each line of text and QR code, where it falls on the page. */
function marksOf(items, [scale, , , , dx, dy] = [1, 0, 0, 1, 0, 0]) {
  return items.flatMap((item) => {
    if (item.kind === 'group') return marksOf(item.items, item.at[0])
    if (item.kind !== 'text' && item.kind !== 'qr') return []
    const { x, y, w, h } = item.box
    const area = box(dx + x * scale, dy + y * scale, w * scale, h * scale)
    return [{ text: item.live?.text ?? '', pt: item.sizePt * scale, area }]
  })
}

/** All the text of a page on which nothing is off the paper or on top of anything else. */
function legibleText({ items }) {
  const marks = marksOf(items)
  const isOff = ({ area: { x, y, w, h } }) => Math.min(x, y, 210 - x - w, 297 - y - h) < 9
  const collides = ({ area }, index) =>
    marks.slice(0, index).some((other) => {
      const { w, h } = overlap(area, other.area)
      return w > 0 && h > 0
    })
  expect(marks.filter(isOff)).toEqual([])
  expect(marks.filter(collides)).toEqual([])
  return unspaced(marks.map(({ text }) => text).join(''))
}

test.each(sampleWords)(
  'the longest $script names, addresses and notes are printed whole',
  ({ usual: words }) => {
    const [name, address, notes] = [
      filled(words.business, 80),
      filled(words.address, 280),
      filled(words.tagline, 500),
    ]
    const { ticket, receipt, poster } = sampleDocuments({
      ...words,
      business: name,
      person: name,
      address,
    })
    const page = ticketPage({ ...ticket, notes }, [0.7])
    expect(legibleText(page)).toContain(unspaced(settable(notes)))
    expect(Math.min(...marksOf(page.items).map(({ pt }) => pt))).toBeGreaterThanOrEqual(7)
    for (const text of [page, ...receiptPages(receipt), posterPage(poster)].map(legibleText))
      for (const part of [name, address]) expect(text).toContain(unspaced(settable(part)))
  },
)

test('a ticket with the most of everything, and no spaces to break at, is still one legible page', () => {
  const wide = (length) => 'W'.repeat(length)
  const party = { name: wide(80), lines: [wide(200), wide(87), wide(15)] }
  const ticket = {
    ...usual.ticket,
    hold: 'Do not print',
    product: wide(200),
    facts: times(17, () => ({ label: wide(40), value: wide(60) })),
    findings: times(18, () => ({
      label: 'Front: Low resolution',
      value: filled('It will blur.', 220),
    })),
    notes: 'M'.repeat(500),
    label: { heading: 'Deliver to', to: party, from: party },
  }
  expect(legibleText(ticketPage(ticket, [1, 1]))).toContain(ticket.notes)
  expect(legibleText(ticketPage({ ...usual.ticket, notes: 'x\n'.repeat(250) }, []))).toContain(
    'x/'.repeat(249),
  )
})

test('emoji are left out, and letters that we have no font for are marked', () => {
  const page = ticketPage({ ...usual.ticket, notes: '🙏🏽 Urgent 急ぎです 𝗯𝗼𝗹𝗱\u202e please 🇮🇳' }, [])
  expect(marksOf(page.items).map(({ text }) => text)).toContain('Urgent [?] bold please')
})

test('no text fails a ticket', async () => {
  const nearIndia = fc.integer({ min: 0x600, max: 0xdff }).map((code) => String.fromCodePoint(code))
  const unit = fc.oneof(
    nearIndia,
    fc.string({ unit: 'binary', minLength: 1, maxLength: 1 }),
    fc.constantFrom(...'\u200c\u200d\ud800 ()\\]^-a\u0301ﷺ'.split('')),
  )
  await fc.assert(
    fc.asyncProperty(fc.string({ unit, minLength: 60, maxLength: 120 }), async (notes) => {
      expect((await ticketPdf({ ...usual.ticket, notes })).length).toBeGreaterThan(1000)
    }),
    { seed: 5, numRuns: 25 },
  )
})

test.each([1, 9, 10, 11, 100])(
  'a receipt of %i lines has each once, and its total after the last',
  (count) => {
    const lines = times(count, (index) => ({ ...usual.receipt.lines[0], name: `Job#${index};` }))
    const pages = receiptPages({ ...usual.receipt, lines }).map(legibleText)
    expect(pages.join('').match(/Job#\d+;/g)).toEqual(lines.map(({ name }) => name))
    expect(pages.at(-1)).toMatch(new RegExp(`Job#${count - 1};.*Total₹585.00`))
    for (const page of pages) expect(page).toContain('Notataxinvoice')
  },
)
