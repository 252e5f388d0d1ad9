import { join } from 'node:path'
import { root } from '../folders.ts'
import { run } from '../run.ts'
import { ensurePackages } from '../setup/packages.ts'
import { requirePrograms } from '../system/programs.ts'

export async function screenshots(args: string[]): Promise<void> {
  requirePrograms(['chromium'])
  await ensurePackages()
  await run(process.execPath, [join(root, 'e2e/screens/screenshots.ts'), ...args])
}
