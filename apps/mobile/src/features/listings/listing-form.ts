import {
  choiceInput,
  i18n,
  listingInput,
  type ListingInput,
  qtyTier,
  rate,
  sayProblem,
  typedCount,
  typedMultiplier,
  typedRupees,
} from '@printmarket/contract'
import { factsOf, priceLimits } from '@printmarket/domain'
import { z } from 'zod'
import { rateRows } from './rate-rows'
import { sizeOrBlank } from './size-text'
import { cellKey, type TypedListing } from './typed-listing'

const rupeesOrBlank = z
  .string()
  .transform((text) => text.trim() || '0')
  .pipe(typedRupees)
const typedDelta = rupeesOrBlank.pipe(choiceInput.shape.priceDelta)
const typedMinCharge = rupeesOrBlank.pipe(listingInput.shape.minCharge.unwrap())
const typedBasePrice = typedRupees.pipe(listingInput.shape.basePrice.unwrap())
const typedTotal = typedRupees.pipe(rate.shape.total)
const typedQty = typedCount.pipe(qtyTier.shape.qty)
const typedDays = typedCount.pipe(listingInput.shape.turnaroundDays)
export const typedTier = z.object({
  qty: typedQty,
  multiplier: typedMultiplier.pipe(qtyTier.shape.multiplier),
})

type Mistake = { path: PropertyKey[]; message: string }

/** Where a mistake in the rate card as a whole is reported, among those of its cells. */
const WHOLE_CARD = ['totals', 'all']

/** Reads one field, and notes why if it can't be read. A field that isn't on show has no path, and no fault. */
function read<Value>(
  mistakes: Mistake[],
  schema: z.ZodType<Value>,
  text: unknown,
  path: PropertyKey[] | false,
): Value | undefined {
  const { data, error } = schema.safeParse(text)
  if (path && error)
    mistakes.push(...error.issues.map((issue) => ({ ...issue, path: [...path, ...issue.path] })))
  return data
}

function readGroups(
  mistakes: Mistake[],
  { kind, optionGroups }: TypedListing,
): ListingInput['optionGroups'] {
  return optionGroups.map(({ key: _group, onCard, ...group }, index) => {
    const path = ['optionGroups', index]
    if (kind === 'sqft' && group.choices.some((choice) => factsOf(group.name, choice).size))
      mistakes.push({ path: [...path, 'name'], message: i18n.t('listings.options.noSizes') })
    const hasExtras = kind !== 'card' || !onCard
    const choices = group.choices.map(({ key: _choice, ...choice }, at) => {
      const field = hasExtras && [...path, 'choices', at, 'priceDelta']
      return { ...choice, priceDelta: read(mistakes, typedDelta, choice.priceDelta, field) ?? 0 }
    })
    return { ...group, choices }
  })
}

/** The rates, by the key of each one's cell. */
function readCard(mistakes: Mistake[], typed: TypedListing): Map<string, z.output<typeof rate>> {
  const counts = typed.quantities.map(({ qty }, at) =>
    read(mistakes, typedQty, qty, ['quantities', at, 'qty']),
  )
  for (const [at, qty] of counts.entries()) {
    if (qty && counts.indexOf(qty) < at)
      mistakes.push({ path: ['quantities', at, 'qty'], message: sayProblem('repeated') })
  }

  const names = typed.optionGroups.flatMap((group) => (group.onCard ? [group.name] : []))
  const rates = new Map<string, z.output<typeof rate>>()
  for (const row of rateRows(typed)) {
    const choices = Object.fromEntries(row.map(({ label }, at) => [names[at], label]))
    for (const [at, quantity] of typed.quantities.entries()) {
      const [key, qty] = [cellKey(row, quantity), counts[at]]
      const text = typed.totals[key]?.trim()
      const total = text ? read(mistakes, typedTotal, text, ['totals', key]) : undefined
      if (qty && total) rates.set(key, { choices, qty, total })
    }
  }
  if (rates.size === 0) mistakes.push({ path: WHOLE_CARD, message: i18n.t('listings.card.empty') })
  if (rates.size > priceLimits.rates)
    mistakes.push({
      path: WHOLE_CARD,
      message: i18n.t('listings.card.tooLarge', { limit: priceLimits.rates }),
    })
  return rates
}

/** The listing as far as it can be read, which the preview shows, and the mistakes that stop it being saved. */
export function readListing(typed: TypedListing): {
  listing: ListingInput
  cells: string[]
  mistakes: Mistake[]
} {
  const mistakes: Mistake[] = []
  const [hasFormula, byArea] = [typed.kind !== 'card', typed.kind === 'sqft']
  const field = <Value>(
    name: keyof TypedListing,
    schema: z.ZodType<Value>,
    shown = true,
  ): Value | undefined => read(mistakes, schema, typed[name], shown && [name])
  const rates = hasFormula ? new Map<string, never>() : readCard(mistakes, typed)
  const listing: ListingInput = {
    productId: typed.productId,
    active: typed.active,
    pricedBy: byArea ? 'sqft' : 'piece',
    basePrice: field('basePrice', typedBasePrice, hasFormula) ?? 0,
    minQty: field('minQty', typedQty, hasFormula) ?? 1,
    minCharge: field('minCharge', typedMinCharge, hasFormula) ?? 0,
    minSize: (byArea && field('minSize', sizeOrBlank)) || null,
    maxSize: (byArea && field('maxSize', sizeOrBlank)) || null,
    turnaroundDays: field('turnaroundDays', typedDays) ?? 0,
    optionGroups: readGroups(mistakes, typed),
    qtyTiers: typed.qtyTiers.flatMap(
      (tier, at) => read(mistakes, typedTier, tier, hasFormula && ['qtyTiers', at]) ?? [],
    ),
    rateCard: [...rates.values()],
  }
  if (!hasFormula) listing.qtyTiers = listingInput.shape.qtyTiers.catch([]).parse(listing.qtyTiers)
  return { listing, cells: [...rates.keys()], mistakes }
}

/** Reads each field as it was typed, then holds the whole to the server's own rules. */
export const listingForm = z.custom<TypedListing>().transform((typed, context): ListingInput => {
  const { listing, cells, mistakes } = readListing(typed)
  const checked = mistakes.length === 0 && read(mistakes, listingInput, listing, [])
  for (const { path, message } of mistakes) {
    const cell = cells[Number(path[1])]
    const inCard = cell ? ['totals', cell] : WHOLE_CARD
    context.addIssue({ code: 'custom', message, path: path[0] === 'rateCard' ? inCard : path })
  }
  return checked || z.NEVER
})
