import {
  lengthUnits,
  limits,
  parseScaled,
  priceLimits,
  pricingUnits,
  sizeInMm,
} from '@printmarket/domain'
import { z } from 'zod'
import { id, paise, typed } from '../fields.ts'
import { pageOf } from '../paging.ts'
import type { Route } from '../route.ts'
import { because } from '../words/index.ts'

const lengthMm = z.number().min(1).max(priceLimits.sideMm)

const side = z
  .number()
  .refine((length) => length > 0 && Math.round(length * 1000) / 1000 === length, {
    ...because('length'),
    abort: true,
  })

/** For forms: one side of a size, as people type it. */
export const typedLength = typed((text) => {
  const thousandths = parseScaled(text, 3)
  return thousandths ? thousandths / 1000 : null
}, 'length')

/** A size in the unit that a person gave it. */
export const typedSize = z
  .object({ width: side, height: side, unit: z.enum(lengthUnits) })
  .refine((size) => lengthMm.safeParse(sizeInMm(size).widthMm).success, {
    ...because('length_range'),
    path: ['width'],
  })
  .refine((size) => lengthMm.safeParse(sizeInMm(size).heightMm).success, {
    ...because('length_range'),
    path: ['height'],
  })

const book = z.object({
  sets: z.int().min(1).max(priceLimits.sets),
  copies: z.int().min(1).max(priceLimits.copies),
})

const sheetFacts = z.object({
  size: z.object({ widthMm: lengthMm, heightMm: lengthMm }),
  gsm: z.int().min(1).max(10_000),
  sides: z.literal([1, 2]),
})

export const piece = sheetFacts.extend({
  sheets: z.int().min(1),
  /** For a bill book, whose sheets are its sets times its copies. */
  book: z.object({ sets: z.int().min(1), copies: z.int().min(1) }).optional(),
})

export const choiceFacts = sheetFacts
  .extend({ sheets: z.int().min(1).max(2000), ...book.shape })
  .partial()
export const qty = z.int().min(1).max(limits.qty)

const category = z.object({ id, name: z.string(), icon: z.string(), coverProductId: id })
export type CategoryCard = z.infer<typeof category>

export const productCard = z.object({
  id,
  categoryId: id,
  name: z.string(),
  blurb: z.string(),
  aspectRatio: z.string(),
  piece,
})
export type ProductCard = z.infer<typeof productCard>

const starterChoice = choiceFacts.extend({
  label: z.string(),
  priceDelta: paise,
  perJob: z.boolean().optional(),
})

const product = productCard.extend({
  /** The standard choices at a usual price, ready to post as a listing. */
  starter: z.object({
    pricedBy: z.enum(pricingUnits).optional(),
    basePrice: paise,
    minQty: qty,
    minCharge: paise.optional(),
    minSize: typedSize.nullish(),
    maxSize: typedSize.nullish(),
    turnaroundDays: z.int(),
    optionGroups: z.array(z.object({ name: z.string(), choices: z.array(starterChoice) })),
    qtyTiers: z.array(z.object({ qty, multiplier: z.number() })),
    rateCard: z
      .array(z.object({ choices: z.record(z.string(), z.string()), qty, total: paise }))
      .optional(),
  }),
})
export type ProductDetail = z.infer<typeof product>

export const catalogueRoutes = {
  listCategories: {
    method: 'GET',
    path: '/categories',
    summary: 'List all categories',
    access: 'account',
    reply: pageOf(category),
  },
  listProducts: {
    method: 'GET',
    path: '/products',
    summary: 'List all products',
    access: 'account',
    reply: pageOf(productCard),
  },
  getProduct: {
    method: 'GET',
    path: '/products/:id',
    summary: 'Read a product with its starter listing',
    access: 'account',
    reply: product,
  },
  getProductPicture: {
    method: 'GET',
    path: '/products/:id/picture',
    summary: 'A picture of the product, 4 wide by 3 high',
    access: 'public',
    reply: 'file',
  },
} as const satisfies Record<string, Route>
