import type { Page, PageQuery, routes } from '@printmarket/contract'
import type { Caller } from '../../platform/caller.ts'
import { anyOf, type Db } from '../../platform/database/index.ts'
import type { Output } from '../../platform/http/endpoint.ts'
import { idBefore, toPage } from '../../platform/paging.ts'
import { notFound } from '../../platform/validation.ts'

export type Artwork = Output<typeof routes.getArtwork>

export const artworkColumns = [
  'id',
  'title',
  'fileName',
  'format',
  'source',
  'bytes',
  'pages',
  'aspect',
  'inLibrary',
  'productId',
  'needsName',
  'createdAt',
] as const

export async function listArtworks(
  db: Db,
  caller: Caller,
  { cursor, limit }: PageQuery,
): Promise<Page<Artwork>> {
  const rows = await db
    .selectFrom('artworks')
    .select(artworkColumns)
    .where('userId', '=', caller.id)
    .where('inLibrary', '=', true)
    .where('id', '<', idBefore(cursor))
    .orderBy('id', 'desc')
    .limit(limit + 1)
    .execute()
  return toPage(
    rows,
    limit,
    (row) => row.id,
    (row) => row,
  )
}

export function findArtwork(db: Db, caller: Caller, id: string): Promise<Artwork> {
  return db
    .selectFrom('artworks')
    .select(artworkColumns)
    .where('id', '=', id)
    .where('userId', '=', caller.id)
    .executeTakeFirstOrThrow(notFound)
}

export function findArtworks(db: Db, caller: Caller, ids: string[]): Promise<Artwork[]> {
  return db
    .selectFrom('artworks')
    .select(artworkColumns)
    .where('id', '=', anyOf(ids))
    .where('userId', '=', caller.id)
    .orderBy('id')
    .execute()
}

/** Leaving the library is all that deletion does: the file stays for the carts and orders that use it. */
export function updateArtwork(
  db: Db,
  caller: Caller,
  id: string,
  change: { title: string } | { inLibrary: boolean },
): Promise<Artwork> {
  return db
    .updateTable('artworks')
    .set(change)
    .where('id', '=', id)
    .where('userId', '=', caller.id)
    .where('fitting', 'is', null)
    .returning(artworkColumns)
    .executeTakeFirstOrThrow(notFound)
}

export async function takeOutOfLibrary(db: Db, ids: string[]): Promise<void> {
  await db.updateTable('artworks').set({ inLibrary: false }).where('id', '=', anyOf(ids)).execute()
}
