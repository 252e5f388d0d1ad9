import { documentNames, type OrderItem } from '@printmarket/contract'
import { formatCount, formatRupees } from '@printmarket/domain'
import type { Party, Receipt } from '@printmarket/print/documents'
import type { Context } from '../../context.ts'
import type { Caller } from '../../platform/caller.ts'
import type { FileReply } from '../../platform/http/endpoint.ts'
import { findOrder, type OrderRow } from '../orders/index.ts'
import { shopById } from './job.ts'
import { pdfReply } from './pdf-reply.ts'
import { standingOf } from './standing.ts'
import { customerOf, deliveryNames, present, sayDate, sayMoment, shopLines } from './wording.ts'

function lineOf({
  productName,
  size,
  choices,
  serials,
  qty,
  total,
}: OrderItem): Receipt['lines'][number] {
  const detail = present([
    size && `${size.width} × ${size.height} ${size.unit}`,
    ...choices.map(({ group, label }) => `${group}: ${label}`),
    serials && `Numbered ${serials.first} to ${serials.last}`,
  ])
  return {
    name: productName,
    detail: detail.join(' · '),
    qty: formatCount(qty),
    amount: formatRupees(total),
  }
}

function withGstin({ name, lines }: Party, gstin: string | null): Party {
  return { name, lines: present([...lines, gstin && `GSTIN ${gstin}`]) }
}

function deliveryOf({ deliveryMethod, deliveryFee }: OrderRow): Receipt['total'] {
  // Transport is paid outside the order, so ₹0 would be untrue.
  const amount = deliveryMethod === 'transport' ? 'Agreed with the shop' : formatRupees(deliveryFee)
  return { label: deliveryNames[deliveryMethod], amount }
}

export async function receiptOf(ctx: Context, caller: Caller, orderId: string): Promise<FileReply> {
  const order = await findOrder(ctx.db, caller, orderId)
  const shop = await shopById(ctx.db, order.shopId)
  const customer = await ctx.db
    .selectFrom('users')
    .select('gstin')
    .where('id', '=', order.customerId)
    .executeTakeFirstOrThrow()
  const { stamp, detail, sums } = standingOf(order)
  const amount = formatRupees(order.total)
  const receipt: Receipt = {
    // Only money that was received has a receipt.
    title: sums.includes('Paid') ? 'Receipt' : 'Order summary',
    number: order.number,
    date: sayDate(order.createdAt),
    shop: withGstin(
      { name: order.shopName || 'A closed shop', lines: shopLines(shop) },
      shop.gstin,
    ),
    customer: withGstin(customerOf(order), customer.gstin),
    lines: order.items.map(lineOf),
    charges: [{ label: 'Subtotal', amount: formatRupees(order.subtotal) }, deliveryOf(order)],
    total: { label: 'Total', amount },
    settlement: sums.map((label) => ({ label, amount })),
    standing: { stamp, detail, isPaid: stamp === 'Paid' },
    issued: sayMoment(ctx.now()),
  }
  return pdfReply(ctx, caller.id, 'receiptPdf', [receipt], documentNames.receipt(order))
}
