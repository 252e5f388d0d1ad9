import { randomUUID } from 'node:crypto'
import { routes } from '@printmarket/contract'
import { sql } from 'kysely'
import { expect, test, vi } from 'vitest'
import { DAY_MS } from '../../platform/time.ts'
import {
  addressBody,
  addToCart,
  balanceOf,
  cardPdf,
  checkOut,
  checkoutOf,
  clientOf,
  formWith,
  generate,
  move,
  moveThrough,
  newCustomer,
  newSeller,
  pay,
  photo,
  placeOrder,
  sendProof,
  sendQuote,
  signIn,
  startGenerating,
  tell,
  topUp,
  upload,
} from '../../testing/index.ts'
import { startServer } from '../../testing/server.ts'

const { origin, ctx, wait, runJobs, newAgent } = await startServer()

const remove = (person) => person.call(routes.deleteAccount, { body: { confirmation: 'DELETE' } })
const pdfSaying = async (words) => Buffer.concat([await cardPdf(), Buffer.from(`\n% ${words}`)])

/** Each table that holds a match, and each stored file that does. */
async function placesHolding(pattern: string) {
  const { rows: tables } = await sql<{
    name: string
  }>`select format('%I.%I', schemaname, tablename) as name from pg_tables where schemaname not in ('pg_catalog', 'information_schema')`.execute(
    ctx.db,
  )
  const places = []
  for (const { name } of tables) {
    const { rows } =
      await sql`select 1 from ${sql.raw(name)} as row where row::text ~ ${pattern} limit 1`.execute(
        ctx.db,
      )
    if (rows.length > 0) places.push(name.replace('public.', ''))
  }
  for (const file of (await ctx.disk.listAll('/', { recursive: true })).objects) {
    if (
      file.isFile &&
      new RegExp(pattern).test(Buffer.from(await file.getBytes()).toString('latin1'))
    )
      places.push('a file')
  }
  return places
}

test('deletion is refused while an order is active, as customer or as seller, and names each one', async () => {
  const [seller, customer] = [await newSeller(origin), await newCustomer(origin)]
  const orders = [
    await placeOrder(customer, seller, 'offline'),
    await placeOrder(customer, seller, 'offline'),
  ]
  for (const person of [customer, seller]) {
    await expect(remove(person)).rejects.toMatchObject({
      status: 409,
      code: 'active_orders',
      message: expect.stringContaining(`${orders[0].number}, ${orders[1].number}`),
    })
  }
  expect(
    (await customer.send(routes.deleteAccount, { body: { confirmation: 'yes' } })).status,
  ).toBe(400)
})

test('a shop cannot leave while it owes a cash refund, and its customer is told of that money', async () => {
  const [seller, customer] = [await newSeller(origin), await newCustomer(origin)]
  const order = await seller.call(
    routes.markOfflinePaid,
    await placeOrder(customer, seller, 'offline'),
  )
  await move(seller, order, 'rejected', 'Busy')
  await expect(remove(seller)).rejects.toThrow(order.number)
  expect(await customer.call(routes.previewDeletion)).toMatchObject({
    activeOrders: [],
    dueFromShops: 50_000,
  })
  await seller.call(routes.markOfflineRefunded, order)
  const chat = await customer.call(routes.openThread, {
    body: { type: 'seller', orderId: order.id },
  })
  await remove(seller)
  await expect(tell(customer, chat, 'Hello?')).rejects.toMatchObject({ code: 'account_gone' })
})

test('a support credit racing a deletion is either counted in what is owed or refused', async () => {
  const agent = await newAgent()
  for (let round = 0; round < 12; round++) {
    const person = await newCustomer(origin)
    await person.call(routes.registerPushToken, { body: { token: `ExpoPushToken[${round}]` } })
    const { id } = await person.call(routes.openThread, { body: { type: 'support' } })
    const credit = agent.call(routes.creditWallet, {
      id,
      idempotencyKey: id,
      body: { amount: 100, reason: 'Sorry' },
    })
    const [credited, { owed }] = await Promise.all([
      credit.then(
        () => 'ok',
        (error) => error.code,
      ),
      remove(person),
    ])
    expect(credited).toBe(owed === 100 ? 'ok' : 'account_gone')
  }
})

test('a design that finishes after its owner has been erased leaves no file', async () => {
  const person = await newCustomer(origin)
  const { promise: erased, resolve: carryOn } = Promise.withResolvers()
  const real = ctx.imageGenerator.generate.bind(null)
  using _slow = vi
    .spyOn(ctx.imageGenerator, 'generate')
    .mockImplementation((...args) => erased.then(() => real(...args)))
  using removals = vi.spyOn(ctx.disk, 'delete')
  await startGenerating(person, 'Card for Asha Sweets')
  await remove(person)
  await runJobs()
  carryOn(undefined)
  await expect
    .poll(
      async () =>
        removals.mock.calls.length > 0 && [...(await ctx.disk.listAll(person.user.id)).objects],
      { timeout: 30_000 },
    )
    .toEqual([])
})

test('every token stops at once, and signing in afresh makes a new account', async () => {
  const customer = await newCustomer(origin)
  const { idToken } = await customer.call(routes.issueDemoIdToken, { body: { sub: customer.sub } })
  await remove(customer)
  await expect(customer.call(routes.getProfile)).rejects.toMatchObject({ code: 'signed_out' })
  await expect(clientOf(origin, idToken).call(routes.createSession)).rejects.toMatchObject({
    code: 'signed_out',
  })
  wait(1)
  await expect((await signIn(origin, customer.sub)).call(routes.getProfile)).rejects.toMatchObject({
    code: 'profile_required',
  })
})

test('nothing that a person typed or uploaded outlives their account, and the other side’s accounts stand', async () => {
  const [otherShop, otherCustomer, agent] = [
    await newSeller(origin),
    await newCustomer(origin),
    await newAgent(),
  ]
  const seller = await newSeller(origin, {
    shop: {
      shopName: 'PLANTED shop',
      locality: 'PLANTED locality',
      city: 'PLANTED city',
      address: 'PLANTED counter',
      shopPhone: '9811144455',
      upiId: 'planted@oksbi',
      gstin: '27AAPFU0939F1ZV',
      lat: 21.14581234,
    },
    listing: {
      optionGroups: [
        { name: 'PLANTED group', choices: [{ label: 'PLANTED choice', priceDelta: 0 }] },
      ],
    },
  })
  await seller.call(routes.updateProfile, {
    body: { name: 'PLANTED name', phone: '9811122233', gstin: '29AAGCB7383J1Z4' },
  })
  await seller.call(routes.setPayoutDetails, {
    body: {
      method: 'bank',
      holderName: 'PLANTED holder',
      accountNumber: '556677889900',
      ifsc: 'SBIN0001234',
    },
  })
  const address = await seller.call(routes.createAddress, {
    body: addressBody.build({
      label: 'PLANTED label',
      line: 'PLANTED line',
      city: 'PLANTED town',
      postcode: '987123',
      lat: 21.14585678,
    }),
  })
  const person = { ...seller, address }
  await person.call(routes.registerPushToken, { body: { token: 'ExpoPushToken[PLANTED]' } })
  await otherShop.call(routes.registerPushToken, { body: { token: 'ExpoPushToken[other]' } })

  const artwork = await upload(person, await pdfSaying('PLANTED bytes'), 'PLANTED.pdf')
  const bought = await placeOrder(person, otherShop, 'online', 500, {
    artworkId: artwork.id,
    notes: 'PLANTED notes',
  })
  await pay(person, bought.paymentId)
  await otherShop.call(routes.setTrackingRef, {
    id: bought.id,
    body: { trackingRef: 'PLANTED tracking' },
  })
  await moveThrough(otherShop, bought, 'accepted')
  await person.call(routes.requestProofChanges, {
    id: (await sendProof(otherShop, bought)).id,
    body: { changes: 'PLANTED changes' },
  })
  const proofBytes = await pdfSaying('PLANTED proof')
  await person.call(routes.approveProof, await sendProof(otherShop, bought, { bytes: proofBytes }))
  await moveThrough(otherShop, bought, 'printing', 'ready', 'shipped', 'delivered')
  await person.call(routes.reviewOrder, {
    id: bought.id,
    body: { rating: 4, text: 'PLANTED review' },
  })
  await sendQuote(otherShop, person, { description: 'PLANTED quote' })

  const quote = await sendQuote(person, otherCustomer, { description: 'PLANTED offer' })
  await otherCustomer.call(routes.addQuoteToCart, quote)
  const [sold] = (await checkOut(otherCustomer, await checkoutOf(otherCustomer, 'offline'))).orders
  await moveThrough(person, sold, 'accepted')
  await sendProof(person, sold, { bytes: await pdfSaying('PLANTED note'), note: 'PLANTED note' })
  await move(person, sold, 'rejected', 'Busy')
  await move(person, await placeOrder(person, otherShop, 'offline'), 'cancelled', 'PLANTED reason')
  await move(
    person,
    await placeOrder(otherCustomer, person, 'offline'),
    'rejected',
    'PLANTED rejection',
  )
  await addToCart(person, otherShop, 1, { artworkId: artwork.id, notes: 'PLANTED cart' })

  const chat = await person.call(routes.openThread, {
    body: { type: 'seller', orderId: bought.id },
  })
  const { id: imageId } = await person.call(routes.uploadChatImage, {
    form: formWith(await photo(40, 40).png().toBuffer(), 'a.png'),
  })
  await person.call(routes.sendMessage, {
    id: chat.id,
    body: { clientId: randomUUID(), text: 'PLANTED message', imageId },
  })
  await tell(otherShop, chat, 'Thank you')
  const { threadId } = await person.call(routes.report, {
    body: {
      clientId: randomUUID(),
      kind: 'design',
      targetId: artwork.id,
      reason: 'PLANTED report',
    },
  })
  await tell(agent, { id: threadId }, 'Dear PLANTED')
  await agent.call(routes.creditWallet, {
    id: threadId,
    idempotencyKey: 'key',
    body: { amount: 9900, reason: 'PLANTED credit' },
  })
  await person.call(routes.purchasePlan, {
    idempotencyKey: 'key',
    body: { plan: 'basic', paymentMethod: 'wallet' },
  })

  await generate(person, 'Card for "PLANTED Designs"')

  const download = await (await person.send(routes.exportData)).text()
  for (const field of 'name line shop counter holder choice notes cart changes review quote offer message report'.split(
    ' ',
  ))
    expect(download).toContain(`PLANTED ${field}`)
  const numbers = [
    '9811122233',
    '9811144455',
    'planted@oksbi',
    '27AAPFU0939F1ZV',
    '29AAGCB7383J1Z4',
    '556677889900',
  ]
  for (const number of numbers) expect(download).toContain(number)
  const planted = `PLANTED|${numbers.join('|')}|"987123|,987123|21.14581234|21.14585678|${person.sub}`
  expect(await placesHolding(planted)).toEqual(
    expect.arrayContaining(['users', 'orders', 'messages', 'idempotency_keys', 'pushes', 'a file']),
  )
  const totals = async () =>
    (await otherShop.call(routes.listOrders, { query: { as: 'seller' } })).items.map(
      ({ number, status, total }) => ({ number, status, total }),
    )
  const before = await totals()

  await remove(person)
  await runJobs()
  expect(await placesHolding(planted)).toEqual(['a file'])
  expect(await placesHolding('PLANTED (bytes|note)')).toEqual([])
  expect([...(await ctx.disk.listAll(person.user.id)).objects]).toEqual([])
  expect(await totals()).toEqual(before)
  expect((await otherShop.call(routes.listMessages, chat)).items).toMatchObject([
    { text: '', imageUrl: null },
    { text: 'Thank you' },
  ])
  await expect(otherCustomer.call(routes.getSeller, person.shop)).rejects.toMatchObject({
    status: 404,
  })

  // That one file is the other shop's own upload. One hourly sweep takes its check, and the next the file.
  wait(31 * DAY_MS)
  await runJobs()
  await runJobs()
  expect(await placesHolding(planted)).toEqual([])
})

test('money that is left stays in the ledger, with a phone number to repay it by for 30 days', async () => {
  const customer = await newCustomer(origin)
  await topUp(customer, 20_000)
  await customer.call(routes.purchasePlan, {
    idempotencyKey: 'key',
    body: { plan: 'basic', paymentMethod: 'wallet' },
  })
  expect(await customer.call(routes.previewDeletion)).toEqual({
    activeOrders: [],
    owed: 10_100,
    dueFromShops: 0,
  })
  expect(await remove(customer)).toEqual({ owed: 10_100 })
  const task = () =>
    ctx.db
      .selectFrom('deletions')
      .innerJoin('wallets', 'wallets.userId', 'deletions.userId')
      .select(['phone', 'balance'])
      .where('wallets.userId', '=', customer.user.id)
      .execute()
  await runJobs()
  expect(await task()).toEqual([{ phone: '+919876543210', balance: 10_100 }])
  wait(32 * DAY_MS)
  await runJobs()
  expect(await task()).toEqual([{ phone: null, balance: 10_100 }])
})

test('a payment for an order whose shop has since left goes to the wallet', async () => {
  const [seller, customer] = [await newSeller(origin), await newCustomer(origin)]
  const order = await placeOrder(customer, seller, 'online')
  await remove(seller)
  expect(await pay(customer, order.paymentId)).toMatchObject({ late: true })
  expect(await balanceOf(customer)).toBe(50_000)
})

test('a checkout racing either side’s deletion leaves no order with a missing side', async () => {
  for (const leaver of [0, 1, 0, 1]) {
    const people = [await newCustomer(origin), await newSeller(origin)]
    await addToCart(people[0], people[1], 1)
    const body = await checkoutOf(people[0], 'offline')
    const endings = await Promise.allSettled([checkOut(people[0], body), remove(people[leaver])])
    expect(endings.filter((ending) => ending.status === 'fulfilled')).toHaveLength(1)
  }
})
