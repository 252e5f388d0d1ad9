import { execFileSync } from 'node:child_process'
import { mkdirSync, mkdtempDisposableSync, rmSync, writeFileSync } from 'node:fs'
import { tmpdir } from 'node:os'
import { dirname, join } from 'node:path'
import { build } from 'tsdown'
import { expect, test } from 'vitest'
import { ownFiles } from './own-files.ts'

/** Bundles some sources, deletes them, and gives what the bundle prints. */
async function runBundled(sources: Record<string, string>) {
  using folder = mkdtempDisposableSync(join(tmpdir(), 'printmarket-'))
  const [src, outDir] = [join(folder.path, 'src'), join(folder.path, 'dist')]
  for (const [path, code] of Object.entries(sources)) {
    mkdirSync(dirname(join(src, path)), { recursive: true })
    writeFileSync(join(src, path), code)
  }
  const plugins = [ownFiles(folder.path, outDir)]
  await build({
    config: false,
    cwd: folder.path,
    entry: 'src/main.ts',
    plugins,
    logLevel: 'silent',
  })
  rmSync(src, { recursive: true })
  return execFileSync(process.execPath, [join(outDir, 'main.mjs')], { encoding: 'utf8' })
}

test('the bundle takes along the files, folders and workers that its sources name', async () => {
  const printed = await runBundled({
    'main.ts': `import { readdirSync } from 'node:fs'
      import { Worker } from 'node:worker_threads'
      console.log(...readdirSync(new URL('sql/', import.meta.url)))
      new Worker(new URL('deep/worker.ts', import.meta.url))`,
    'deep/worker.ts': `import { readFileSync } from 'node:fs'
      console.log(readFileSync(new URL('../ink.txt', import.meta.url), 'utf8'))`,
    'sql/001.sql': '',
    'ink.txt': 'magenta',
  })
  expect(printed).toBe('001.sql\nmagenta\n')
})

test('a path that it cannot follow fails the build', async () => {
  await expect(runBundled({ 'main.ts': 'console.log(import.meta.dirname)' })).rejects.toThrow(
    'must name its files',
  )
})
