import {
  type Attachment,
  documentNames,
  type OrderItem,
  pressJobOf,
  printFilesOf,
  sayFinding,
} from '@printmarket/contract'
import {
  awaitsOfflinePayment,
  formatCount,
  formatRupees,
  planPress,
  sayLayout,
  saySheets,
  sayTrim,
} from '@printmarket/domain'
import type { Ticket } from '@printmarket/print/documents'
import type { Context } from '../../context.ts'
import type { FileReply } from '../../platform/http/endpoint.ts'
import type { Job } from './job.ts'
import { pdfReply } from './pdf-reply.ts'
import { standingOf } from './standing.ts'
import { artworkAsPrinted, bytesOf } from './stored.ts'
import { customerOf, deliveryNames, present, sayDate, sayDay, shopLines } from './wording.ts'

function holdOf({ order: { status }, isProofOpen }: Job): string | undefined {
  if (status === 'cancelled' || status === 'rejected')
    return `Do not print: this order was ${status}.`
  if (isProofOpen) return 'Do not print yet: the latest proof has not been approved.'
  return status === 'placed' ? 'This order has not been accepted yet.' : undefined
}

function factsOf({ order, item, shop }: Job): Ticket['facts'] {
  const { piece, serials, choices } = item
  const job = pressJobOf(item)
  const plan = job && planPress(job, shop.sheetSize)
  return present([
    ...choices.map(({ group, label }) => ({ label: group, value: label })),
    piece && { label: 'Trim', value: sayTrim(job ?? piece) },
    piece && {
      label: 'Print',
      value: `${piece.sides === 2 ? 'Both sides' : 'One side'}, on ${piece.gsm} gsm`,
    },
    piece?.book && { label: 'Each book', value: `${piece.book.sets} sets of ${piece.book.copies}` },
    piece?.book && {
      label: 'Numbers',
      value: serials ? `${serials.first} to ${serials.last}` : 'None',
    },
    plan && { label: 'Press', value: `${saySheets(plan.sheets)}, ${sayLayout(plan)}` },
    { label: 'Delivery', value: deliveryNames[order.deliveryMethod] },
  ])
}

/** What goes to press or, failing that, whatever the customer sent to design from. */
function picturedOf(item: OrderItem): Attachment[] {
  const files = printFilesOf(item)
  return files.length > 0 ? files : present([item.artwork, item.backArtwork])
}

function fileHeadingOf(item: OrderItem): string {
  if (item.proof) return `Proof ${item.proof.version}, approved by the customer`
  if (printFilesOf(item).length > 0) return 'The customer’s artwork'
  const isSample = picturedOf(item).some((file) => file.sample)
  return isSample ? 'A sample to recreate, not to print' : 'No file to print yet'
}

function findingsOf(item: OrderItem): Ticket['findings'] {
  const files = printFilesOf(item)
  const found = files.flatMap(({ check, accepted }, side) =>
    (check?.findings ?? []).map((finding) => ({
      label: present([
        files.length > 1 && (side ? 'Back' : 'Front'),
        sayFinding(finding, 'title'),
      ]).join(': '),
      value: present([
        finding.severity === 'serious' &&
          (accepted ? 'Serious, and accepted by the customer.' : 'Serious.'),
        sayFinding(finding),
      ]).join(' '),
    })),
  )
  const isClean = found.length === 0 && files.some((file) => file.check)
  return isClean ? [{ label: 'Nothing found', value: 'The file was checked at this size.' }] : found
}

function paymentOf({ order }: Job): Ticket['payment'] {
  const { length } = order.items
  if (awaitsOfflinePayment(order))
    return {
      label: 'Amount to collect',
      value: formatRupees(order.total),
      detail: length > 1 ? `Once, for all ${length} items of the order.` : '',
    }
  return { label: 'Amount to collect', value: 'Nothing', detail: standingOf(order).stamp }
}

async function thumbnailsOf(ctx: Context, item: OrderItem): Promise<Uint8Array[]> {
  const [front, back] = await Promise.all(
    picturedOf(item).map((file) => artworkAsPrinted(ctx.db, file)),
  )
  const ids = present([front?.thumbnailId, back?.thumbnailId ?? front?.backThumbnailId])
  return Promise.all(ids.map((id) => bytesOf(ctx, id)))
}

export async function ticketOf(ctx: Context, job: Job): Promise<FileReply> {
  const { order, item, shop } = job
  const ticket: Ticket = {
    number: order.number,
    subtitle: `Item ${order.items.indexOf(item) + 1} of ${order.items.length} · Ordered ${sayDate(order.createdAt)}`,
    due: sayDay(order.dueAt),
    hold: holdOf(job),
    product: item.productName,
    quantity: formatCount(item.qty),
    facts: factsOf(job),
    file: {
      heading: fileHeadingOf(item),
      names: picturedOf(item).map((file) => file.fileName),
      thumbnails: await thumbnailsOf(ctx, item),
    },
    notes: item.notes,
    findings: findingsOf(item),
    payment: paymentOf(job),
    label: {
      heading: order.deliveryMethod === 'collect' ? 'To be collected by' : 'Deliver to',
      to: customerOf(order),
      from: { name: order.shopName, lines: shopLines(shop) },
    },
  }
  return pdfReply(ctx, shop.userId, 'ticketPdf', [ticket], documentNames.ticket(order, item))
}
