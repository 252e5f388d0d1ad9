import { limits } from '@printmarket/domain'
import { z } from 'zod'
import { id, instant, nameText } from '../fields.ts'
import { pageOf, pageQuery } from '../paging.ts'
import type { Route } from '../route.ts'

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
