import { execFile } from 'node:child_process'
import { globSync, mkdtempSync, readFileSync, rmSync, statSync, writeFileSync } from 'node:fs'
import { tmpdir } from 'node:os'
import { join } from 'node:path'
import { pathToFileURL } from 'node:url'
import { promisify } from 'node:util'
import { afterAll, beforeAll, expect, onTestFinished, test } from 'vitest'
import {
  cardPdf,
  generate,
  newCustomer,
  newSeller,
  pay,
  placeOrder,
  upload,
} from '../../apps/server/src/testing/index.ts'
import { routes } from '../../packages/contract/src/index.ts'
import { root } from '../folders.ts'
import { startDemo } from '../system/demo.ts'

const folder = mkdtempSync(join(tmpdir(), 'printmarket-installed-'))
const command = join(folder, 'node_modules/.bin/printmarket')
const installed = join(folder, 'node_modules/printmarket')
afterAll(() => rmSync(folder, { recursive: true }), 60_000)

const run = async (program, args, cwd = folder) =>
  (await promisify(execFile)(program, args, { cwd })).stdout
const filesIn = (cwd) =>
  globSync('**/*', { cwd }).filter((path) => statSync(join(cwd, path)).isFile())

async function pack() {
  const [{ filename }] = JSON.parse(
    await run('npm', ['pack', '--json', '--pack-destination', folder], root),
  )
  return join(folder, filename)
}

beforeAll(async () => {
  const source = process.env.PACKAGE_FROM_GIT ? `git+${pathToFileURL(root).href}` : await pack()
  writeFileSync(join(folder, 'package.json'), '{}')
  await run('npm', ['install', '--prefer-offline', '--no-audit', '--no-fund', source])
}, 1_200_000)

test('the package holds no tests or sources, and brings no Expo tooling', () => {
  expect(filesIn(installed).filter((path) => /\.tsx?$|\.(test|spec)\.|testing/.test(path))).toEqual(
    [],
  )
  const packages = Object.keys(
    JSON.parse(readFileSync(join(folder, 'package-lock.json'), 'utf8')).packages,
  )
  const tooling = /node_modules\/(expo|@expo\/.*|metro|react-native|typescript|tsdown|vitest)$/
  expect(packages).toContain('node_modules/fastify')
  expect(packages.filter((path) => tooling.test(path))).toEqual([])
})

test('its demo serves the whole web app, makes a design and takes a paid order for it', async () => {
  const { url, stop } = await startDemo(command)
  onTestFinished(stop)
  const worker = await (await fetch(`${url}/sw.js`)).text()
  const files = [...worker.matchAll(/\burl"?: ?"(.+?)"/g)].map(([, path]) => path)
  expect(files).toEqual(expect.arrayContaining(['index.html', expect.stringMatching(/\.ttf$/)]))
  for (const path of [...files, 'api/docs'])
    expect([path, (await fetch(`${url}/${path}`, { method: 'HEAD' })).status]).toEqual([path, 200])

  const [customer, seller] = [await newCustomer(url), await newSeller(url)]
  expect(await upload(customer, await cardPdf())).toMatchObject({ pages: 1 })
  const { artworks } = await generate(customer, 'Card for श्री कृष्णा Sweets, 9876543210')
  expect(artworks).toHaveLength(4)
  const order = await placeOrder(customer, seller, 'online', 500, { artworkId: artworks[0].id })
  await pay(customer, order.paymentId)
  expect(await seller.call(routes.getOrder, order)).toMatchObject({ paymentStatus: 'paid' })
  expect(await (await customer.send(routes.getArtworkFile, artworks[0])).text()).toMatch(/^%PDF/)
}, 180_000)

test('its commands design a card, check it and lay it out for the press', async () => {
  const card = ['--product', 'visiting-card']
  await run(command, ['design', ...card, '--prompt', 'Card for Sharma Sweets', '--out', '.'])
  expect(
    JSON.parse(await run(command, ['preflight', 'concept-1.pdf', ...card, '--json'])),
  ).toMatchObject({ format: 'pdf', widthMm: 89, heightMm: 51 })
  const sheet = ['--qty', '500', '--sheet', '12x18', '--out', 'sheet.pdf']
  expect(await run(command, ['impose', 'concept-1.pdf', ...card, ...sheet])).toMatch(/\d+ sheets/)
})
