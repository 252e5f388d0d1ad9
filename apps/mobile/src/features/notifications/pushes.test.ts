import { beforeEach, expect, jest, test } from '@jest/globals'
import { pathOf, routes } from '@printmarket/contract'
import { newCustomer, newSeller, placeOrder, tell } from '@printmarket/server/testing'
import { act, waitFor } from '@testing-library/react-native'
import * as Notifications from 'expo-notifications'
import { launchAs, origin, see, tap, type } from '@/testing/phone'

jest.mock('expo-constants', () => {
  const real = jest.requireActual('expo-constants')
  const expoConfig = { scheme: 'printmarket', extra: { eas: { projectId: 'project' } } }
  return { ...real, __esModule: true, default: { ...real.default, expoConfig } }
})

jest.mock('expo-notifications', () => ({
  AndroidImportance: { HIGH: 6 },
  PermissionStatus: { DENIED: 'denied' },
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  getExpoPushTokenAsync: async () => ({ data: 'ExponentPushToken[phone]' }),
  getLastNotificationResponse: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  addNotificationResponseReceivedListener: jest.fn(() => ({ remove() {} })),
  dismissAllNotificationsAsync: jest.fn(),
}))

const phone = jest.mocked(Notifications)
const tapOn = (data) => ({ notification: { request: { content: { data } } } })

beforeEach(() => {
  phone.getPermissionsAsync.mockResolvedValue({ granted: false, canAskAgain: true })
  phone.requestPermissionsAsync.mockReset()
})

test('a tapped push opens its screen, from a cold start and while the app runs', async () => {
  const [seller, customer] = [await newSeller(origin), await newCustomer(origin)]
  const order = await placeOrder(customer, seller, 'offline')
  const chat = await customer.call(routes.openThread, {
    body: { type: 'seller', orderId: order.id },
  })
  await tell(customer, chat, 'By Friday, please')

  phone.getLastNotificationResponse.mockReturnValueOnce(
    tapOn({ screen: 'order', id: order.id, as: 'seller' }),
  )
  await launchAs(seller)
  await see('To print')
  await tap('Back')
  await see('In progress')

  const [hear] = phone.addNotificationResponseReceivedListener.mock.lastCall
  await act(() => hear(tapOn({ screen: 'thread', id: chat.id, as: 'seller' })))
  await see('By Friday, please')
})

test('permission is asked once there is a reply to wait for, and the phone is then registered', async () => {
  const customer = await newCustomer(origin)
  const chat = await customer.call(routes.openThread, { body: { type: 'support' } })
  // The token stops here, since a server that held it would send pushes to Expo's real service.
  const registered = []
  const { fetch } = globalThis
  jest.spyOn(globalThis, 'fetch').mockImplementation(async (url, request) => {
    if (url !== origin + pathOf(routes.registerPushToken)) return fetch(url, request)
    registered.push([request.headers.authorization, JSON.parse(request.body).token])
    return new Response(null, { status: 204 })
  })
  phone.requestPermissionsAsync.mockImplementation(async () => {
    phone.getPermissionsAsync.mockResolvedValue({ granted: true })
  })
  await launchAs(customer, `/chats/${chat.id}`)
  await see('How can we help?')
  expect(phone.requestPermissionsAsync).not.toHaveBeenCalled()

  await type('Message', 'Hello')
  await tap('Send')
  await waitFor(() =>
    expect(registered).toEqual([[`Bearer ${customer.token}`, 'ExponentPushToken[phone]']]),
  )
  expect(phone.requestPermissionsAsync).toHaveBeenCalledTimes(1)
})
