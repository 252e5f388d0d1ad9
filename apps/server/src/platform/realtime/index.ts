import websocket from '@fastify/websocket'
import {
  closeCodes,
  type LiveEvent,
  type Message,
  REALTIME_PATH,
  refusal,
} from '@printmarket/contract'
import type { FastifyInstance } from 'fastify'
import type { WebSocket } from 'ws'
import type { Context } from '../../context.ts'
import type { Identity } from '../caller.ts'
import type { LiveNotice } from '../events.ts'
import type { Gate } from '../http/mount.ts'
import { converse, turnAway } from './connection.ts'
import { createHub, namesOf } from './hub.ts'

const MAX_FRAME_BYTES = 8192
/** How long a stopping server waits for a device to return its goodbye. */
const GOODBYE_MS = 2000

type LoadMessage = (ctx: Context, id: string) => Promise<Omit<Message, 'at'> & { at: Date }>

/** One socket for each device, which hears whatever concerns its account. */
export async function serveRealtime(
  app: FastifyInstance,
  ctx: Context,
  { identify, countRequest, capacity }: Gate,
  loadMessage: LoadMessage,
): Promise<void> {
  const hub = createHub()
  const tokens = new WeakMap<WebSocket, string>()

  async function admit(socket: WebSocket, token: string): Promise<Identity> {
    const identity = await capacity.work(() => identify(ctx, token))
    const { caller, tokenHash } = identity
    if (!caller) throw refusal('profile_required')
    if (!ctx.events.listening) throw refusal('try_again')
    if (socket.readyState !== socket.OPEN) return identity
    const isNew = !tokens.has(socket)
    tokens.set(socket, token)
    hub.join(socket, [...namesOf(caller), ...(tokenHash ? [tokenHash] : [])])
    // A revocation between the check and the joining would have found no socket to close.
    return isNew ? admit(socket, token) : identity
  }

  async function recheck(name: string): Promise<void> {
    for (const socket of hub.socketsOf([name]))
      await admit(socket, tokens.get(socket) ?? '').catch((error: unknown) =>
        turnAway(socket, error),
      )
  }

  async function contentOf({ event }: LiveNotice): Promise<LiveEvent> {
    if (event.type !== 'message') return event
    const message = await loadMessage(ctx, event.id)
    return { type: 'message', ...message, at: message.at.toISOString() }
  }

  let queue: Promise<unknown> = Promise.resolve()
  /** What notices need is read side by side. They take effect one at a time, in the order of their commits. */
  function inTurn<Needs>(reading: Needs | Promise<Needs>, act: (needs: Needs) => unknown): void {
    queue = Promise.all([reading, queue])
      .then(([needs]) => act(needs))
      .catch(() => hub.closeAll())
  }

  ctx.events.on('notice', (notice) => {
    if (notice.kind === 'recheck') inTurn(notice.tokenHash ?? notice.userId ?? '', recheck)
    if (notice.kind !== 'live') return
    // A recheck ahead in the queue may yet add a socket to the audience.
    const content = hub.socketsOf(notice.to).size > 0 ? contentOf(notice) : undefined
    inTurn(content, async (event) => {
      if (hub.socketsOf(notice.to).size > 0) hub.deliver(notice, event ?? (await contentOf(notice)))
    })
  })
  // Closing is how a client learns that it may have missed something.
  ctx.events.on('lost', () => hub.closeAll())

  await app.register(websocket, {
    options: { maxPayload: MAX_FRAME_BYTES },
    // A broken frame or a cut connection is the device's affair, and is not logged.
    errorHandler: (_error, socket) => socket.terminate(),
    preClose() {
      for (const socket of app.websocketServer.clients) {
        socket.close(closeCodes.reconnect)
        setTimeout(() => socket.terminate(), GOODBYE_MS).unref()
      }
      app.websocketServer.close()
    },
  })
  app.get(REALTIME_PATH, { websocket: true, onRequest: countRequest }, (socket, request) => {
    socket.on('close', () => hub.leave(socket))
    converse(socket, async (token) => {
      request.identity = await admit(socket, token)
      await countRequest(request)
    })
  })
}
