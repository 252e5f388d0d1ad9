import { type FileCheck, invalidField } from '@printmarket/contract'
import { type Adjustments, printAreaOf, type PrintTarget } from '@printmarket/domain'
import { sql } from 'kysely'
import type { Context } from '../../context.ts'
import { inTransaction, json, type Row } from '../../platform/database/index.ts'
import { newId } from '../../platform/ids.ts'
import { orRefuseFile } from '../../platform/workers/upload-refusal.ts'
import { readInWorker, recordFiles } from '../files/index.ts'
import { printBytesOf } from './print-file.ts'
import { writeSidePictures } from './side-pictures.ts'

type Fitting = NonNullable<Row<'artworks'>['fitting']>

function checkOf(id: string, { target, adjustments, findings }: Fitting): FileCheck {
  const [{ size }, { round, bleedMm }] = [target, printAreaOf(target)]
  const pages = adjustments.pages.length
  return { id, adjustments, findings, pages, size, round, previewBleedMm: bleedMm }
}

/** Checks an upload once for each target and set of adjustments, and keeps that as an artwork of its own. */
export async function checkUpload(
  ctx: Context,
  { id: parentId, userId, title, pages }: Row<'artworks'>,
  target: PrintTarget,
  asked: Partial<Adjustments> = {},
): Promise<FileCheck> {
  if (asked.pages?.some((number) => number > pages))
    throw invalidField('adjustments.pages', 'page_number', { limit: pages })
  const earlier = await ctx.db
    .selectFrom('artworks')
    .select(['id', 'fitting'])
    .where('parentId', '=', parentId)
    .where(sql<boolean>`fitting -> 'target' = ${json(target)}::jsonb
      and ${json(asked)}::jsonb in (fitting -> 'asked', fitting -> 'adjustments')`)
    .limit(1)
    .executeTakeFirst()
  if (earlier?.fitting) return checkOf(earlier.id, earlier.fitting)

  const original = await printBytesOf(ctx, parentId)
  const { sides, ...verdict } = orRefuseFile(
    await readInWorker(ctx, userId, 'checkFile', [original, target, asked]),
  )
  const { files, columns } = await writeSidePictures(ctx, userId, sides)
  const [id, fitting] = [newId(), { target, asked, ...verdict }]
  await inTransaction(ctx.db, async (trx) => {
    await recordFiles(trx, files)
    await trx
      .insertInto('artworks')
      .values({
        id,
        userId,
        parentId,
        title,
        fileName: `${title} (print).pdf`,
        source: 'upload',
        format: 'pdf',
        pages: sides.length,
        aspect: target.size.widthMm / target.size.heightMm,
        ...columns,
        fitting: json(fitting),
        inLibrary: false,
        createdAt: ctx.now(),
      })
      .execute()
  })
  return checkOf(id, fitting)
}
