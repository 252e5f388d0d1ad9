import { z } from 'zod'
import type { Report, Reversal } from '../payment-provider.ts'
import { orderEntity, type PaymentEntity, paymentEntity } from './client.ts'

const reversalEntity = z.object({
  id: z.string(),
  payment_id: z.string(),
  amount: z.int().positive(),
  status: z.string(),
})

const event = z.object({
  payload: z
    .object({
      payment: z.object({ entity: paymentEntity }),
      order: z.object({ entity: orderEntity }),
      payment_link: z.object({ entity: z.object({ reference_id: z.string().nullish() }) }),
      refund: z.object({ entity: reversalEntity }),
      dispute: z.object({ entity: reversalEntity }),
    })
    .partial()
    .default({}),
})
type Event = z.infer<typeof event>

/** How a refund or a dispute can end. With any other status it is still open. */
const endings: Record<string, Reversal['status']> = {
  processed: 'taken',
  failed: 'kept',
  lost: 'taken',
  won: 'kept',
  closed: 'kept',
}

export function readEvent(body: Buffer): Event {
  return event.parse(JSON.parse(body.toString()))
}

/** Money that is only authorised is not ours yet: Razorpay goes on to capture it or to refund it. */
export function reportOf({ id, amount, currency, status }: PaymentEntity): Report | undefined {
  if (status === 'captured' && currency === 'INR') return { outcome: 'succeeded', ref: id, amount }
  return status === 'failed' ? { outcome: 'failed' } : undefined
}

export function reversalOf({ refund, dispute }: Event['payload']): Reversal | undefined {
  const entity = (refund ?? dispute)?.entity
  return (
    entity && {
      kind: refund ? 'refund' : 'dispute',
      ref: entity.id,
      captureRef: entity.payment_id,
      amount: entity.amount,
      status: endings[entity.status] ?? 'open',
    }
  )
}
