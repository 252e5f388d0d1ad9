export { supportEndpoints } from './routes.ts'
