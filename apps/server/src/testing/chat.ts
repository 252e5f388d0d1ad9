import { randomUUID } from 'node:crypto'
import { type Message, REALTIME_PATH, routes, type ServerFrame } from '@printmarket/contract'
import type { Client } from './client.ts'

export function tell(
  sender: Client,
  { id }: { id: string },
  text: string,
  clientId: string = randomUUID(),
): Promise<Message> {
  return sender.call(routes.sendMessage, { id, body: { clientId, text } })
}

export type Listener = Disposable & {
  socket: WebSocket
  /** Everything that the server has sent, after its answer to the first frame. */
  heard: ServerFrame[]
  answer: ServerFrame | undefined
  /** Gives the close code. */
  closed: Promise<number>
}

/** Opens a socket and sends its first frame, which is normally the client's token. */
export async function connect(
  { origin, token }: Client,
  firstFrame: string = JSON.stringify({ type: 'auth', token }),
): Promise<Listener> {
  const socket = new WebSocket(origin.replace('http', 'ws') + REALTIME_PATH)
  const heard: ServerFrame[] = []
  socket.addEventListener('open', () => socket.send(firstFrame))
  socket.addEventListener('message', ({ data }) => heard.push(JSON.parse(data)))
  const closed = new Promise<number>((resolve) =>
    socket.addEventListener('close', ({ code }) => resolve(code)),
  )
  await Promise.race([
    closed,
    new Promise((resolve) => socket.addEventListener('message', resolve)),
  ])
  return { socket, heard, answer: heard.shift(), closed, [Symbol.dispose]: () => socket.close() }
}
