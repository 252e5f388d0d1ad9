import { expect, jest, test } from '@jest/globals'
import { routes } from '@printmarket/contract'
import { cardPdf, clientOf, kmNorthOf, newCustomer, newSeller } from '@printmarket/server/testing'
import { act, screen } from '@testing-library/react-native'
import { getDocumentAsync } from 'expo-document-picker'
import { File, Paths } from 'expo-file-system'
import { Platform } from 'react-native'
import { NitroModules } from 'react-native-nitro-modules'
import { signOut } from '@/features/accounts/sign-in'
import { launch, origin, see, tap, type } from './phone'

const google = NitroModules.createHybridObject('NitroGoogleSignin')

/** The demo's own button opens its chooser, where Google's is the last entry. */
async function continueWithGoogle() {
  await tap('Continue with Google')
  await see('Sample customer')
  await tap('Continue with Google')
}

async function signInAs({ sub }) {
  const { idToken } = await clientOf(origin).call(routes.issueDemoIdToken, { body: { sub } })
  google.presentExplicitSignIn.mockResolvedValueOnce({ type: 'success', data: { idToken } })
  await continueWithGoogle()
}

function pickNext(name, bytes) {
  const copy = new File(Paths.cache, 'picked')
  copy.writeSync(bytes)
  jest
    .mocked(getDocumentAsync)
    .mockResolvedValueOnce({ assets: [{ uri: copy.uri, name, mimeType: 'application/pdf' }] })
}

test('a customer orders 500 cards with their own PDF and pays, and the seller delivers them', async () => {
  // Both phones share a server, so each has a town of its own.
  const town = { lat: Platform.OS === 'ios' ? 23.26 : 26.85, lng: 77.41 }
  const seller = await newSeller(origin, {
    shop: { ...town, shopName: 'Lakeside Press', deliveryMethods: ['courier'] },
  })
  const customer = await newCustomer(origin, { at: kmNorthOf(town, 3) })
  const pdf = await cardPdf()

  await launch()
  await signInAs(customer)
  await tap('Visiting Cards')
  await tap(/The everyday/)
  await tap(/Lakeside Press.*3\.0 km/, 'radio')
  await tap('Customise')
  await type('Quantity', '500')
  pickNext('आशा card.pdf', pdf)
  await tap('Upload a file')
  await see('आशा card')
  await tap('Add to cart')
  await tap('Check out')
  await tap('Place order')
  await tap('Pay ₹585.00')
  await see('Paid online')
  await act(signOut)

  await signInAs(seller)
  await see('In progress')
  await tap('Orders', 'tab')
  for (const step of ['Accept', 'Start printing', 'Mark ready', 'Mark shipped', 'Mark delivered'])
    await tap(new RegExp(`^${step}`))
  await see('No active orders')

  const [{ id }] = (await customer.call(routes.listOrders)).items
  const order = await seller.call(routes.getOrder, { id })
  expect(order).toMatchObject({ status: 'delivered', paymentStatus: 'paid', total: 58_500 })
  const file = await seller.send(routes.getArtworkFile, { id: order.items[0].artwork.id })
  expect(pdf.equals(Buffer.from(await file.arrayBuffer()))).toBe(true)
})

test('backing out of Google says nothing, and a failure says so', async () => {
  await launch()
  google.presentExplicitSignIn.mockResolvedValueOnce({ type: 'cancelled', data: null })
  await continueWithGoogle()
  expect(screen.queryByText(/could not sign you in/)).toBeNull()

  google.presentExplicitSignIn.mockRejectedValueOnce({ code: 'DEVELOPER_ERROR', message: '' })
  await tap('Continue with Google')
  await see('Google could not sign you in. Please try again.')
})
