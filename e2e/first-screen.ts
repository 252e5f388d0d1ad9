import type { Page } from '@playwright/test'

/** The compressed bytes of script that a page had asked for by the time it showed `text`. */
export async function scriptBytesFor(page: Page, text: string): Promise<number> {
  await page.getByText(text).first().waitFor()
  return page.evaluate(() =>
    performance
      .getEntriesByType('resource')
      .filter((entry) => entry instanceof PerformanceResourceTiming)
      .filter(({ name }) => name.endsWith('.js'))
      .reduce((bytes, { encodedBodySize }) => bytes + encodedBodySize, 0),
  )
}
