import { expect, type Page, type Request } from '@playwright/test'
import { openAs } from '../people.ts'
import type { Cast } from './cast.ts'
import { pathOf, type State } from './table.ts'

const PATIENCE = { timeout: 30_000, intervals: [100] }

/** Gives a wait that ends once the page has no request, skeleton or picture outstanding. */
function watchLoading(page: Page): () => Promise<void> {
  const pending = new Set<Request>()
  page.on('request', (request) => pending.add(request))
  page.on('requestfinished', (request) => pending.delete(request))
  page.on('requestfailed', (request) => pending.delete(request))
  const isDrawn = () =>
    page.evaluate(
      () =>
        // A long list ends in a skeleton that waits to be scrolled to.
        [...document.querySelectorAll('[role=progressbar]:not([aria-valuenow])')].every(
          (skeleton) =>
            !skeleton.checkVisibility() || skeleton.getBoundingClientRect().top > innerHeight,
        ) &&
        document.getAnimations().every(({ playState }) => playState !== 'running') &&
        [...document.images].every((image) => image.complete),
    )
  return async () => {
    // Twice in a row, since one reply often starts the next request.
    let calmLooks = 0
    await expect
      .poll(
        async () => (calmLooks = (await isDrawn()) && !pending.size ? calmLooks + 1 : 0),
        PATIENCE,
      )
      .toBeGreaterThan(1)
  }
}

/** Opens a state on a new page by its address, as a deep link would, and gives the wait for its loading. */
export async function visit(page: Page, state: State, cast: Cast): Promise<() => Promise<void>> {
  const settle = watchLoading(page)
  if (state.emptied)
    await page.route(
      ({ pathname }) => pathname === `/api/v1${state.emptied}`,
      (route) => route.fulfill({ json: { items: [], nextCursor: null } }),
    )
  const [person, path] = [cast.people[state.who], pathOf(state, cast)]
  await (person ? openAs(page, person, path) : page.goto(path))
  await page.getByRole('heading', { level: 1 }).first().waitFor(PATIENCE)
  await settle()
  for (const name of state.press ?? []) {
    const named = (role: 'button' | 'radio') => page.getByRole(role, { name, exact: true })
    await named('button').or(named('radio')).last().click()
    await settle()
  }
  return settle
}
