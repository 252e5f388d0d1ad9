import { limits } from '@printmarket/domain'
import { z } from 'zod'
import { freeText, id, instant, requiredText } from '../fields.ts'
import { pageOf, pageQuery } from '../paging.ts'
import { refusalBody } from '../refusals.ts'
import type { Route } from '../route.ts'
import { artwork } from './artworks.ts'
import { piece } from './catalogue.ts'

const line = freeText(300)

/** What a design prints. A blank field is left off it. */
export const designWords = z
  .object({
    business: line,
    person: line,
    title: line,
    trade: line,
    tagline: line,
    offer: line,
    dates: line,
    goods: z.array(line).max(40),
    phones: z.array(line).max(6),
    email: line,
    site: line,
    address: line,
    gstin: line,
    upiId: line,
  })
  .partial()
export type DesignWords = z.infer<typeof designWords>

/** One of the customer's own PNG or JPG uploads. A logo is shown whole, and a photo fills its place. */
const picture = z.object({ artworkId: id, role: z.enum(['logo', 'photo']) })
export type DesignPicture = z.infer<typeof picture>

/** Without a size, the product's usual one. */
const target = z.object({ productId: id, size: piece.shape.size.optional() })

export const promptInput = target.extend({
  prompt: requiredText(limits.promptLength),
  picture: picture.optional(),
})
export const changeInput = z.object({ change: requiredText(limits.promptLength) })
export const correctionInput = z.object({
  words: designWords.optional(),
  picture: picture.nullish(),
})

const action = z.enum(['generate', 'refine'])

const job = z.object({
  id,
  action,
  /** The prompt, or the change asked for. */
  prompt: z.string(),
  productId: id,
  status: z.enum(['running', 'succeeded', 'failed']),
  /** Those not saved or ordered are kept for 30 days. */
  artworks: z.array(artwork),
  /** Why it failed. Its credits have been given back. */
  failure: refusalBody.nullable(),
})
export type DesignJob = z.input<typeof job>

const design = artwork.extend({
  size: piece.shape.size,
  words: designWords,
  picture: picture.nullable(),
  /** Fields of `words`, or `qr`, for which this product has no place. */
  leftOut: z.array(z.string()),
  /** The versions that led here, oldest first, ending with this one. `prompt` is empty for a correction. */
  versions: z.array(z.object({ id, aspect: z.number(), prompt: z.string() })),
})
export type DesignDetail = z.input<typeof design>

const usage = job.pick({ id: true, action: true, prompt: true, productId: true }).extend({
  credits: z.int(),
  at: instant,
  /** The first design that it made, unless that has since been removed. */
  cover: artwork.pick({ id: true, aspect: true }).nullable(),
})
export type AiUsage = z.input<typeof usage>

const started = z.object({ id })

export const designRoutes = {
  generateDesigns: {
    method: 'POST',
    path: '/designs',
    summary: 'Start a job that makes four concepts, for 4 credits',
    access: 'account',
    idempotent: true,
    body: promptInput,
    reply: started,
  },
  getDesignJob: {
    method: 'GET',
    path: '/designs/:id',
    summary: 'Read a job, with its concepts once it has succeeded',
    access: 'account',
    reply: job,
  },
  getDesign: {
    method: 'GET',
    path: '/artworks/:id/design',
    summary: 'Read a concept’s words and earlier versions',
    access: 'account',
    reply: design,
  },
  refineDesign: {
    method: 'POST',
    path: '/artworks/:id/refinements',
    summary: 'Start a job that changes a concept as asked, for 1 credit',
    access: 'account',
    idempotent: true,
    body: changeInput,
    reply: started,
  },
  matchDesign: {
    method: 'POST',
    path: '/artworks/:id/matches',
    summary: 'Start a job that puts a concept on another product, for 1 credit',
    access: 'account',
    idempotent: true,
    body: target,
    reply: started,
  },
  correctDesign: {
    method: 'POST',
    path: '/artworks/:id/corrections',
    summary: 'Make a version with other words or another picture, free',
    access: 'account',
    body: correctionInput,
    reply: artwork,
  },
  listAiUsage: {
    method: 'GET',
    path: '/ai-usage',
    summary: 'List the jobs that were charged, newest first',
    access: 'account',
    query: pageQuery,
    reply: pageOf(usage),
  },
} as const satisfies Record<string, Route>
