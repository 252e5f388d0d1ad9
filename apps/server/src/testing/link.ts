import { once } from 'node:events'
import { type AddressInfo, connect, createServer, type Socket } from 'node:net'

/** `down` cuts every connection, as a stopped service does. `silent` keeps them, and passes nothing on. */
type State = 'up' | 'down' | 'silent'

export type Link = Disposable & {
  /** The address that it was given, but by way of this link. */
  url: string
  set(state: State): void
}

/** A way to a service on loopback that a test can break and mend. */
export async function startLink(serviceUrl: string): Promise<Link> {
  const url = new URL(serviceUrl)
  const service = { host: url.hostname, port: Number(url.port) }
  const sockets = new Set<Socket>()
  let state: State = 'up'

  function track(socket: Socket): Socket {
    sockets.add(socket)
    return socket.on('error', () => {}).on('close', () => sockets.delete(socket))
  }

  const server = createServer({ noDelay: true }, (near) => {
    track(near)
    if (state === 'down') near.destroy()
    if (state !== 'up') return
    const far = track(connect({ ...service, noDelay: true }))
    near.on('close', () => far.destroy()).pipe(far)
    far.on('close', () => near.end()).pipe(near)
  })
  await once(server.listen(0, '127.0.0.1'), 'listening')
  url.port = String((server.address() as AddressInfo).port)

  function set(next: State): void {
    state = next
    // A connection that fell silent stays so, as after a failover.
    if (state === 'silent') for (const socket of sockets) socket.unpipe().resume()
    if (state === 'down') for (const socket of sockets) socket.destroy()
  }
  return {
    url: url.href,
    set,
    [Symbol.dispose]() {
      set('down')
      server.close()
    },
  }
}
