import {
  type correctionInput,
  invalidField,
  type promptInput,
  type routes,
} from '@printmarket/contract'
import type { SizeMm } from '@printmarket/domain'
import type { Format } from '@printmarket/print'
import type { z } from 'zod'
import type { Context } from '../../context.ts'
import type { Caller } from '../../platform/caller.ts'
import type { Output } from '../../platform/http/endpoint.ts'
import type { Attempt } from '../../platform/idempotency.ts'
import { findDesign, redraw } from '../artworks/index.ts'
import type { Catalogue } from '../catalogue/index.ts'
import { startJob } from './jobs.ts'

type Target = { productId: string; size?: SizeMm }
type Started = Promise<{ id: string }>

/** Any size will do, since a customer types a banner's and a shop may list sizes of its own. */
function formatOf(catalogue: Catalogue, { productId, size }: Target): Format {
  const product = catalogue.products.get(productId)
  if (!product) throw invalidField('productId', 'unknown_product')
  return { categoryId: product.categoryId, productId, size: size ?? product.piece.size }
}

export function generateDesigns(
  ctx: Context,
  caller: Caller,
  attempt: Attempt,
  { prompt, picture, ...target }: z.output<typeof promptInput>,
): Started {
  const format = formatOf(ctx.catalogue, target)
  return startJob(ctx, attempt, {
    action: 'generate',
    productId: format.productId,
    origin: { userId: caller.id, picture: picture ?? null, parentId: null, prompt },
    async make(commission) {
      // Nobody pays twice for the same four.
      const same = {
        userId: caller.id,
        prompt,
        productId: format.productId,
        status: 'succeeded',
      } as const
      const earlier = await ctx.db
        .selectFrom('designJobs')
        .select('id')
        .where((eb) => eb.and(same))
        .execute()
      return ctx.imageGenerator.generate({ prompt, format, round: earlier.length }, commission)
    },
  })
}

export async function refineDesign(
  ctx: Context,
  caller: Caller,
  attempt: Attempt,
  id: string,
  change: string,
): Started {
  const { design, picture } = (await findDesign(ctx.db, caller, id)).recipe
  return startJob(ctx, attempt, {
    action: 'refine',
    productId: design.format.productId,
    origin: { userId: caller.id, picture, parentId: id, prompt: change },
    make: async (commission) => [await ctx.imageGenerator.refine(design, change, commission)],
  })
}

/** The same words and look on another product, for the price of a refine. */
export async function matchDesign(
  ctx: Context,
  caller: Caller,
  attempt: Attempt,
  id: string,
  target: Target,
): Started {
  const { design, picture } = (await findDesign(ctx.db, caller, id)).recipe
  const format = formatOf(ctx.catalogue, target)
  return startJob(ctx, attempt, {
    action: 'refine',
    productId: format.productId,
    origin: { userId: caller.id, picture, parentId: id, prompt: '' },
    make: async (commission) => [await ctx.imageGenerator.draw({ ...design, format }, commission)],
  })
}

export async function correctDesign(
  ctx: Context,
  caller: Caller,
  id: string,
  { words, picture }: z.output<typeof correctionInput>,
): Promise<Output<typeof routes.correctDesign>> {
  const parent = await findDesign(ctx.db, caller, id)
  const { recipe } = parent
  const filled = Object.entries(words ?? recipe.design.words)
    .map(
      ([field, value]) =>
        [field, typeof value === 'string' ? value : value.filter(Boolean)] as const,
    )
    .filter(([, value]) => value.length > 0)
  return redraw(ctx, parent, {
    design: { ...recipe.design, words: Object.fromEntries(filled) },
    picture: picture === undefined ? recipe.picture : picture,
  })
}
