import { hash, randomBytes } from 'node:crypto'
import { refusal } from '@printmarket/contract'
import type { Context } from '../../context.ts'
import type { Identity } from '../../platform/caller.ts'
import { inTransaction } from '../../platform/database/index.ts'
import { publish } from '../../platform/events.ts'
import { DAY_MS, later } from '../../platform/time.ts'
import { findSession } from './find-session.ts'
import { findCaller } from './profile.ts'

const PREFIX = 'pm_'
const LIFE_MS = 30 * DAY_MS

async function identifySession(ctx: Context, token: string): Promise<Identity> {
  const now = ctx.now()
  const tokenHash = hash('sha256', token)
  const session = await findSession(ctx.db, tokenHash)
  if (!session || session.expiresAt <= now || session.suspended) throw refusal('signed_out')

  // The 30 days slide, at the cost of one write a day.
  if (session.expiresAt < later(now, LIFE_MS - DAY_MS)) {
    await ctx.db
      .updateTable('sessions')
      .set({ expiresAt: later(now, LIFE_MS) })
      .where('tokenHash', '=', tokenHash)
      .execute()
  }
  const { googleSub, id, name, phone, gstin, roles, shopId } = session
  return {
    googleSub,
    tokenHash,
    caller: id && name && phone && roles ? { id, name, phone, gstin, roles, shopId } : null,
  }
}

/** Says who a bearer token belongs to, be it one of ours or a Google ID token. */
export async function identify(ctx: Context, token: string): Promise<Identity> {
  if (token.startsWith(PREFIX)) return identifySession(ctx, token)
  const { sub: googleSub, issuedAt } = await ctx.verifyIdToken(token)
  const deletedSince = await ctx.db
    .selectFrom('deletions')
    .select('userId')
    .where('googleSubHash', '=', hash('sha256', googleSub))
    .where('requestedAt', '>=', issuedAt)
    .executeTakeFirst()
  if (deletedSince) throw refusal('signed_out')
  return { googleSub, tokenHash: null, caller: await findCaller(ctx.db, googleSub) }
}

export async function createSession(ctx: Context, identity: Identity): Promise<string> {
  // A token of ours that could mint others would outlive its own revocation.
  if (identity.tokenHash) throw refusal('signed_out')
  const token = PREFIX + randomBytes(32).toString('base64url')
  await ctx.db
    .insertInto('sessions')
    .values({
      tokenHash: hash('sha256', token),
      googleSub: identity.googleSub,
      expiresAt: later(ctx.now(), LIFE_MS),
    })
    .execute()
  return token
}

export async function endSession(ctx: Context, { tokenHash }: Identity): Promise<void> {
  if (!tokenHash) return
  await inTransaction(ctx.db, async (trx) => {
    await trx.deleteFrom('sessions').where('tokenHash', '=', tokenHash).execute()
    await publish(trx, { kind: 'recheck', tokenHash })
  })
}

export async function forgetExpiredSessions(ctx: Context): Promise<void> {
  await ctx.db.deleteFrom('sessions').where('expiresAt', '<', ctx.now()).execute()
}
