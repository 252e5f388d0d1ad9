import { beforeEach, expect, jest, test } from '@jest/globals'
import * as Location from 'expo-location'
import { locateDevice } from './device-location'

const phone = jest.mocked(Location)

beforeEach(() => void jest.clearAllMocks())

test('somebody who has said no is asked again only when they press', async () => {
  expect(await locateDevice({ pressed: false })).toBe('denied')
  expect(phone.requestForegroundPermissionsAsync).not.toHaveBeenCalled()
  await locateDevice({ pressed: true })
  expect(phone.requestForegroundPermissionsAsync).toHaveBeenCalledTimes(1)
})

test('opening the app brings up no dialog once location is allowed', async () => {
  phone.getForegroundPermissionsAsync.mockResolvedValueOnce({ status: 'granted', granted: true })
  phone.getCurrentPositionAsync.mockResolvedValueOnce({ coords: { latitude: 18, longitude: 73 } })
  expect(await locateDevice({ pressed: false })).toEqual({ lat: 18, lng: 73 })
  expect(phone.requestForegroundPermissionsAsync).not.toHaveBeenCalled()
  expect(phone.getCurrentPositionAsync.mock.lastCall).toMatchObject([
    { mayShowUserSettingsDialog: false },
  ])
})
