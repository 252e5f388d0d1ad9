import type { z } from 'zod'

export type Schema = z.core.JSONSchema.JSONSchema

const DEEP = 20_000
const quoted = (value: unknown): string => JSON.stringify(value)

/** As JSON text, since some cannot be written any other way. */
const anywhere = [
  'null',
  'true',
  '[]',
  '{}',
  '[null]',
  '{"a":{"a":1}}',
  '{"\\u0000":"a"}',
  '{"\\ud800":1}',
  '0',
  '-1',
  '0.5',
  '2147483648',
  '9007199254740993',
  '1e308',
  '-1e999',
  '5e-324',
  ...['', ' ', 'a\u0000b', '\ud800', 'a\udfff', "'%_\\", 'constructor', '1e999'].map(quoted),
  quoted('x'.repeat(5000)),
  '['.repeat(DEEP) + ']'.repeat(DEEP),
  '{"a":'.repeat(DEEP) + '1' + '}'.repeat(DEEP),
]

/** Percent-encoded, or not quite. */
export const wrongInAddresses = [
  '',
  '%00',
  'a%00b',
  '%ED%A0%80',
  '%FF',
  '%',
  '%20',
  '%27%25_%5C',
  '%F0%9F%8E%89',
  '..%2Fa',
  '0',
  '-1',
  '0.5',
  '1e308',
  '1e-320',
  'NaN',
  'Infinity',
  '2147483648',
  '9'.repeat(30),
  'constructor',
  '__proto__',
  'true',
  '0000-00',
  '9999-12',
  'x'.repeat(64),
  'x'.repeat(3000),
]

/** Lists part a cursor's numbers and ids in different ways. */
export const wrongCursors = [
  '-1',
  '0.5',
  '1e308',
  'NaN',
  '2147483648',
  '9'.repeat(14),
  '9'.repeat(15),
].flatMap((n) => [n, `${n}_a`, `${n}_${n}`, `${n}_${n}_a`, `${n}_%00`, `${n}:a`, `${n}.a`])

const odd = ['', 'a b', '\u00ff\u00fe', '"%00\\', 'x'.repeat(6000)]

export const wrongHeaders: [name: string, values: string[]][] = [
  ['authorization', [...odd, 'Bearer', 'Bearer pm_\u00ff', 'Bearer e30.e30.', 'Bearer a.b.c.d.e']],
  [
    'content-type',
    [...odd, 'text/plain', 'application/json; charset=utf-16', 'multipart/form-data'],
  ],
  ['content-encoding', ['gzip']],
  ['host', [...odd.slice(1), 'localhost:99999999']],
  ['x-forwarded-for', odd],
  ['range', ['bytes=9-1', `bytes=${'9'.repeat(30)}-`]],
]

export const wrongKeys = [...odd, 'k'.repeat(255), 'k'.repeat(256)]

export const wrongFileNames = [
  '',
  '%00',
  'a\u0000.pdf',
  '%ED%A0%80',
  '../..',
  '.pdf',
  '%0D%0A',
  'x'.repeat(3000),
]

export const wrongBodies = [...anywhere, '', '{', '{"__proto__":{"a":1}}', '\ufeff{}', '\u0000']

/** Values at and just past the limits that a schema states. Those within them reach the use case. */
function edgesOf(
  { minimum, maximum, maxLength, maxItems, enum: members = [] }: Schema,
  item: unknown,
): unknown[] {
  return [
    ...members,
    ...(minimum === undefined ? [] : [minimum, minimum - 1]),
    ...(maximum === undefined ? [] : [maximum, maximum + 1]),
    ...(maxLength ? ['\ufdfa'.repeat(maxLength), `x${'🎉'.repeat(maxLength / 2 - 1)}`] : []),
    ...(maxItems ? [2, maxItems, maxItems + 1].map((count) => Array(count).fill(item)) : []),
  ]
}

export function wrongValuesFor(schema: Schema, item: unknown): string[] {
  return [...anywhere, ...edgesOf(schema, item).map(quoted)]
}
