import { limits } from '@printmarket/domain'
import { z } from 'zod'
import { id, instant, lat, lng, nameText, paise } from '../fields.ts'
import { pageOf, pageQuery } from '../paging.ts'
import type { Route } from '../route.ts'
import { piece, qty, typedSize } from './catalogue.ts'
import { deliveryMethod, shop } from './shops.ts'

const comparisonInput = z.object({
  productId: id,
  /** The job as one shop describes it. */
  job: z.object({
    choices: z
      .array(z.object({ group: nameText(40), label: nameText(60) }))
      .max(limits.optionGroups),
    piece,
    qty,
    size: typedSize.nullish(),
  }),
  lat,
  lng,
  /** A shop that does not offer it is priced with a way that it does. */
  delivery: deliveryMethod.default('courier'),
})
export type ComparisonInput = z.output<typeof comparisonInput>

/** What one shop asks for the job. Its `id` is the shop's. */
const bid = shop
  .pick({ id: true, shopName: true, lat: true, lng: true, rating: true, ratingCount: true })
  .extend({
    distanceM: z.int(),
    listingId: id,
    /** Where the shop cannot do just what was asked, with what it would do instead, if it names that. */
    differences: z.array(z.object({ name: z.string(), offered: z.string().nullable() })),
    itemTotal: paise,
    delivery: z.object({ method: deliveryMethod, fee: paise }),
    total: paise,
    readyBy: instant,
    cheapest: z.boolean(),
    fastest: z.boolean(),
  })
export type Bid = z.input<typeof bid>

export const comparisonRoutes = {
  compareShops: {
    method: 'POST',
    path: '/comparisons',
    summary: 'Price one job at every shop in range. It changes nothing.',
    access: 'account',
    query: pageQuery.extend({
      sort: z.enum(['nearest', 'cheapest', 'fastest']).default('nearest'),
    }),
    body: comparisonInput,
    reply: pageOf(bid),
  },
} as const satisfies Record<string, Route>
