import {
  amountBetween,
  freeText,
  nameText,
  piece,
  qty,
  typedCount,
  typedRupees,
} from '@printmarket/contract'
import { limits, plainDigits, type Product } from '@printmarket/domain'
import { z } from 'zod'
import type { EntryKind } from '../../features/catalogue/index.ts'
import {
  addCategory,
  addProduct,
  listCatalogue,
  setArchived,
} from '../../features/operator/index.ts'
import { parseOrRefuse } from '../../platform/validation.ts'
import { openExistingDatabase, type StoreOptions } from '../store.ts'
import { printTable } from './terminal.ts'

const MM_PER_UNIT: Record<string, number> = { mm: 1, cm: 10, in: 25.4, ft: 304.8 }

const typedSize = z.string().transform((text, context) => {
  const [, width, height, unit = 'mm'] =
    /^(\d+(?:\.\d+)?)[x×*](\d+(?:\.\d+)?)(mm|cm|in|ft)?$/.exec(
      plainDigits(text).replace(/\s/g, '').toLowerCase(),
    ) ?? []
  if (!width || !height) {
    context.addIssue('Enter a width and a height, such as 100x150 in mm, 5x7in or 6x3ft.')
    return z.NEVER
  }
  const mm = (length: string): number =>
    Math.round(Number(length) * (MM_PER_UNIT[unit] ?? 1) * 10) / 10
  return { widthMm: mm(width), heightMm: mm(height) }
})

const entryOptions = z.object({
  id: z
    .string()
    .regex(/^[a-z\d][a-z\d-]{0,63}$/, 'Use letters, digits and hyphens, such as wedding-card.'),
  name: nameText(40),
  keywords: z
    .string()
    .transform((text) => text.split(',').filter((word) => word.trim()))
    .pipe(z.array(nameText(40)).max(30)),
})

const productOptions = entryOptions.extend({
  category: z.string(),
  blurb: freeText(120),
  size: typedSize.pipe(piece.shape.size),
  gsm: typedCount.pipe(piece.shape.gsm),
  sides: typedCount.pipe(z.number().pipe(piece.shape.sides)),
  sheets: typedCount.pipe(piece.shape.sheets),
  price: typedRupees.pipe(amountBetween(1, limits.piecePrice)),
  minQty: typedCount.pipe(qty),
  days: typedCount.pipe(z.int().max(limits.turnaroundDays)),
})

export async function newCategory(id: string, options: StoreOptions): Promise<void> {
  const category = parseOrRefuse(entryOptions, { ...options, id })
  await using database = await openExistingDatabase(options)
  await addCategory(database.db, { ...category, icon: 'printer' }, new Date())
  console.log(`${category.name} is added. Customers will see it once it has a product.`)
}

export async function newProduct(id: string, options: StoreOptions): Promise<void> {
  const { category, size, gsm, sides, sheets, price, minQty, days, ...words } = parseOrRefuse(
    productOptions,
    { ...options, id },
  )
  const product: Product = {
    ...words,
    categoryId: category,
    piece: { size, gsm, sides, sheets },
    starter: { basePrice: price, minQty, turnaroundDays: days, optionGroups: [], qtyTiers: [] },
  }
  // Its picture is a design, so drawing it once shows that the design engine can serve this size.
  const { productPicture } = await import('@printmarket/print')
  await productPicture(product).catch((cause: unknown) => {
    throw new Error(
      `A design for ${category} does not fit ${size.widthMm} × ${size.heightMm} mm. Choose a larger size or another category.`,
      { cause },
    )
  })
  await using database = await openExistingDatabase(options)
  await addProduct(database.db, product, new Date())
  console.log(`${product.name} is added, and shops can list it.`)
}

export async function archiveEntry(
  kind: EntryKind,
  id: string,
  archived: boolean,
  store: StoreOptions,
): Promise<void> {
  await using database = await openExistingDatabase(store)
  const turnedOff = await setArchived(database.db, kind, id, archived, new Date())
  console.log(
    archived
      ? `The ${kind} ${id} is archived. Listings turned off: ${turnedOff}.`
      : `The ${kind} ${id} is restored. Shops can turn their listings on again.`,
  )
}

export async function printCatalogue(store: StoreOptions): Promise<void> {
  await using database = await openExistingDatabase(store)
  printTable(
    ['Category id', 'Product id', 'State', 'Name'],
    (await listCatalogue(database.db)).map((line) => [
      line.categoryId,
      line.id ?? '-',
      line.categoryArchived
        ? 'category archived'
        : line.archived
          ? 'archived'
          : line.id
            ? 'on sale'
            : 'empty',
      line.name ?? '',
    ]),
  )
}
