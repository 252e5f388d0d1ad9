import { accounts } from './accounts.ts'
import { artworks } from './artworks.ts'
import { chat } from './chat.ts'
import { documents } from './documents.ts'
import { money } from './money.ts'
import { orders } from './orders.ts'
import { shops } from './shops.ts'
import type { AccessTable } from './world.ts'

export const accessTable: AccessTable = {
  ...accounts,
  ...shops,
  ...artworks,
  ...orders,
  ...chat,
  ...money,
  ...documents,
}
