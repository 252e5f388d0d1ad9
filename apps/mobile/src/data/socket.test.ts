import { afterEach, beforeEach, expect, jest, test } from '@jest/globals'
import { closeCodes } from '@printmarket/contract'
import { openSocket } from './socket'

/** A line whose far end is the test, which a real server cannot be made to kill in silence. */
class Line {
  sent: unknown[] = []
  closed = false
  onopen = () => {}
  onmessage: (event: { data: string }) => void = () => {}
  onclose: (event: { code: number }) => void = () => {}
  constructor() {
    lines.push(this)
  }
  send(frame: string) {
    this.sent.push(JSON.parse(frame))
  }
  close() {
    this.closed = true
  }
  say(type: string) {
    this.onmessage({ data: JSON.stringify({ type }) })
  }
}

const lines: Line[] = []
const handlers = {
  onReady: jest.fn(),
  onEvent: jest.fn(),
  onDown: jest.fn(),
  onSignedOut: jest.fn(),
}
const { WebSocket } = globalThis

function latest() {
  const line = lines.at(-1)
  if (!line) throw new Error('No line was opened')
  return line
}

function admit() {
  latest().onopen()
  latest().say('ready')
  return latest()
}

beforeEach(() => {
  jest.useFakeTimers()
  jest.clearAllMocks()
  lines.length = 0
  Object.assign(globalThis, { WebSocket: Line })
})

afterEach(() => {
  jest.useRealTimers()
  Object.assign(globalThis, { WebSocket })
})

test('a quiet line is pinged, kept while it answers, and replaced once it does not', () => {
  openSocket('secret', handlers)
  const first = admit()
  jest.advanceTimersByTime(25_000)
  expect(first.sent).toEqual([{ type: 'auth', token: 'secret' }, { type: 'ping' }])
  first.say('pong')
  jest.advanceTimersByTime(25_000)
  expect(handlers.onDown).not.toHaveBeenCalled()

  jest.advanceTimersByTime(8500)
  expect(first.closed).toBe(true)
  expect(admit()).not.toBe(first)
  expect(handlers.onReady).toHaveBeenCalledTimes(2)
  first.say('wallet')
  expect(handlers.onEvent).not.toHaveBeenCalled()
})

test('attempts grow further apart, up to 15 s, and one is made at once when the network returns', () => {
  const socket = openSocket('secret', handlers)
  for (const longestMs of [500, 1000, 2000, 4000, 8000, 15_000, 15_000]) {
    const failedAt = Date.now()
    latest().onclose({ code: 1006 })
    jest.advanceTimersToNextTimer()
    expect(Date.now() - failedAt).toBeGreaterThanOrEqual(longestMs / 2)
    expect(Date.now() - failedAt).toBeLessThanOrEqual(longestMs)
  }
  latest().onclose({ code: 1006 })
  socket.check()
  expect(lines).toHaveLength(9)
})

test('a revoked token signs the device out, and is not tried again', () => {
  openSocket('secret', handlers)
  admit().onclose({ code: closeCodes.signedOut })
  jest.advanceTimersByTime(60_000)
  expect(handlers.onSignedOut).toHaveBeenCalledTimes(1)
  expect(lines).toHaveLength(1)
})
