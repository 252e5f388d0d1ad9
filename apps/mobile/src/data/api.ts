import {
  i18n,
  isRefusal,
  pathOf,
  readRefusal,
  refusal,
  type ReplyOf,
  type RequestOf,
  type Route,
} from '@printmarket/contract'
import { sendForm } from '@/platform/send-form'
import { serverAddress } from '@/platform/server-address'
import { checkConnection } from './connection'
import { currentSession, forgetSession } from './session'

const TIMEOUT_MS = 10_000
/** 20 MB over a slow mobile connection. */
const UPLOAD_TIMEOUT_MS = 10 * 60_000

/** No answer came, so whether the request took effect is unknown. */
export class NetworkError extends Error {}

type Target = NonNullable<Parameters<typeof pathOf>[1]>
type Parts = Target & { body?: unknown; form?: FormData; idempotencyKey?: string }
type Options = { token?: string; onProgress?: (fraction: number) => void }

/** Where a route is and what lets us in, for images and downloads that fetch by themselves. */
export function locate(
  route: Route,
  target?: Target,
  token = currentSession()?.token,
): { url: string; headers: Record<string, string> } {
  const needsToken = token && route.access !== 'public'
  return {
    url: serverAddress + pathOf(route, target),
    headers: needsToken ? { authorization: `Bearer ${token}` } : {},
  }
}

async function exchange(
  route: Route,
  { body, form, idempotencyKey, ...target }: Parts,
  { token, onProgress }: Options,
): Promise<{ ok: boolean; reply: unknown }> {
  const { url, headers } = locate(route, target, token)
  headers['accept-language'] = i18n.language
  if (idempotencyKey) headers['idempotency-key'] = idempotencyKey
  if (body !== undefined) headers['content-type'] = 'application/json'
  const abort = new AbortController()
  const { signal } = abort
  const timer = setTimeout(() => abort.abort(), form ? UPLOAD_TIMEOUT_MS : TIMEOUT_MS)
  try {
    const response = await (form
      ? sendForm({ url, headers, form, signal, onProgress })
      : fetch(url, { method: route.method, headers, body: JSON.stringify(body), signal }))
    return { ok: response.ok, reply: response.status === 204 ? undefined : await response.json() }
  } catch (cause) {
    checkConnection()
    throw new NetworkError(i18n.t(signal.aborted ? 'ui.timedOut' : 'ui.unreachable'), { cause })
  } finally {
    clearTimeout(timer)
  }
}

/** Calls a route. It throws a `Refusal` or a `NetworkError`, and the message of either is fit to show. */
export async function api<R extends Route>(
  route: R,
  request?: RequestOf<R>,
  options: Options = {},
): Promise<ReplyOf<R>> {
  const { token = currentSession()?.token } = options
  const { ok, reply } = await exchange(route, (request ?? {}) as Parts, { ...options, token })
  if (ok) return reply as ReplyOf<R>
  const refused = readRefusal(reply) ?? refusal('try_again')
  // A late answer to somebody who has since left must not sign out whoever came next.
  if (isRefusal(refused, 'signed_out') && token === currentSession()?.token) await forgetSession()
  throw refused
}

/** A form with one file, refused here if the route would refuse it for its size. */
export function formWith(
  route: Route & { upload: number },
  file: { blob: Blob; name: string },
): FormData {
  if (file.blob.size > route.upload)
    throw refusal('file_too_large', { limitMb: route.upload / 1024 / 1024 })
  const form = new FormData()
  form.append('file', file.blob, file.name)
  return form
}
