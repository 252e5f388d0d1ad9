import { z } from 'zod'
import { queryNumber } from './fields.ts'

export const pageQuery = z.object({
  cursor: z.string().max(200).optional(),
  limit: queryNumber.pipe(z.int().min(1).max(100)).default(20),
})
export type PageQuery = z.output<typeof pageQuery>

export type Page<Item> = { items: Item[]; nextCursor: string | null }

export function pageOf<Item extends z.ZodType>(
  item: Item,
): z.ZodObject<{ items: z.ZodArray<Item>; nextCursor: z.ZodNullable<z.ZodString> }> {
  return z.object({ items: z.array(item), nextCursor: z.string().nullable() })
}
