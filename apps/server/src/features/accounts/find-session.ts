import DataLoader from 'dataloader'
import { anyOf, type Db, type Row } from '../../platform/database/index.ts'

type Person = Pick<Row<'users'>, 'id' | 'name' | 'phone' | 'gstin' | 'roles' | 'suspended'> & {
  shopId: string
}
type Session = Row<'sessions'> & { [Field in keyof Person]: Person[Field] | null }

async function readSessions(
  db: Db,
  tokenHashes: readonly string[],
): Promise<(Session | undefined)[]> {
  const sessions = await db
    .selectFrom('sessions')
    .leftJoin('users', 'users.googleSub', 'sessions.googleSub')
    .leftJoin('shops', 'shops.userId', 'users.id')
    .selectAll('sessions')
    .select([
      'users.id',
      'name',
      'users.phone',
      'users.gstin',
      'roles',
      'users.suspended',
      'shops.id as shopId',
    ])
    .where('tokenHash', '=', anyOf(tokenHashes))
    .execute()
  const byHash = new Map(sessions.map((session) => [session.tokenHash, session]))
  return tokenHashes.map((tokenHash) => byHash.get(tokenHash))
}

const loaders = new WeakMap<Db, DataLoader<string, Session | undefined>>()

/** Requests that arrive together share one query. Nothing is cached, so a revoked token or role fails at once. */
export function findSession(db: Db, tokenHash: string): Promise<Session | undefined> {
  const loader =
    loaders.get(db) ??
    new DataLoader((tokenHashes: readonly string[]) => readSessions(db, tokenHashes), {
      cache: false,
      batchScheduleFn: (run) => setImmediate(run),
    })
  loaders.set(db, loader)
  return loader.load(tokenHash)
}
