import { PUSH_CHANNEL, type PushTarget } from '@printmarket/contract'
import { z } from 'zod'

const TIMEOUT_MS = 10_000

export type PushContent = { title: string; body: string; data: PushTarget }

const verdict = z.object({
  status: z.enum(['ok', 'error']),
  id: z.string().optional(),
  details: z.object({ error: z.string().optional() }).optional(),
})
/** A ticket, which says whether Expo took a push, or a receipt, whether Apple or Google did. */
export type Verdict = z.infer<typeof verdict>

/** Both reject if the request as a whole failed, and may then be tried again. */
export type PushService = {
  /** Up to 100 pushes. Gives their tickets in the same order. */
  send(pushes: (PushContent & { to: string })[]): Promise<Verdict[]>
  /** Up to 1,000 ticket ids. Receipts that are not ready are left out. */
  receipts(ids: string[]): Promise<Record<string, Verdict>>
}

export function expoPush({ url, accessToken }: { url: string; accessToken?: string }): PushService {
  async function post<Data>(path: string, body: unknown, data: z.ZodType<Data>): Promise<Data> {
    const response = await fetch(`${url}/--/api/v2/push/${path}`, {
      method: 'POST',
      headers: {
        'content-type': 'application/json',
        ...(accessToken && { authorization: `Bearer ${accessToken}` }),
      },
      body: JSON.stringify(body),
      signal: AbortSignal.timeout(TIMEOUT_MS),
    })
    if (!response.ok) throw new Error(`Expo's push service answered ${response.status}`)
    return z.object({ data }).parse(await response.json()).data
  }

  return {
    async send(pushes) {
      const messages = pushes.map((push) => ({
        ...push,
        sound: 'default',
        priority: 'high',
        channelId: PUSH_CHANNEL,
      }))
      // The ticket of a lone message can come bare.
      return [await post('send', messages, z.union([z.array(verdict), verdict]))].flat()
    },
    receipts: (ids) => post('getReceipts', { ids }, z.record(z.string(), verdict)),
  }
}
