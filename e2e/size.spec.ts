import { expect, test } from '@playwright/test'
import { newCustomer, newSeller } from '@printmarket/server/testing'
import { scriptBytesFor } from './first-screen.ts'
import { openAs, origin } from './people.ts'

const BUDGET_BYTES = 500_000

// What the worker serves comes uncompressed.
test.use({ serviceWorkers: 'block' })

const firstScreens = {
  'sign-in': [(page) => page.goto('/'), 'Continue with Google'],
  Home: [async (page) => openAs(page, await newCustomer(origin)), 'Visiting Cards'],
  'the dashboard': [
    async (page) => openAs(page, await newSeller(origin), '/seller'),
    'In progress',
  ],
}

for (const [name, [open, text]] of Object.entries(firstScreens))
  test(`${name} needs at most 500 kB of compressed script`, async ({ page }) => {
    await open(page)
    const bytes = await scriptBytesFor(page, text)
    console.log(`${name}: ${bytes} bytes`)
    // React alone is larger, so less would mean that the scripts were not counted.
    expect(bytes).toBeGreaterThan(50_000)
    expect(bytes).toBeLessThanOrEqual(BUDGET_BYTES)
  })
