export { audit } from './audit.ts'
export { expireCheckouts } from './expire-checkouts.ts'
export { settlementEndpoints } from './routes.ts'
