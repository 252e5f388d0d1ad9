import { type Phrase, phrase } from '@printmarket/contract'
import type { Trx } from '../../platform/database/index.ts'
import { publish } from '../../platform/events.ts'
import { notify } from '../notifications/index.ts'

/** No money leaves a shop's earnings without its owner hearing of it. */
export async function tellShop(trx: Trx, shopId: string, body: Phrase, at: Date): Promise<void> {
  await publish(trx, { kind: 'live', to: [`shop:${shopId}`], event: { type: 'earnings' } })
  await notify(
    { now: () => at },
    trx,
    { shopId },
    {
      title: phrase('pushes.earnings'),
      body,
      data: { screen: 'earnings', id: shopId, as: 'seller' },
    },
  )
}
