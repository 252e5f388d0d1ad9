import { createReadStream } from 'node:fs'
import { buffer } from 'node:stream/consumers'
import { refusal } from '@printmarket/contract'
import {
  factsOf,
  limits,
  type PrintFormat,
  type Product,
  type SizeMm,
  standardProducts,
} from '@printmarket/domain'

export type FormatOptions = { product: string; size?: string; sides?: string }

export function productNamed(name: string): Product {
  const product = standardProducts.find(({ id }) => id === name.trim().toLowerCase())
  if (product) return product
  throw new Error(
    `There is no product "${name}". Choose from: ${standardProducts.map(({ id }) => id).join(', ')}.`,
  )
}

/** Read as a shop's label for a size is, and in mm where it names no unit. */
function sizeNamed(text: string): SizeMm {
  const { size } = factsOf('Size', { label: text.replace(/(?<=\d)\s*$/, ' mm') })
  if (!size) throw new Error(`--size must be like 90x53, A4 or 8x4ft, not "${text}".`)
  return size
}

export function formatOf({ product, size, sides }: FormatOptions): PrintFormat {
  const { id, categoryId, piece } = productNamed(product)
  const count = Number(sides ?? piece.sides)
  if (count !== 1 && count !== 2) throw new Error(`--sides must be 1 or 2, not "${sides}".`)
  return {
    categoryId,
    productId: id,
    size: size === undefined ? piece.size : sizeNamed(size),
    sides: count,
  }
}

/** Reads no further than one byte past the limit, so that a huge file or a pipe is refused at once. */
export async function readArtwork(path: string): Promise<Buffer> {
  const stream = createReadStream(path, { end: limits.artworkBytes, highWaterMark: 1 << 20 })
  const bytes = await buffer(stream).catch((error: NodeJS.ErrnoException) => {
    throw new Error(
      error.code === 'ENOENT'
        ? `There is no file ${path}.`
        : `${path} cannot be read: ${error.message}.`,
    )
  })
  if (bytes.length > limits.artworkBytes)
    throw refusal('file_too_large', { limitMb: limits.artworkBytes / 2 ** 20 })
  return bytes
}
