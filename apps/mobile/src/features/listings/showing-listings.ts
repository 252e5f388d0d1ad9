import { routes } from '@printmarket/contract'

/** What a change to a listing makes old, on its owner's customer side too. */
export const showingListings = [
  routes.listOwnListings,
  routes.getListing,
  routes.getSeller,
  routes.listSellers,
  routes.listCategoryProducts,
]

export const showingShop = [routes.getOwnShop, ...showingListings]
