import { languages, type Phrase } from '@printmarket/contract'
import { sql } from 'kysely'
import type { PushContent } from '../../adapters/expo-push.ts'
import type { Context } from '../../context.ts'
import { json, type Trx } from '../../platform/database/index.ts'
import { publish } from '../../platform/events.ts'
import { inLanguage } from '../../platform/language.ts'

export const SEND_PUSHES = 'send-pushes'

type News = { title: string | Phrase; body: string | Phrase; data: PushContent['data'] }

/** Queues a push to each of a person's devices, or of a shop's owner's, in its own language and the caller's transaction. */
export async function notify(
  ctx: Pick<Context, 'now'>,
  trx: Trx,
  to: { userId: string } | { shopId: string },
  { title, body, data }: News,
): Promise<void> {
  const byLanguage = Object.fromEntries(
    languages.map((language) => [
      language,
      { title: inLanguage(language, title), body: inLanguage(language, body), data },
    ]),
  )
  const content = sql<PushContent>`${json(byLanguage)}::jsonb -> language`
  const userId =
    'userId' in to
      ? to.userId
      : trx.selectFrom('shops').select('userId').where('id', '=', to.shopId)
  const devices = trx
    .selectFrom('pushTokens')
    .select(['token', content.as('content'), sql.val(ctx.now()).as('dueAt')])
    .where('userId', '=', userId)
    .forKeyShare()
  const queued = await trx
    .insertInto('pushes')
    .columns(['token', 'content', 'dueAt'])
    .expression(devices)
    .returning('id')
    .execute()
  if (queued.length > 0) await publish(trx, { kind: 'wake', job: SEND_PUSHES })
}
