// The installed package's entry. Its packages are installed and its web app is built, so it has nothing to set up.
import { join } from 'node:path'
import { needsWebApp } from '../setup/web-option.ts'

if (needsWebApp(process.argv.slice(2)))
  process.argv.splice(3, 0, '--web', join(import.meta.dirname, 'web'))
await import('../../apps/server/src/main.ts')
