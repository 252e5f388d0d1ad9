import { setTimeout as sleep } from 'node:timers/promises'
import { isRefusal } from '@printmarket/contract'
import type { Client } from '../apps/server/src/testing/index.ts'

const GIVE_UP_MS = 180_000
const PAUSE_MS = 100
const LONGEST_PAUSE_MS = 1000

/** `fetch` reports a connection that failed or broke off as a TypeError. */
function outcomeIsUnknown(error: unknown): boolean {
  return error instanceof TypeError || isRefusal(error, 'try_again')
}

/** Makes the very same attempt until its outcome is known. A 500 is not tried again: it fails the run. */
export async function persist<Result>(attempt: () => Promise<Result>): Promise<Result> {
  const deadline = performance.now() + GIVE_UP_MS
  for (let tries = 1; ; tries++) {
    try {
      return await attempt()
    } catch (error) {
      if (!outcomeIsUnknown(error) || performance.now() > deadline) throw error
    }
    await sleep(Math.min(PAUSE_MS * tries, LONGEST_PAUSE_MS))
  }
}

/** As the app does, it repeats a request with the same idempotency key or client id. */
export function persistent<Person extends Client>(person: Person): Person {
  const call: Client['call'] = (route, request) => persist(() => person.call(route, request))
  return { ...person, call }
}

export async function until(what: string, holds: () => boolean | Promise<boolean>): Promise<void> {
  const deadline = performance.now() + GIVE_UP_MS
  while (!(await holds())) {
    if (performance.now() > deadline) throw new Error(`Gave up waiting for ${what}.`)
    await sleep(10)
  }
}
