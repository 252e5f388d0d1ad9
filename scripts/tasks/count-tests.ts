import { readdir, readFile } from 'node:fs/promises'
import { join } from 'node:path'
import { reportsFolder } from '../folders.ts'

type JestReport = { numPassedTests: number; numFailedTests: number; numTotalTests: number }
type PlaywrightReport = { stats: Record<'expected' | 'unexpected' | 'flaky' | 'skipped', number> }

function countsIn(report: JestReport | PlaywrightReport) {
  if ('stats' in report) {
    const { expected, unexpected, flaky, skipped } = report.stats
    return { passed: expected, failed: unexpected + flaky, skipped }
  }
  const { numPassedTests: passed, numFailedTests: failed, numTotalTests } = report
  return { passed, failed, skipped: numTotalTests - passed - failed }
}

/** Adds up the reports that Vitest, Jest and Playwright left. */
export async function countTests(): Promise<void> {
  const total = { passed: 0, failed: 0, skipped: 0 }
  for (const name of await readdir(reportsFolder)) {
    const counts = countsIn(JSON.parse(await readFile(join(reportsFolder, name), 'utf8')))
    for (const kind of ['passed', 'failed', 'skipped'] as const) total[kind] += counts[kind]
  }
  const skipped = total.skipped > 0 ? `, ${total.skipped} skipped` : ''
  console.log(`${total.passed} passed, ${total.failed} failed${skipped}`)
}
