import {
  type clientFrame,
  closeCodes,
  type LiveEvent,
  REALTIME_PATH,
  type ServerFrame,
} from '@printmarket/contract'
import type { z } from 'zod'
import { serverAddress } from '@/platform/server-address'

const QUIET_MS = 25_000
const ANSWER_WITHIN_MS = 8000
const FIRST_RETRY_MS = 500
const LONGEST_RETRY_MS = 15_000

type Handlers = {
  /** The line is up. Whatever happened while it was not has been missed. */
  onReady: () => void
  onEvent: (event: LiveEvent) => void
  onDown: () => void
  onSignedOut: () => void
}

export type Socket = {
  /** Makes sure of the line now, as when the network or the app comes back. */
  check: () => void
  close: () => void
}

/** Spread out, so that a restarted server is not met by every device at once. */
function retryDelayMs(failures: number): number {
  return Math.min(FIRST_RETRY_MS * 2 ** failures, LONGEST_RETRY_MS) * (0.5 + Math.random() / 2)
}

/** Keeps a line to the server open until it is closed or its token is revoked. */
export function openSocket(token: string, handlers: Handlers): Socket {
  let line: WebSocket | undefined
  let ready = false
  let failures = 0
  // There is only ever one thing to wait for: an answer, the next ping or the next attempt.
  let timer: ReturnType<typeof setTimeout> | undefined

  function after(delayMs: number, then: () => void): void {
    clearTimeout(timer)
    timer = setTimeout(then, delayMs)
  }

  function send(frame: z.input<typeof clientFrame>): void {
    line?.send(JSON.stringify(frame))
  }

  function hangUp(): void {
    const ended = line
    line = undefined
    ready = false
    clearTimeout(timer)
    ended?.close()
  }

  function retry(): void {
    hangUp()
    handlers.onDown()
    after(retryDelayMs(failures++), connect)
  }

  /** A line that has died, as on a change of mast, says nothing until it is spoken to. */
  function ping(): void {
    send({ type: 'ping' })
    after(ANSWER_WITHIN_MS, retry)
  }

  function hear(frame: ServerFrame): void {
    after(QUIET_MS, ping)
    if (frame.type === 'ready') {
      ready = true
      failures = 0
      handlers.onReady()
    } else if (frame.type !== 'pong' && frame.type !== 'error') handlers.onEvent(frame)
  }

  function connect(): void {
    const own = new WebSocket(serverAddress.replace(/^http/, 'ws') + REALTIME_PATH)
    line = own
    after(ANSWER_WITHIN_MS, retry)
    own.onopen = () => own === line && send({ type: 'auth', token })
    own.onmessage = ({ data }) => own === line && hear(JSON.parse(data))
    own.onclose = ({ code }) => {
      if (own !== line) return
      if (code !== closeCodes.signedOut) return retry()
      hangUp()
      handlers.onSignedOut()
    }
  }

  connect()
  return {
    check() {
      if (ready) ping()
      else if (!line) connect()
    },
    close: hangUp,
  }
}
