import { join, resolve } from 'node:path'
import { root } from '../folders.ts'
import { run } from '../run.ts'
import { ensurePackages } from '../setup/packages.ts'

/** Runs the file check over a folder of samples, against the true values in its manifest. */
export async function checkSamples([folder]: string[]): Promise<void> {
  if (!folder) throw new Error('Name a folder that holds a manifest.json.')
  await ensurePackages()
  await run(process.execPath, [
    join(root, 'packages/print/scripts/check-samples.ts'),
    resolve(folder),
  ])
}
