import { PDFDocument, rgb } from '@cantoo/pdf-lib'
import { type Artwork, routes } from '@printmarket/contract'
import sharp, { type Sharp } from 'sharp'
import type { Client } from './client.ts'

const POINTS_PER_MM = 72 / 25.4

/** A visiting card of 89 × 51 mm. */
export async function cardPdf({
  pages = 1,
  password,
  words = 'Asha Sweets',
}: { pages?: number; password?: string; words?: string } = {}): Promise<Buffer> {
  const pdf = await PDFDocument.create()
  for (let count = 0; count < pages; count++) {
    const page = pdf.addPage([89 * POINTS_PER_MM, 51 * POINTS_PER_MM])
    page.drawRectangle({
      x: 0,
      y: 0,
      width: 60,
      height: page.getHeight(),
      color: rgb(0.8, 0.2, 0.1),
    })
    page.drawText(words, { x: 80, y: 70, size: 22 })
  }
  if (password) pdf.encrypt({ userPassword: password, ownerPassword: password })
  return Buffer.from(await pdf.save())
}

export function photo(width: number, height: number): Sharp {
  return sharp({
    create: {
      width,
      height,
      channels: 3,
      background: 'grey',
      noise: { type: 'gaussian', mean: 128, sigma: 30 },
    },
  })
}

export function formWith(bytes: Uint8Array, name: string): FormData {
  const form = new FormData()
  form.set('file', new Blob([new Uint8Array(bytes)]), name)
  return form
}

export function upload(client: Client, bytes: Uint8Array, name = 'card.pdf'): Promise<Artwork> {
  return client.call(routes.uploadArtwork, { form: formWith(bytes, name) })
}
