import { routes } from '@printmarket/contract'
import { ownShopId } from '../../platform/caller.ts'
import { endpoint } from '../../platform/http/endpoint.ts'
import { onePage } from '../../platform/paging.ts'
import { notFound } from '../../platform/validation.ts'
import { createListing, deleteListing, updateListing } from './listings/edit-listings.ts'
import { getListing, listListings } from './listings/read-listings.ts'
import { listAreas } from './offers/list-areas.ts'
import { listSellers } from './offers/list-sellers.ts'
import { withOffers } from './offers/product-offers.ts'
import { searchSellers } from './offers/search-sellers.ts'
import { findShopPage } from './shop-page.ts'
import { createShop, findOwnShop, updateShop } from './shop.ts'

export const shopEndpoints = [
  endpoint(routes.createShop, (ctx, { caller, body }) => createShop(ctx, caller, body)),
  endpoint(routes.getOwnShop, (ctx, { caller }) => findOwnShop(ctx.db, caller)),
  endpoint(routes.updateShop, (ctx, { caller, body }) => updateShop(ctx, ownShopId(caller), body)),

  endpoint(routes.listOwnListings, async ({ db, catalogue }, { caller }) =>
    onePage(await listListings(db, catalogue, ownShopId(caller))),
  ),
  endpoint(routes.createListing, (ctx, { caller, body }) => createListing(ctx, caller, body)),
  endpoint(routes.getListing, (ctx, { caller, id }) => getListing(ctx, caller, id)),
  endpoint(routes.updateListing, (ctx, { caller, id, body }) =>
    updateListing(ctx, caller, id, body),
  ),
  endpoint(routes.deleteListing, (ctx, { caller, id }) => deleteListing(ctx, caller, id)),

  endpoint(routes.getSeller, (ctx, { caller, id }) => findShopPage(ctx, caller, id)),
  endpoint(routes.getPublicShop, (ctx, { id }) => findShopPage(ctx, null, id)),
  endpoint(routes.listSellers, (ctx, { query }) => listSellers(ctx.db, query)),
  endpoint(routes.listAreas, async (ctx) => onePage(await listAreas(ctx))),
  endpoint(routes.listCategoryProducts, async ({ db, catalogue }, { id, query }) => {
    const products = [...catalogue.products.values()].filter((product) => product.categoryId === id)
    if (products.length === 0) throw notFound()
    return onePage(await withOffers(db, products, query))
  }),
  endpoint(routes.search, async ({ db, catalogue }, { query }) => {
    const products = catalogue.search(query.q)
    return {
      products: await withOffers(db, products, query),
      shops: await searchSellers(db, query.q, query, { forgiving: products.length === 0 }),
    }
  }),
]
