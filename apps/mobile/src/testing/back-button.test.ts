import { expect, test } from '@jest/globals'
import { newCustomer, newSeller } from '@printmarket/server/testing'
import { act, screen, waitFor } from '@testing-library/react-native'
import { DeviceEventEmitter, Platform } from 'react-native'
import { launch, launchAs, origin, see, tap, type } from './phone'

const ASKS = 'Leave without saving?'

/** An iPhone has no such button, so there the screen's own stands in. */
async function goBack() {
  if (Platform.OS === 'android') await act(() => DeviceEventEmitter.emit('hardwareBackPress'))
  else await tap('Back')
}

test('Back asks before it loses what was typed, even from the first screen of a visit', async () => {
  await launchAs(await newCustomer(origin), '/account/profile')
  await type('Your name', 'Asha Rao')
  await goBack()
  await see(ASKS)
  await tap('Keep editing')
  expect(screen.getByDisplayValue('Asha Rao')).toBeTruthy()
})

test('Back leaves a changed form once that is agreed', async () => {
  await launchAs(await newCustomer(origin), '/account')
  await tap(/98765/)
  await type('Your name', 'Asha Rao')
  await goBack()
  await tap('Leave')
  await waitFor(() => expect(screen.queryByDisplayValue('Asha Rao')).toBeNull())
})

test('Back from signing in returns a visitor to the shop’s page', async () => {
  const seller = await newSeller(origin, { shop: { isPublic: true } })
  await launch(`/shops/${seller.shop.id}`)
  await tap('Sign in')
  await waitFor(() => expect(screen.queryByRole('button', { name: 'Sign in' })).toBeNull())
  await goBack()
  expect(await screen.findByRole('button', { name: 'Sign in' })).toBeTruthy()
})
