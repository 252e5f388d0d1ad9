import { clientFrame, closeCodes, Refusal, sayProblem } from '@printmarket/contract'
import type { RawData, WebSocket } from 'ws'
import type { z } from 'zod'
import { MINUTE_MS } from '../time.ts'
import { send } from './hub.ts'

const AUTH_WITHIN_MS = 10_000
const HEARTBEAT_MS = 30_000
/** Between two heartbeats. The app sends one ping. */
const MAX_FRAMES = 100
/** Revocation is announced at once. This catches what nobody announces: a token running out. */
const RECHECK_MS = 10 * MINUTE_MS

function readFrame(data: RawData): z.output<typeof clientFrame> | null {
  try {
    return clientFrame.parse(
      JSON.parse(new TextDecoder().decode(Array.isArray(data) ? Buffer.concat(data) : data)),
    )
  } catch {
    return null
  }
}

/** Tells a socket why its token does not let it stay, and closes it. */
export function turnAway(socket: WebSocket, error: unknown): void {
  const signedOut = error instanceof Refusal && error.status === 401
  if (signedOut) send(socket, { type: 'error', code: error.code, message: error.message })
  socket.close(signedOut ? closeCodes.signedOut : closeCodes.reconnect)
}

/** Speaks the socket's protocol. `admit` checks a token and joins the socket, at first and again later. */
export function converse(socket: WebSocket, admit: (token: string) => Promise<void>): void {
  let token: string | undefined
  let answered = true
  let frames = 0
  const check = (given: string): Promise<void> =>
    admit(given).catch((error: unknown) => turnAway(socket, error))

  const timers = [
    setTimeout(() => token ?? socket.close(closeCodes.badFrame), AUTH_WITHIN_MS),
    setInterval(() => token && void check(token), RECHECK_MS),
    setInterval(() => {
      if (!answered) return socket.terminate()
      answered = false
      frames = 0
      socket.ping()
    }, HEARTBEAT_MS),
  ]
  socket.on('close', () => timers.forEach((timer) => clearTimeout(timer)))
  socket.on('pong', () => (answered = true))

  socket.on('message', (data) => {
    if (++frames > MAX_FRAMES) return socket.terminate()
    const frame = readFrame(data)
    if (frame?.type === 'ping' && token) return send(socket, { type: 'pong' })
    if (frame?.type === 'auth' && !token) {
      token = frame.token
      // A socket that was turned away is closing, and sends nothing more.
      return void check(token).then(() => send(socket, { type: 'ready' }))
    }
    send(socket, { type: 'error', code: 'bad_request', message: sayProblem('frame') })
    if (!token) socket.close(closeCodes.badFrame)
  })
}
