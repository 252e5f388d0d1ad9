import { mkdirSync } from 'node:fs'
import { appFolder, reportsFolder } from '../folders.ts'
import { run } from '../run.ts'
import { chooseSteps, reportFile, runSteps, vitestArgs } from './steps.ts'

const TYPED_PROJECTS = ['.', 'bin', 'e2e', 'apps/mobile']

const steps = {
  format: () => run('oxfmt', ['--check']),
  lint: () => run('oxlint', []),
  async types() {
    for (const project of TYPED_PROJECTS) await run('tsc', ['-p', project])
  },
  unused: () => run('knip', ['--no-progress']),
  tooling: () => run('vitest', [...vitestArgs('tooling'), '--config', 'scripts/vitest.config.ts']),
  api: () => run('vitest', vitestArgs('api')),
  app: () => run('jest', ['--json', `--outputFile=${reportFile('app')}`], { cwd: appFolder }),
}

export async function test(names: string[]): Promise<void> {
  mkdirSync(reportsFolder, { recursive: true })
  await runSteps(chooseSteps(steps, names))
}
