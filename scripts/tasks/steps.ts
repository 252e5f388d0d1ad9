import { join } from 'node:path'
import { reportsFolder } from '../folders.ts'
import { step } from '../run.ts'
import { ensurePackages } from '../setup/packages.ts'

/** The steps that the user named, or all of them, in the order of the table. */
export function chooseSteps<Step>(steps: Record<string, Step>, names: string[]): [string, Step][] {
  const unknown = names.filter((name) => !Object.hasOwn(steps, name))
  if (unknown.length > 0)
    throw new Error(
      `No step is called ${unknown.join(' or ')}. Choose from: ${Object.keys(steps).join(', ')}.`,
    )
  return Object.entries(steps).filter(([name]) => names.length === 0 || names.includes(name))
}

/** Stops at the first step that fails. */
export async function runSteps(steps: [string, () => Promise<void>][]): Promise<void> {
  await ensurePackages()
  for (const [name, work] of steps) await step(name, work)
}

export const reportFile = (name: string): string => join(reportsFolder, `${name}.json`)

export const vitestArgs = (report: string): string[] => [
  'run',
  '--reporter=default',
  '--reporter=json',
  `--outputFile.json=${reportFile(report)}`,
]
