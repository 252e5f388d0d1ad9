import {
  documentNames,
  pressJobOf,
  type PressSheetQuery,
  printFilesOf,
  type PrintSide,
  refusal,
} from '@printmarket/contract'
import { planPress } from '@printmarket/domain'
import type { Context } from '../../context.ts'
import type { FileReply } from '../../platform/http/endpoint.ts'
import { notFound } from '../../platform/validation.ts'
import { printFileOf } from '../artworks/index.ts'
import { openFile } from '../files/index.ts'
import type { Job } from './job.ts'
import { pdfReply } from './pdf-reply.ts'
import { artworkAsPrinted, bytesOf } from './stored.ts'

/** The stored front, and the back if it is a file of its own. While a proof is open, no version is the right one. */
async function fileIdsOf(ctx: Context, { item, isProofOpen }: Job): Promise<[string, ...string[]]> {
  if (isProofOpen) throw refusal('proof_open')
  const [front, ...back] = await Promise.all(
    printFilesOf(item).map(async (file) => printFileOf(ctx, await artworkAsPrinted(ctx.db, file))),
  )
  if (!front) throw refusal('no_print_file')
  return [front, ...back]
}

export async function printFileOfJob(ctx: Context, job: Job, side?: PrintSide): Promise<FileReply> {
  const ids = await fileIdsOf(ctx, job)
  const name = documentNames.printFile(job.order, job.item, side)
  const pressJob = pressJobOf(job.item)
  if (side || ids.length === 1 || !pressJob) {
    const id = ids[side === 'back' ? 1 : 0]
    if (!id) throw notFound()
    return { ...(await openFile(ctx, id)), downloadAs: name }
  }
  const pdfs = await Promise.all(ids.map((id) => bytesOf(ctx, id)))
  return pdfReply(ctx, job.shop.userId, 'joinSides', [pdfs, pressJob, name], name)
}

export async function pressSheetOf(
  ctx: Context,
  job: Job,
  query: PressSheetQuery,
): Promise<FileReply> {
  const { order, item, shop } = job
  const { sheet = shop.sheetSize, part } = query
  const pressJob = pressJobOf(item)
  if (!pressJob) throw notFound()
  const plan = planPress(pressJob, sheet)
  if (part > plan.parts.length) throw notFound()

  const pdfs = await Promise.all((await fileIdsOf(ctx, job)).map((id) => bytesOf(ctx, id)))
  const source = item.proof ? `approved proof ${item.proof.version}` : 'customer’s artwork'
  const name = `${order.number}, item ${order.items.indexOf(item) + 1}, ${source}`
  const imposition = { pdfs, job: pressJob, sheet, part: part - 1, name }
  return pdfReply(
    ctx,
    job.shop.userId,
    'imposePdf',
    [imposition],
    documentNames.pressSheet(order, item, plan, part),
  )
}
