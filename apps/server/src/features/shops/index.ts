export { createListing } from './listings/edit-listings.ts'
export { shopEndpoints } from './routes.ts'
export { createShop, findShop, updateShop } from './shop.ts'
export { shopData } from './personal-data.ts'
