import { routes } from '@printmarket/contract'
import { useMutation, type UseMutationResult, useQueryClient } from '@tanstack/react-query'
import { api } from '@/data/api'
import { refresh } from '@/data/queries'
import { showingListings } from './showing-listings'
import { starterListing } from './standard-choices'

/** Skips what is already listed, so that trying again after a failure half way repeats nothing. */
async function listStarters(productIds: string[]): Promise<void> {
  const { items } = await api(routes.listOwnListings)
  const unlisted = productIds.filter((id) => !items.some((listing) => listing.productId === id))
  const products = await Promise.all(unlisted.map((id) => api(routes.getProduct, { id })))
  // One at a time: the server locks the shop for each, and none is in flight when a failure shows.
  for (const product of products) await api(routes.createListing, { body: starterListing(product) })
}

/** Puts products on sale at their starter prices. */
export function useListStarters(): UseMutationResult<void, Error, string[]> {
  const queryClient = useQueryClient()
  return useMutation({
    mutationFn: listStarters,
    onSettled: () => refresh(queryClient, showingListings),
  })
}
