import { expect, test } from '@jest/globals'
import { cacheFile } from './cache-file'

test.each([
  ['आशा card #2 (50%).pdf', 'आशा card #2 (50%).pdf'],
  ['card[1]|final^.pdf', 'card 1  final.pdf'],
  ['../../card.pdf', '.. .. card.pdf'],
  ['[].png', 'file.png'],
  [`${'क'.repeat(200)}.jpg`, `${'क'.repeat(60)}.jpg`],
])('"%s" is kept as "%s", at an address that Android can read', (given, kept) => {
  const { name, uri } = cacheFile(given)
  expect(name).toBe(kept)
  expect(uri).toMatch(/^file:[\w/%.()-]+$/)
})
