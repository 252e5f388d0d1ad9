import type { z } from 'zod'

export const API_PREFIX = '/api/v1'

/** `public` needs no token, `identity` a valid one, `account` a profile too, and `support` that role. */
type Access = 'public' | 'identity' | 'account' | 'support'

/** One route, declared once for the server's validation, the OpenAPI page and the app's client. */
export type Route = {
  method: 'GET' | 'POST' | 'PATCH' | 'DELETE'
  /** Below the prefix. A record's id is written `:id`. */
  path: `/${string}`
  summary: string
  access: Access
  query?: z.ZodType
  body?: z.ZodType
  /** The body is a multipart form with one field, `file`, of at most this many bytes. */
  upload?: number
  /** The body is handed over unread, with the headers, so that its signature can be checked. */
  raw?: true
  /** Takes an Idempotency-Key header. */
  idempotent?: true
  /** `file` is raw bytes, and `redirect` sends a browser on. Without a reply, the route answers 204. */
  reply?: z.ZodType | 'file' | 'redirect'
}

/** What a client passes to call a route. */
export type RequestOf<R extends Route> = (R['path'] extends `${string}:id${string}`
  ? { id: string }
  : unknown) &
  (R extends { query: z.ZodType } ? { query?: Partial<z.output<R['query']>> } : unknown) &
  (R extends { body: z.ZodType } ? { body: z.input<R['body']> } : unknown) &
  (R extends { upload: number } ? { form: FormData } : unknown) &
  (R extends { idempotent: true } ? { idempotencyKey: string } : unknown)

/** What a client gets back. Times are ISO strings here, and dates on the server. */
export type ReplyOf<R extends Route> = R extends { reply: z.ZodType }
  ? z.input<R['reply']>
  : undefined

type Target = { id?: string; query?: Record<string, string | number | boolean | undefined> }

/** A route's address from the server's root. */
export function pathOf(route: Route, { id = '', query = {} }: Target = {}): string {
  const pairs = Object.entries(query).flatMap(([name, value]) =>
    value === undefined ? [] : [`${name}=${encodeURIComponent(value)}`],
  )
  const path = API_PREFIX + route.path.replace(':id', encodeURIComponent(id))
  return pairs.length > 0 ? `${path}?${pairs.join('&')}` : path
}
