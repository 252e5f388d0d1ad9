import { expect, test } from 'vitest'
import {
  actors,
  decideMove,
  isActive,
  movesFor,
  orderStatuses,
  stepsFor,
  transitions,
} from './order-process.ts'

test('a seller goes one step at a time, and a customer can only cancel before the press runs', () => {
  const moves = (actor) =>
    Object.fromEntries(
      orderStatuses.map((status) => [
        status,
        movesFor(actor, { status, deliveryMethod: 'courier' })
          .map((move) => move.to)
          .join(),
      ]),
    )
  expect(moves('seller')).toMatchObject({
    placed: 'accepted,rejected',
    accepted: 'printing,rejected',
    printing: 'ready',
    ready: 'shipped',
    shipped: 'delivered',
  })
  expect(moves('customer')).toMatchObject({
    placed: 'cancelled',
    accepted: 'cancelled',
    printing: '',
    ready: '',
    shipped: '',
  })
})

test('an order that has ended stays ended, and every ending settles its money', () => {
  for (const status of orderStatuses.filter((candidate) => !isActive(candidate))) {
    for (const by of actors) {
      for (const to of orderStatuses) {
        expect(
          decideMove(
            { status, paymentMethod: 'wallet', paymentStatus: 'paid' },
            { by, to, reason: 'Why not' },
          ),
        ).toBeTypeOf('string')
      }
    }
  }
  for (const move of transitions) expect(move.money !== undefined).toBe(!isActive(move.to))
})

test('an order that is collected is never shipped', () => {
  expect(stepsFor('courier').join()).toBe('placed,accepted,printing,ready,shipped,delivered')
  expect(stepsFor('collect').join()).toBe('placed,accepted,printing,ready,delivered')
})
