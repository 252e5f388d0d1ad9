export { type Catalogue, findProduct, loadCatalogue, productCard } from './load-catalogue.ts'
export { catalogueEndpoints } from './routes.ts'
export { drawCoverPictures } from './pictures.ts'
