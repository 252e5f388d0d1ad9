import { randomUUID } from 'node:crypto'
import { API_PREFIX, type RouteName, routes } from '@printmarket/contract'
import { expect, test } from 'vitest'
import {
  addressBody,
  addToCart,
  cardPdf,
  checkoutOf,
  clientOf,
  formWith,
  generate,
  listingBody,
  move,
  newCustomer,
  newSeller,
  pay,
  placeOrder,
  type RawRequest,
  shopBody,
  photo,
  tell,
  upload,
} from './testing/index.ts'
import { startServer } from './testing/server.ts'

const { origin, newAgent } = await startServer()
const pdf = await cardPdf()
const png = await photo(20, 20).png().toBuffer()

/** New people and records for each route, so that what one call changes cannot sway another route. */
async function newWorld() {
  const [owner, seller] = [await newCustomer(origin), await newSeller(origin)]
  const callers = {
    signedOut: clientOf(origin),
    otherCustomer: await newCustomer(origin),
    otherSeller: await newSeller(origin),
    support: await newAgent(),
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
  const concept = async () => (await generate(owner, 'Asha Sweets')).artworks[0]
  return {
    concept,
    callers,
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

type World = Awaited<ReturnType<typeof newWorld>>
const OK = 'ok'

//                  signed out, other customer, other seller, support, the seller, the owner
const anybody = [OK, OK, OK, OK, OK, OK]
const signedIn = [401, OK, OK, OK, OK, OK]
const anyShop = [401, 403, OK, 403, OK, 403]
const ownerOnly = [401, 404, 404, 404, 404, OK]
const sellerOnly = [401, 404, 404, 404, OK, 404]
const bothSides = [401, 404, 404, 404, OK, OK]
const agentsOnly = [401, 403, 403, OK, 403, 403]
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

  openThread: [
    bothSides,
    async (world) => ({ body: { type: 'seller', orderId: (await world.order()).id } }),
  ],
  listThreads: [signedIn],
  countUnread: [signedIn],
  getThread: [bothSides, (world) => world.chat()],
  listMessages: [[401, 404, 404, OK, 404, OK], (world) => world.complaint()],
  sendMessage: [
    bothSides,
    async (world) => ({ ...(await world.chat()), body: { clientId: randomUUID(), text: 'Hello' } }),
  ],
  markRead: [bothSides, async (world) => ({ ...(await world.chat()), body: { seq: 1 } })],
  uploadChatImage: [signedIn, () => ({ form: formWith(png, 'a.png') })],
  getMessageImage: [bothSides, (world) => world.photoMessage()],
  getMessageThumbnail: [bothSides, (world) => world.photoMessage()],
  report: [
    bothSides,
    async (world) => ({
      body: {
        clientId: randomUUID(),
        kind: 'message',
        targetId: (await world.photoMessage()).id,
        reason: 'Rude',
      },
    }),
  ],
  registerPushToken: [signedIn, () => ({ body: { token: 'ExpoPushToken[a]' } })],

  listInbox: [agentsOnly],
  getCase: [agentsOnly, (world) => world.complaint()],
  closeThread: [agentsOnly, (world) => world.complaint()],
  creditWallet: [
    agentsOnly,
    async (world) => ({
      ...(await world.complaint()),
      body: { amount: 1, reason: 'Sorry' },
      idempotencyKey: 'key',
    }),
  ],

  failNextGeneration: [signedIn],
  generateDesigns: [
    signedIn,
    () => ({ body: { productId: 'sticker', prompt: 'Asha Sweets' }, idempotencyKey: 'key' }),
  ],
  getDesignJob: [ownerOnly, ({ owner }) => generate(owner, 'Asha Sweets')],
  getDesign: [ownerOnly, (world) => world.concept()],
  saveArtwork: [ownerOnly, (world) => world.concept()],
  correctDesign: [ownerOnly, (world) => world.concept()],
  refineDesign: [
    ownerOnly,
    async (world) => ({
      ...(await world.concept()),
      body: { change: 'darker' },
      idempotencyKey: 'key',
    }),
  ],
  matchDesign: [
    ownerOnly,
    async (world) => ({
      ...(await world.concept()),
      body: { productId: 'flyer' },
      idempotencyKey: 'key',
    }),
  ],
  listAiUsage: [signedIn],

  getSubscription: [signedIn],
  restorePlan: [signedIn],
  managePlan: [signedIn, () => ({ body: { nextPlan: 'free' } })],
  purchasePlan: [
    signedIn,
    () => ({ body: { plan: 'basic', paymentMethod: 'online' }, idempotencyKey: 'key' }),
  ],

  previewDeletion: [signedIn],
  exportData: [signedIn],
  deleteAccount: [signedIn, () => ({ body: { confirmation: 'DELETE' } })],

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
  const { callers, owner, seller, orderedArtwork, chat } = await newWorld()
  const { id: artworkId } = await orderedArtwork()
  const [order] = (await owner.call(routes.listOrders)).items
  await move(owner, order, 'cancelled')
  const line = await addToCart(owner, seller, 1)
  const { threadId } = await tell(owner, await chat(), 'Hello')
  const secrets = new RegExp([threadId, artworkId, order.id, line.id, owner.address.id].join('|'))
  for (const stranger of [callers.otherCustomer, callers.otherSeller, callers.support]) {
    for (const route of [
      routes.listOrders,
      routes.listArtworks,
      routes.listAddresses,
      routes.getCart,
      routes.getWallet,
      routes.getDashboard,
      routes.listThreads,
      routes.listInbox,
      routes.exportData,
    ]) {
      for (const as of ['customer', 'seller'])
        expect(await (await stranger.send(route, { query: { as } })).text()).not.toMatch(secrets)
    }
  }
})
