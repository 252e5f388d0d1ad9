import { hash } from 'node:crypto'
import type { Product } from '@printmarket/domain'
import type { Context } from '../../context.ts'
import type { FileReply } from '../../platform/http/endpoint.ts'
import { newId } from '../../platform/ids.ts'
import { findProduct } from './load-catalogue.ts'

const TIMEOUT_MS = 60_000
/** Raise this to have every store draw its pictures again. */
const EDITION = 1

/** All of them together are about a megabyte. */
const loaded = new WeakMap<Product, Promise<Uint8Array>>()

async function readOrDraw({ disk, workers }: Context, product: Product): Promise<Uint8Array> {
  const key = `pictures/${EDITION}-${hash('sha256', JSON.stringify(product))}`
  if (await disk.exists(key)) return disk.getBytes(key)
  const picture = await workers.run('productPicture', [product], TIMEOUT_MS)
  // Another process must never find half a picture under its key.
  const draft = `pictures/${newId()}`
  await disk.put(draft, picture, { flush: true })
  await disk.move(draft, key)
  return picture
}

export async function pictureOfProduct(ctx: Context, id: string): Promise<FileReply> {
  const product = findProduct(ctx.catalogue, id)
  const loading = loaded.get(product) ?? readOrDraw(ctx, product)
  loaded.set(product, loading)
  loading.catch(() => loaded.delete(product))
  const content = await loading
  return { mediaType: 'image/webp', bytes: content.length, content }
}

/** Draws a new store's pictures before anybody asks: Home's together, then the rest on one worker. */
export async function preparePictures(ctx: Context): Promise<void> {
  await Promise.all(
    ctx.catalogue.categories.map((category) => pictureOfProduct(ctx, category.coverProductId)),
  )
  for (const id of ctx.catalogue.products.keys()) await pictureOfProduct(ctx, id)
}
