import type { PageQuery, routes } from '@printmarket/contract'
import { sql } from 'kysely'
import type { Caller } from '../../platform/caller.ts'
import type { Db } from '../../platform/database/index.ts'
import type { Output } from '../../platform/http/endpoint.ts'
import { idBefore, toPage } from '../../platform/paging.ts'
import type { PersonalData } from '../../platform/personal-data.ts'
import { findArtwork, findArtworks, findDesign } from '../artworks/index.ts'

const MOST_VERSIONS = 50

type Design = Output<typeof routes.getDesign>

export async function readDesign(db: Db, caller: Caller, id: string): Promise<Design> {
  const { design, picture, leftOut } = (await findDesign(db, caller, id)).recipe
  const { rows } = await sql<Design['versions'][number]>`
    with recursive version as (
      select id, aspect, prompt, parent_id from artworks where id = ${id}
      union all
      select parent.id, parent.aspect, parent.prompt, parent.parent_id from artworks as parent join version on parent.id = version.parent_id
    )
    select id, aspect, prompt from version limit ${MOST_VERSIONS}
  `.execute(db)
  return {
    ...(await findArtwork(db, caller, id)),
    size: design.format.size,
    words: design.words,
    picture,
    leftOut,
    versions: rows.toReversed(),
  }
}

const usageColumns = ['id', 'action', 'prompt', 'productId', 'credits', 'createdAt as at'] as const

export async function listUsage(
  db: Db,
  caller: Caller,
  { cursor, limit }: PageQuery,
): Promise<Output<typeof routes.listAiUsage>> {
  const rows = await db
    .selectFrom('designJobs')
    .select([...usageColumns, 'artworkIds'])
    .where('userId', '=', caller.id)
    .where('status', '=', 'succeeded')
    .where('id', '<', idBefore(cursor))
    .orderBy('id', 'desc')
    .limit(limit + 1)
    .execute()
  const made = await findArtworks(
    db,
    caller,
    rows.flatMap((row) => row.artworkIds),
  )
  return toPage(
    rows,
    limit,
    (row) => row.id,
    ({ artworkIds, ...row }) => {
      const first = made.find(({ id }) => artworkIds.includes(id))
      return { ...row, cover: first ? { id: first.id, aspect: first.aspect } : null }
    },
  )
}

export const designData: PersonalData = {
  export: async (db, { id }) => ({
    designJobs: await db
      .selectFrom('designJobs')
      .select([...usageColumns, 'status'])
      .where('userId', '=', id)
      .orderBy('id')
      .execute(),
  }),
  async erase(trx, { id }) {
    await trx.deleteFrom('designJobs').where('userId', '=', id).execute()
  },
}
