import { expect, test } from 'vitest'
import { defaultCourierRates, deliveryFee } from './delivery.ts'

test('a courier charges for each started kilogram, and at least one', () => {
  expect(
    [0, 1000, 1001].map((grams) => deliveryFee('courier', grams, defaultCourierRates)),
  ).toEqual([8500, 8500, 9000])
})

test('collection is free at any weight', () => {
  expect(deliveryFee('collect', 50_000, defaultCourierRates)).toBe(0)
})
