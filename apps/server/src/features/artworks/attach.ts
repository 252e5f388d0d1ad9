import {
  artworkCard,
  type Attachment,
  type FileCheck,
  type FileUse,
  invalidField,
  type routes,
} from '@printmarket/contract'
import { type Piece, printAreaOf, type PrintFormat, type Product } from '@printmarket/domain'
import type { z } from 'zod'
import type { Context } from '../../context.ts'
import type { Caller } from '../../platform/caller.ts'
import type { Db, Row } from '../../platform/database/index.ts'
import { notFound } from '../../platform/validation.ts'
import { findProduct } from '../catalogue/index.ts'
import { checkUpload } from './check-upload.ts'
import type { DesignRow } from './concepts.ts'
import { layOutDesign } from './lay-out-design.ts'
import { printFileOf } from './print-file.ts'

function findOwn(db: Db, caller: Caller, id: string): Promise<Row<'artworks'>> {
  return db
    .selectFrom('artworks')
    .selectAll()
    .where('id', '=', id)
    .where('userId', '=', caller.id)
    .executeTakeFirstOrThrow(notFound)
}

/** A check's id stands for its upload, adjusted in the same way unless the caller says otherwise. */
async function findOriginal(
  db: Db,
  caller: Caller,
  id: string,
  asked: FileUse['adjustments'],
): Promise<[Row<'artworks'>, FileUse['adjustments']]> {
  const artwork = await findOwn(db, caller, id)
  if (!artwork.fitting || !artwork.parentId) return [artwork, asked]
  return [await findOwn(db, caller, artwork.parentId), { ...artwork.fitting.adjustments, ...asked }]
}

function isDesign(artwork: Row<'artworks'>): artwork is DesignRow {
  return artwork.recipe !== null
}

function formatOf(
  { id, categoryId, piece }: Product,
  { size = piece.size, sides = piece.sides }: Partial<Piece>,
): PrintFormat {
  return { categoryId, productId: id, size, sides }
}

/** A design has nothing to find or adjust, so its check is the version that is laid out for the piece. */
export async function checkArtwork(
  ctx: Context,
  caller: Caller,
  artworkId: string,
  { productId, side, adjustments, ...piece }: z.output<typeof routes.checkArtwork.body>,
): Promise<FileCheck> {
  const [original, asked] = await findOriginal(ctx.db, caller, artworkId, adjustments)
  const format = formatOf(findProduct(ctx.catalogue, productId), piece)
  if (!isDesign(original)) return checkUpload(ctx, original, { ...format, side }, asked)
  const { id, pages } = await layOutDesign(ctx, caller, original, format)
  return {
    id,
    adjustments: { rotation: 0, scaling: 'fit', extendBleed: false, pages: [1, 2].slice(0, pages) },
    findings: [],
    pages,
    size: format.size,
    round: printAreaOf(format).round,
    previewBleedMm: 0,
  }
}

/**
 * The caller's artwork, made ready for a piece. With no product and piece, it prints as it is.
 * The print file is made now, so that nobody pays for one that can't be made.
 */
export async function attach(
  ctx: Context,
  caller: Caller,
  artworkId: string,
  { sample = false, accepted = false, adjustments }: FileUse,
  product: Product | null,
  piece: (Pick<Piece, 'size' | 'sides'> & { side?: 'back' }) | null,
): Promise<Attachment> {
  const [original, asked] = await findOriginal(ctx.db, caller, artworkId, adjustments)
  if (sample) return { ...artworkCard.parse(original), sample, accepted: false, check: null }
  if (original.needsName) throw invalidField('artworkId', 'needs_name')
  const format = product && piece && formatOf(product, piece)
  const check =
    format && !isDesign(original)
      ? await checkUpload(ctx, original, { ...format, side: piece.side }, asked)
      : null
  const { id } =
    format && isDesign(original) ? await layOutDesign(ctx, caller, original, format) : original
  await printFileOf(ctx, await findOwn(ctx.db, caller, check?.id ?? id))
  const card = isDesign(original) ? await findOwn(ctx.db, caller, id) : original
  return { ...artworkCard.parse(card), sample, accepted, check }
}
