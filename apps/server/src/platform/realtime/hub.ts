import { closeCodes, type LiveEvent, type ServerFrame } from '@printmarket/contract'
import type { WebSocket } from 'ws'
import { type Caller, isAgent } from '../caller.ts'
import type { Audience, LiveNotice } from '../events.ts'

/** A device this far behind is better off reconnecting and reading afresh. */
const MAX_UNSENT_BYTES = 1024 * 1024

export function send(socket: WebSocket, frame: ServerFrame | string): void {
  if (socket.bufferedAmount > MAX_UNSENT_BYTES) socket.terminate()
  else socket.send(typeof frame === 'string' ? frame : JSON.stringify(frame))
}

/** The names that reach a person: see `Audience`. */
export function namesOf(caller: Caller): Audience {
  return [
    caller.id,
    ...(caller.shopId ? [`shop:${caller.shopId}`] : []),
    ...(isAgent(caller) ? ['support'] : []),
  ]
}

/** This process's signed-in sockets, by each name that reaches them. */
export type Hub = {
  join(socket: WebSocket, names: Audience): void
  leave(socket: WebSocket): void
  socketsOf(audience: Audience): Set<WebSocket>
  deliver(audience: Pick<LiveNotice, 'to' | 'except'>, event: LiveEvent): void
  closeAll(): void
}

export function createHub(): Hub {
  const byName = new Map<string, Set<WebSocket>>()
  const joined = new Map<WebSocket, Audience>()
  const hub: Hub = {
    join(socket, names) {
      hub.leave(socket)
      joined.set(socket, names)
      for (const name of names) byName.set(name, (byName.get(name) ?? new Set()).add(socket))
    },
    leave(socket) {
      for (const name of joined.get(socket) ?? []) {
        byName.get(name)?.delete(socket)
        if (byName.get(name)?.size === 0) byName.delete(name)
      }
      joined.delete(socket)
    },
    socketsOf: (audience) => new Set(audience.flatMap((name) => [...(byName.get(name) ?? [])])),
    deliver({ to, except = [] }, event) {
      const frame = JSON.stringify(event)
      for (const socket of hub.socketsOf(to).difference(hub.socketsOf(except))) send(socket, frame)
    },
    closeAll() {
      for (const socket of joined.keys()) socket.close(closeCodes.reconnect)
    },
  }
  return hub
}
