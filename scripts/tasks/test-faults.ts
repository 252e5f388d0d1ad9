import { join } from 'node:path'
import { root } from '../folders.ts'
import { run } from '../run.ts'
import { ensurePackages } from '../setup/packages.ts'
import { requirePrograms } from '../system/programs.ts'

export async function testFaults(args: string[]): Promise<void> {
  requirePrograms(['initdb', 'pg_ctl'])
  await ensurePackages()
  await run(process.execPath, [join(root, 'faults/main.ts'), ...args])
}
