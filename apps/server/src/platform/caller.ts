import { refusal, type User } from '@printmarket/contract'
import type { Context } from '../context.ts'

/** The person making a request, as the database has them now. */
export type Caller = User

/** What a valid token proves. `tokenHash` is null for a Google ID token, which is not ours to revoke. */
export type Identity = { googleSub: string; tokenHash: string | null; caller: Caller | null }

export type Identify = (ctx: Context, token: string) => Promise<Identity>

export function isAgent(caller: Caller): boolean {
  return caller.roles.includes('support')
}

export function ownShopId(caller: Caller): string {
  if (!caller.shopId) throw refusal('shop_required')
  return caller.shopId
}
