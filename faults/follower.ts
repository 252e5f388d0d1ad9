import { setTimeout as sleep } from 'node:timers/promises'
import { type Message, routes } from '@printmarket/contract'
import { type Client, connect } from '../apps/server/src/testing/index.ts'

const RECONNECT_MS = 300

export type Follower = Disposable & {
  /** The thread as this device shows it. */
  shown: Message[]
  /** Rejects if one socket repeats, skips or reorders a message. */
  following: Promise<void>
}

/** Keeps a thread up to date as the app does: it reads when a socket opens, and otherwise only listens. */
export function follow(person: Client, id: string): Follower {
  const shown: Message[] = []
  let stopped = false

  async function catchUp(): Promise<void> {
    for (let more = true; more;) {
      const query = { afterSeq: shown.at(-1)?.seq ?? 0, limit: 100 }
      const { items, nextCursor } = await person.call(routes.listMessages, { id, query })
      shown.push(...items)
      more = nextCursor !== null
    }
  }

  async function listen(): Promise<void> {
    using line = await connect(person)
    if (line.answer?.type !== 'ready') return
    await catchUp()
    let lastHeard: number | undefined
    while (!stopped && line.socket.readyState === WebSocket.OPEN) {
      for (const frame of line.heard.splice(0)) {
        if (frame.type !== 'message' || frame.threadId !== id) continue
        if (lastHeard && frame.seq !== lastHeard + 1)
          throw new Error(`A socket heard message ${frame.seq} after ${lastHeard}.`)
        lastHeard = frame.seq
        if (frame.seq > (shown.at(-1)?.seq ?? 0)) shown.push(frame)
      }
      await sleep(50)
    }
  }

  async function keepListening(): Promise<void> {
    while (!stopped) await listen().then(() => sleep(RECONNECT_MS))
  }

  return { shown, following: keepListening(), [Symbol.dispose]: () => void (stopped = true) }
}
