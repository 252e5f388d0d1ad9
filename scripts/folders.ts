import { dirname, join } from 'node:path'

export const root = dirname(import.meta.dirname)
export const appFolder = join(root, 'apps/mobile')
export const cacheFolder = join(root, '.cache')
export const dataFolder = join(root, '.data')
export const serverMain = join(root, 'apps/server/src/main.ts')

/** Where a test runner leaves its JSON report, for CI to count. */
export const reportsFolder = join(root, 'test-results/reports')
