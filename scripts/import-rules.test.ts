import { spawnSync } from 'node:child_process'
import { cpSync, mkdirSync, mkdtempDisposableSync, symlinkSync, writeFileSync } from 'node:fs'
import { tmpdir } from 'node:os'
import { dirname, join } from 'node:path'
import { expect, test } from 'vitest'
import { root } from './folders.ts'

/** Lints one file in an otherwise empty checkout, under the project's real configuration. */
function lint(path, code) {
  using checkout = mkdtempDisposableSync(join(tmpdir(), 'printmarket-'))
  for (const part of ['package.json', 'oxlint.config.ts', 'scripts'])
    cpSync(join(root, part), join(checkout.path, part), { recursive: true })
  symlinkSync(join(root, 'node_modules'), join(checkout.path, 'node_modules'))
  mkdirSync(dirname(join(checkout.path, path)), { recursive: true })
  writeFileSync(join(checkout.path, path), code)
  const oxlint = join(root, 'node_modules/.bin/oxlint')
  const { status, stdout, stderr } = spawnSync(process.execPath, [oxlint, '--format=json', path], {
    cwd: checkout.path,
    encoding: 'utf8',
  })
  return { status, output: stdout + stderr }
}

const from = (source) => `import { thing } from '${source}'\nthing()\n`
const typeFrom = (source) =>
  `import type { Thing } from '${source}'\nexport type Things = Thing[]\n`
const domain = 'packages/domain/src/a.ts'
const server = (path) => `apps/server/src/${path}`

test.for([
  [domain, from('@printmarket/contract'), 'domain may not import'],
  ['packages/contract/src/a.ts', from('@printmarket/print'), 'contract may not import'],
  ['packages/print/src/a.ts', typeFrom('@printmarket/contract'), 'print may not import'],
  ['apps/mobile/src/ui/a.tsx', from('@printmarket/server/testing'), 'mobile may not import'],
  [server('features/cart/a.ts'), from('@printmarket/mobile'), 'server may not import'],
  [server('a.ts'), from('../../../packages/domain/src/money.ts'), 'by its name'],
  [server('a.ts'), from('./testing/index.ts'), 'Only tests'],
  [server('a.ts'), from('./features/cart/routes.ts'), 'through its index.ts'],
  [server('features/cart/a.ts'), from('../shops/offers/index.ts'), 'through its index.ts'],
  [server('features/orders/a.ts'), from('../cart/index.ts'), 'lower floor'],
  [server('features/shops/offers/a.ts'), typeFrom('../../orders/index.ts'), 'lower floor'],
  [server('features/checkout/a.ts'), `await import('../demo/index.ts')`, 'lower floor'],
  [server('features/coupons/a.ts'), 'export const a = 1', 'Give coupons a floor'],
  [server('platform/http/a.ts'), from('../../features/cart/index.ts'), 'no feature at run time'],
  [server('adapters/a.ts'), from('../features/cart/index.ts'), 'no feature at run time'],
  ['apps/mobile/src/ui/a.tsx', from('../features/cart/screen'), 'ui knows no feature'],
  ['apps/mobile/src/ui/a.tsx', from('@/data/client'), 'ui knows no feature'],
  [domain, from('node:fs'), 'no-nodejs-modules'],
  [domain, 'export const now = new Date()', 'reads the clock'],
  [domain, 'export const now = Date.now()', 'no I/O, clock'],
  [domain, 'await fetch("/")', 'no I/O, clock'],
  [domain, 'export const luck = Math.random()', 'or randomness'],
])('%s may not say %j', ([path, code, reason]) => {
  expect(lint(path, code)).toEqual({ status: 1, output: expect.stringContaining(reason) })
})

test.for([
  ['packages/print/src/a.ts', from('@printmarket/domain')],
  [domain, 'export const epoch = new Date(0)'],
  [server('features/cart/a.ts'), from('../shops/index.ts')],
  [server('features/demo/a.ts'), from('../checkout/index.ts')],
  [server('features/shops/offers/a.ts'), from('../listings/read-listings.ts')],
  [server('platform/a.ts'), typeFrom('../features/cart/index.ts')],
  [server('features/orders/a.test.ts'), from('../cart/routes.ts')],
  [server('testing/a.ts'), from('../features/cart/routes.ts')],
])('%s may say %j', ([path, code]) => {
  expect(lint(path, code)).toMatchObject({ status: 0 })
})
