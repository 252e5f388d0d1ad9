export {
  type Catalogue,
  findProduct,
  loadCatalogue,
  productCard,
  readCatalogue,
} from './load-catalogue.ts'
export { catalogueEndpoints } from './routes.ts'
export { preparePictures } from './pictures.ts'
export {
  type EntryKind,
  insertCategory,
  insertProduct,
  markArchived,
  stockCatalogue,
} from './edit-catalogue.ts'
export { productsCalled } from './product-search.ts'
