import { sql } from 'kysely'
import type { Context } from '../../context.ts'
import { type Caller, isAgent } from '../../platform/caller.ts'
import type { Db, Row } from '../../platform/database/index.ts'
import type { FileReply } from '../../platform/http/endpoint.ts'
import { notFound } from '../../platform/validation.ts'
import { printFileOf } from '../artworks/index.ts'
import { openFile } from '../files/index.ts'
import { visibleTo } from '../orders/index.ts'

export type PictureColumn = 'thumbnailId' | 'previewId' | 'backThumbnailId' | 'backPreviewId'

/** An artwork is for its owner, for whoever may see an order that uses it, and once reported for support. */
function findReadable(db: Db, caller: Caller, id: string): Promise<Row<'artworks'>> {
  const orders = db
    .selectFrom('orders')
    .select('orders.id')
    .where(visibleTo(caller))
    .where(
      'orders.id',
      'in',
      db
        .selectFrom('orderArtworks')
        .select('orderId')
        .where('artworkId', '=', id)
        .where('isProof', '=', false),
    )
  const reports = db
    .selectFrom('reports')
    .select('kind')
    .where('targetId', '=', id)
    .where(sql.lit(isAgent(caller)))
  return db
    .selectFrom('artworks')
    .selectAll()
    .where('id', '=', id)
    .where((eb) => eb.or([eb('userId', '=', caller.id), eb.exists(orders), eb.exists(reports)]))
    .executeTakeFirstOrThrow(notFound)
}

export async function downloadArtwork(
  ctx: Context,
  caller: Caller,
  id: string,
): Promise<FileReply> {
  const artwork = await findReadable(ctx.db, caller, id)
  return { ...(await openFile(ctx, await printFileOf(ctx, artwork))), downloadAs: artwork.fileName }
}

export async function pictureOfArtwork(
  ctx: Context,
  caller: Caller,
  id: string,
  picture: PictureColumn,
): Promise<FileReply> {
  const fileId = (await findReadable(ctx.db, caller, id))[picture]
  if (!fileId) throw notFound()
  return openFile(ctx, fileId)
}
