import { once } from 'node:events'
import { Agent, createServer, type IncomingMessage, request, type ServerResponse } from 'node:http'
import type { AddressInfo } from 'node:net'
import type { Duplex } from 'node:stream'
import type { Random } from '../bench/random.ts'
import type { Tally } from './tally.ts'

/** The share of writes whose reply is lost, and again of those that are cut off while the server works. */
const LOSS = 0.06
const SOCKET_LIFE_MS = 4000

export type Network = Disposable & {
  /** Stays the same while servers come and go. */
  origin: string
  /** Empty while there is no server. */
  target: string
  lossy: boolean
}

/** A reverse proxy on loopback that loses replies and cuts connections. */
export async function startNetwork(random: Random, tally: Tally): Promise<Network> {
  const agent = new Agent({ keepAlive: true })
  const sockets = new Set<Duplex>()
  const onward = ({ url, method, headers }: IncomingMessage): ReturnType<typeof request> =>
    request(network.target + url, {
      method,
      agent,
      headers: { ...headers, 'x-forwarded-proto': 'https' },
    })

  function relay(near: IncomingMessage, reply: ServerResponse): void {
    if (!network.target) return void reply.destroy()
    const fate = network.lossy && near.method !== 'GET' ? random.fraction() : 1
    const far = near.pipe(onward(near)).on('error', () => reply.destroy())
    // The retry then races the first attempt.
    if (fate < LOSS)
      setTimeout(() => {
        if (reply.headersSent || reply.destroyed) return
        tally.add('requests cut off')
        far.destroy()
      }, random.below(15))
    far.on('response', (answer) => {
      answer.on('error', () => reply.destroy())
      if (answer.statusCode === 503) tally.add('refusals with 503')
      if (fate < LOSS || fate >= 2 * LOSS)
        return void answer.pipe(reply.writeHead(answer.statusCode ?? 502, answer.headers))
      tally.add('replies dropped')
      answer.resume()
      reply.destroy()
    })
  }

  function relaySocket(asked: IncomingMessage, near: Duplex): void {
    if (!network.target) return void near.destroy()
    sockets.add(near)
    const cut = (): void => void near.destroy()
    near.on('error', cut).on('close', () => sockets.delete(near))
    onward(asked)
      .on('error', cut)
      .on('response', cut)
      .on('upgrade', ({ headers }, far) => {
        const lines = Object.entries(headers).map(([name, value]) => `${name}: ${String(value)}`)
        near.write(['HTTP/1.1 101 Switching Protocols', ...lines, '', ''].join('\r\n'))
        near.on('close', () => far.destroy()).pipe(far)
        far.on('error', cut).on('close', cut).pipe(near)
        setTimeout(() => {
          if (!network.lossy || near.destroyed) return
          tally.add('sockets cut')
          cut()
        }, random.below(SOCKET_LIFE_MS)).unref()
      })
      .end()
  }

  const server = createServer(relay).on('upgrade', relaySocket)
  await once(server.listen(0, '127.0.0.1'), 'listening')
  const origin = `http://127.0.0.1:${(server.address() as AddressInfo).port}`
  const network: Network = {
    origin,
    target: '',
    lossy: false,
    [Symbol.dispose]() {
      server.close().closeAllConnections()
      for (const socket of sockets) socket.destroy()
      agent.destroy()
    },
  }
  return network
}
