import { expect, test } from '@jest/globals'
import { z } from 'zod'
import { shapeStamp } from './shape-stamp'

const stampWith = (item) => shapeStamp([z.object({ items: z.array(z.object(item).nullable()) })])

test('a change deep inside a reply changes the stamp, and nothing else does', () => {
  const items = [
    { price: z.number() },
    { total: z.number() },
    { price: z.string() },
    { price: z.number().nullable() },
    { price: z.number(), qty: z.number() },
    { price: z.enum(['low']) },
    { price: z.enum(['low', 'high']) },
  ]
  expect(new Set(items.map(stampWith)).size).toBe(items.length)
  expect(stampWith({ price: z.number() })).toBe(stampWith(items[0]))
})

test('using a schema leaves its stamp as it was', () => {
  const schema = z.object({ id: z.uuid(), tags: z.array(z.string().max(5)).default([]) })
  const before = shapeStamp([schema])
  schema.safeParse({ id: 'none' })
  expect(shapeStamp([schema])).toBe(before)
})
