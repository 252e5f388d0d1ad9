import { API_PREFIX, id, refusal, type Route } from '@printmarket/contract'
import { create as contentDisposition } from 'content-disposition'
import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify'
import type { Context } from '../../context.ts'
import type { Identify } from '../caller.ts'
import { withinUploadQuota } from '../upload-quota.ts'
import type { Capacity } from './capacity.ts'
import type { BaseInput, Endpoint, FileReply, Upload } from './endpoint.ts'
import { keepBodiesRaw } from './parsing.ts'
import type { CountRequest } from './rate-limit.ts'
import { schemaOf } from './schema.ts'
import { readUpload } from './upload.ts'

type Request = FastifyRequest<{ Params: { id?: string }; Headers: { 'idempotency-key'?: string } }>

/** What stands between the network and a use case, for requests and sockets alike. */
export type Gate = { identify: Identify; countRequest: CountRequest; capacity: Capacity }

/** A body of this size takes no more memory than its connection does. */
const SMALL_BODY_BYTES = 64 * 1024

function sendFile(reply: FastifyReply, route: Route, file: FileReply): FastifyReply {
  if (file.downloadAs) void reply.header('content-disposition', contentDisposition(file.downloadAs))
  // A browser's own cache would outlive sign-out, so it may keep only what is public.
  if (route.access === 'public') void reply.header('cache-control', 'public, max-age=86400')
  if (file.bytes !== undefined) void reply.header('content-length', file.bytes)
  return reply.type(file.mediaType).send(file.content)
}

function makeRoomForBody(
  capacity: Capacity,
  route: Route,
  request: Request,
  reply: FastifyReply,
): void {
  const { headers, identity } = request
  const declared = headers['transfer-encoding'] ? Infinity : Number(headers['content-length'] ?? 0)
  if (declared <= SMALL_BODY_BYTES || reply.raw.closed) return
  const bytes = Math.min(declared, route.upload ?? request.routeOptions.bodyLimit)
  reply.raw.once('close', capacity.reserve(identity?.googleSub ?? 'strangers', bytes))
}

/** Serves endpoints with the checks that their routes declare, so that no handler can forget one. */
export function mount(
  app: FastifyInstance,
  ctx: Context,
  { identify, countRequest, capacity }: Gate,
  endpoints: Endpoint[],
  publicUrl?: string,
): void {
  async function signIn(request: Request): Promise<void> {
    const token = /^Bearer +(\S+)$/i.exec(request.headers.authorization ?? '')?.[1]
    if (!token) throw refusal('signed_out')
    request.identity = await capacity.work(() => identify(ctx, token))
  }

  // Runs before the body is read, so a stranger cannot make the server take in an upload.
  async function admit(route: Route, request: Request, reply: FastifyReply): Promise<void> {
    // A gateway calls from a few addresses, and disables a webhook that keeps refusing.
    if (route.raw && route.access === 'public') return
    try {
      if (route.access !== 'public') await signIn(request)
    } finally {
      await countRequest(request, reply)
    }
    if (route.access === 'public' || route.access === 'identity') return
    const caller = request.identity?.caller
    if (!caller) throw refusal('profile_required')
    if (route.access === 'support' && !caller.roles.includes('support'))
      throw refusal('support_role_required')
  }

  async function inputOf(route: Route, request: Request): Promise<BaseInput & { upload?: Upload }> {
    const { params, query, body, headers, identity } = request
    if (params.id !== undefined && !id.safeParse(params.id).success) throw refusal('not_found')
    const caller = identity?.caller
    const attempt = route.idempotent && {
      userId: caller?.id,
      route: route.path,
      key: headers['idempotency-key'],
      body: [params.id, body],
    }
    const parts = {
      identity,
      caller,
      query,
      body,
      attempt,
      raw: route.raw && { body, headers },
      upload: route.upload ? await readUpload(request, route.upload) : undefined,
    }
    const origin = publicUrl ?? `${request.protocol}://${request.host}`
    return { id: params.id ?? '', origin, ...parts }
  }

  async function answer(target: Endpoint, request: Request): Promise<unknown> {
    const input = await inputOf(target.route, request)
    const handle = (): Promise<unknown> => capacity.work(() => target.handle(ctx, input))
    const userId = request.identity?.caller?.id
    if (!input.upload || !userId) return handle()
    return withinUploadQuota(ctx, { userId, bytes: input.upload.bytes.length }, handle)
  }

  function serve(scope: FastifyInstance, target: Endpoint): void {
    const { route } = target
    scope.route({
      method: route.method,
      url: API_PREFIX + route.path,
      schema: schemaOf(route),
      onRequest: async (request: Request, reply) => {
        void reply.header('cache-control', 'no-store')
        await admit(route, request, reply)
        makeRoomForBody(capacity, route, request, reply)
      },
      // With no body at all, the refusal still names each missing field.
      preValidation: async (request) => void (request.body ??= route.raw ? Buffer.alloc(0) : {}),
      handler: async (request: Request, reply) => {
        const output = await answer(target, request)
        if (route.reply === 'file') return sendFile(reply, route, output as FileReply)
        if (route.reply === 'redirect') return reply.redirect(output as string, 303)
        return reply.code(route.reply ? 200 : 204).send(output)
      },
    })
  }

  for (const target of endpoints) if (!target.route.raw) serve(app, target)
  void app.register(async (scope) => {
    keepBodiesRaw(scope)
    for (const target of endpoints) if (target.route.raw) serve(scope, target)
  })
}
