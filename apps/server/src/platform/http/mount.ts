import {
  API_PREFIX,
  id,
  refusal,
  refusalBody,
  requiredText,
  type Route,
} from '@printmarket/contract'
import { create as contentDisposition } from 'content-disposition'
import type { FastifyInstance, FastifyReply, FastifyRequest, FastifySchema } from 'fastify'
import { z } from 'zod'
import type { Context } from '../../context.ts'
import type { Identify, Identity } from '../caller.ts'
import type { BaseInput, Endpoint, FileReply } from './endpoint.ts'
import { keepBodiesRaw } from './parsing.ts'
import { readUpload } from './upload.ts'

type Request = FastifyRequest<{ Params: { id?: string }; Headers: { 'idempotency-key'?: string } }>

const idempotencyHeader = z.looseObject({ 'idempotency-key': requiredText(200) })

function successOf({ reply }: Route): Record<number, z.ZodType> {
  if (reply === 'file') return { 200: z.file() }
  if (reply === 'redirect') return { 303: z.undefined() }
  return reply ? { 200: reply } : { 204: z.undefined() }
}

function schemaOf(route: Route): FastifySchema {
  return {
    summary: route.summary,
    tags: [route.path.split('/')[1] ?? ''],
    security: route.access === 'public' ? [] : [{ bearer: [] }],
    response: { ...successOf(route), '4xx': refusalBody },
    ...(route.query && { querystring: route.query }),
    ...(route.body && { body: route.body }),
    ...(route.idempotent && { headers: idempotencyHeader }),
    ...(route.upload !== undefined && { consumes: ['multipart/form-data'] }),
  }
}

function sendFile(reply: FastifyReply, route: Route, file: FileReply): FastifyReply {
  if (file.downloadAs) void reply.header('content-disposition', contentDisposition(file.downloadAs))
  // A browser's own cache would outlive sign-out, so it may keep only what is public.
  if (route.access === 'public') void reply.header('cache-control', 'public, max-age=86400')
  return reply.type(file.mediaType).header('content-length', file.bytes).send(file.content)
}

/** Serves endpoints with the checks that their routes declare, so that no handler can forget one. */
export function mount(
  app: FastifyInstance,
  ctx: Context,
  identify: Identify,
  endpoints: Endpoint[],
  publicUrl?: string,
): void {
  app.decorateRequest('identity', null)

  // Runs before the body is read, so a stranger cannot make the server take in an upload.
  async function admit(route: Route, request: Request): Promise<void> {
    if (route.access === 'public') return
    const token = /^Bearer +(\S+)$/i.exec(request.headers.authorization ?? '')?.[1]
    if (!token) throw refusal('signed_out')
    const identity = await identify(ctx, token)
    if (route.access !== 'identity' && !identity.caller) throw refusal('profile_required')
    if (route.access === 'support' && !identity.caller?.roles.includes('support'))
      throw refusal('support_role_required')
    request.setDecorator('identity', identity)
  }

  async function inputOf(route: Route, request: Request): Promise<BaseInput> {
    const { params, query, body, headers } = request
    if (params.id !== undefined && !id.safeParse(params.id).success) throw refusal('not_found')
    const identity = request.getDecorator<Identity | null>('identity')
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
      upload: route.upload && (await readUpload(request, route.upload)),
    }
    const origin = publicUrl ?? `${request.protocol}://${request.host}`
    return { id: params.id ?? '', origin, ...parts }
  }

  function serve(scope: FastifyInstance, target: Endpoint): void {
    const { route } = target
    scope.route({
      method: route.method,
      url: API_PREFIX + route.path,
      schema: schemaOf(route),
      onRequest: async (request: Request, reply) => {
        void reply.header('cache-control', 'no-store')
        await admit(route, request)
      },
      // With no body at all, the refusal still names each missing field.
      preValidation: async (request) => void (request.body ??= route.raw ? Buffer.alloc(0) : {}),
      handler: async (request: Request, reply) => {
        const output = await target.handle(ctx, await inputOf(route, request))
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
