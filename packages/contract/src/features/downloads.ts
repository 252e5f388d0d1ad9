import { z } from 'zod'
import type { Route } from '../route.ts'

const sideQuery = z.object({ side: z.enum(['front', 'back']).default('front') })

export const downloadRoutes = {
  getArtworkFile: {
    method: 'GET',
    path: '/artworks/:id/file',
    summary: 'An upload byte for byte, or a design’s PDF',
    access: 'account',
    reply: 'file',
  },
  getArtworkThumbnail: {
    method: 'GET',
    path: '/artworks/:id/thumbnail',
    summary: 'The first page, up to 400 px, for lists',
    query: sideQuery,
    access: 'account',
    reply: 'file',
  },
  getArtworkPreview: {
    method: 'GET',
    path: '/artworks/:id/preview',
    summary: 'The first page, up to 1,600 px',
    query: sideQuery,
    access: 'account',
    reply: 'file',
  },
  getProofThumbnail: {
    method: 'GET',
    path: '/proofs/:id/thumbnail',
    summary: 'A side of a proof, under a watermark, up to 400 px, for lists',
    query: sideQuery,
    access: 'account',
    reply: 'file',
  },
  getProofPreview: {
    method: 'GET',
    path: '/proofs/:id/preview',
    summary: 'A side of a proof, under a watermark',
    query: sideQuery,
    access: 'account',
    reply: 'file',
  },
  getMessageImage: {
    method: 'GET',
    path: '/messages/:id/image',
    summary: 'A message’s picture, up to 1,600 px',
    access: 'account',
    reply: 'file',
  },
  getMessageThumbnail: {
    method: 'GET',
    path: '/messages/:id/thumbnail',
    summary: 'A message’s picture, up to 400 px',
    access: 'account',
    reply: 'file',
  },
} as const satisfies Record<string, Route>
