import { mkdtemp, readFile, rm, writeFile } from 'node:fs/promises'
import { tmpdir } from 'node:os'
import { join } from 'node:path'
import { planPress } from '@printmarket/domain'
import { pagesOf, RED, WHITE } from '@printmarket/print/testing'
import { afterAll, expect, test } from 'vitest'
import { runCommand } from '../../testing/command.ts'
import { cardPdf } from '../../testing/index.ts'

const folder = await mkdtemp(join(tmpdir(), 'impose-'))
afterAll(() => rm(folder, { recursive: true }))

const [card, locked, out] = ['card', 'locked', 'new/sheet'].map((name) =>
  join(folder, `${name}.pdf`),
)
await writeFile(card, await cardPdf({ pages: 2 }))
await writeFile(locked, await cardPdf({ password: 'secret' }))

const impose = (file, options, to = out) =>
  runCommand(['impose', file, ...options.split(' '), '--out', to])

test('500 cards on 12 × 18 are 24 sheets, with 21 on each side', async () => {
  expect(await impose(card, '--product visiting-card --qty 500 --sheet 12x18')).toMatchObject({
    code: 0,
    stdout: '24 sheets\n',
  })
  const pages = await pagesOf(await readFile(out))
  const job = { size: { widthMm: 89, heightMm: 51 }, bleedMm: 3, sides: 2, qty: 500 }
  const { slots } = planPress(job, '12x18')
  // The card has a red band down its left edge.
  const cardsOn = (page) =>
    slots.filter(
      ({ x, y }) => page.colourAt(x + 18, y + 8) === RED && page.colourAt(x + 24, y + 8) === WHITE,
    ).length
  expect(pages.map(cardsOn)).toEqual([21, 21])
})

test('bill books carry the numbers asked for, each on its copies', async () => {
  const books = '--product bill-book --qty 2 --sets 10 --copies 2 --first-number 7001 --sides 1'
  expect(await impose(card, `${books} --sheet 13x19`)).toMatchObject({
    stdout: '10 sheets\n',
    stderr: expect.stringContaining('numbered 7001 to 7020'),
  })
  const pages = await pagesOf(await readFile(out))
  expect(
    pages
      .flatMap((page) => page.text().match(/\b70\d\d\b/g))
      .map(Number)
      .toSorted((a, b) => a - b),
  ).toEqual(Array.from({ length: 40 }, (_, leaf) => 7001 + (leaf >> 1)))
})

test.each([
  ['Choose from: 12x18, 13x19, SRA3', card, '--qty 500 --sheet A3', out],
  ['--qty must be a whole number', card, '--qty 0', out],
  ['password', locked, '--qty 500', out],
  ['would overwrite the artwork', card, '--qty 500', card],
])('a refusal names its cause: %s', async (cause, file, options, to) => {
  expect(await impose(file, `--product visiting-card ${options}`, to)).toMatchObject({
    code: 1,
    stdout: '',
    stderr: expect.stringContaining(cause),
  })
})
