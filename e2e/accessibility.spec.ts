import { globSync } from 'node:fs'
import { join } from 'node:path'
import { AxeBuilder } from '@axe-core/playwright'
import { expect, test as base } from '@playwright/test'
import { appFolder } from '../scripts/folders.ts'
import { origin } from './people.ts'
import { type Cast, newCast } from './screens/cast.ts'
import { pathOf, type State, states } from './screens/table.ts'
import { visit } from './screens/visit.ts'

const test = base.extend<object, { cast: Cast }>({
  // oxlint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern.
  cast: [async ({}, give) => give(await newCast(origin)), { scope: 'worker', timeout: 120_000 }],
})

test.use({
  viewport: { width: 360, height: 740 },
  deviceScaleFactor: 1,
  trace: 'off',
  serviceWorkers: 'block',
})
test.describe.configure({ mode: 'parallel' })

test('the table of screens has every route of the app', () => {
  const routes = globSync('**/*.tsx', { cwd: join(appFolder, 'src/app') })
    .filter((file) => !file.endsWith('_layout.tsx'))
    .map((file) => `/${file.replace(/\(\w+\)\/|\.tsx$/g, '').replace(/\/?index$/, '')}`)
  expect(new Set(states.map(({ route }) => route))).toEqual(new Set(routes))
})

/** The API answers 401 until a profile exists, and Chromium logs every such answer by itself. */
const expectedErrors = ({ who }: State) =>
  who === 'stranger' ? [expect.stringMatching(/401.*\/api\/v1\/me$/)] : []

// One look at each state keeps this quick. Neighbours differ, so both themes and layouts are covered.
for (const [index, state] of states.entries()) {
  test(`${state.name} opens by its address, fits, passes axe and logs no error`, async ({
    page,
    cast,
  }) => {
    const errors: string[] = []
    page.on('pageerror', (error) => errors.push(error.message))
    page.on(
      'console',
      (line) => line.type() === 'error' && errors.push(`${line.text()} ${line.location().url}`),
    )
    await page.emulateMedia({ colorScheme: index % 2 ? 'dark' : 'light' })
    if (index % 3 === 2) await page.setViewportSize({ width: 1280, height: 800 })
    await visit(page, state, cast)

    const { violations } = await new AxeBuilder({ page })
      .setLegacyMode()
      .options({ resultTypes: ['violations'] })
      .analyze()
    expect({
      path: new URL(page.url()).pathname,
      violations: violations.map(({ id, nodes }) => `${id}: ${nodes[0]?.html}`),
      overflows: await page.evaluate(() => document.documentElement.scrollWidth > innerWidth),
      errors,
    }).toEqual({
      path: pathOf(state, cast),
      violations: [],
      overflows: false,
      errors: expectedErrors(state),
    })
  })
}
