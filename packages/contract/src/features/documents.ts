import { type PressJob, type PressPlan, printAreaOf, sheetNames } from '@printmarket/domain'
import { z } from 'zod'
import { id } from '../fields.ts'
import type { Route } from '../route.ts'
import { type OrderItem, printFilesOf } from './orders.ts'

/** An item as the press sees it. One from a quote has no size, and cannot be imposed. */
export function pressJobOf({
  categoryId,
  productId,
  piece,
  qty,
  serials,
}: OrderItem): PressJob | null {
  if (!categoryId || !productId || !piece) return null
  const { size, sides, book } = piece
  const { bleedMm, round } = printAreaOf({ categoryId, productId, size })
  return { size, bleedMm, round, sides, qty, book, firstNumber: serials?.first }
}

const printSide = z.enum(['front', 'back'])
export type PrintSide = z.infer<typeof printSide>

type NamedOrder = { number: string; items: OrderItem[] }

/** Names begin with the order and the item, so that a job's files sort together in a shop's folder. */
function jobName({ number, items }: NamedOrder, { id, proof }: OrderItem): string {
  const position = items.findIndex((item) => item.id === id) + 1
  return `${number}-${position}${proof ? `-proof-${proof.version}` : ''}`
}

export const documentNames = {
  printFile(order: NamedOrder, item: OrderItem, side?: PrintSide): string {
    const format = item.piece
      ? 'pdf'
      : (printFilesOf(item)[side === 'back' ? 1 : 0]?.format ?? 'pdf')
    return `${jobName(order, item)}-${side ?? 'print'}.${format}`
  },
  ticket: (order: NamedOrder, item: OrderItem): string => `${jobName(order, item)}-ticket.pdf`,
  pressSheet: (
    order: NamedOrder,
    item: OrderItem,
    { sheet, parts }: PressPlan,
    part: number,
  ): string =>
    `${jobName(order, item)}-${sheet ?? 'full-size'}${parts.length > 1 ? `-part-${part}` : ''}.pdf`,
  receipt: ({ number }: NamedOrder): string => `${number}-receipt.pdf`,
  poster: 'counter-poster.pdf',
}

const itemQuery = z.object({ itemId: id.optional().describe('The first item, if left out') })

const pressSheetQuery = itemQuery.extend({
  sheet: z.enum(sheetNames).optional().describe('The shop’s own, if left out'),
  part: z.coerce.number().int().min(1).default(1).describe('Of a very long numbered run'),
})
export type PressSheetQuery = z.output<typeof pressSheetQuery>

export const documentRoutes = {
  getPrintFile: {
    method: 'GET',
    path: '/orders/:id/print-file',
    summary: 'Seller: an item’s approved proof, or else its artwork as the customer adjusted it',
    access: 'account',
    query: itemQuery.extend({
      side: printSide.optional().describe('One of two files. A quoted item’s are never joined.'),
    }),
    reply: 'file',
  },
  getPressSheet: {
    method: 'GET',
    path: '/orders/:id/press-sheet',
    summary: 'Seller: an item’s print file, imposed with crop marks',
    access: 'account',
    query: pressSheetQuery,
    reply: 'file',
  },
  getTicket: {
    method: 'GET',
    path: '/orders/:id/ticket',
    summary: 'Seller: an item’s one-page job ticket, with its address label',
    access: 'account',
    query: itemQuery,
    reply: 'file',
  },
  getReceipt: {
    method: 'GET',
    path: '/orders/:id/receipt',
    summary: 'An order’s receipt as a PDF, which is not a tax invoice',
    access: 'account',
    reply: 'file',
  },
  getPoster: {
    method: 'GET',
    path: '/shop/poster',
    summary: 'A counter poster with the QR code of one’s public shop page',
    access: 'account',
    reply: 'file',
  },
} as const satisfies Record<string, Route>
