import { parsePhone } from '@printmarket/domain'
import { sql } from 'kysely'
import { containing, type Db, type Row } from '../../platform/database/index.ts'

/** `text` is part of a name, a phone number or an id. */
export type Search = { text: string; suspended?: boolean; limit: number }

type FoundAccount = Pick<Row<'users'>, 'id' | 'name' | 'phone' | 'roles' | 'suspended'>
type FoundShop = Pick<
  Row<'shops'>,
  'id' | 'shopName' | 'locality' | 'city' | 'userId' | 'paused' | 'suspended'
>
type LoggedAction = Row<'auditLog'> & { actorName: string | null; subjectName: string | null }
type CatalogueLine = {
  categoryId: string
  categoryArchived: boolean
  id: string | null
  name: string | null
  archived: boolean | null
}

/** Newest first. */
export function findAccounts(
  db: Db,
  { text, suspended = false, limit }: Search,
): Promise<FoundAccount[]> {
  return db
    .selectFrom('users')
    .select(['id', 'name', 'phone', 'roles', 'suspended'])
    .where('googleSub', 'is not', null)
    .where((eb) =>
      eb.or([
        eb('name', 'ilike', containing(text)),
        eb('phone', '=', parsePhone(text) ?? text),
        eb('id', '=', text.toLowerCase()),
      ]),
    )
    .$if(suspended, (query) => query.where('suspended', '=', true))
    .orderBy('id', 'desc')
    .limit(limit)
    .execute()
}

/** Newest first. An owner's phone number or id finds their shop too. */
export function findShops(
  db: Db,
  { text, suspended = false, limit }: Search,
): Promise<FoundShop[]> {
  const exact = parsePhone(text) ?? text.toLowerCase()
  return db
    .selectFrom('shops')
    .innerJoin('users', 'users.id', 'userId')
    .select(['shops.id', 'shopName', 'locality', 'city', 'userId', 'paused', 'shops.suspended'])
    .where('googleSub', 'is not', null)
    .where(
      sql<boolean>`(concat_ws(' ', shop_name, locality, city) ilike ${containing(text)}
        or ${exact} in (shops.id, users.id, shop_phone, users.phone))`,
    )
    .$if(suspended, (query) => query.where('shops.suspended', '=', true))
    .orderBy('shops.id', 'desc')
    .limit(limit)
    .execute()
}

/** Every product, archived or not, and a line for each category that has none. */
export function listCatalogue(db: Db): Promise<CatalogueLine[]> {
  return db
    .selectFrom('categories')
    .leftJoin('products', 'categoryId', 'categories.id')
    .select([
      'categories.id as categoryId',
      'categories.archived as categoryArchived',
      'products.id',
      'products.name',
      'products.archived',
    ])
    .orderBy('categories.sort')
    .orderBy('products.sort')
    .execute()
}

/** Newest first. `about` keeps the entries that were done by or to that id. */
export function readAuditLog(
  db: Db,
  {
    about,
    before = Number.MAX_SAFE_INTEGER,
    limit,
  }: { about?: string; before?: number; limit: number },
): Promise<LoggedAction[]> {
  return db
    .selectFrom('auditLog')
    .selectAll()
    .select([
      sql<string | null>`(select name from users where users.id = actor_id)`.as('actorName'),
      sql<string | null>`coalesce(
        (select name from users where users.id = subject_id),
        (select shop_name from shops where shops.id = subject_id),
        (select number from orders where orders.id = subject_id)
      )`.as('subjectName'),
    ])
    .where('id', '<', before)
    .$if(about !== undefined, (query) =>
      query.where(sql<boolean>`${about} in (actor_id, subject_id)`),
    )
    .orderBy('id', 'desc')
    .limit(limit)
    .execute()
}
