import { standardProducts } from '@printmarket/domain'
import * as fc from 'fast-check'
import { describe, expect, test } from 'vitest'
import { colourNames } from '../brief/brief.ts'
import { luminance } from '../colour/ink.ts'
import { formatOf } from '../pictures/sample-shops.ts'
import { applyEdits } from './apply-edits.ts'
import { layOut } from './lay-out.ts'
import { proposeDesigns } from './propose.ts'
import { sampleWords } from './sample-words.ts'
import { directionIds, fontPairIds } from './taste.ts'

const reformat = (design, to) => ({ ...design, format: to })

const format = (id) => formatOf(standardProducts.find((product) => product.id === id))
const words = {
  business: 'Gokul Sweets',
  trade: 'Mithai',
  goods: ['Laddu', 'Barfi'],
  phones: ['98765 43210'],
  address: 'MG Road, Pune',
}
const brief = {
  words,
  colours: [],
  suits: {
    motifs: ['candy', 'gift'],
    colours: ['maroon', 'saffron'],
    moods: ['traditional', 'festive'],
  },
}
const [card] = proposeDesigns(brief, format('visiting-card'))

const front = (design) => layOut(design).scenes[0]
const lineOf = (design, text) => front(design).items.find((item) => item.source === text)
const groundOf = (design) => front(design).items[0].items[0].items[0].ink
const edited = (...edits) => applyEdits(card, edits)

describe('proposing', () => {
  test('a brief gives the same four concepts each time, in four directions, as plain JSON', () => {
    const designs = proposeDesigns(brief, format('flyer'))
    expect(new Set(designs.map((design) => design.template)).size).toBe(4)
    expect(new Set(designs.map((design) => design.palette.main)).size).toBe(4)
    expect(JSON.parse(JSON.stringify(designs))).toEqual(proposeDesigns(brief, format('flyer')))
  })

  test.for(colourNames)('there are four concepts in %s', (colour) => {
    expect(proposeDesigns({ ...brief, colours: [colour] }, format('flyer'))).toHaveLength(4)
  })

  test('every concept is in the colours that were named', () => {
    for (const { palette } of proposeDesigns(
      { ...brief, colours: ['gold', 'green'] },
      format('flyer'),
    )) {
      const [red, green, blue] = Buffer.from(palette.main.slice(1), 'hex')
      expect(green).toBeGreaterThan(Math.max(red, blue))
    }
  })

  test('an Eid greeting gets neither marigolds nor a rangoli', () => {
    const eid = { ...brief, suits: { ...brief.suits, motifs: ['moon-stars'] } }
    const templates = proposeDesigns(eid, format('poster')).map((design) => design.template)
    expect(templates).not.toContain('marigold-toran')
    expect(templates).not.toContain('rangoli')
  })
})

describe('laying out', () => {
  test('a missing name is a visible placeholder, and a person alone is a name', () => {
    const nameless = layOut({ ...card, words: { phones: ['98765 43210'] } })
    expect(nameless).toMatchObject({
      needsName: true,
      texts: ['Your Business Name', '98765 43210'],
    })
    const doctor = layOut({ ...card, words: { person: 'Dr. Rao', title: 'MBBS' } })
    expect(doctor).toMatchObject({ needsName: false, texts: ['Dr. Rao', 'MBBS'] })
  })

  test('emoji vanish, styled letters turn plain and markup stays text', () => {
    const pasted = {
      business: '🎉 𝗚𝗼𝗸𝘂𝗹 👨‍👩‍👧 Sweets 🇮🇳',
      tagline: '<b>Fresh</b> & "hot" ★',
      trade: '🍬',
      goods: ['🙏'],
    }
    expect(layOut({ ...card, words: pasted }).texts).toEqual([
      'Gokul Sweets',
      '<b>Fresh</b> & "hot"',
    ])
  })

  test('a script with no font is refused, naming its letters', () => {
    expect(layOut({ ...card, words: { business: 'Tea 茶馆' } })).toEqual({
      problem: 'unsupported_script',
      letters: '茶馆',
    })
  })

  test('contact details that cannot fit a card are reported, never dropped', () => {
    const crowded = {
      ...sampleWords[0].long,
      address: 'Behind the old water tank, '.repeat(11),
      phones: Array(12).fill('98765 43210'),
    }
    expect(layOut({ ...card, words: crowded })).toEqual({
      problem: 'does_not_fit',
      longest: 'address',
    })
  })

  test('a small sticker keeps the name and says what it left out', () => {
    const seal = layOut(
      reformat(card, { ...format('sticker'), size: { widthMm: 25, heightMm: 25 } }),
    )
    expect(seal.texts).toContain('Gokul Sweets')
    expect(seal.leftOut).toEqual(expect.arrayContaining(['goods', 'address']))
    expect(seal.scenes[0].cut).toBeDefined()
  })

  test('a card has a front with every contact and a back, or everything on one side', () => {
    expect(layOut(card).scenes).toHaveLength(2)
    expect(lineOf(card, 'MG Road, Pune')).toBeDefined()
    const oneSided = reformat(card, { ...card.format, sides: 1 })
    expect(layOut(oneSided).scenes).toHaveLength(1)
    expect(lineOf(oneSided, 'Barfi')).toBeDefined()
  })

  test('a matching invoice book has a table, tax lines and a signature, and no bleed', () => {
    const book = layOut(reformat(card, format('gst-invoice-book')))
    expect(book.texts).toEqual(
      expect.arrayContaining(['Date', 'HSN', 'CGST', 'Grand total', 'For Gokul Sweets']),
    )
    expect(book.scenes[0].bleedMm).toBe(0)
  })

  test('no text of a roll-fold brochure lies near a fold', () => {
    const { scenes } = layOut(reformat({ ...card, words: sampleWords[0].long }, format('brochure')))
    for (const [side, folds] of [
      [97, 197],
      [100, 200],
    ].entries()) {
      const crossing = scenes[side].items.filter(
        ({ box }) => box && folds.some((fold) => box.x < fold + 4 && box.x + box.w > fold - 4),
      )
      expect(crossing).toEqual([])
    }
  })

  test.for([
    [220, 110],
    [100, 100],
    [60, 180],
  ])('a product of an unknown kind is laid out at %i × %i', ([widthMm, heightMm]) => {
    const other = layOut(
      reformat(card, {
        categoryId: 'envelopes',
        productId: 'envelope',
        size: { widthMm, heightMm },
      }),
    )
    expect(other.texts).toEqual(expect.arrayContaining(Object.values(words).flat()))
  })
})

describe('refining', () => {
  test('an edit changes what it names and nothing else', () => {
    expect(edited({ kind: 'font' })).toEqual({
      ...card,
      fonts: expect.not.stringMatching(card.fonts),
    })
    expect(edited({ kind: 'motif', motif: 'next' })).toEqual({ ...card, motif: 'gift' })
    expect(edited({ kind: 'anotherPalette' }).palette).not.toEqual(card.palette)
  })

  test('asking for another layout again and again goes through them all', () => {
    const seen = directionIds.map(
      (_, count) => edited(...Array(count).fill({ kind: 'anotherLayout' })).template,
    )
    expect(new Set(seen).size).toBe(directionIds.length)
  })

  test.for(directionIds)('in %s, sizes and tones move as asked', (template) => {
    for (const product of ['visiting-card', 'flyer', 'banner']) {
      const design = { ...card, template, format: format(product) }
      for (const [of, text] of [
        ['business', 'Gokul Sweets'],
        ['phones', '98765 43210'],
      ]) {
        const sizeAfter = (toward) =>
          lineOf(applyEdits(design, [{ kind: 'size', toward, of }]), text).sizePt
        expect(sizeAfter('bigger'), `${of} on ${product}`).toBeGreaterThan(
          lineOf(design, text).sizePt * 1.03,
        )
        expect(sizeAfter('smaller'), `${of} on ${product}`).toBeLessThan(
          lineOf(design, text).sizePt,
        )
      }
    }
    const darker = applyEdits({ ...card, template }, [{ kind: 'tone', toward: 'darker' }])
    expect(luminance(groundOf(darker))).toBeLessThan(luminance(groundOf({ ...card, template })))
    expect(
      luminance(groundOf(applyEdits(darker, [{ kind: 'tone', toward: 'lighter' }]))),
    ).toBeGreaterThan(luminance(groundOf(darker)))
  })

  test('a QR code uses a detail added in the same change, and needs something to hold', () => {
    const paying = edited(
      { kind: 'qr', qr: 'best' },
      { kind: 'words', words: { ...words, upiId: 'gokul@example' } },
    )
    const code = layOut(paying).scenes[1].items.find((item) => item.kind === 'qr')
    expect(code.payload).toBe('upi://pay?pa=gokul@example&pn=Gokul%20Sweets&cu=INR')
    expect(edited({ kind: 'qr', qr: 'site' })).toEqual(card)
    expect(edited({ kind: 'qr', qr: null })).toStrictEqual(card)
  })
})

test('whatever is typed, a design is drawn or refused, and nothing is thrown', async () => {
  const letter = fc.oneof(
    fc.integer({ min: 0, max: 0x2ff }),
    fc.integer({ min: 0x600, max: 0x6ff }),
    fc.integer({ min: 0x900, max: 0xd7f }),
    fc.integer({ min: 0x2000, max: 0x27ff }),
    fc.constantFrom(0x20, 0x200d, 0x200c, 0x301, 0x94d, 0xd83d, 0xfdf2, 0xfe0f, 0x1f64f),
  )
  const text = fc.string({ unit: letter.map((code) => String.fromCodePoint(code)), maxLength: 5 })
  const anyWords = fc.record({
    business: text,
    offer: text,
    goods: fc.array(text, { maxLength: 2 }),
  })
  const isAnswered = fc.asyncProperty(
    anyWords,
    fc.constantFrom(...fontPairIds),
    async (typed, fonts) => {
      const layout = layOut({ ...card, fonts, words: typed })
      expect(layout.problem ?? JSON.stringify(layout.scenes)).not.toMatch(
        /NaN|Infinity|null|does_not_fit/,
      )
    },
  )
  await fc.assert(isAnswered, { seed: 3, numRuns: Number(process.env.LAYOUT_RUNS ?? 1) * 300 })
})
