import { expect, type Locator, type Page } from '@playwright/test'

export function messageBox(page: Page): Locator {
  return page.getByRole('textbox', { name: 'Message' })
}

/** The bubbles of the open conversation, oldest first. */
export function messagesOn(page: Page): Locator {
  return page.getByRole('log').getByRole('article')
}

export async function say(page: Page, text: string): Promise<void> {
  await messageBox(page).fill(text)
  await messageBox(page).press('Enter')
  await expect(messageBox(page)).toHaveValue('')
}

export async function attach(page: Page, name: string, buffer: Buffer): Promise<void> {
  const choosing = page.waitForEvent('filechooser')
  await page.getByRole('button', { name: 'Attach a photo' }).click()
  await (await choosing).setFiles({ name, mimeType: 'image/jpeg', buffer })
}
