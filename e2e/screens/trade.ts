import { listingInput, routes } from '@printmarket/contract'
import type { Point } from '@printmarket/domain'
import {
  type Client,
  generate,
  newPerson,
  type Seller,
  shopBody,
} from '@printmarket/server/testing'

/** A shop with nothing on sale. */
export async function openShop(origin: string, shopName: string, at: Point) {
  const owner = await newPerson(origin, 'seller', 'Farhan Sheikh')
  const body = shopBody.build({
    ...at,
    shopName,
    locality: 'Civil Lines',
    deliveryMethods: ['courier', 'transport', 'collect'],
  })
  return { ...owner, shop: await owner.call(routes.createShop, { body }) }
}

/** The shop, as the seller of one more product at its starter's prices. */
export async function selling(owner: Omit<Seller, 'listing'>, productId: string): Promise<Seller> {
  const { starter } = await owner.call(routes.getProduct, { id: productId })
  const body = listingInput.parse({ ...starter, productId })
  return { ...owner, listing: await owner.call(routes.createListing, { body }) }
}

/** Generates four concepts, and keeps the first in the library. */
export async function design(person: Client, prompt: string, productId?: string) {
  const { id: jobId, artworks } = await generate(person, prompt, productId)
  const artworkId = artworks[0]?.id ?? ''
  await person.call(routes.saveArtwork, { id: artworkId })
  return { jobId, artworkId }
}
