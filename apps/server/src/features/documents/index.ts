export { documentEndpoints } from './routes.ts'
