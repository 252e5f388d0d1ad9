import assert from 'node:assert/strict'
import {
  pathOf,
  readRefusal,
  type ReplyOf,
  type RequestOf,
  type Route,
} from '@printmarket/contract'

/** A request of any shape, for tests that send what the contract forbids. */
export type RawRequest = {
  id?: string
  query?: Record<string, string | number | boolean | undefined>
  body?: unknown
  form?: FormData
  idempotencyKey?: string
}

export type Client = {
  origin: string
  token: string | undefined
  send(route: Route, request?: RawRequest): Promise<Response>
  /** Gives the reply, having checked that it is exactly what the contract declares, or throws the refusal. */
  call<R extends Route>(route: R, request?: RequestOf<R>): Promise<ReplyOf<R>>
}

/** The server strips nothing from a reply, so a field that the contract lacks is a leak. */
export function assertAsDeclared(route: Route, reply: unknown): void {
  if (typeof route.reply === 'object')
    assert.deepEqual(reply, JSON.parse(JSON.stringify(route.reply.parse(reply))))
}

/** Calls a running server over HTTP, as the bearer of a token or as nobody. */
export function clientOf(origin: string, token?: string): Client {
  function send(
    route: Route,
    { body, form, idempotencyKey, ...target }: RawRequest = {},
  ): Promise<Response> {
    const headers = new Headers()
    if (token) headers.set('authorization', `Bearer ${token}`)
    if (idempotencyKey) headers.set('idempotency-key', idempotencyKey)
    if (body !== undefined) headers.set('content-type', 'application/json')
    return fetch(origin + pathOf(route, target), {
      method: route.method,
      headers,
      body: form ?? JSON.stringify(body),
    })
  }

  async function call<R extends Route>(route: R, request?: RequestOf<R>): Promise<ReplyOf<R>> {
    const response = await send(route, request as RawRequest)
    const reply: unknown = response.status === 204 ? undefined : await response.json()
    if (!response.ok) throw readRefusal(reply) ?? new Error(`${response.status} is not a refusal`)
    assertAsDeclared(route, reply)
    return reply as ReplyOf<R>
  }

  return { origin, token, send, call }
}
