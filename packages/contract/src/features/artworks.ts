import {
  type Finding,
  findingCodes,
  lengthIn,
  limits,
  rotations,
  scalings,
  severities,
} from '@printmarket/domain'
import { z } from 'zod'
import { id, instant, nameText } from '../fields.ts'
import { pageOf, pageQuery } from '../paging.ts'
import type { Route } from '../route.ts'
import { i18n, sayMeasure } from '../words/index.ts'
import { piece } from './catalogue.ts'

/** What a cart line or an order shows of a file. */
export const artworkCard = z.object({
  id,
  title: z.string(),
  /** The name under which the file downloads. */
  fileName: z.string(),
  format: z.enum(['pdf', 'png', 'jpeg']),
  source: z.enum(['upload', 'ai']),
  /** Null for a design whose PDF has not been asked for yet. */
  bytes: z.int().nullable(),
  pages: z.int(),
  /** Width over height of the first page, as displayed. */
  aspect: z.number(),
})
export type ArtworkCard = z.infer<typeof artworkCard>

export const artwork = artworkCard.extend({
  inLibrary: z.boolean(),
  /** What a design was made for. It can be ordered as any product of the same category. */
  productId: id.nullable(),
  /** The design shows a placeholder for the business's name, and cannot be ordered until it has one. */
  needsName: z.boolean(),
  createdAt: instant,
})
export type Artwork = z.input<typeof artwork>

export const artworkTitle = z.object({ title: nameText(80) })

const adjustments = z.object({
  rotation: z.literal(rotations).describe('Degrees clockwise'),
  scaling: z.enum(scalings),
  extendBleed: z.boolean(),
  pages: z.array(z.int().min(1)).min(1).max(2).describe('The front, then the back'),
})

const finding = z.object({
  code: z.enum(findingCodes),
  severity: z.enum(severities),
  facts: z.record(z.string(), z.union([z.string(), z.number()])),
})

/** Work this long is ordered in feet, so its findings speak of feet and inches. */
const LARGE_MM = 900

function measuresOf(facts: Finding['facts']): { gap: string; size: string } {
  const [gap, width, height] = [Number(facts.mm), Number(facts.widthMm), Number(facts.heightMm)]
  if (Math.max(width, height) < LARGE_MM)
    return { gap: sayMeasure(`${gap} mm`), size: sayMeasure(`${width} × ${height} mm`) }
  return {
    gap: sayMeasure(`${lengthIn('in', gap)} in`),
    size: sayMeasure(`${lengthIn('ft', width)} × ${lengthIn('ft', height)} ft`),
  }
}

/** A finding's heading, or what will happen on paper and what to do. */
export function sayFinding(
  { code, facts }: Finding,
  part: 'title' | 'message' = 'message',
): string {
  const key: string = `findings.${code}.${part}`
  const replace = code === 'wrong_shape' ? measuresOf(facts) : facts
  return i18n.t(key, { ns: 'contract', defaultValue: key, context: facts.context, replace })
}

const { size } = piece.shape

/** How a file will print on one piece. */
const fileCheck = z.object({
  /** An artwork of its own, whose pictures and file are of the piece as it will be printed. */
  id,
  /** Those asked for, and for the rest what suits the file. */
  adjustments,
  /** The gravest first. */
  findings: z.array(finding),
  /** The sides that this file prints. */
  pages: z.int(),
  size,
  /** Cut as a circle. */
  round: z.boolean(),
  /** The preview shows this much bleed around the trim. The thumbnail shows none. */
  previewBleedMm: z.number(),
})
export type FileCheck = z.infer<typeof fileCheck>

/** What the customer says of a file when ordering with it. */
export const fileUse = z.object({
  adjustments: adjustments.partial().optional(),
  /** A sample for the shop to recreate: it is neither checked nor printed. */
  sample: z.boolean().optional(),
  /** The customer has seen the serious findings and wants it printed anyway. */
  accepted: z.boolean().optional(),
})
export type FileUse = z.infer<typeof fileUse>

/** A file on a cart line, an order item or a proof. The card is of the untouched original. */
export const attachment = artworkCard.extend({
  sample: z.boolean(),
  accepted: z.boolean(),
  /** Null for a sample, a generated design, and a job with no size. */
  check: fileCheck.nullable(),
})
export type Attachment = z.infer<typeof attachment>

/** As much of an attachment as its picture needs. */
export const pictured = attachment.pick({ id: true, aspect: true }).extend({
  check: fileCheck.pick({ id: true, size: true, round: true, previewBleedMm: true }).nullable(),
})
export type Pictured = z.infer<typeof pictured>

/** The artwork whose file goes to the press. A sample has none. */
export function printIdOf(file: Attachment): string | null {
  return file.sample ? null : (file.check?.id ?? file.id)
}

export const artworkRoutes = {
  uploadArtwork: {
    method: 'POST',
    path: '/artworks',
    summary: 'Upload a PDF, PNG or JPG of up to 20 MB',
    access: 'account',
    upload: limits.artworkBytes,
    reply: artwork,
  },
  listArtworks: {
    method: 'GET',
    path: '/artworks',
    summary: 'List the design library, newest first',
    access: 'account',
    query: pageQuery,
    reply: pageOf(artwork),
  },
  getArtwork: {
    method: 'GET',
    path: '/artworks/:id',
    summary: 'Read one’s own artwork',
    access: 'account',
    reply: artwork,
  },
  renameArtwork: {
    method: 'PATCH',
    path: '/artworks/:id',
    summary: 'Rename an artwork',
    access: 'account',
    body: artworkTitle,
    reply: artwork,
  },
  checkArtwork: {
    method: 'POST',
    path: '/artworks/:id/check',
    summary: 'Lay an artwork on a piece, and learn how it will print',
    access: 'account',
    body: z.object({
      productId: id,
      /** These two are the product's usual ones unless given. */
      ...piece.pick({ size: true, sides: true }).partial().shape,
      /** For a file that holds only the back of the piece. */
      side: z.literal('back').optional(),
      adjustments: fileUse.shape.adjustments,
    }),
    reply: fileCheck,
  },
  saveArtwork: {
    method: 'POST',
    path: '/artworks/:id/save',
    summary: 'Keep a concept in the library',
    access: 'account',
    reply: artwork,
  },
  deleteArtwork: {
    method: 'DELETE',
    path: '/artworks/:id',
    summary: 'Remove an artwork from the library. Carts and orders keep it.',
    access: 'account',
  },
} as const satisfies Record<string, Route>
