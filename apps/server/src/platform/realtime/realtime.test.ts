import { closeCodes, routes } from '@printmarket/contract'
import { expect, test } from 'vitest'
import { setSupportRole } from '../../features/accounts/index.ts'
import {
  clientOf,
  connect,
  listingBody,
  move,
  newCustomer,
  newPerson,
  newSeller,
  pay,
  placeOrder,
  shopBody,
  signIn,
  tell,
} from '../../testing/index.ts'
import { startServer } from '../../testing/server.ts'

const { origin, ctx, newAgent } = await startServer()

test('each event reaches every device of those it concerns, in order, and nobody else', async () => {
  const [customer, seller] = [await newCustomer(origin), await newSeller(origin)]
  const people = {
    owner: customer,
    ownersOtherDevice: await signIn(origin, customer.sub),
    seller,
    otherCustomer: await newCustomer(origin),
    otherSeller: await newSeller(origin),
    support: await newAgent(),
  }
  using sockets = new DisposableStack()
  const listeners = await Promise.all(
    Object.values(people).map(async (person) => sockets.use(await connect(person))),
  )

  const order = await placeOrder(customer, seller, 'online')
  await move(customer, await placeOrder(customer, seller, 'online'), 'cancelled')
  await pay(customer, order.paymentId)
  await seller.call(routes.setTrackingRef, { id: order.id, body: { trackingRef: 'A1' } })
  const thread = await customer.call(routes.openThread, {
    body: { type: 'seller', orderId: order.id },
  })
  const message = await tell(customer, thread, '<b>Hello</b>')
  await seller.call(routes.markRead, { id: thread.id, body: { seq: 1 } })
  await move(seller, order, 'rejected', 'Busy')
  const help = await customer.call(routes.openThread, { body: { type: 'support' } })
  await tell(customer, help, 'Help')
  await people.support.call(routes.closeThread, help)

  const ownersShare =
    'placed placed cancelled placed order_updated message read wallet rejected message thread_closed'
  await expect
    .poll(() =>
      Object.fromEntries(
        Object.keys(people).map((kind, at) => [
          kind,
          listeners[at].heard.map((event) => event.status ?? event.type).join(' '),
        ]),
      ),
    )
    .toEqual({
      owner: ownersShare,
      ownersOtherDevice: ownersShare,
      seller: 'placed order_updated message read rejected',
      otherCustomer: '',
      otherSeller: '',
      support: 'message thread_closed',
    })
  expect(listeners[2].heard.slice(2, 4)).toMatchObject([
    message,
    { messageId: message.id, userId: seller.user.id },
  ])
})

test('a socket that was open before its owner had a shop hears that shop’s orders', async () => {
  const person = await newPerson(origin, 'seller')
  using listener = await connect(person)
  const shop = await person.call(routes.createShop, { body: shopBody.build() })
  const listing = await person.call(routes.createListing, { body: listingBody.build() })
  const { id } = await placeOrder(
    await newCustomer(origin),
    { ...person, shop, listing },
    'offline',
  )
  await expect.poll(() => listener.heard).toMatchObject([{ type: 'order_status', orderId: id }])
})

test('signing out closes that device’s socket, and deleting the account closes the rest', async () => {
  const phone = await newCustomer(origin)
  const laptop = await signIn(origin, phone.sub)
  const [onPhone, onLaptop] = [await connect(phone), await connect(laptop)]
  await phone.call(routes.endSession)
  expect(await onPhone.closed).toBe(closeCodes.signedOut)
  onLaptop.socket.send('{"type":"ping"}')
  await expect.poll(() => onLaptop.heard).toEqual([{ type: 'pong' }])
  await laptop.call(routes.deleteAccount, { body: { confirmation: 'DELETE' } })
  expect(await onLaptop.closed).toBe(closeCodes.signedOut)
})

test('an agent who loses the role hears no more support threads', async () => {
  const [agent, colleague, customer] = [
    await newAgent(),
    await newAgent(),
    await newCustomer(origin),
  ]
  using former = await connect(agent)
  using present = await connect(colleague)
  await setSupportRole(ctx.db, agent.user.id, false, ctx.now())
  await tell(
    customer,
    await customer.call(routes.openThread, { body: { type: 'support' } }),
    'Help',
  )
  await expect.poll(() => present.heard).toHaveLength(1)
  expect(former.heard).toEqual([])
})

test.each([
  ['{"type":"auth","token":"pm_nope"}', 'signed_out', closeCodes.signedOut],
  ['{"type":"ping"}', 'bad_request', closeCodes.badFrame],
  ['not json', 'bad_request', closeCodes.badFrame],
])('a first frame of %s is refused with the reason', async (frame, code, closeCode) => {
  const { answer, closed } = await connect(clientOf(origin), frame)
  expect([answer, await closed]).toEqual([
    { type: 'error', code, message: expect.any(String) },
    closeCode,
  ])
})

test('a later malformed frame is refused without closing the socket, and a huge one closes it', async () => {
  using listener = await connect(await newCustomer(origin))
  for (const frame of ['[', '{"type":"ping"}']) listener.socket.send(frame)
  await expect.poll(() => listener.heard).toMatchObject([{ type: 'error' }, { type: 'pong' }])
  listener.socket.send('x'.repeat(100_000))
  expect(await listener.closed).not.toBe(1000)
})
