import { randomUUID } from 'node:crypto'
import { routes } from '@printmarket/contract'
import {
  addToCart,
  cardPdf,
  chargeShop,
  type Client,
  kmNorthOf,
  move,
  moveThrough,
  newCustomer,
  newPerson,
  pay,
  placeOrder,
  sendProof,
  sendQuote,
  signIn,
  tell,
  topUp,
  upload,
} from '@printmarket/server/testing'
import { emptyPlace } from '../people.ts'
import { design, openShop, selling } from './trade.ts'

const usualNames = { shop: 'Kaveri Offset', customer: 'Meena Joshi' }
const longNames = {
  shop: 'Sri Venkateshwara Digital Offset Printers, Binders and Flex Works Private Ltd',
  customer: 'Lakshminarayana Venkatasubramaniam Krishnamurthy Iyer',
}

async function write(person: Client, type: 'seller' | 'support', text: string, orderId?: string) {
  const thread = await person.call(routes.openThread, { body: { type, orderId } })
  await tell(person, thread, text)
  return thread
}

/** The people and records that fill the screens, all made through the API, far from any others. */
export async function newCast(origin: string, { long = false } = {}) {
  const names = long ? longNames : usualNames
  const at = emptyPlace()
  const owner = await openShop(origin, names.shop, at)
  await owner.call(routes.updateShop, {
    body: {
      address: '12 Press Lane',
      city: 'Nagpur',
      upiId: 'kaveri@invalid',
      isPublic: true,
      hours: [
        { days: ['mon', 'tue', 'wed', 'thu', 'fri', 'sat'], opens: '10:00', closes: '20:00' },
      ],
    },
  })
  const seller = await selling(owner, 'visiting-card')
  const books = await selling(owner, 'bill-book')
  const banners = await selling(owner, 'banner')
  const stickers = await selling(owner, 'sticker')
  await selling(await openShop(origin, 'Orange City Prints', kmNorthOf(at, 4)), 'visiting-card')

  const customer = await newCustomer(origin, { name: names.customer, at: kmNorthOf(at, 1) })
  const topUpPayment = await topUp(customer, 800_000)
  const { jobId, artworkId } = await design(customer, 'Meena Sweets, Nagpur, 98765 43210')
  await customer.call(routes.purchasePlan, {
    body: { plan: 'basic', paymentMethod: 'wallet' },
    idempotencyKey: randomUUID(),
  })
  const book = await design(customer, 'Meena Sweets, Nagpur, 98765 43210', 'bill-book')
  const { id: uploadId } = await upload(customer, await cardPdf({ words: 'Meena Sweets' }))
  const cards = (method: 'wallet' | 'online' | 'offline', qty: number) =>
    placeOrder(customer, seller, method, qty, { artworkId })

  const delivered = await cards('wallet', 1000)
  await moveThrough(seller, delivered, 'accepted', 'printing', 'ready', 'shipped', 'delivered')
  await customer.call(routes.reviewOrder, {
    id: delivered.id,
    body: { rating: 4, text: 'Crisp cards, a day early. The red is a little darker than I saw.' },
  })
  const rejected = await cards('wallet', 100)
  await move(seller, rejected, 'rejected', 'Material is out of stock')
  const paidLate = await cards('online', 200)
  await move(customer, paidLate, 'cancelled')
  await pay(customer, paidLate.paymentId)
  const shipped = await cards('offline', 200)
  await moveThrough(seller, shipped, 'accepted', 'printing', 'ready', 'shipped')
  const printing = await placeOrder(customer, books, 'wallet', 10, {
    artworkId: book.artworkId,
    firstSerial: 501,
  })
  await moveThrough(seller, printing, 'accepted', 'printing')
  const proofed = await placeOrder(customer, seller, 'offline', 500, { notes: 'Red and gold' })
  await sendProof(seller, await move(seller, proofed, 'accepted'), {
    bytes: await cardPdf({ words: 'Meena Sweets' }),
    note: 'Please check the spelling',
  })
  const placed = await placeOrder(customer, seller, 'offline', 500, {
    artworkId: uploadId,
    notes: 'Needed before Sankranti',
  })
  const unpaid = await cards('online', 100)

  const chat = await write(customer, 'seller', 'Can these be ready by Friday?', placed.id)
  await tell(seller, chat, 'Yes. Matte or gloss?')
  await sendQuote(seller, customer)
  const quoteChat = await customer.call(routes.openThread, {
    body: { type: 'seller', sellerId: seller.shop.id },
  })
  await addToCart(customer, seller, 500, { artworkId })
  await addToCart(customer, books, 5)

  const agent = await signIn(origin, 'demo-support')
  const misprint = await write(customer, 'support', 'The red came out brown.', delivered.id)
  await tell(agent, misprint, 'I am sorry. I have put ₹100 in your wallet.')
  await chargeShop(agent, misprint, 10_000)
  const cases = {
    misprint,
    late: await write(customer, 'support', 'My bill books are late.', printing.id),
    paidLate: await write(customer, 'support', 'I paid, but it says cancelled.', paidLate.id),
    general: await write(customer, 'support', 'How do I take money out of my wallet?'),
  }

  return {
    people: {
      visitor: undefined,
      stranger: await signIn(origin, randomUUID()),
      newCustomer: await newPerson(origin, 'customer', names.customer),
      customer,
      shopless: await newPerson(origin, 'seller', 'Farhan Sheikh'),
      newSeller: await openShop(origin, names.shop, emptyPlace()),
      seller,
      agent,
    },
    shop: seller.shop,
    address: customer.address,
    listings: {
      cards: seller.listing,
      books: books.listing,
      banners: banners.listing,
      stickers: stickers.listing,
    },
    orders: { unpaid, placed, proofed, printing, shipped, delivered, rejected, paidLate },
    payments: { due: { id: unpaid.paymentId }, paid: topUpPayment },
    designs: { job: { id: jobId }, concept: { id: artworkId } },
    chats: { order: chat, quote: quoteChat },
    cases,
  }
}

export type Cast = Awaited<ReturnType<typeof newCast>>
