import { routes } from '@printmarket/contract'
import { addToCart, checkoutOf, move } from '../index.ts'
import {
  type AccessTable,
  signedIn,
  anyShop,
  ownerOnly,
  bothSides,
  sellersMove,
  OK,
} from './world.ts'

export const orders: AccessTable = {
  getDashboard: [anyShop],
  getCart: [signedIn],
  addCartItem: [
    [401, OK, OK, OK, 409, OK],
    ({ seller }) => ({ body: { listingId: seller.listing.id, options: {}, qty: 1 } }),
  ],
  updateCartItem: [ownerOnly, ({ owner, seller }) => addToCart(owner, seller, 1)],
  removeCartItem: [ownerOnly, ({ owner, seller }) => addToCart(owner, seller, 1)],
  placeOrders: [
    ownerOnly,
    async ({ owner, seller }) => {
      await addToCart(owner, seller, 1)
      return { body: await checkoutOf(owner, 'offline'), idempotencyKey: 'key' }
    },
  ],
  listOrders: [signedIn],
  getOrder: [bothSides, (world) => world.order()],
  changeOrderStatus: [
    sellersMove,
    async (world) => ({ ...(await world.order()), body: { status: 'accepted' } }),
  ],
  setTrackingRef: [
    sellersMove,
    async (world) => ({ ...(await world.order()), body: { trackingRef: 'A1' } }),
  ],
  markOfflinePaid: [sellersMove, (world) => world.order()],
  markOfflineRefunded: [
    sellersMove,
    async ({ order, owner, seller }) =>
      move(owner, await seller.call(routes.markOfflinePaid, await order()), 'cancelled'),
  ],
}
