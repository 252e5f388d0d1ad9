import { expect, test } from '@jest/globals'
import { fitInside } from './shape'

test('a sheet keeps its shape inside a box', () => {
  expect(fitInside(2, { width: 100, height: 100 })).toEqual({ width: 100, height: 50 })
  expect(fitInside(0.5, { width: 300, height: 100 })).toEqual({ width: 50, height: 100 })
})
