import { beforeAll, expect, jest, test } from '@jest/globals'
import { routes } from '@printmarket/contract'
import { newCustomer, newSeller, placeOrder, tell } from '@printmarket/server/testing'
import AsyncStorage from '@react-native-async-storage/async-storage'
import NetInfo from '@react-native-community/netinfo'
import { screen, waitFor } from '@testing-library/react-native'
import { File, Paths } from 'expo-file-system'
import { launch, launchAs, origin, see, tap, type } from './phone'

let customer, seller, order, chat

beforeAll(async () => {
  seller = await newSeller(origin)
  customer = await newCustomer(origin)
  order = await placeOrder(customer, seller, 'offline')
  chat = await customer.call(routes.openThread, { body: { type: 'seller', orderId: order.id } })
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
