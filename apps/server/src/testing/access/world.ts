import { randomUUID } from 'node:crypto'
import { type RouteName, routes } from '@printmarket/contract'
import {
  cardPdf,
  type Client,
  clientOf,
  type Customer,
  formWith,
  generate,
  newCustomer,
  newSeller,
  pay,
  photo,
  placeOrder,
  type RawRequest,
  type Seller,
  upload,
} from '../index.ts'
import type { TestServer } from '../server.ts'

type Pay = (customer: Client, paymentId: string) => Promise<unknown>

type Make = () => Promise<{ id: string }>

export type World = { owner: Customer; seller: Seller } & Record<
  'concept' | 'orderedArtwork' | 'payment' | 'chat' | 'photoMessage' | 'complaint',
  Make
> & { order: () => ReturnType<typeof placeOrder> }

export const pdf = await cardPdf()
export const png = await photo(20, 20).png().toBuffer()

/** Ways to make each kind of record between a customer and a shop. */
export function worldOf(owner: Customer, seller: Seller, payFor: Pay = pay): World {
  const artwork = () => upload(owner, pdf)
  const order = () => placeOrder(owner, seller, 'offline')
  const orderedArtwork = async () => {
    const { id } = await artwork()
    await payFor(owner, (await placeOrder(owner, seller, 'online', 1, { artworkId: id })).paymentId)
    return { id }
  }
  const payment = async () => ({ id: (await placeOrder(owner, seller, 'online')).paymentId })
  const chat = () =>
    owner.call(routes.openThread, { body: { type: 'seller', sellerId: seller.shop.id } })
  const photoMessage = async () => {
    const { id: imageId } = await owner.call(routes.uploadChatImage, {
      form: formWith(png, 'a.png'),
    })
    return owner.call(routes.sendMessage, {
      id: (await chat()).id,
      body: { clientId: randomUUID(), imageId },
    })
  }
  const complaint = () => owner.call(routes.openThread, { body: { type: 'support' } })
  const concept = async () => ({ id: (await generate(owner, 'Asha Sweets')).artworks[0]?.id ?? '' })
  return {
    concept,
    owner,
    seller,
    order,
    orderedArtwork,
    payment,
    chat,
    photoMessage,
    complaint,
  }
}

/** New people and records for each route, so that what one call changes cannot sway another route. */
export async function newWorld({
  origin,
  newAgent,
}: TestServer): Promise<World & { callers: Record<string, Client> }> {
  const [owner, seller] = [await newCustomer(origin), await newSeller(origin)]
  const callers = {
    signedOut: clientOf(origin),
    otherCustomer: await newCustomer(origin),
    otherSeller: await newSeller(origin),
    support: await newAgent(),
    seller,
    owner,
  }
  return { ...worldOf(owner, seller), callers }
}

export const OK = 'ok'

//                  signed out, other customer, other seller, support, the seller, the owner
export const anybody = [OK, OK, OK, OK, OK, OK]
export const signedIn = [401, OK, OK, OK, OK, OK]
export const anyShop = [401, 403, OK, 403, OK, 403]
export const ownerOnly = [401, 404, 404, 404, 404, OK]
export const sellerOnly = [401, 404, 404, 404, OK, 404]
export const bothSides = [401, 404, 404, 404, OK, OK]
export const agentsOnly = [401, 403, 403, OK, 403, 403]
export const sellersMove = [401, 404, 404, 404, OK, 403]

/** For each route: what each kind of caller is answered, and how to make a request of the owner's. */
export type AccessTable = Partial<
  Record<
    RouteName,
    [answers: unknown[], request?: (world: World) => RawRequest | Promise<RawRequest | undefined>]
  >
>
