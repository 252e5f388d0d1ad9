import { routes } from '@printmarket/contract'
import { placeOrder, upload } from '../index.ts'
import { type AccessTable, bothSides, OK, pdf, sellerOnly } from './world.ts'

const forTheShop: AccessTable['getTicket'] = [
  sellerOnly,
  async ({ owner, seller }) =>
    placeOrder(owner, seller, 'offline', 1, {
      artworkId: (await upload(owner, pdf)).id,
      artworkUse: { accepted: true },
    }),
]

export const documents: AccessTable = {
  getPrintFile: forTheShop,
  getPressSheet: forTheShop,
  getTicket: forTheShop,
  getReceipt: [bothSides, (world) => world.order()],
  getPoster: [
    [401, 403, 409, 403, OK, 403],
    async ({ seller }) => {
      await seller.call(routes.updateShop, { body: { isPublic: true } })
      return {}
    },
  ],
}
