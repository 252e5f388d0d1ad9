import { expect, test } from 'vitest'
import { describeFault } from './log.ts'

test.each([
  [
    'invalid input syntax for type integer: "Meet "me" at six"',
    'invalid input syntax for type integer: …',
  ],
  [`Unexpected token 'M', "Meet\n    at six"... is not valid JSON`, 'Unexpected token …'],
  ['Bad claims {"sub":"six"}', 'Bad claims …'],
  ['No session pm_six-6 for eyJsix.six.six', 'No session … for …'],
  ['Nothing near 21.1458,79.08.', 'Nothing near …,….'],
  ['No answer to /sellers?q=six in time', 'No answer to /sellers… in time'],
  [`Can't reach postgres://me:six@10.0.0.5:5432`, `Can't reach postgres://…10.0.0.5:5432`],
])('%j is logged as %j', (message, logged) => {
  const error = Object.assign(new Error(message), { detail: 'Failing row contains (six)' })
  const fault = describeFault(new AggregateError([new Error('Outer', { cause: error }), 'six']))
  expect(fault).toMatchObject({
    causes: [{ causes: [{ message: logged, stack: expect.stringContaining('log.test.ts') }] }, {}],
  })
  expect(JSON.stringify(fault)).not.toContain('six')
})
