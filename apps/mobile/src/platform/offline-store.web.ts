import { del, delMany, get, keys, set } from 'idb-keyval'
import type { offlineStore as native } from './offline-store'

/** IndexedDB, because a cache could fill localStorage and leave no room for an idempotency key. */
export const offlineStore: typeof native = { getItem: get, setItem: set, removeItem: del }

export async function wipeFiles(keyPrefix: string): Promise<void> {
  await delMany((await keys<string>()).filter((key) => key.startsWith(keyPrefix)))
}
