import { expect, test } from '@jest/globals'
import { windowOver } from './list-window'

test('the rows that reach into the stretch are drawn, and the gaps are as tall as the rest', () => {
  expect(windowOver([100, 50, 200, 100, 70, 30], 1, { fromPx: 160, toPx: 360 })).toEqual({
    first: 2,
    end: 4,
    abovePx: 150,
    belowPx: 100,
  })
})

test('tiles come and go by whole lines, and the last line may be short', () => {
  const heights = [100, 100, 100, 100, 100]
  expect(windowOver(heights, 2, { fromPx: -50, toPx: 150 })).toMatchObject({ first: 0, end: 4 })
  expect(windowOver(heights, 2, { fromPx: 150, toPx: 900 })).toMatchObject({ first: 2, end: 5 })
})

test('a list that has shrunk from under the screen keeps only its own height', () => {
  expect(windowOver([100, 100], 1, { fromPx: 5000, toPx: 6000 })).toEqual({
    first: 2,
    end: 2,
    abovePx: 200,
    belowPx: 0,
  })
})
