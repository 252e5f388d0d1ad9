import type { Context } from '../../context.ts'
import type { Caller } from '../../platform/caller.ts'
import type { FileReply } from '../../platform/http/endpoint.ts'
import { holdings } from './holdings.ts'

export async function exportData(ctx: Context, caller: Caller): Promise<FileReply> {
  const data: Record<string, unknown> = { exportedAt: ctx.now(), amountsAreIn: 'paise' }
  for (const holding of holdings) Object.assign(data, await holding.export(ctx.db, caller))
  const content = Buffer.from(JSON.stringify(data, null, 2))
  return {
    mediaType: 'application/json',
    bytes: content.length,
    content,
    downloadAs: 'my-data.json',
  }
}
