import { expect, test } from '@jest/globals'
import { joinRuns } from './message-runs'

const run = (...seqs: number[]) => seqs.map((seq) => ({ seq, text: `Message ${seq}` }))

test('a message that arrives by both the socket and a reply is held once', () => {
  expect(joinRuns(run(4, 5, 6), run(6, 7))).toEqual(run(4, 5, 6, 7))
})

test('an earlier page goes in front', () => {
  expect(joinRuns(run(4, 5), run(2, 3))).toEqual(run(2, 3, 4, 5))
})

test('the fresh copy wins, so that an erased message loses its words', () => {
  expect(joinRuns(run(1, 2), [{ seq: 2, text: '' }])).toEqual([...run(1), { seq: 2, text: '' }])
})

test('a hole is never shown: what lies before it is dropped, whichever run came last', () => {
  expect(joinRuns(run(1, 2), run(150, 151))).toEqual(run(150, 151))
  expect(joinRuns(run(150, 151), run(1, 2))).toEqual(run(150, 151))
})
