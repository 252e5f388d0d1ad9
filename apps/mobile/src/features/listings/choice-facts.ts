import { choiceFacts, typedCount } from '@printmarket/contract'
import { type ChoiceFacts, sizeAsTyped, sizeInMm } from '@printmarket/domain'
import { z } from 'zod'
import { sizeOrBlank } from './size-text'
import { sizeText } from './typed-listing'

export const countedFacts = ['gsm', 'sheets', 'sets', 'copies'] as const
const factKinds = ['size', ...countedFacts, 'sides'] as const
export type FactKind = (typeof factKinds)[number]

/** The facts by which these choices differ from the product's usual piece. */
export function factKindsOf(choices: ChoiceFacts[]): FactKind[] {
  return factKinds.filter((kind) => choices.some((choice) => choice[kind] !== undefined))
}

function countOrBlank(fact: (typeof countedFacts)[number]): z.ZodType<number | undefined, string> {
  return z
    .string()
    .transform((text): string | undefined => text.trim() || undefined)
    .pipe(typedCount.pipe(choiceFacts.shape[fact].unwrap()).optional())
}

export const factsForm = z.object({
  size: sizeOrBlank.transform((size) => (size ? sizeInMm(size) : undefined)),
  gsm: countOrBlank('gsm'),
  sheets: countOrBlank('sheets'),
  sets: countOrBlank('sets'),
  copies: countOrBlank('copies'),
  sides: choiceFacts.shape.sides,
})

export function factsAsTyped({ size, sides, ...counts }: ChoiceFacts): z.input<typeof factsForm> {
  return {
    size: sizeText(size && sizeAsTyped(size), 'mm'),
    gsm: String(counts.gsm ?? ''),
    sheets: String(counts.sheets ?? ''),
    sets: String(counts.sets ?? ''),
    copies: String(counts.copies ?? ''),
    sides,
  }
}
