import { type Artwork, routes } from '@printmarket/contract'
import { router } from 'expo-router'
import { handBack } from '../artworks/awaited-design'

/** The routes whose answers say what an artwork is called, and whether it is in the library. */
export const showingArtworks = [
  routes.listArtworks,
  routes.getArtwork,
  routes.getDesign,
  routes.getDesignJob,
  routes.getCart,
]

/** Takes the artwork to the Customise that asked for it, or else to the shops that print the product. */
export function orderArtwork(artwork: Artwork, productId: string): void {
  if (handBack(artwork)) return
  router.push({ pathname: `/products/${productId}`, params: { artworkId: artwork.id } })
}
