import { randomUUID } from 'node:crypto'
import { routes } from '@printmarket/contract'
import { expect, test } from 'vitest'
import { DAY_MS, MINUTE_MS } from '../../platform/time.ts'
import {
  balanceOf,
  cardPdf,
  connect,
  move,
  moveThrough,
  newCustomer,
  newSeller,
  pay,
  placeOrder,
  tell,
  upload,
} from '../../testing/index.ts'
import { startServer } from '../../testing/server.ts'
import { setSupportRole } from '../accounts/index.ts'

const { origin, ctx, wait, newAgent } = await startServer({ SUPPORT_DAILY_CAP_RUPEES: '6,000' })

async function complaint() {
  const [seller, customer, agent] = [
    await newSeller(origin),
    await newCustomer(origin),
    await newAgent(),
  ]
  const order = await placeOrder(customer, seller, 'online')
  await pay(customer, order.paymentId)
  const complain = async () => {
    const thread = await customer.call(routes.openThread, {
      body: { type: 'support', orderId: order.id },
    })
    await tell(customer, thread, 'It is late')
    return thread
  }
  return { seller, customer, agent, order, complain }
}

const credit = (agent, { id }, amount, more = {}, idempotencyKey = randomUUID()) =>
  agent.call(routes.creditWallet, {
    id,
    idempotencyKey,
    body: { amount, reason: 'Sorry for the delay', ...more },
  })
const actionsOf = async (agent) =>
  (
    await ctx.db
      .selectFrom('auditLog')
      .select('action')
      .where('actorId', '=', agent.user.id)
      .orderBy('id')
      .execute()
  ).map((row) => row.action)

test('support sees an order and its shop chat only once a support thread links it, and cannot write in that chat', async () => {
  const { customer, agent, order, complain } = await complaint()
  const shopChat = await customer.call(routes.openThread, {
    body: { type: 'seller', orderId: order.id },
  })
  await tell(customer, shopChat, 'Any news?')
  await expect(agent.call(routes.getOrder, order)).rejects.toMatchObject({ status: 404 })
  await expect(agent.call(routes.listMessages, shopChat)).rejects.toMatchObject({ status: 404 })

  expect(await agent.call(routes.getCase, await complain())).toMatchObject({
    order: { id: order.id, viewer: 'support' },
    payments: [{ kind: 'payment', amount: 50_000, providerRef: expect.any(String) }],
    shopThreadId: shopChat.id,
  })
  expect((await agent.call(routes.listMessages, shopChat)).items).toHaveLength(1)
  await expect(tell(agent, shopChat, 'Hello')).rejects.toMatchObject({ code: 'read_only_thread' })
  await expect(
    agent.call(routes.openThread, { body: { type: 'support', orderId: order.id } }),
  ).rejects.toMatchObject({ status: 404 })
})

test('support cancels a shipped order with a reason, and can do nothing else to it', async () => {
  const { seller, customer, agent, order, complain } = await complaint()
  await complain()
  await moveThrough(seller, order, 'accepted', 'printing', 'ready', 'shipped')
  await expect(move(agent, order, 'delivered')).rejects.toMatchObject({ status: 403 })
  await expect(move(agent, order, 'cancelled')).rejects.toMatchObject({ status: 400 })
  await move(agent, order, 'cancelled', 'Lost in transit')
  expect(await balanceOf(customer)).toBe(50_000)
  expect(await actionsOf(agent)).toEqual(['cancel_order'])
})

test('when the customer cancels, the seller rejects and support cancels at once, one wins and there is one refund', async () => {
  for (let round = 0; round < 5; round++) {
    const { seller, customer, agent, order, complain } = await complaint()
    await complain()
    const endings = await Promise.allSettled([
      move(customer, order, 'cancelled'),
      move(seller, order, 'rejected', 'Busy'),
      move(agent, order, 'cancelled', 'Asked to'),
    ])
    expect(endings.map((ending) => ending.reason?.status ?? 200).sort((a, b) => a - b)).toEqual([
      200, 409, 409,
    ])
    expect(await balanceOf(customer)).toBe(50_000)
  }
})

test('a credit needs a reason, is given once, and is capped each time and each day', async () => {
  const { customer, agent, complain } = await complaint()
  const thread = await complain()
  await expect(credit(agent, thread, 100, { reason: ' ' })).rejects.toMatchObject({ status: 400 })
  await expect(credit(agent, thread, 500_001)).rejects.toThrow('₹5,000.00')
  expect(await credit(agent, thread, 500_000, {}, 'key')).toEqual(
    await credit(agent, thread, 500_000, {}, 'key'),
  )
  const racing = await Promise.allSettled([1, 2, 3].map(() => credit(agent, thread, 100_000)))
  expect(
    racing.map((ending) => ending.reason?.code ?? 'ok').sort((a, b) => a.localeCompare(b)),
  ).toEqual(['daily_credit_cap', 'daily_credit_cap', 'ok'])
  wait(DAY_MS)
  await credit(agent, thread, 1)
  expect(await customer.call(routes.getWallet, { query: { limit: 1 } })).toMatchObject({
    balance: 600_001,
    items: [{ kind: 'credit', reason: 'Sorry for the delay' }],
  })
})

test('a credit can be charged to what the order earned its shop, and no further', async () => {
  const { seller, agent, order, complain } = await complaint()
  const thread = await complain()
  await expect(credit(agent, thread, 1, { chargeShop: true })).rejects.toMatchObject({
    code: 'earnings_too_low',
  })
  await moveThrough(seller, order, 'accepted', 'printing', 'ready', 'shipped', 'delivered')
  await credit(agent, thread, 30_000, { chargeShop: true })
  await expect(credit(agent, thread, 20_001, { chargeShop: true })).rejects.toMatchObject({
    facts: { chargeable: 20_000 },
  })
  expect(await seller.call(routes.previewDeletion)).toMatchObject({ owed: 20_000 })
})

test('an agent never acts on their own wallet or order', async () => {
  const [seller, agent] = [await newSeller(origin), await newAgent()]
  const order = await placeOrder(agent, seller, 'offline')
  await moveThrough(seller, order, 'accepted', 'printing')
  for (const [opener, code] of [
    [agent, 'own_case'],
    [seller, 'not_found'],
  ]) {
    const thread = await opener.call(routes.openThread, {
      body: { type: 'support', orderId: order.id },
    })
    await expect(credit(agent, thread, 100)).rejects.toMatchObject({ code })
  }
  await expect(move(agent, order, 'cancelled', 'Mine')).rejects.toMatchObject({ status: 409 })
})

test('an agent with a shop neither reads nor hears a complaint or a report about it', async () => {
  const [seller, colleague] = [await newSeller(origin), await newAgent()]
  await setSupportRole(ctx.db, seller.user.id, true, ctx.now())
  using own = await connect(seller)
  using other = await connect(colleague)
  const [buyer, reporter] = [await newCustomer(origin), await newCustomer(origin)]
  const aboutOrder = await buyer.call(routes.openThread, {
    body: { type: 'support', orderId: (await placeOrder(buyer, seller, 'online')).id },
  })
  await tell(buyer, aboutOrder, 'Help')
  const { threadId } = await reporter.call(routes.report, {
    body: { clientId: randomUUID(), kind: 'shop', targetId: seller.shop.id, reason: 'Rude' },
  })

  for (const id of [aboutOrder.id, threadId]) {
    for (const route of [routes.getThread, routes.listMessages, routes.getCase, routes.closeThread])
      expect((await seller.send(route, { id })).status).toBe(404)
    expect(
      JSON.stringify(await seller.call(routes.listInbox, { query: { limit: 100 } })),
    ).not.toContain(id)
  }
  await expect.poll(() => other.heard).toHaveLength(2)
  expect(own.heard).toEqual([])
})

test('agents hear of a linked order’s moves, chat and late money, and of no other order', async () => {
  const { seller, customer, agent, order, complain } = await complaint()
  await setSupportRole(ctx.db, seller.user.id, true, ctx.now())
  using desk = await connect(agent)
  using own = await connect(seller)
  const cases = ({ heard }) =>
    heard.flatMap((event) => (event.type === 'case_updated' ? event.orderId : []))
  await moveThrough(seller, order, 'accepted')
  await complain()
  await moveThrough(seller, order, 'printing')
  const chat = await seller.call(routes.openThread, { body: { type: 'seller', orderId: order.id } })
  await tell(seller, chat, 'Tomorrow')
  await expect.poll(() => cases(desk)).toEqual([order.id, order.id])

  const lapsed = await placeOrder(customer, seller, 'online')
  await move(customer, lapsed, 'cancelled')
  const thread = await customer.call(routes.openThread, {
    body: { type: 'support', orderId: lapsed.id },
  })
  await pay(customer, lapsed.paymentId)
  await expect.poll(() => cases(desk)).toEqual([order.id, order.id, lapsed.id])
  expect(cases(own)).toEqual([])
  expect(await agent.call(routes.getCase, thread)).toMatchObject({
    wallet: [],
    payments: [{ amount: 50_000, boughtNothing: true, providerRef: expect.any(String) }],
  })

  const general = await customer.call(routes.openThread, { body: { type: 'support' } })
  expect((await agent.call(routes.getCase, general)).wallet).toMatchObject([
    { kind: 'refund', amount: 50_000 },
  ])
})

test('the inbox is oldest first, and a new message puts a closed thread at its back', async () => {
  const [first, second] = [await complaint(), await complaint()]
  const older = await first.complain()
  wait(MINUTE_MS)
  const newer = await second.complain()
  const inbox = async () =>
    (await first.agent.call(routes.listInbox, { query: { limit: 100 } })).items
      .map(({ id }) => id)
      .filter((id) => [older.id, newer.id].includes(id))
  expect(await inbox()).toEqual([older.id, newer.id])
  await first.agent.call(routes.closeThread, older)
  expect(await inbox()).toEqual([newer.id])
  wait(MINUTE_MS)
  await tell(first.customer, older, 'It is still late')
  expect(await inbox()).toEqual([newer.id, older.id])
  expect(await actionsOf(first.agent)).toEqual(['close_thread'])
})

test('a report opens a support thread, and shows support the shop, message or design', async () => {
  const { seller, customer, agent } = await complaint()
  const shopChat = await customer.call(routes.openThread, {
    body: { type: 'seller', sellerId: seller.shop.id },
  })
  const targets = {
    shop: seller.shop,
    message: await tell(seller, shopChat, 'Pay me directly'),
    design: await upload(customer, await cardPdf()),
  }
  const report = (person, kind) =>
    person.call(routes.report, {
      body: { clientId: randomUUID(), kind, targetId: targets[kind].id, reason: 'This is wrong' },
    })
  await expect(report(await newCustomer(origin), 'message')).rejects.toMatchObject({ status: 404 })
  const [{ threadId }] = await Promise.all(
    Object.keys(targets).map((kind) => report(customer, kind)),
  )

  const { reports } = await agent.call(routes.getCase, { id: threadId })
  expect(Object.fromEntries(reports.map(({ kind, about }) => [kind, about]))).toEqual({
    shop: seller.shop.shopName,
    message: 'Pay me directly',
    design: 'card',
  })
  expect((await agent.call(routes.listMessages, shopChat)).items).toHaveLength(1)
  expect((await agent.send(routes.getArtworkThumbnail, targets.design)).status).toBe(200)
})
