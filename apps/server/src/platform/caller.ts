import { refusal, type User } from '@printmarket/contract'

/** The person making a request, as the database has them now. */
export type Caller = User

/** What a valid token proves. `tokenHash` is null for a Google ID token, which is not ours to revoke. */
export type Identity = { googleSub: string; tokenHash: string | null; caller: Caller | null }

export function ownShopId(caller: Caller): string {
  if (!caller.shopId) throw refusal('shop_required')
  return caller.shopId
}
