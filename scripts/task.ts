import { reportFailure } from './run.ts'
import { bench } from './tasks/bench.ts'
import { build } from './tasks/build.ts'
import { checkSamples } from './tasks/check-samples.ts'
import { countTests } from './tasks/count-tests.ts'
import { dev } from './tasks/dev.ts'
import { exportNative } from './tasks/export-native.ts'
import { format } from './tasks/format.ts'
import { screenshots } from './tasks/screenshots.ts'
import { start } from './tasks/start.ts'
import { testFaults } from './tasks/test-faults.ts'
import { testSystem } from './tasks/test-system.ts'
import { test } from './tasks/test.ts'

// Everything under scripts/ that this reaches loads before the install, so it imports no package.
const tasks: Record<string, (args: string[]) => Promise<void>> = {
  start,
  dev,
  format,
  build,
  bench,
  screenshots,
  test,
  'test:system': testSystem,
  'test:faults': testFaults,
  'export:native': exportNative,
  'check-samples': checkSamples,
  'count-tests': countTests,
}

async function runTask([name = '', ...args]: string[]): Promise<void> {
  const task = tasks[name]
  if (!task) throw new Error(`Name one of these tasks: ${Object.keys(tasks).join(', ')}.`)
  await task(args)
}

await runTask(process.argv.slice(2)).catch(reportFailure)
