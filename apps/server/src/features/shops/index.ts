export { createListing } from './listings/edit-listings.ts'
export { shopEndpoints } from './routes.ts'
export { createShop, updateShop } from './shop.ts'
