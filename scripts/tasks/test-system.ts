import { run } from '../run.ts'
import { ensureWebApp } from '../setup/web-app.ts'
import { startPostgres } from '../system/postgres.ts'
import { pathOf, type Program, requirePrograms } from '../system/programs.ts'
import { bench } from './bench.ts'
import { chooseSteps, reportFile, runSteps, vitestArgs } from './steps.ts'
import { testPackage } from './test-package.ts'

const steps: Record<string, { needs: Program[]; work: () => Promise<void> }> = {
  postgres: {
    needs: [
      'initdb',
      'pg_ctl',
      'pg_dump',
      'psql',
      'weed',
      'qpdf',
      'pdfinfo',
      'pdftoppm',
      'pdftotext',
      'gs',
      'zbarimg',
    ],
    async work() {
      using postgres = await startPostgres()
      await run('vitest', [...vitestArgs('postgres'), 'apps/server/', '.system.test.'], {
        env: {
          SYSTEM: '1',
          TEST_DATABASE_URL: postgres.url,
          WEED_PATH: pathOf('weed'),
          AWS_EC2_METADATA_DISABLED: 'true',
        },
      })
    },
  },
  browser: {
    needs: ['chromium', 'pdftoppm', 'zbarimg'],
    async work() {
      await ensureWebApp()
      await run('playwright', ['test', '--config', 'e2e', '--reporter=list,json'], {
        env: { PLAYWRIGHT_JSON_OUTPUT_FILE: reportFile('browser') },
      })
    },
  },
  // Only that every part still runs and every reply is right. No figure is judged.
  bench: {
    needs: ['initdb', 'pg_ctl', 'pg_dump'],
    work: () =>
      bench('load sockets routes jobs commands --size=small --seconds=0.5 --repeats=1'.split(' ')),
  },
  package: { needs: [], work: testPackage },
}

export async function testSystem(names: string[]): Promise<void> {
  const chosen = chooseSteps(steps, names)
  requirePrograms(chosen.flatMap(([, { needs }]) => needs))
  await runSteps(chosen.map(([name, { work }]) => [name, work]))
}
