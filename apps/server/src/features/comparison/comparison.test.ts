import { routes } from '@printmarket/contract'
import { daysUntil, matchJob } from '@printmarket/domain'
import * as fc from 'fast-check'
import { expect, test } from 'vitest'
import { priceOf } from '../../../../mobile/src/features/cart/job-form.ts'
import { checkOut, kmNorthOf, NAGPUR, newCustomer, newSeller } from '../../testing/index.ts'
import { startServer } from '../../testing/server.ts'

const { origin, ctx } = await startServer()

test('every shop in range is priced, nearest first, and only the same job can be cheapest or fastest', async () => {
  const here = { lat: 26.9, lng: 75.8 }
  const finish = (labels) => [
    { name: 'Finish', choices: labels.map((label) => ({ label, priceDelta: 0 })) },
  ]
  for (const [shopName, km, basePrice, turnaroundDays, deliveryMethods, labels] of [
    ['Cheap', 4, 90, 5, ['courier', 'collect'], ['Gloss', 'matte']],
    ['Near', 1, 120, 2, ['courier'], ['Matte']],
    ['Gloss only', 2, 10, 0, ['courier'], ['Gloss']],
    ['By lorry', 3, 95, 3, ['transport'], ['Matte']],
    ['Far', 15, 10, 0, ['courier'], ['Matte']],
  ])
    await newSeller(origin, {
      shop: { shopName, ...kmNorthOf(here, km), deliveryMethods },
      listing: { basePrice, turnaroundDays, optionGroups: finish(labels) },
    })
  const customer = await newCustomer(origin)
  const { piece } = await customer.call(routes.getProduct, { id: 'visiting-card' })
  const body = {
    productId: 'visiting-card',
    job: { choices: [{ group: 'Finish', label: 'Matte' }], piece, qty: 1000 },
    ...here,
  }

  expect((await customer.call(routes.compareShops, { body })).items).toMatchObject([
    {
      shopName: 'Near',
      distanceM: 1000,
      total: 129_000,
      cheapest: false,
      fastest: true,
      differences: [],
    },
    {
      shopName: 'Gloss only',
      cheapest: false,
      fastest: false,
      differences: [{ name: 'Finish', offered: 'Gloss' }],
    },
    { shopName: 'By lorry', total: 95_000, delivery: { method: 'transport' }, cheapest: false },
    { shopName: 'Cheap', total: 99_000, delivery: { fee: 9000 }, cheapest: true, fastest: false },
  ])
  const first = await customer.call(routes.compareShops, {
    body: { ...body, delivery: 'collect' },
    query: { sort: 'cheapest', limit: 1 },
  })
  expect(first).toMatchObject({ items: [{ shopName: 'Cheap', total: 90_000 }], nextCursor: '1' })
})

const paise = (min, max) => fc.integer({ min, max })
const group = (name, labels, perJob) =>
  fc.tuple(...labels.map(() => paise(0, 5000))).map((deltas) => ({
    name,
    choices: labels.map((label, at) => ({ label, priceDelta: deltas[at], perJob })),
  }))
const optionGroups = fc.tuple(
  group('Sides', ['One side', 'Both sides']),
  group('Finish', ['Gloss', 'Matte']),
  group('Design', ['My own', 'Design it for me'], true),
)
const qtyTiers = fc.uniqueArray(
  fc.record({
    qty: paise(2, 60),
    multiplier: paise(1000, 10_000).map((points) => points / 10_000),
  }),
  { selector: (tier) => tier.qty, maxLength: 3 },
)
const length = paise(10, 120).map((tenths) => tenths / 10)
const formula = { basePrice: paise(100, 9999), qtyTiers }
const cells = ['One side', 'Both sides'].flatMap((Sides) =>
  [100, 500].map((qty) => ({ choices: { Sides }, qty })),
)

test.each([
  ['the formula', 'flyer', formula, { qty: paise(1, 2000) }],
  [
    'square feet',
    'banner',
    { ...formula, pricedBy: fc.constant('sqft'), minCharge: paise(1, 50_000) },
    {
      qty: paise(1, 20),
      size: fc.record({ width: length, height: length, unit: fc.constantFrom('ft', 'in') }),
    },
  ],
  [
    'a rate card',
    'visiting-card',
    {
      rateCard: fc.tuple(
        ...cells.map((cell) => paise(1000, 200_000).map((total) => ({ ...cell, total }))),
      ),
    },
    { qty: fc.constantFrom(100, 500) },
  ],
])(
  'Customise, the cart, the comparison and the order agree on a listing priced by %s',
  async (_, productId, terms, amounts) => {
    const [customer, seller] = [
      await newCustomer(origin),
      await newSeller(origin, { listing: { productId } }),
    ]
    const { id } = seller.listing
    const lists = fc.record({ ...terms, optionGroups, turnaroundDays: paise(0, 9) })
    const picks = fc.array(paise(0, 1), { minLength: 3, maxLength: 3 })
    const agree = fc.asyncProperty(
      lists,
      picks,
      fc.record(amounts),
      async (body, picked, { qty, size }) => {
        await seller.call(routes.updateListing, { id, body })
        const listing = await customer.call(routes.getListing, { id })
        const options = Object.fromEntries(
          listing.optionGroups.map((one, at) => [one.id, one.choices[picked[at]].id]),
        )
        const typedSize = size
          ? { ...size, width: String(size.width), height: String(size.height) }
          : null
        const shown = priceOf(listing, { options, qty: String(qty), size: typedSize })

        const {
          items: [bid],
        } = await customer.call(routes.compareShops, {
          body: { productId, job: shown.wanted, ...NAGPUR },
        })
        const added = await customer.call(routes.addCartItem, {
          body: { listingId: id, options, qty, size },
        })
        const {
          groups: [cart],
        } = await customer.call(routes.getCart)
        const {
          orders: [order],
        } = await checkOut(customer, {
          addressId: customer.address.id,
          paymentMethod: 'offline',
          deliveries: [{ sellerId: seller.shop.id, method: 'courier' }],
          expectedTotal: bid.total,
        })
        expect([bid.itemTotal, added.total, cart.subtotal, order.subtotal]).toEqual(
          Array(4).fill(shown.total),
        )
        expect([bid.differences, bid.readyBy, daysUntil(new Date(order.dueAt), ctx.now())]).toEqual(
          [[], order.dueAt, body.turnaroundDays],
        )

        expect(listing.fromPrice).toBeLessThanOrEqual(shown.total)
        const mm = size && { ft: 304.8, in: 25.4 }[size.unit]
        const { size: usual, gsm } = listing.product.piece
        const areaMm = size ? size.width * size.height * mm ** 2 : usual.widthMm * usual.heightMm
        const grams = (areaMm / 1e6) * gsm * qty
        expect(Math.abs(cart.weightG - grams)).toBeLessThanOrEqual(1 + grams / 200)

        const { item } = await customer.call(routes.getRepeat, {
          id: order.id,
          query: { itemId: order.items[0].id },
        })
        const again = matchJob(listing, listing.product.piece, item)
        expect(again).toEqual({ job: shown.job, differs: [] })
      },
    )
    await fc.assert(agree, { seed: 6, numRuns: 25 })
  },
)
