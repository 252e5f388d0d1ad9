import { routes } from '@printmarket/contract'
import { endpoint } from '../../platform/http/endpoint.ts'
import { onePage } from '../../platform/paging.ts'
import { findProduct, productCard } from './load-catalogue.ts'
import { pictureOfProduct } from './pictures.ts'

export const catalogueEndpoints = [
  endpoint(routes.listCategories, ({ catalogue }) => onePage(catalogue.categories)),
  endpoint(routes.listProducts, ({ catalogue }) =>
    onePage([...catalogue.products.values()].map(productCard)),
  ),
  endpoint(routes.getProductPicture, (ctx, { id }) => pictureOfProduct(ctx, id)),
  endpoint(routes.getProduct, ({ catalogue }, { id }) => {
    const product = findProduct(catalogue, id)
    return { ...productCard(product), starter: product.starter }
  }),
]
