import { readFile } from 'node:fs/promises'
import type { Locator, Page } from '@playwright/test'
import { pagesOf } from '@printmarket/print/testing'

export function button(within: Page | Locator, name: string): Locator {
  return within.getByRole('button', { name, exact: true })
}

export function step(page: Page, name: string): Locator {
  return page
    .getByRole('list', { name: 'Timeline' })
    .getByRole('listitem')
    .filter({ hasText: name })
}

/** Presses a button that downloads a PDF, and opens what arrives. */
export async function downloadPdf(
  page: Page,
  name: string,
): Promise<{ fileName: string; pages: Awaited<ReturnType<typeof pagesOf>> }> {
  const [download] = await Promise.all([page.waitForEvent('download'), button(page, name).click()])
  return {
    fileName: download.suggestedFilename(),
    pages: await pagesOf(await readFile(await download.path())),
  }
}
