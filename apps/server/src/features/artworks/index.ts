export { artworkCards, findArtwork } from './library.ts'
export { artworkEndpoints } from './routes.ts'
export { artworkData } from './personal-data.ts'
