import * as fc from 'fast-check'
import { expect, test } from 'vitest'
import { isMotif } from '../ornament/motifs.ts'
import { readChange } from '../refine/read-change.ts'
import { motifWords } from '../refine/vocabulary.ts'
import { missesIn } from './examples/example.ts'
import { misread } from './examples/misread.ts'
import { round1 } from './examples/round-1.ts'
import { round2 } from './examples/round-2.ts'
import { round3 } from './examples/round-3.ts'
import { round4 } from './examples/round-4.ts'
import { round5 } from './examples/round-5.ts'
import { round6 } from './examples/round-6.ts'
import { round7 } from './examples/round-7.ts'
import { round8 } from './examples/round-8.ts'
import { round9 } from './examples/round-9.ts'
import { round10 } from './examples/round-10.ts'
import { round11 } from './examples/round-11.ts'
import { occasions, trades } from './lexicon/index.ts'
import { readPrompt } from './read-prompt.ts'

const examples = [
  round1,
  round2,
  round3,
  round4,
  round5,
  round6,
  round7,
  round8,
  round9,
  round10,
  round11,
].flat()

test.each(examples)('model-written prompt: %j', (...example) => {
  expect(missesIn(example)).toEqual([])
})

test.each(misread)('a misread prompt still keeps its phones: %j', (prompt, _business, contacts) => {
  const phones = readPrompt(prompt).words.phones?.map((phone) => phone.replaceAll(' ', ''))
  expect(phones).toEqual(contacts.split(' | ').filter((detail) => /^\+?\d+$/.test(detail)))
})

test.each([
  ['Smile Craft Dental Clinic', { trade: 'Dental Care' }],
  ['Fashion Hub, Buy 2 Get 1 Free', { offer: 'Buy 2 Get 1 Free' }],
  ['Skyline Realty. We deal in flats, plots and villas', { goods: ['Flats', 'Plots', 'Villas'] }],
])('the other words of %j are whole', (prompt, words) => {
  expect(readPrompt(prompt).words).toMatchObject(words)
})

test('a sentence gives its words and wishes, and the trade gives the rest', () => {
  expect(
    readPrompt(
      'elegant card for sharma sweets, mg road pune, +919876543210, red and gold, upi qr sharma@ybl',
    ),
  ).toEqual({
    words: {
      business: 'Sharma Sweets',
      trade: 'Sweets & Namkeen',
      phones: ['+91 98765 43210'],
      address: 'MG Road Pune',
      upiId: 'sharma@ybl',
    },
    colours: ['red', 'gold'],
    mood: 'elegant',
    qr: 'upi',
    suits: {
      motifs: ['candy', 'bowl'],
      colours: ['maroon', 'saffron', 'gold'],
      moods: ['traditional', 'festive'],
    },
  })
})

test('a colour in the name, or one that is refused, is no wish', () => {
  expect(readPrompt('card for Green Leaf Cafe, no red, use blue').colours).toEqual(['blue'])
})

test('the lexicon has 150 trades and occasions, and every motif is an installed icon', () => {
  const lexicon = [...trades, ...occasions]
  const motifs = [...lexicon.flatMap((entry) => entry.motifs), ...Object.keys(motifWords)]
  expect(lexicon.length).toBeGreaterThanOrEqual(150)
  expect(motifs.filter((motif) => !isMotif(motif))).toEqual([])
})

const scrap = fc.oneof(
  fc.constantFrom(...examples.flatMap(([prompt]) => prompt.split(' '))),
  fc.constantFrom('"', '\n', '<b>', '🎉', '*', 'and', 'remove', 'change', 'to', 'name', 'bigger'),
  fc.string({ unit: 'binary', maxLength: 6 }),
)
const jumble = fc.array(scrap, { maxLength: 60, size: 'max' }).map((scraps) => scraps.join(' '))

test('any jumble is read without an error, and prints no emoji, markup or empty field', async () => {
  await fc.assert(
    fc.property(jumble, (text) => {
      const { words } = readPrompt(text)
      for (const printed of Object.values(words).flat()) {
        expect(printed).toMatch(/\S/)
        expect(printed).not.toMatch(/[\p{Extended_Pictographic}\p{Co}<>*]/u)
      }
      expect(readChange(text, words)).not.toEqual([])
    }),
    { seed: 1, numRuns: 400 },
  )
})

test('contacts survive whatever is typed around them', async () => {
  await fc.assert(
    fc.property(jumble, jumble, (before, after) => {
      const { words } = readPrompt(`${before}\nasha@example.in, 91234 56789\n${after}`)
      expect(words.phones).toContain('91234 56789')
      expect(Object.values(words).join()).toContain('asha@example.in')
    }),
    { seed: 2, numRuns: 200 },
  )
})

test.each([
  ['RK Motors two wheeler service 9848022110 Ameerpet Hyderabad', 'RK Motors'],
  ['I have a small tiffin service called Ghar Ka Swad in Kothrud', 'Ghar Ka Swad'],
])('capitals show where the name in "%s" ends', (prompt, name) => {
  expect(readPrompt(prompt).words.business).toBe(name)
})
