export { returnToCart } from './edit-cart.ts'
export { type PricedGroup, takeFromCart } from './read-cart.ts'
export { cartEndpoints } from './routes.ts'
export { cartData } from './personal-data.ts'
