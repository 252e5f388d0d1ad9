export { checkoutEndpoints } from './routes.ts'
