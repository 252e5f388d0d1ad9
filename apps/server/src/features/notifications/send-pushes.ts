import { setTimeout as sleep } from 'node:timers/promises'
import { sql } from 'kysely'
import type { Verdict } from '../../adapters/expo-push.ts'
import type { Context } from '../../context.ts'
import type { Row } from '../../platform/database/index.ts'
import { forEachDue } from '../../platform/sweep.ts'
import { later, MINUTE_MS } from '../../platform/time.ts'

const PER_REQUEST = 100
/** A full request every 200 ms stays under Expo's 600 pushes a second. */
const PAUSE_MS = 200
const MOST_ATTEMPTS = 8
const RECEIPT_READY_MS = 15 * MINUTE_MS

type Push = Row<'pushes'>

/** Takes due pushes by putting them off, for twice as long each time. If all goes well, that never comes. */
function claim(ctx: Context, stage: 'content' | 'ticketId'): Promise<Push[]> {
  const due = ctx.db
    .selectFrom('pushes')
    .select('id')
    .where('dueAt', '<=', ctx.now())
    .where(stage, 'is not', null)
    .orderBy('id')
    .limit(PER_REQUEST)
    .forUpdate()
    .skipLocked()
  const dueAt = sql<Date>`${ctx.now()}::timestamptz + interval '30 seconds' * 2 ^ attempts`
  return ctx.db
    .updateTable('pushes')
    .set({ attempts: sql`attempts + 1`, dueAt })
    .where('id', '=', sql<number>`any(array${due})`)
    .returningAll()
    .execute()
}

async function settle(ctx: Context, push: Push, verdict: Verdict | undefined): Promise<void> {
  const error = verdict?.details?.error
  if (error === 'DeviceNotRegistered') {
    await ctx.db.deleteFrom('pushTokens').where('token', '=', push.token).execute()
  } else if (push.content && verdict?.status === 'ok' && verdict.id) {
    const taken = {
      content: null,
      ticketId: verdict.id,
      attempts: 0,
      dueAt: later(ctx.now(), RECEIPT_READY_MS),
    }
    await ctx.db.updateTable('pushes').set(taken).where('id', '=', push.id).execute()
  } else if (verdict && !(push.content && error === 'MessageRateExceeded')) {
    await ctx.db.deleteFrom('pushes').where('id', '=', push.id).execute()
    if (verdict.status === 'error') throw new Error(`Expo could not deliver a push: ${error}`)
  }
}

async function drain(
  ctx: Context,
  stage: 'content' | 'ticketId',
  ask: (pushes: Push[]) => Promise<(Verdict | undefined)[]>,
): Promise<void> {
  for (;;) {
    const pushes = (await claim(ctx, stage)).sort((a, b) => a.id - b.id)
    if (pushes.length === 0) return
    const verdicts = await ask(pushes)
    await forEachDue([...pushes.entries()], ([at, push]) => settle(ctx, push, verdicts[at]))
    if (pushes.length === PER_REQUEST) await sleep(PAUSE_MS)
  }
}

/** Sends what is queued, and then reads the receipts that are due, to learn of devices that have gone. */
export async function sendPushes(ctx: Context): Promise<void> {
  await ctx.db
    .deleteFrom('pushes')
    .where('attempts', '>=', MOST_ATTEMPTS)
    .where('dueAt', '<=', ctx.now())
    .execute()
  await drain(ctx, 'content', (pushes) =>
    ctx.push.send(
      pushes.flatMap(({ token, content }) => (content ? { to: token, ...content } : [])),
    ),
  )
  await drain(ctx, 'ticketId', async (pushes) => {
    const ids = pushes.map((push) => push.ticketId ?? '')
    const receipts = await ctx.push.receipts(ids)
    return ids.map((id) => receipts[id])
  })
}
