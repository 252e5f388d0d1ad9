import { expect, test } from '@jest/globals'
import { followFingers, keptInFrame, MOST_ZOOM, WHOLE, zoomedBy } from './zoom'

const at = (pageX: number, pageY = 0) => ({ pageX, pageY })

test('fingers that part to twice their distance double the size', () => {
  const zoom = followFingers(WHOLE, [at(100), at(200)], [at(50), at(250)])
  expect(zoom).toEqual({ scale: 2, x: 0, y: 0 })
})

test('a second finger landing does not make the picture jump', () => {
  expect(followFingers(WHOLE, [at(100)], [at(100), at(300)])).toEqual(WHOLE)
})

test('zoom stops at both ends', () => {
  expect(zoomedBy(WHOLE, 100).scale).toBe(MOST_ZOOM)
  expect(zoomedBy(WHOLE, 0.1).scale).toBe(1)
})

test('a drag stops at the picture’s edge', () => {
  const dragged = followFingers(zoomedBy(WHOLE, 2), [at(0, 0)], [at(900, 900)])
  const kept = keptInFrame(dragged, { width: 300, height: 150 }, { width: 300, height: 600 })
  expect(kept).toEqual({ scale: 2, x: 150, y: 0 })
})
