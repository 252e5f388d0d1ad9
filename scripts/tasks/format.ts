import { run } from '../run.ts'
import { ensurePackages } from '../setup/packages.ts'

export async function format(paths: string[]): Promise<void> {
  await ensurePackages()
  await run('oxfmt', paths)
}
