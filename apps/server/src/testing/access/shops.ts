import { routes } from '@printmarket/contract'
import { listingBody, moveThrough, type Seller, shopBody } from '../index.ts'
import { type AccessTable, anybody, bothSides, OK, signedIn, anyShop, sellerOnly } from './world.ts'

const madePublic = ({ seller }: { seller: Seller }): Promise<{ id: string }> =>
  seller.call(routes.updateShop, { body: { isPublic: true } })

export const shops: AccessTable = {
  listCategories: [signedIn],
  listProducts: [signedIn],
  getProduct: [signedIn, () => ({ id: 'flyer' })],
  getProductPicture: [anybody, () => ({ id: 'flyer' })],
  listCategoryProducts: [signedIn, () => ({ id: 'flyers' })],
  listSellers: [signedIn],
  listAreas: [signedIn],
  search: [signedIn, () => ({ query: { q: 'card' } })],
  getSeller: [signedIn, ({ seller }) => seller.shop],
  getPublicShop: [anybody, madePublic],
  listPublicShopReviews: [anybody, madePublic],
  listSellerReviews: [signedIn, ({ seller }) => seller.shop],
  listOwnShopReviews: [anyShop],
  getOrderReview: [bothSides, ({ order }) => order()],
  reviewOrder: [
    [401, 404, 404, 404, 403, OK],
    async ({ order, seller }) => {
      const { id } = await order()
      await seller.call(routes.markOfflinePaid, { id })
      await moveThrough(seller, { id }, 'accepted', 'printing', 'ready', 'shipped', 'delivered')
      return { id, body: { rating: 5 } }
    },
  ],
  getListing: [signedIn, ({ seller }) => seller.listing],
  createShop: [[401, 403, 409, 403, 409, 403], () => ({ body: shopBody.build() })],
  getOwnShop: [anyShop],
  updateShop: [anyShop],
  listOwnListings: [anyShop],
  createListing: [anyShop, () => ({ body: listingBody.build() })],
  updateListing: [sellerOnly, ({ seller }) => seller.listing],
  deleteListing: [sellerOnly, ({ seller }) => seller.listing],
}
