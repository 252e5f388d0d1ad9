import { listingBody, shopBody } from '../index.ts'
import { type AccessTable, anybody, signedIn, anyShop, sellerOnly } from './world.ts'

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
  getListing: [signedIn, ({ seller }) => seller.listing],
  createShop: [[401, 403, 409, 403, 409, 403], () => ({ body: shopBody.build() })],
  getOwnShop: [anyShop],
  updateShop: [anyShop],
  listOwnListings: [anyShop],
  createListing: [anyShop, () => ({ body: listingBody.build() })],
  updateListing: [sellerOnly, ({ seller }) => seller.listing],
  deleteListing: [sellerOnly, ({ seller }) => seller.listing],
}
