import { randomUUID } from 'node:crypto'
import { API_PREFIX, type RouteName, routes } from '@printmarket/contract'
import { expect, test } from 'vitest'
import { createProfile } from './features/accounts/index.ts'
import {
  addressBody,
  addToCart,
  cardPdf,
  checkoutOf,
  clientOf,
  formWith,
  listingBody,
  move,
  newCustomer,
  newSeller,
  pay,
  placeOrder,
  type RawRequest,
  shopBody,
  signIn,
  upload,
} from './testing/index.ts'
import { startServer } from './testing/server.ts'

const { origin, ctx } = await startServer()
const pdf = await cardPdf()

/** New people and records for each route, so that what one call changes cannot sway another route. */
async function newWorld() {
  const [owner, seller] = [await newCustomer(origin), await newSeller(origin)]
  const agent = randomUUID()
  await createProfile(ctx, agent, { role: 'support', name: 'Agent', phone: '+919876543210' })
  const callers = {
    signedOut: clientOf(origin),
    otherCustomer: await newCustomer(origin),
    otherSeller: await newSeller(origin),
    support: await signIn(origin, agent),
    seller,
    owner,
  }
  const artwork = () => upload(owner, pdf)
  const order = () => placeOrder(owner, seller, 'offline')
  const orderedArtwork = async () => {
    const { id } = await artwork()
    await pay(owner, (await placeOrder(owner, seller, 'online', 1, { artworkId: id })).paymentId)
    return { id }
  }
  const payment = async () => ({ id: (await placeOrder(owner, seller, 'online')).paymentId })
  return { callers, owner, seller, artwork, order, orderedArtwork, payment }
}

type World = Awaited<ReturnType<typeof newWorld>>
const OK = 'ok'

//                  signed out, other customer, other seller, support, the seller, the owner
const anybody = [OK, OK, OK, OK, OK, OK]
const signedIn = [401, OK, OK, OK, OK, OK]
const anyShop = [401, 403, OK, 403, OK, 403]
const ownerOnly = [401, 404, 404, 404, 404, OK]
const sellerOnly = [401, 404, 404, 404, OK, 404]
const bothSides = [401, 404, 404, 404, OK, OK]
const sellersMove = [401, 404, 404, 404, OK, 403]

const table: Record<
  RouteName,
  [answers: unknown[], request?: (world: World) => RawRequest | Promise<RawRequest>]
> = {
  getConfig: [anybody],
  listDemoAccounts: [anybody],
  issueDemoIdToken: [anybody, () => ({ body: { sub: 'someone' } })],

  // These callers hold tokens of ours, and only an ID token starts a session.
  createSession: [[401, 401, 401, 401, 401, 401]],
  endSession: [signedIn],
  createProfile: [signedIn, () => ({ body: { role: 'customer', name: 'A', phone: '9876543210' } })],
  getProfile: [signedIn],
  updateProfile: [signedIn],
  listAddresses: [signedIn],
  createAddress: [signedIn, () => ({ body: addressBody.build() })],
  updateAddress: [ownerOnly, ({ owner }) => owner.address],
  deleteAddress: [ownerOnly, ({ owner }) => owner.address],

  listCategories: [signedIn],
  listProducts: [signedIn],
  getProduct: [signedIn, () => ({ id: 'flyer' })],
  getProductPicture: [anybody, () => ({ id: 'flyer' })],
  listCategoryProducts: [signedIn, () => ({ id: 'flyers' })],
  listSellers: [signedIn],
  listAreas: [signedIn],
  search: [signedIn, () => ({ query: { q: 'card' } })],
  getSeller: [signedIn, ({ seller }) => seller.shop],
  getListing: [signedIn, ({ seller }) => seller.listing],

  createShop: [[401, 403, 409, 403, 409, 403], () => ({ body: shopBody.build() })],
  getOwnShop: [anyShop],
  updateShop: [anyShop],
  getDashboard: [anyShop],
  listOwnListings: [anyShop],
  createListing: [anyShop, () => ({ body: listingBody.build() })],
  updateListing: [sellerOnly, ({ seller }) => seller.listing],
  deleteListing: [sellerOnly, ({ seller }) => seller.listing],

  uploadArtwork: [signedIn, () => ({ form: formWith(pdf, 'card.pdf') })],
  listArtworks: [signedIn],
  getArtwork: [ownerOnly, (world) => world.orderedArtwork()],
  renameArtwork: [
    ownerOnly,
    async (world) => ({ ...(await world.orderedArtwork()), body: { title: 'Mine' } }),
  ],
  deleteArtwork: [ownerOnly, (world) => world.orderedArtwork()],
  getArtworkFile: [bothSides, (world) => world.orderedArtwork()],
  getArtworkThumbnail: [bothSides, (world) => world.orderedArtwork()],
  getArtworkPreview: [bothSides, (world) => world.orderedArtwork()],

  getCart: [signedIn],
  addCartItem: [
    [401, OK, OK, OK, 409, OK],
    ({ seller }) => ({ body: { listingId: seller.listing.id, options: {}, qty: 1 } }),
  ],
  updateCartItem: [ownerOnly, ({ owner, seller }) => addToCart(owner, seller, 1)],
  removeCartItem: [ownerOnly, ({ owner, seller }) => addToCart(owner, seller, 1)],
  placeOrders: [
    ownerOnly,
    async ({ owner, seller }) => {
      await addToCart(owner, seller, 1)
      return { body: await checkoutOf(owner, 'offline'), idempotencyKey: 'key' }
    },
  ],

  listOrders: [signedIn],
  getOrder: [bothSides, (world) => world.order()],
  changeOrderStatus: [
    sellersMove,
    async (world) => ({ ...(await world.order()), body: { status: 'accepted' } }),
  ],
  setTrackingRef: [
    sellersMove,
    async (world) => ({ ...(await world.order()), body: { trackingRef: 'A1' } }),
  ],
  markOfflinePaid: [sellersMove, (world) => world.order()],
  markOfflineRefunded: [
    sellersMove,
    async ({ order, owner, seller }) =>
      move(owner, await seller.call(routes.markOfflinePaid, await order()), 'cancelled'),
  ],

  getWallet: [signedIn],
  topUpWallet: [signedIn, () => ({ body: { amount: 100 }, idempotencyKey: 'key' })],
  getPayment: [ownerOnly, (world) => world.payment()],
  confirmPayment: [
    ownerOnly,
    async (world) => ({ ...(await world.payment()), body: { outcome: 'succeeded' } }),
  ],
}

test('the table has every route that the server serves', async () => {
  const { paths } = await (await fetch(`${origin}/api/docs/json`)).json()
  const served = Object.entries(paths).flatMap(([path, methods]) =>
    Object.keys(methods).map((method) => `${method.toUpperCase()} ${path.replace('{id}', ':id')}`),
  )
  const listed = Object.keys(table).map(
    (name) => `${routes[name].method} ${API_PREFIX}${routes[name].path}`,
  )
  expect(served.sort()).toEqual(listed.sort())
  expect(Object.keys(routes).sort()).toEqual(Object.keys(table).sort())
})

test.each(Object.entries(table))(
  '%s answers each kind of caller as the table says',
  async (name, [answers, prepare]) => {
    const world = await newWorld()
    const request = await prepare?.(world)
    const actual = {}
    for (const [kind, caller] of Object.entries(world.callers)) {
      const response = await caller.send(routes[name], request)
      await response.arrayBuffer()
      actual[kind] = response.ok ? OK : response.status
    }
    expect(actual).toEqual(
      Object.fromEntries(Object.keys(world.callers).map((kind, at) => [kind, answers[at]])),
    )
  },
)

test('a list holds nothing of anybody else’s', async () => {
  const { callers, owner, seller, orderedArtwork } = await newWorld()
  const { id: artworkId } = await orderedArtwork()
  const [order] = (await owner.call(routes.listOrders)).items
  await move(owner, order, 'cancelled')
  const line = await addToCart(owner, seller, 1)
  const secrets = new RegExp([artworkId, order.id, line.id, owner.address.id].join('|'))
  for (const stranger of [callers.otherCustomer, callers.otherSeller, callers.support]) {
    for (const route of [
      routes.listOrders,
      routes.listArtworks,
      routes.listAddresses,
      routes.getCart,
      routes.getWallet,
      routes.getDashboard,
    ]) {
      for (const as of ['customer', 'seller'])
        expect(await (await stranger.send(route, { query: { as } })).text()).not.toMatch(secrets)
    }
  }
})
