import { mkdtemp, rm, writeFile } from 'node:fs/promises'
import { tmpdir } from 'node:os'
import { join } from 'node:path'
import { limits } from '@printmarket/domain'
import { afterAll, expect, test } from 'vitest'
import { runCommand } from '../../testing/command.ts'
import { cardPdf, photo } from '../../testing/index.ts'

const folder = await mkdtemp(join(tmpdir(), 'preflight-'))
afterAll(() => rm(folder, { recursive: true }))

async function preflight(bytes, ...options) {
  const file = join(folder, 'card.jpg')
  await writeFile(file, bytes)
  return runCommand(['preflight', file, ...options])
}

async function asJson(bytes, ...options) {
  const { code, stdout } = await preflight(bytes, '--json', '--product', ...options)
  return [code, JSON.parse(stdout)]
}

test('a readable file gives its size as displayed and its findings in words, and exits 0', async () => {
  const sideways = await photo(153, 267).withMetadata({ orientation: 6 }).jpeg().toBuffer()
  const [code, report] = await asJson(sideways, 'visiting-card')
  expect([code, report]).toMatchObject([
    0,
    { format: 'jpeg', pages: 1, widthPx: 267, heightPx: 153 },
  ])
  expect(report.findings[0]).toMatchObject({
    code: 'low_resolution',
    severity: 'serious',
    message: expect.stringContaining('only 76 pixels per inch'),
  })
})

test('a PDF is measured in mm, and checked against the size given', async () => {
  const [code, report] = await asJson(await cardPdf({ pages: 2 }), 'banner', '--size', '7x4ft')
  expect([code, report]).toMatchObject([0, { format: 'pdf', pages: 2, widthMm: 89, heightMm: 51 }])
  expect(report.findings.map((finding) => finding.code)).not.toContain('wrong_shape')
})

test.each([
  ['file_heic', 'as a JPG', () => Buffer.from('\0\0\0\x18ftypheic\0\0\0\0mif1heic', 'latin1')],
  ['file_locked', 'password', () => cardPdf({ password: 'secret' })],
  ['file_too_large', 'over 20 MB', () => Buffer.alloc(limits.artworkBytes + 1)],
])('a refused file gives %s with its remedy, and exits 1', async (code, words, make) => {
  expect(await asJson(await make(), 'flyer')).toMatchObject([
    1,
    { code, message: expect.stringContaining(words) },
  ])
})

test('without --json it speaks in sentences, and an unknown product lists the known', async () => {
  const pdf = await cardPdf()
  expect((await preflight(pdf, '--product', 'visiting-card')).stdout).toContain('WARNING: No bleed')
  expect(await preflight(pdf, '--product', 'mug')).toMatchObject({
    code: 1,
    stderr: expect.stringContaining('Choose from: visiting-card'),
  })
})
