import websocket from '@fastify/websocket'
import { closeCodes, type Message, REALTIME_PATH, refusal } from '@printmarket/contract'
import type { FastifyInstance } from 'fastify'
import type { WebSocket } from 'ws'
import type { Context } from '../../context.ts'
import type { Identity } from '../caller.ts'
import type { Notice } from '../events.ts'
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

  async function handle(notice: Notice): Promise<void> {
    if (notice.kind === 'recheck') {
      for (const socket of hub.socketsOf([notice.tokenHash ?? notice.userId ?? ''])) {
        await admit(socket, tokens.get(socket) ?? '').catch((error: unknown) =>
          turnAway(socket, error),
        )
      }
    } else if (notice.kind === 'live' && hub.socketsOf(notice.to).size > 0) {
      const { event } = notice
      if (event.type !== 'message') return hub.deliver(notice, event)
      const message = await loadMessage(ctx, event.id)
      hub.deliver(notice, { type: 'message', ...message, at: message.at.toISOString() })
    }
  }

  // One at a time, so that sockets hear things in the order that they were committed.
  let queue = Promise.resolve()
  ctx.events.on('notice', (notice) => {
    queue = queue.then(() => handle(notice)).catch(() => hub.closeAll())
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
