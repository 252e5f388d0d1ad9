import type { Trx } from '../../platform/database/index.ts'
import { publish } from '../../platform/events.ts'

/** Tells agents that an order has changed, if a support thread links it. Its shop's owner is no agent to it. */
export async function tellSupport(trx: Trx, by: 'id' | 'checkoutId', value: string): Promise<void> {
  const linked = await trx
    .selectFrom('orders')
    .innerJoin('threads', 'threads.orderId', 'orders.id')
    .select(['orders.id', 'orders.shopId'])
    .distinct()
    .where(`orders.${by}`, '=', value)
    .where('threads.type', '=', 'support')
    .execute()
  for (const { id, shopId } of linked)
    await publish(trx, {
      kind: 'live',
      to: ['support'],
      except: [`shop:${shopId}`],
      event: { type: 'case_updated', orderId: id },
    })
}
