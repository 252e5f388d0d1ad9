import { expect, test } from '@jest/globals'
import type { Order } from '@printmarket/contract'
import { newsOf } from './news'

const cancelled = (by, note, money) =>
  ({ status: 'cancelled', events: [{ by, note }], payment: null, ...money }) as Order

const unpaid = { paymentMethod: 'online', paymentStatus: 'pending' }
const refunded = { paymentMethod: 'wallet', paymentStatus: 'refunded' }

test('an order that lapsed unpaid points to the cart, and to the wallet if money came late', () => {
  expect(newsOf(cancelled('system', 'unpaid', unpaid))).toMatchObject([
    { sentence: 'lapsedUnpaid', link: 'cart' },
  ])
  const paidLate = { ...unpaid, payment: { id: 'payment', late: true } }
  expect(newsOf(cancelled('system', 'unpaid', paidLate))).toMatchObject([
    { sentence: 'lapsedUnpaid' },
    { sentence: 'late', link: 'wallet' },
  ])
})

test('an order that the shop never answered says so, and that it was refunded', () => {
  expect(newsOf(cancelled('system', 'unanswered', refunded))).toMatchObject([
    { sentence: 'lapsedUnanswered' },
    { sentence: 'refunded' },
  ])
})

test('a reason that support typed is not mistaken for a lapse', () => {
  const owed = { paymentMethod: 'offline', paymentStatus: 'paid' }
  expect(newsOf(cancelled('support', 'unpaid', owed))).toMatchObject([
    { sentence: 'cancelledBySupport', reason: 'unpaid' },
    { sentence: 'refundDue' },
  ])
})
