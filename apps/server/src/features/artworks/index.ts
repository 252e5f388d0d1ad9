export { artworkCards } from './library.ts'
export { artworkEndpoints } from './routes.ts'
