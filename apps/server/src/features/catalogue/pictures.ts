import type { Product } from '@printmarket/domain'
import type { Context } from '../../context.ts'
import type { FileReply } from '../../platform/http/endpoint.ts'
import { findProduct } from './load-catalogue.ts'

const TIMEOUT_MS = 60_000

/** Each process draws a product's picture once. All of them together are about a megabyte. */
const drawn = new WeakMap<Product, Promise<Uint8Array>>()

export async function pictureOfProduct(ctx: Context, id: string): Promise<FileReply> {
  const product = findProduct(ctx.catalogue, id)
  const drawing = drawn.get(product) ?? ctx.workers.run('productPicture', [product], TIMEOUT_MS)
  drawn.set(product, drawing)
  drawing.catch(() => drawn.delete(product))
  const content = await drawing
  return { mediaType: 'image/webp', bytes: content.length, content }
}

/** Readies Home's pictures, and with them the workers, before anybody asks. A failure is left for whoever does. */
export async function drawCoverPictures(ctx: Context): Promise<void> {
  await Promise.allSettled(
    ctx.catalogue.categories.map((category) => pictureOfProduct(ctx, category.coverProductId)),
  )
}
