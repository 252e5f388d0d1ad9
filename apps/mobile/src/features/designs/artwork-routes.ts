import { routes } from '@printmarket/contract'
import { router } from 'expo-router'

/** The routes whose answers say what an artwork is called, and whether it is in the library. */
export const showingArtworks = [
  routes.listArtworks,
  routes.getArtwork,
  routes.getDesign,
  routes.getDesignJob,
  routes.getCart,
]

/** Goes to the shops that print a product, and takes the artwork along to Customise. */
export function orderArtwork(artworkId: string, productId: string): void {
  router.push({ pathname: `/products/${productId}`, params: { artworkId } })
}
