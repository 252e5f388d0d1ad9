import { subscribe } from 'node:diagnostics_channel'
import { once } from 'node:events'
import { expect, test } from 'vitest'
import { createWorkers } from './pool.ts'

test('an idle worker ends, never one at work, and the next task starts another', async () => {
  const children = []
  subscribe('child_process', ({ process: child }) => children.push(once(child, 'exit')))
  await using workers = createWorkers(1)
  // A task that is given nothing throws, which only a running worker can report.
  const task = () =>
    expect(workers.run('renderPdf', [], 60_000)).rejects.toThrow('Cannot destructure')
  await task()
  await children[0]
  await task()
  expect(children).toHaveLength(2)
})
