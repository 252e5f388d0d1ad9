import { randomUUID } from 'node:crypto'
import { type Address, type Listing, routes, type Shop, type User } from '@printmarket/contract'
import type { Point } from '@printmarket/domain'
import { type Client, clientOf } from './client.ts'
import { addressBody, type ListingBody, listingBody, type ShopBody, shopBody } from './factories.ts'

export type Person = Client & { sub: string; user: User }
export type Customer = Person & { address: Address }
export type Seller = Person & { shop: Shop; listing: Listing }

/** Signs in through the demo's issuer and trades the ID token, as the app does. */
export async function signIn(origin: string, sub: string): Promise<Client> {
  const { idToken } = await clientOf(origin).call(routes.issueDemoIdToken, { body: { sub } })
  const { token } = await clientOf(origin, idToken).call(routes.createSession)
  return clientOf(origin, token)
}

export async function newPerson(
  origin: string,
  role: 'customer' | 'seller',
  name = `Test ${role}`,
): Promise<Person> {
  const sub = randomUUID()
  const client = await signIn(origin, sub)
  return {
    ...client,
    sub,
    user: await client.call(routes.createProfile, { body: { role, name, phone: '98765 43210' } }),
  }
}

export async function newCustomer(
  origin: string,
  { name, at }: { name?: string; at?: Point } = {},
): Promise<Customer> {
  const person = await newPerson(origin, 'customer', name)
  return {
    ...person,
    address: await person.call(routes.createAddress, { body: addressBody.build(at) }),
  }
}

/** A seller with an open shop and one listing. */
export async function newSeller(
  origin: string,
  given: { shop?: Partial<ShopBody>; listing?: Partial<ListingBody> } = {},
): Promise<Seller> {
  const person = await newPerson(origin, 'seller')
  const shop = await person.call(routes.createShop, { body: shopBody.build(given.shop) })
  const listing = await person.call(routes.createListing, {
    body: listingBody.build(given.listing),
  })
  return { ...person, shop, listing }
}
