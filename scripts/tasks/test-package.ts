import { run } from '../run.ts'
import { ensureWebApp } from '../setup/web-app.ts'
import { vitestArgs } from './steps.ts'

/** Installs the package in an empty folder, and uses it there. */
export async function testPackage(): Promise<void> {
  // Built here, since under Vitest Expo would take it for a test build.
  await ensureWebApp()
  const tests = ['--config', 'scripts/vitest.config.ts', 'installed.system.test.']
  await run('vitest', [...vitestArgs('package'), ...tests], { env: { SYSTEM: '1' } })
}
