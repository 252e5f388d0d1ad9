import assert from 'node:assert/strict'
import { setTimeout as sleep } from 'node:timers/promises'
import { type Message, routes } from '@printmarket/contract'
import { type Customer, tell } from '../apps/server/src/testing/index.ts'
import { type Random, seeded } from '../bench/random.ts'
import type { Books } from './books.ts'
import { newDesigner } from './designer.ts'
import { follow } from './follower.ts'
import { persistent, until } from './persist.ts'
import { newShopper } from './shopper.ts'
import type { Site } from './site.ts'
import type { Tally } from './tally.ts'

const CUSTOMERS = 6

export type Chat = { id: string; customer: Customer; noteSent: (message: Message) => void }

export type Crowd = Disposable & {
  chats: Chat[]
  /** Rejects as soon as anybody meets something that should not be. */
  failed: Promise<never>
  /** Lets everybody finish what they began, and checks what their devices show. */
  finish(): Promise<void>
  closeBooks(): Promise<unknown>
}

type Setting = { site: Site; origin: string; books: Books; tally: Tally; random: Random }

/** Customers who order, pay, cancel, design and chat with one shop, until they are told to finish. */
export async function startCrowd({ site, origin, books, tally, random }: Setting): Promise<Crowd> {
  const seller = persistent(await site.newSeller(origin))
  const market = { site, books, seller, agent: persistent(await site.newAgent(origin)) }
  const customers = await Promise.all(
    Array.from({ length: CUSTOMERS }, async () => persistent(await site.newCustomer(origin))),
  )
  const body = { type: 'seller', sellerId: seller.shop.id } as const
  const threads = await Promise.all(customers.map((one) => one.call(routes.openThread, { body })))

  const held = new DisposableStack()
  let stopping = false
  held.defer(() => void (stopping = true))
  const ownRandom = (): Random => seeded(random.below(2 ** 30))
  async function repeat(act: () => Promise<unknown>, pauseMs: number): Promise<void> {
    while (!stopping) await act().then(() => sleep(pauseMs))
  }

  const closers: (() => unknown)[] = []
  async function shop(customer: Customer, at: number): Promise<void> {
    const shopper = newShopper(market, customer, ownRandom())
    closers.push(() => shopper.closeBooks())
    if (at > 0) return repeat(() => shopper.act(), 20)
    await shopper.buyPlan()
    const designer = newDesigner(books, customer)
    closers.push(() => designer.closeBooks())
    await repeat(() => {
      const kills = tally.of('kills')
      return designer.act(() => stopping || tally.of('kills') > kills)
    }, 200)
  }

  const chats = customers.map((customer, at) => {
    const [id, sent] = [threads[at]?.id ?? '', new Map<number, string>()]
    function noteSent({ id: messageId, seq, text }: Message): void {
      books.note('message', messageId, id, seq, text)
      sent.set(seq, messageId)
    }
    return { id, customer, noteSent, sent, device: held.use(follow(customer, id)) }
  })

  const work = [
    ...customers.map(shop),
    // Each says the same words again and again, so only the client id tells a retry from a new message.
    ...chats
      .slice(0, 3)
      .flatMap(({ id, customer, noteSent }) =>
        [customer, seller].map((side) =>
          repeat(() => tell(side, { id }, 'Ok').then(noteSent), 200),
        ),
      ),
  ]
  const failed = Promise.all([...work, ...chats.map(({ device }) => device.following)]).then(
    () => new Promise<never>(() => {}),
  )
  return {
    chats,
    failed,
    async finish() {
      stopping = true
      await Promise.all(work)
      for (const { sent, device } of chats) {
        await until('a device to catch up', () => device.shown.length >= sent.size)
        const inOrder = Array.from({ length: sent.size }, (_, at) => sent.get(at + 1))
        const shown = device.shown.map((message) => message.id)
        assert.deepEqual(shown, inOrder, 'A device does not show each message once, in order.')
      }
      held.dispose()
    },
    closeBooks: () => Promise.all(closers.map((close) => close())),
    [Symbol.dispose]: () => held.dispose(),
  }
}
