import { randomInt, randomUUID } from 'node:crypto'
import type { Browser, Locator, Page } from '@playwright/test'
import type { Point } from '@printmarket/domain'
import type { Client } from '@printmarket/server/testing'

/** The API's address. It is the app's too, unless Metro is serving that. */
export const origin = process.env.API_URL ?? process.env.DEMO_URL ?? ''

/** Opens the app already signed in. What the sign-in screen does has journeys of its own. */
export async function openAs(page: Page, { token }: Client, path = '/'): Promise<Page> {
  await page.addInitScript(
    (session) => {
      // Only on the first load, so that a reload after signing out stays signed out.
      if (sessionStorage.getItem('opened')) return
      sessionStorage.setItem('opened', 'yes')
      sessionStorage.setItem('session', session)
    },
    JSON.stringify({ id: randomUUID(), token }),
  )
  // Under Metro, an edit elsewhere must not reload the page in the middle of a journey.
  if (process.env.API_URL) await page.routeWebSocket(/\/(hot|message)$/, () => {})
  await page.goto(path)
  return page
}

/** A second device, with nothing in common with the first. */
export async function openOnAnotherDevice(
  browser: Browser,
  person: Client,
  path = '/',
): Promise<Page> {
  return openAs(await (await browser.newContext()).newPage(), person, path)
}

export function button(page: Page, name: string | RegExp): Locator {
  return page.getByRole('button', { name, exact: true })
}

export function field(page: Page, name: string | RegExp): Locator {
  return page.getByRole('textbox', { name, exact: true })
}

/** Somewhere that no sample shop and no other test's shop reaches. */
export function emptyPlace(): Point {
  return { lat: randomInt(-4000, -1000) / 100, lng: randomInt(6000, 9000) / 100 }
}

/** Screens left behind stay in the page, hidden, and so does their text. */
export function shown(page: Page, text: string | RegExp): Locator {
  return page.getByText(text).filter({ visible: true })
}
