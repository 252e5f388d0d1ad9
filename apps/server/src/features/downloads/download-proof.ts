import type { Context } from '../../context.ts'
import type { Caller } from '../../platform/caller.ts'
import type { FileReply } from '../../platform/http/endpoint.ts'
import { notFound } from '../../platform/validation.ts'
import { openFile } from '../files/index.ts'
import { findProof } from '../proofs/index.ts'
import type { PictureColumn } from './download-artwork.ts'

export async function pictureOfProof(
  ctx: Context,
  caller: Caller,
  id: string,
  picture: PictureColumn,
): Promise<FileReply> {
  const { proof } = await findProof(ctx.db, caller, id)
  const fileId = proof[picture]
  if (!fileId) throw notFound()
  return openFile(ctx, fileId)
}
