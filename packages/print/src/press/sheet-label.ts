import {
  formatCount,
  type PressJob,
  type PressPlan,
  type PressRun,
  sayLayout,
  saySheets,
  sayTrim,
} from '@printmarket/domain'
import { settable } from '../type/coverage.ts'

const LEAF_NAMES = ['Original', 'Duplicate', 'Triplicate']

/** What every page of a press file says of its job. */
export function jobLabel(name: string, job: PressJob, plan: PressPlan, run: PressRun): string[] {
  return [
    settable(name),
    `${formatCount(job.qty)} of ${sayTrim(job)}`,
    sayLayout(plan),
    `Run ${saySheets(run.sheets)} at 100%`,
  ]
}

/** Which leaf of which sheet a numbered page is, so that a dropped pile can be put back in order. */
export function leafLabel(sheet: number, copies: number): string {
  const copy = sheet % copies
  return `Sheet ${sheet + 1}, ${LEAF_NAMES[copy] ?? `Copy ${copy + 1}`}`
}
