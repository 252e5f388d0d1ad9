import { EventEmitter } from 'node:events'
import type { LiveEvent } from '@printmarket/contract'
import { CHANNEL, type Database, type Db, notifyAll } from './database/index.ts'

const RETRY_MS = 500

/** User ids, `shop:ID` for whoever owns a shop, and `support` for every agent. */
export type Audience = string[]

export type LiveNotice = {
  kind: 'live'
  to: Audience
  except?: Audience
  event: Exclude<LiveEvent, { type: 'message' }> | { type: 'message'; id: string }
}

/** What one process tells the others. Ids only: a message would not fit in a NOTIFY. */
export type Notice =
  | LiveNotice
  /** A token, or every token of a person, has stopped working or now means something else. */
  | { kind: 'recheck'; tokenHash?: string; userId?: string }
  | { kind: 'wake'; job: string }
  | { kind: 'catalogue' }

/** Reaches every process when the transaction commits, and none if it rolls back. */
export function publish(db: Db, ...notices: Notice[]): Promise<void> {
  return notifyAll(
    db,
    notices.map((notice) => JSON.stringify(notice)),
  )
}

type Signals = { notice: [Notice]; lost: []; regained: [] }

/** From `lost` until `regained`, notices are missed and `listening` is false. */
export type Events = EventEmitter<Signals> & AsyncDisposable & { listening: boolean }

export async function listenForEvents(database: Database): Promise<Events> {
  let stop: (() => Promise<void>) | undefined
  let retry: NodeJS.Timeout | undefined
  let disposed = false
  const events: Events = Object.assign(new EventEmitter<Signals>(), {
    listening: false,
    async [Symbol.asyncDispose]() {
      disposed = true
      clearTimeout(retry)
      await stop?.()
    },
  })

  function onLost(): void {
    events.listening = false
    events.emit('lost')
    clearTimeout(retry)
    if (!disposed) retry = setTimeout(() => void listen().catch(onLost), RETRY_MS)
  }

  async function listen(): Promise<void> {
    stop = await database.listen(
      CHANNEL,
      (payload) => events.emit('notice', JSON.parse(payload)),
      onLost,
    )
    if (disposed) return stop()
    events.listening = true
    events.emit('regained')
  }

  await listen()
  return events
}
