import type { IncomingHttpHeaders } from 'node:http'
import type { Readable } from 'node:stream'
import type { Route } from '@printmarket/contract'
import type { z } from 'zod'
import type { Context } from '../../context.ts'
import type { Caller, Identity } from '../caller.ts'
import type { Attempt } from '../idempotency.ts'

export type Upload = { name: string; bytes: Buffer }

type RawRequest = { body: Buffer; headers: IncomingHttpHeaders }

export type FileReply = {
  mediaType: string
  /** Left out for content that is made as it is sent. */
  bytes?: number
  content: Readable | Uint8Array
  /** Given, the file is saved under this name instead of shown. */
  downloadAs?: string
}

/** `origin` is where people reach this server, such as `https://print.example`. */
export type BaseInput = { id: string; origin: string }

/** A request after its checks, with just the parts that its route declares. */
export type Input<R extends Route> = BaseInput &
  (R['access'] extends 'account' | 'support' ? { caller: Caller } : unknown) &
  (R['access'] extends 'public' ? unknown : { identity: Identity }) &
  (R extends { query: z.ZodType } ? { query: z.output<R['query']> } : unknown) &
  (R extends { body: z.ZodType } ? { body: z.output<R['body']> } : unknown) &
  (R extends { upload: number } ? { upload: Upload } : unknown) &
  (R extends { raw: true } ? { raw: RawRequest } : unknown) &
  (R extends { idempotent: true } ? { attempt: Attempt } : unknown)

export type Output<R extends Route> = R extends { reply: z.ZodType }
  ? z.output<R['reply']>
  : R extends { reply: 'file' }
    ? FileReply
    : R extends { reply: 'redirect' }
      ? string
      : void

export type Endpoint = {
  route: Route
  handle(ctx: Context, input: BaseInput): unknown
}

/** Joins a declared route to the function that answers it. */
export function endpoint<R extends Route>(
  route: R,
  handle: (ctx: Context, input: Input<R>) => Output<R> | Promise<Output<R>>,
): Endpoint {
  return { route, handle }
}
