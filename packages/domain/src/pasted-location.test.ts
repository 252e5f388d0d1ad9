import * as fc from 'fast-check'
import { expect, test } from 'vitest'
import { parsePastedLocation } from './pasted-location.ts'

test.each([
  '12.9716, 77.5946',
  ' (12.9716 77.5946) ',
  '१२.९७१६,७७.५९४६',
  '12.9716° N, 77.5946° E',
  `12°58'17.8"N 77°35'40.6"E`,
  'Lat: 12.9716\nLong: 77.5946',
  'lng 77.5946, lat 12.9716',
  'geo:12.9716,77.5946?z=17',
  'My shop https://maps.google.com/?q=12.9716%2C77.5946',
  'https://www.google.com/maps/@12.9716,77.5946,17z',
  'https://www.google.com/maps/place/Shop/@12.5,77.1,15z/data=!3m1!8m2!3d12.9716!4d77.5946',
  'https://maps.apple.com/?ll=12.9716,77.5946&q=Shop',
  'https://www.openstreetmap.org/#map=17/12.9716/77.5946',
])('%s is one place', (pasted) => {
  expect(parsePastedLocation(pasted)).toEqual({
    point: { lat: expect.closeTo(12.9716, 4), lng: expect.closeTo(77.5946, 4) },
  })
})

test.each([
  ['https://maps.app.goo.gl/AbCdEf', 'short_link'],
  ['12, 4th Cross, Koramangala', 'no_coordinates'],
  ['geo:0,0?q=Sri+Ganesh+Printers', 'no_coordinates'],
  ['https://www.google.com/maps/dir/12.93,77.62/13.19,77.70/@13.06,77.55,12z', 'no_coordinates'],
  ['12,97', 'no_coordinates'],
  ['120.5, 77.1', 'off_the_map'],
])('%s is refused as %s', (pasted, problem) => {
  expect(parsePastedLocation(pasted)).toEqual({ problem })
})

test('no paste gives a place that is not on earth', async () => {
  await fc.assert(
    fc.property(
      fc.string({ unit: fc.constantFrom(...'0123456789.,°\'" -NSEW@'.split('')), maxLength: 30 }),
      (pasted) => {
        const read = parsePastedLocation(pasted)
        return (
          'problem' in read || (Math.abs(read.point.lat) <= 90 && Math.abs(read.point.lng) <= 180)
        )
      },
    ),
    { seed: 1, numRuns: 3000 },
  )
})
