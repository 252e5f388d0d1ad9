import { expect, test } from '@jest/globals'
import { plansToBuy, plansToFollow, standingOf } from './standing'

const pro = { plan: 'pro', nextPlan: 'pro', status: 'active' } as const

test('a plan renews, steps down, ends or is overdue', () => {
  expect(standingOf(pro)).toBe('renews')
  expect(standingOf({ ...pro, nextPlan: 'basic' })).toBe('steps')
  expect(standingOf({ ...pro, nextPlan: 'free' })).toBe('ends')
  expect(standingOf({ ...pro, status: 'grace' })).toBe('overdue')
  expect(standingOf({ plan: 'free', nextPlan: 'free', status: 'expired' })).toBe('resets')
})

test('somebody on Pro is not sold Basic, which would give them no credits today', () => {
  expect(plansToBuy(pro)).toEqual(['pro'])
  expect(plansToBuy({ ...pro, status: 'grace' })).toEqual(['basic', 'pro'])
})

test('managing a plan never offers a higher one', () => {
  expect(plansToFollow({ ...pro, plan: 'basic' })).toEqual(['basic', 'free'])
})
