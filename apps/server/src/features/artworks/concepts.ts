import { type DesignPicture, refusal } from '@printmarket/contract'
import type { Commission } from '../../adapters/image-generator.ts'
import type { Context } from '../../context.ts'
import type { Caller } from '../../platform/caller.ts'
import { type Db, inTransaction, json, type Row, type Trx } from '../../platform/database/index.ts'
import { newId } from '../../platform/ids.ts'
import { notFound } from '../../platform/validation.ts'
import type { Concept } from '../../platform/workers/design-tasks.ts'
import { findProduct } from '../catalogue/index.ts'
import { readFile, recordFiles, type StoredFile } from '../files/index.ts'
import { type Artwork, artworkColumns } from './library.ts'
import { writeSidePictures } from './side-pictures.ts'
import { titleFrom } from './title.ts'

export type DesignRow = Row<'artworks'> & { recipe: NonNullable<Row<'artworks'>['recipe']> }

/** Where a concept came from. `prompt` is the words that led to it, if any did. */
export type Origin = {
  userId: string
  picture: DesignPicture | null
  parentId: string | null
  prompt: string
}

export function findDesign(db: Db, caller: Caller, id: string): Promise<DesignRow> {
  return db
    .selectFrom('artworks')
    .selectAll()
    .where('id', '=', id)
    .where('userId', '=', caller.id)
    .where('recipe', 'is not', null)
    .$narrowType<Pick<DesignRow, 'recipe'>>()
    .executeTakeFirstOrThrow(notFound)
}

export async function commissionOf(
  ctx: Context,
  { userId, picture }: Pick<Origin, 'userId' | 'picture'>,
): Promise<Commission> {
  if (!picture) return { userId }
  const { fileId, format } = await ctx.db
    .selectFrom('artworks')
    .select(['fileId', 'format'])
    .where('id', '=', picture.artworkId)
    .where('userId', '=', userId)
    .executeTakeFirstOrThrow(notFound)
  if (!fileId || format === 'pdf') throw refusal('bad_picture')
  return {
    userId,
    picture: { role: picture.role, bytes: await readFile(ctx, { id: fileId, ownerId: userId }) },
  }
}

/** Writes a concept's pictures to disk. `record` then makes it an artwork, in a transaction. */
export async function stageConcept(
  ctx: Context,
  { picture, ...origin }: Origin,
  { design, sides, aspect, needsName, leftOut }: Concept,
): Promise<{ files: StoredFile[]; record: (trx: Trx) => Promise<Artwork> }> {
  const id = newId()
  const { files, columns } = await writeSidePictures(ctx, origin.userId, sides)
  const { productId } = design.format
  const title = titleFrom(
    `${design.words.business ?? design.words.person ?? ''} ${findProduct(ctx.catalogue, productId).name}`,
  )
  const shown = {
    title,
    fileName: `${title}.pdf`,
    pages: sides.length,
    aspect,
    productId,
    needsName,
    ...columns,
  }
  async function record(trx: Trx): Promise<Artwork> {
    await recordFiles(trx, files)
    return trx
      .insertInto('artworks')
      .values({
        id,
        ...origin,
        ...shown,
        source: 'ai',
        format: 'pdf',
        recipe: json({ design, picture, leftOut }),
        inLibrary: false,
        createdAt: ctx.now(),
      })
      .returning(artworkColumns)
      .executeTakeFirstOrThrow()
  }
  return { files, record }
}

/** A new version of a design, drawn from a changed recipe, at no cost in credits. */
export async function redraw(
  ctx: Context,
  parent: DesignRow,
  change: Partial<DesignRow['recipe']>,
): Promise<Artwork> {
  const { design, picture } = { ...parent.recipe, ...change }
  const origin = { userId: parent.userId, picture, parentId: parent.id, prompt: '' }
  const concept = await ctx.imageGenerator.draw(design, await commissionOf(ctx, origin))
  return inTransaction(ctx.db, (await stageConcept(ctx, origin, concept)).record)
}
