import { setTimeout as sleep } from 'node:timers/promises'
import type { Context } from '../context.ts'
import type { Notice } from './events.ts'

const RETRY_MS = 2000

/** Reloads a copy held in memory on each notice of its kind, and whenever notices may have been missed. */
export function keepFresh(
  { events, logFault }: Pick<Context, 'events' | 'logFault'>,
  kind: Notice['kind'],
  reload: () => Promise<void>,
): void {
  // One at a time, so that an older reading never replaces a newer one.
  let queue = Promise.resolve()
  function refresh(): void {
    queue = queue.then(reload).catch(async (error: unknown) => {
      logFault(error)
      await sleep(RETRY_MS, undefined, { ref: false })
      if (events.listening) refresh()
    })
  }
  events.on('notice', (notice) => notice.kind === kind && refresh())
  events.on('regained', refresh)
}
