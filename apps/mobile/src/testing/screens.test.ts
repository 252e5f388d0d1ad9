import { beforeAll, expect, test } from '@jest/globals'
import { routes } from '@printmarket/contract'
import {
  addToCart,
  cardPdf,
  generate,
  newCustomer,
  newPerson,
  newSeller,
  placeOrder,
  signIn,
  tell,
  topUp,
  upload,
} from '@printmarket/server/testing'
import { screen } from '@testing-library/react-native'
import { getMockContext } from 'expo-router/testing-library'
import { launchAs, origin, see } from './phone'

const SHOP = 'Riverside Press'

/** For each file of src/app: who opens it, words that only its loaded state shows, and the record in its address. */
const screens = {
  '(tabs)/index': ['customer', 'Visiting Cards'],
  '(tabs)/design': ['customer', 'For four concepts'],
  '(tabs)/orders': ['customer', SHOP],
  '(tabs)/chats': ['customer', /Matte or gloss/],
  '(tabs)/account': ['customer', 'Sign out'],
  '+not-found': ['customer', 'Page not found'],
  'account/addresses/[id]': ['customer', 'Where is it?', 'address'],
  'account/addresses/index': ['customer', 'Saved addresses'],
  'account/addresses/new': ['customer', 'Where is it?'],
  'account/delete': ['customer', 'An order is still active'],
  'account/profile': ['customer', 'Copy my account id'],
  cart: ['customer', 'Before delivery'],
  'categories/[id]': ['customer', /The everyday/, 'category'],
  'chats/[id]': ['customer', 'Matte or gloss?', 'chat'],
  checkout: ['customer', 'Summary'],
  'customise/[id]': ['customer', 'Add to cart', 'listing'],
  'designs/[id]': ['customer', /Refine/, 'design'],
  'designs/history/[id]': ['customer', /Meena Sweets, Nagpur/, 'job'],
  help: ['customer', /Where is my order/],
  library: ['customer', 'card'],
  location: ['customer', /here now/],
  'orders/[id]': ['customer', 'Paid from wallet', 'order'],
  'payments/[id]': ['customer', 'Payment received', 'payment'],
  'products/[id]': ['customer', 'Customise', 'product'],
  search: ['customer', 'Search'],
  'shops/[id]': ['customer', SHOP, 'shop'],
  subscription: ['customer', /\d credits left/],
  wallet: ['customer', '₹1,500.00'],
  'seller/(tabs)/index': ['seller', 'In progress'],
  'seller/(tabs)/orders': ['seller', 'Meena Joshi'],
  'seller/(tabs)/listings': ['seller', /Visiting Card/i],
  'seller/(tabs)/chats': ['seller', /Matte or gloss/],
  'seller/(tabs)/account': ['seller', 'Sign out'],
  'seller/chats/[id]': ['seller', 'Matte or gloss?', 'chat'],
  'seller/earnings': ['seller', 'No earnings yet'],
  'seller/help': ['seller', 'Support'],
  'seller/listings/[id]': ['seller', 'What customers pay', 'listing'],
  'seller/listings/new': ['seller', /Banner/],
  'seller/onboarding': ['newcomer', 'Set up your shop'],
  'seller/orders/[id]': ['seller', 'To print', 'order'],
  'seller/reviews': ['seller', /No reviews/],
  'seller/share': ['seller', 'Public page'],
  'seller/shop': ['seller', /Courier/],
  'support/(tabs)/index': ['agent', /Meena Joshi/],
  'support/(tabs)/account': ['agent', 'Sign out'],
  'support/[id]': ['agent', 'Where is my order?', 'ticket'],
}

let people, records

beforeAll(async () => {
  const seller = await newSeller(origin, { shop: { shopName: SHOP } })
  const customer = await newCustomer(origin, { name: 'Meena Joshi' })
  const artwork = await upload(customer, await cardPdf())
  const payment = await topUp(customer, 200_000)
  const order = await placeOrder(customer, seller, 'wallet', 500, { artworkId: artwork.id })
  await addToCart(customer, seller, 100)
  const thread = (type) => customer.call(routes.openThread, { body: { type, orderId: order.id } })
  const [chat, ticket] = [await thread('seller'), await thread('support')]
  await tell(seller, chat, 'Matte or gloss?')
  await tell(customer, ticket, 'Where is my order?')
  const job = await generate(customer, 'Meena Sweets, Nagpur, 98765 43210')
  const product = await customer.call(routes.getProduct, { id: seller.listing.productId })

  const agent = await signIn(origin, 'demo-support')
  people = { customer, seller, agent, newcomer: await newPerson(origin, 'seller') }
  records = {
    address: customer.address,
    category: { id: product.categoryId },
    design: job.artworks[0],
    listing: seller.listing,
    shop: seller.shop,
    chat,
    job,
    order,
    payment,
    product,
    ticket,
  }
})

test('every screen is listed here', () => {
  const files = getMockContext('src/app')
    .keys()
    .map((file) => file.replace(/^\.\/|\.tsx?$/g, ''))
    .filter((file) => !file.endsWith('_layout'))
  expect(Object.keys(screens).sort()).toEqual(files.sort())
})

test.each(Object.entries(screens))('%s opens', async (file, [who, words, record]) => {
  const path = file.replace(/\(tabs\)\/|index$/g, '').replace('[id]', records[record]?.id)
  await launchAs(people[who], `/${path}`)
  await see(words)
  expect(screen.queryByText('Something went wrong')).toBeNull()
})
