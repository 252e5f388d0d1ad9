import type { Page } from '@playwright/test'

/** The keys and text of everything that the browser holds for the app, apart from the app's own files. */
export function storedOn(page: Page): Promise<string> {
  return page.evaluate(async () => {
    const result = <Result>(request: IDBRequest<Result>) =>
      new Promise<Result>((resolve) =>
        request.addEventListener('success', () => resolve(request.result)),
      )

    const held: unknown[] = [Object.entries(localStorage), Object.entries(sessionStorage)]
    for (const { name = '' } of await indexedDB.databases()) {
      const database = await result(indexedDB.open(name))
      for (const table of database.objectStoreNames) {
        const store = database.transaction(table).objectStore(table)
        held.push(await Promise.all([result(store.getAllKeys()), result(store.getAll())]))
      }
      database.close()
    }
    for (const name of await caches.keys())
      held.push((await (await caches.open(name)).keys()).map(({ url }) => url))
    return JSON.stringify(held)
  })
}

/** Resolves once the app has all its files, and so can open with no network. */
export async function installed(page: Page): Promise<void> {
  await page.waitForFunction(() => navigator.serviceWorker.controller, null, { timeout: 60_000 })
}
