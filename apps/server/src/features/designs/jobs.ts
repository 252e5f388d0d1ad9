import { Refusal, refusal, type routes } from '@printmarket/contract'
import { creditCosts } from '@printmarket/domain'
import { sql } from 'kysely'
import { type Commission, GENERATION_TIMEOUT_MS } from '../../adapters/image-generator.ts'
import type { Context } from '../../context.ts'
import type { Caller } from '../../platform/caller.ts'
import { inTransaction, json, type Row, type Trx } from '../../platform/database/index.ts'
import type { Output } from '../../platform/http/endpoint.ts'
import { type Attempt, once } from '../../platform/idempotency.ts'
import { newId } from '../../platform/ids.ts'
import { forEachDue } from '../../platform/sweep.ts'
import { later } from '../../platform/time.ts'
import { notFound } from '../../platform/validation.ts'
import type { Concept } from '../../platform/workers/design-tasks.ts'
import { lockAccount } from '../accounts/index.ts'
import { commissionOf, findArtworks, type Origin, stageConcept } from '../artworks/index.ts'
import { discardFiles } from '../files/index.ts'
import { refundCredits, spendCredits } from '../subscriptions/index.ts'

type JobRow = Row<'designJobs'>

export type Work = Pick<JobRow, 'action' | 'productId'> & {
  origin: Origin
  make: (commission: Commission) => Promise<Concept[]>
}

/** Success and refund compete for this one change of state, so a job is never both. */
async function finish(
  trx: Trx,
  job: Pick<JobRow, 'id' | 'userId'>,
  status: 'succeeded' | 'failed',
): Promise<JobRow | undefined> {
  await lockAccount(trx, job.userId)
  return trx
    .updateTable('designJobs')
    .set({ status })
    .where('id', '=', job.id)
    .where('status', '=', 'running')
    .returningAll()
    .executeTakeFirst()
}

function fail(
  ctx: Context,
  job: Pick<JobRow, 'id' | 'userId'>,
  { code, message, facts }: Refusal,
): Promise<void> {
  return inTransaction(ctx.db, async (trx) => {
    const failed = await finish(trx, job, 'failed')
    if (!failed) return
    await trx
      .updateTable('designJobs')
      .set({ failure: json({ code, message, ...facts }) })
      .where('id', '=', job.id)
      .execute()
    await refundCredits(ctx, trx, failed.userId, failed.credits, failed.periodEnd)
  })
}

async function run(
  ctx: Context,
  job: Pick<JobRow, 'id' | 'userId'>,
  { origin, make }: Work,
  commission: Commission,
): Promise<void> {
  try {
    const staged = await Promise.all(
      (await make(commission)).map((concept) => stageConcept(ctx, origin, concept)),
    )
    const kept = await inTransaction(ctx.db, async (trx) => {
      if (!(await finish(trx, job, 'succeeded'))) return false
      const artworkIds = []
      for (const { record } of staged) artworkIds.push((await record(trx)).id)
      await trx.updateTable('designJobs').set({ artworkIds }).where('id', '=', job.id).execute()
      return true
    })
    // The job has been refunded meanwhile, or its owner erased.
    if (!kept)
      await discardFiles(
        ctx,
        staged.flatMap(({ files }) => files),
      )
  } catch (error) {
    if (!(error instanceof Refusal)) ctx.logFault(error)
    await fail(ctx, job, error instanceof Refusal ? error : refusal('design_failed'))
  }
}

/** Takes the credits and records the job together, then starts it in this process without waiting for it. */
export async function startJob(
  ctx: Context,
  attempt: Attempt,
  work: Work,
): Promise<{ id: string }> {
  const { action, productId, origin } = work
  const commission = await commissionOf(ctx, origin)
  const job = { id: newId(), userId: origin.userId }
  const started = await once(ctx, attempt, async (trx) => {
    const credits = creditCosts[action]
    const periodEnd = await spendCredits(ctx, trx, job.userId, credits)
    await trx
      .insertInto('designJobs')
      .values({
        ...job,
        action,
        productId,
        prompt: origin.prompt,
        credits,
        periodEnd,
        status: 'running',
        createdAt: ctx.now(),
      })
      .execute()
    return { id: job.id }
  })
  const isRepeat = started.id !== job.id
  if (!isRepeat) run(ctx, job, work, commission).catch(ctx.logFault)
  return started
}

function deadlinePassedFor(ctx: Context): Date {
  return later(ctx.now(), -GENERATION_TIMEOUT_MS)
}

/** Refunds the jobs that a crash or a hang has left running. */
export async function refundOverdueJobs(ctx: Context): Promise<void> {
  const due = await ctx.db
    .selectFrom('designJobs')
    .select(['id', 'userId'])
    .where('status', '=', sql.lit('running'))
    .where('createdAt', '<=', deadlinePassedFor(ctx))
    .execute()
  await forEachDue(due, (job) => fail(ctx, job, refusal('design_timed_out')))
}

export async function readJob(
  ctx: Context,
  caller: Caller,
  id: string,
): Promise<Output<typeof routes.getDesignJob>> {
  const job = await ctx.db
    .selectFrom('designJobs')
    .selectAll()
    .where('id', '=', id)
    .where('userId', '=', caller.id)
    .executeTakeFirstOrThrow(notFound)
  if (job.status === 'running' && job.createdAt <= deadlinePassedFor(ctx)) {
    await fail(ctx, job, refusal('design_timed_out'))
    return readJob(ctx, caller, id)
  }
  const { action, prompt, productId, status, failure, artworkIds } = job
  return {
    id,
    action,
    prompt,
    productId,
    status,
    failure,
    artworks: await findArtworks(ctx.db, caller, artworkIds),
  }
}
