import { limits } from '@printmarket/domain'
import { z } from 'zod'
import { id, lat, lng, paise, queryNumber, requiredText } from '../fields.ts'
import { pageOf, pageQuery } from '../paging.ts'
import type { Route } from '../route.ts'
import { because } from '../words/index.ts'
import { productCard, qty } from './catalogue.ts'
import { listing } from './listings.ts'
import { ownShop, shop } from './shops.ts'

/** Where the customer is. Without it, shops are ranked by rating and have no distance. */
const near = z
  .object({
    lat: queryNumber.pipe(lat).optional(),
    lng: queryNumber.pipe(lng).optional(),
    withinKm: queryNumber.pipe(z.number().min(1).max(limits.radiusKm)).optional(),
  })
  .refine((query) => (query.lat === undefined) === (query.lng === undefined), {
    ...because('both_coordinates'),
    path: ['lng'],
  })
export type Near = z.output<typeof near>

const shopCard = shop.omit({ paused: true }).extend({
  distanceM: z.int().nullable(),
  /** With the next three, the shop's cheapest listing of the product or category asked for. */
  listingId: id.nullable(),
  fromPrice: paise.nullable(),
  fromQty: qty.nullable(),
  turnaroundDays: z.int().nullable(),
})
export type ShopCard = z.infer<typeof shopCard>

/** The last three are null where no shop in range prints the product. */
const productOffer = productCard.extend({
  fromPrice: paise.nullable(),
  fromQty: qty.nullable(),
  nearest: shopCard
    .pick({ id: true, shopName: true, lat: true, lng: true, distanceM: true, rating: true })
    .nullable(),
})
export type ProductOffer = z.infer<typeof productOffer>

const shopPage = ownShop
  .pick({ address: true, hours: true, shopPhone: true, isPublic: true })
  .extend({ ...shop.shape, listings: z.array(listing) })
export type ShopPage = z.infer<typeof shopPage>

const area = z.object({ locality: z.string(), city: z.string(), lat, lng, shopCount: z.int() })
export type Area = z.infer<typeof area>

export const offerRoutes = {
  listSellers: {
    method: 'GET',
    path: '/sellers',
    summary: 'List the shops that deliver to a place, nearest first',
    access: 'account',
    query: near.safeExtend({
      ...pageQuery.shape,
      productId: id.optional(),
      categoryId: id.optional(),
    }),
    reply: pageOf(shopCard),
  },
  getSeller: {
    method: 'GET',
    path: '/sellers/:id',
    summary: 'Read a shop’s page, with the listings that it has on sale',
    access: 'account',
    reply: shopPage,
  },
  getPublicShop: {
    method: 'GET',
    path: '/shops/:id',
    summary: 'Read the page of a shop that has made it public',
    access: 'public',
    reply: shopPage,
  },
  listCategoryProducts: {
    method: 'GET',
    path: '/categories/:id/products',
    summary: 'List a category’s products with their from-price and nearest shop',
    access: 'account',
    query: near,
    reply: pageOf(productOffer),
  },
  search: {
    method: 'GET',
    path: '/search',
    summary: 'Search products and shops, forgiving typos',
    access: 'account',
    query: near.safeExtend({ q: requiredText(100) }),
    reply: z.object({ products: z.array(productOffer), shops: z.array(shopCard) }),
  },
  listAreas: {
    method: 'GET',
    path: '/areas',
    summary: 'List the 200 areas with the most shops, busiest city first',
    access: 'account',
    reply: pageOf(area),
  },
} as const satisfies Record<string, Route>
