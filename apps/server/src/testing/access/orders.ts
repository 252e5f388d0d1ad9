import { routes } from '@printmarket/contract'
import { addToCart, checkoutOf, move, NAGPUR, sendProof, sendQuote, upload } from '../index.ts'
import {
  type AccessTable,
  signedIn,
  anyShop,
  ownerOnly,
  bothSides,
  sellersMove,
  OK,
  pdf,
  type World,
} from './world.ts'

const customersMove = [401, 404, 404, 404, 403, OK]
const accepted = async ({ seller, order }: World) => move(seller, await order(), 'accepted')
const proof = async (world: World) => sendProof(world.seller, await accepted(world))
const quote = ({ seller, owner }: World) => sendQuote(seller, owner)
const piece = { size: { widthMm: 89, heightMm: 51 }, gsm: 300, sides: 1, sheets: 1 }

export const orders: AccessTable = {
  compareShops: [
    signedIn,
    () => ({
      body: { productId: 'visiting-card', job: { choices: [], piece, qty: 1 }, ...NAGPUR },
    }),
  ],
  sendProof: [
    sellersMove,
    async (world) => {
      const { id, items } = await accepted(world)
      return {
        id,
        body: { itemId: items[0]?.id, artworkId: (await upload(world.seller, pdf)).id },
        idempotencyKey: 'key',
      }
    },
  ],
  getProofThumbnail: [bothSides, proof],
  getProofPreview: [bothSides, proof],
  approveProof: [customersMove, proof],
  requestProofChanges: [
    customersMove,
    async (world) => ({ ...(await proof(world)), body: { changes: 'Bluer' } }),
  ],
  withdrawProof: [sellersMove, proof],
  getQuote: [bothSides, quote],
  addQuoteToCart: [customersMove, quote],
  withdrawQuote: [sellersMove, quote],
  getRepeat: [
    ownerOnly,
    async (world) => {
      const { id, items } = await world.order()
      return { id, query: { itemId: items[0]?.id } }
    },
  ],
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
