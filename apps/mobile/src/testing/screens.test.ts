import { beforeAll, expect, jest, test } from '@jest/globals'
import { routes } from '@printmarket/contract'
import {
  addToCart,
  cardPdf,
  newCustomer,
  newSeller,
  placeOrder,
  signIn,
  tell,
  topUp,
  upload,
} from '@printmarket/server/testing'
import AsyncStorage from '@react-native-async-storage/async-storage'
import NetInfo from '@react-native-community/netinfo'
import { act, screen, waitFor } from '@testing-library/react-native'
import { File, Paths } from 'expo-file-system'
import { router } from 'expo-router'
import { launch, launchAs, origin, see, tap, type } from './phone'

let customer, seller, order, chat, ticket

beforeAll(async () => {
  seller = await newSeller(origin)
  customer = await newCustomer(origin, { name: 'Meena Joshi' })
  const artwork = await upload(customer, await cardPdf())
  await topUp(customer, 200_000)
  order = await placeOrder(customer, seller, 'wallet', 500, { artworkId: artwork.id })
  await addToCart(customer, seller, 100)
  chat = await customer.call(routes.openThread, { body: { type: 'seller', orderId: order.id } })
  await tell(seller, chat, 'Matte or gloss?')
  ticket = await customer.call(routes.openThread, { body: { type: 'support', orderId: order.id } })
  await tell(customer, ticket, 'Where is my order?')
})

async function visit(screens) {
  for (const [path, text] of screens) {
    await act(() => router.push(path))
    await see(text)
  }
}

test('a customer’s screens open', async () => {
  await launchAs(customer)
  await see('Namaste, Meena')
  await visit([
    ['/location', /here now/],
    ['/search', 'Search'],
    [`/shops/${seller.shop.id}`, seller.shop.shopName],
    ['/cart', 'Before delivery'],
    ['/checkout', 'Summary'],
    [`/orders/${order.id}`, 'Paid from wallet'],
    ['/wallet', '₹1,500.00'],
    ['/library', 'card'],
    ['/subscription', '8 credits left'],
    ['/help', /Where is my order/],
    ['/account/profile', 'Copy my account id'],
    [`/account/addresses/${customer.address.id}`, 'Where is it?'],
    ['/account/delete', new RegExp(order.number)],
  ])
})

test('a seller’s screens open', async () => {
  await launchAs(seller, '/seller')
  await see(seller.shop.shopName)
  await visit([
    [`/seller/orders/${order.id}`, 'To print'],
    [`/seller/chats/${chat.id}`, 'Matte or gloss?'],
    ['/seller/shop', /Courier/],
    ['/seller/earnings', /Pending/],
    ['/seller/listings/new', /Banner/],
    [`/seller/listings/${seller.listing.id}`, 'What customers pay'],
  ])
})

test('a support agent’s screens open', async () => {
  await launchAs(await signIn(origin, 'demo-support'), '/support')
  await see(/Meena Joshi/)
  await visit([[`/support/${ticket.id}`, 'Where is my order?']])
})

test('a message is sent, and the answer arrives by the socket', async () => {
  await launchAs(customer, `/chats/${chat.id}`)
  await type('Message', 'Matte, please')
  await tap('Send')
  await see('Matte, please')
  await tell(seller, chat, 'Matte it is')
  await see('Matte it is')
})

test('a prompt becomes concepts', async () => {
  await launchAs(customer, '/design')
  await type('Describe your design', 'Meena Sweets, Nagpur, 98765 43210')
  await tap('Generate')
  await tap(/Concept 1/)
  await see(/Refine/)
})

test('orders open after two restarts with no network, and sign-out then leaves nothing behind', async () => {
  const stored = async () =>
    JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()))
  const download = new File(Paths.cache, 'my-data.json')
  download.writeSync('{}')
  await launchAs(customer, '/orders')
  await waitFor(async () => expect(await stored()).toContain(order.number))

  const network = jest
    .spyOn(globalThis, 'fetch')
    .mockRejectedValue(new TypeError('Network request failed'))
  for (let restart = 0; restart < 2; restart++) {
    await screen.unmount()
    jest.mocked(NetInfo.fetch).mockResolvedValueOnce({ isConnected: false })
    await launch('/orders')
    await see('Offline')
    await see(new RegExp(order.number))
  }
  await tap('Account', 'tab')
  await tap('Sign out')
  await waitFor(async () => expect([await stored(), download.exists]).toEqual(['[]', false]))
  network.mockRestore()
})
