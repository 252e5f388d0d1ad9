import { once } from 'node:events'
import { afterEach, expect, onTestFinished, test, vi } from 'vitest'
import { WebSocket, WebSocketServer } from 'ws'
import { converse } from './connection.ts'
import { send } from './hub.ts'

afterEach(() => vi.useRealTimers())

async function pair(options = {}) {
  const server = new WebSocketServer({ host: '127.0.0.1', port: 0 })
  await once(server, 'listening')
  const client = new WebSocket(`ws://127.0.0.1:${server.address().port}`, options)
  const [[socket]] = await Promise.all([once(server, 'connection'), once(client, 'open')])
  onTestFinished(() => {
    client.terminate()
    server.close()
  })
  return { client, socket }
}

test('a socket that never signs in is closed', async () => {
  const { client, socket } = await pair()
  vi.useFakeTimers()
  converse(socket, async () => {})
  vi.advanceTimersByTime(10_000)
  expect((await once(client, 'close'))[0]).toBe(4400)
})

test.each([
  [true, WebSocket.OPEN],
  [false, WebSocket.CLOSING],
])('a socket that answers pings: %s, is left in state %i', async (autoPong, state) => {
  const { client, socket } = await pair({ autoPong })
  vi.useFakeTimers()
  converse(socket, async () => {})
  client.send('{"type":"auth","token":"any"}')
  await once(client, 'message')
  vi.advanceTimersByTime(30_000)
  await (autoPong ? once(socket, 'pong') : once(client, 'ping'))
  vi.advanceTimersByTime(30_000)
  expect(socket.readyState).toBe(state)
})

test('a socket that stops reading is dropped before its backlog grows large', async () => {
  const { client, socket } = await pair()
  client.pause()
  for (let frame = 0; frame < 500 && socket.readyState === WebSocket.OPEN; frame++)
    send(socket, 'x'.repeat(100_000))
  expect(socket.readyState).not.toBe(WebSocket.OPEN)
})
