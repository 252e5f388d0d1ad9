import { createHash } from 'node:crypto'
import { existsSync, globSync, readFileSync, statSync } from 'node:fs'
import { readdir, readFile, rename, rm, writeFile } from 'node:fs/promises'
import { join } from 'node:path'
import { promisify } from 'node:util'
import { brotliCompress, gzip } from 'node:zlib'
import { appFolder, cacheFolder, root } from '../folders.ts'
import { run, step } from '../run.ts'
import { ensure } from './lock.ts'
import { writeServiceWorker } from './service-worker.ts'

const SOURCES = [
  'package-lock.json',
  'scripts/setup/{web-app,service-worker}.ts',
  'apps/mobile/{*,.env*}',
  'apps/mobile/{src,assets,public}/**',
  'packages/{domain,contract}/{package.json,src/**}',
]
const NEVER_BUNDLED = /\.(test|d)\.tsx?$/
const COMPRESSIBLE = '**/*.{html,js,css,json,svg,ttf,ico,wasm}'
const ENCODINGS = { br: promisify(brotliCompress), gz: promisify(gzip) }
/** A demo that is still running may be serving an earlier export. */
const EXPORTS_KEPT = 3

const exportsFolder = join(cacheFolder, 'web')

/** Covers everything that can change the export, including the settings that Expo builds in. */
function fingerprint(): string {
  const settings = Object.entries(process.env).filter(([name]) => name.startsWith('EXPO_PUBLIC_'))
  const hash = createHash('sha256').update(JSON.stringify(settings))
  for (const path of globSync(SOURCES, { cwd: root }).sort()) {
    const file = join(root, path)
    if (!NEVER_BUNDLED.test(path) && statSync(file).isFile())
      hash.update(`\0${path}\0`).update(readFileSync(file))
  }
  return hash.digest('hex').slice(0, 16)
}

async function compress(file: string): Promise<void> {
  const bytes = await readFile(file)
  for (const [suffix, encode] of Object.entries(ENCODINGS))
    await writeFile(`${file}.${suffix}`, await encode(bytes))
}

async function removeOldExports(): Promise<void> {
  const newestFirst = (await readdir(exportsFolder))
    .map((name) => join(exportsFolder, name))
    .sort((a, b) => statSync(b).mtimeMs - statSync(a).mtimeMs)
  for (const folder of newestFirst.slice(EXPORTS_KEPT)) await rm(folder, { recursive: true })
}

/** The folder appears only when it is whole. Expo clears what an interrupted draft left behind. */
async function exportTo(folder: string): Promise<void> {
  const draft = join(exportsFolder, 'draft')
  await run('expo', ['export', '--platform', 'web', '--output-dir', draft], {
    cwd: appFolder,
    // Its ordinary output is a list of every file. Its errors still show.
    stdio: ['ignore', 'ignore', 2],
  })
  await writeServiceWorker(draft)
  await Promise.all(
    globSync(COMPRESSIBLE, { cwd: draft }).map((path) => compress(join(draft, path))),
  )
  await rename(draft, folder)
  await removeOldExports()
}

/** Returns the folder of a web export that matches the present sources. */
export async function ensureWebApp(beforeBuilding?: () => Promise<void>): Promise<string> {
  const folder = join(exportsFolder, fingerprint())
  if (!existsSync(folder)) await beforeBuilding?.()
  await ensure(
    () => existsSync(folder),
    () => step('Building the web app', () => exportTo(folder)),
  )
  return folder
}
