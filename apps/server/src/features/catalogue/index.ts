export { type Catalogue, findProduct, loadCatalogue, productCard } from './load-catalogue.ts'
export { catalogueEndpoints } from './routes.ts'
export { preparePictures } from './pictures.ts'
