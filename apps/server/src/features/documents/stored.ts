import { type Attachment, printIdOf } from '@printmarket/contract'
import type { Context } from '../../context.ts'
import type { Db, Row } from '../../platform/database/index.ts'
import { readFile } from '../files/index.ts'

/** The artwork with the customer's adjustments. A sample has only its original. */
export function artworkAsPrinted(db: Db, file: Attachment): Promise<Row<'artworks'>> {
  return db
    .selectFrom('artworks')
    .selectAll()
    .where('id', '=', printIdOf(file) ?? file.id)
    .executeTakeFirstOrThrow()
}

export async function bytesOf(ctx: Context, fileId: string): Promise<Uint8Array> {
  const file = await ctx.db
    .selectFrom('files')
    .selectAll()
    .where('id', '=', fileId)
    .executeTakeFirstOrThrow()
  return readFile(ctx, file)
}
