import {
  type Paise,
  parseAccountNumber,
  parseCount,
  parseGstin,
  parseIfsc,
  parseUpiId,
  parsePhone,
  parseRupees,
  parseScaled,
  BASIS_POINTS,
} from '@printmarket/domain'
import { z } from 'zod'
import { because, type Problem, sayProblem } from './words/index.ts'

/** Control characters other than tab and line breaks, and halves of surrogate pairs. */
// oxlint-disable-next-line no-control-regex
const UNPRINTABLE = /[\u0000-\u0008\u000b\u000c\u000e-\u001f\ud800-\udfff]/u

/** Trimmed text that may be empty, as it is if nothing in it can be seen. */
export function freeText(maxLength: number): z.ZodString {
  return z
    .string()
    .overwrite((text) => (/[^\s\u200b-\u200f\u2060]/.test(text) ? text.trim() : ''))
    .max(maxLength)
    .refine((text) => !UNPRINTABLE.test(text), because('unprintable'))
}

export function requiredText(maxLength: number): z.ZodString {
  return freeText(maxLength).min(1)
}

/** A name or a label: one line, without the marks that would turn the text after it around. */
export function nameText(maxLength: number): z.ZodString {
  return freeText(maxLength)
    .overwrite((text) =>
      text
        .replace(/[\u202a-\u202e\u2066-\u2069]/g, '')
        .replace(/\s+/g, ' ')
        .trim(),
    )
    .min(1)
}

/** The id of a record, or of a catalogue entry. */
export const id = z.string().regex(/^[\w-]{1,64}$/)

export function amountBetween(least: Paise, most: Paise): z.ZodInt {
  return z
    .int()
    .min(least, because('amount_at_least', { limit: least }))
    .max(most, because('amount_at_most', { limit: most }))
}

/** An amount in a reply. */
export const paise = z.int().describe('Paise')

export const instant = z.codec(z.iso.datetime(), z.date(), {
  decode: (text) => new Date(text),
  encode: (date) => date.toISOString(),
})

export const lat = z.number().min(-90).max(90)
export const lng = z.number().min(-180).max(180)

/** Text as a person typed it, read by one of the domain's parsers. */
export function typed<T>(
  parse: (text: string) => T | null,
  problem: Problem,
): z.ZodType<T, string> {
  return z
    .string()
    .trim()
    .min(1)
    .max(64)
    .transform((text, context) => {
      const value = parse(text)
      if (value !== null) return value
      context.addIssue({ code: 'custom', message: sayProblem(problem) })
      return z.NEVER
    })
}

export const phone = typed(parsePhone, 'phone')
export const gstin = typed(parseGstin, 'gstin')
export const upiId = typed(parseUpiId, 'upi_id')
export const ifsc = typed(parseIfsc, 'ifsc')
export const accountNumber = typed(parseAccountNumber, 'account_number')

/** A field that may be left empty. Null or blank text clears it. */
export function blankOr(field: z.ZodType<string, string>): z.ZodType<string | null, string | null> {
  return z
    .string()
    .nullable()
    .transform((text) => text?.trim() || null)
    .pipe(field.nullable())
}

/** For forms, which pipe these into a route's own field: `typedRupees.pipe(topUpAmount)`. */
export const typedRupees = typed(parseRupees, 'rupees')
export const typedCount = typed(parseCount, 'number')
export const typedMultiplier = typed((text) => {
  const basisPoints = parseScaled(text, 4)
  return basisPoints === null ? null : basisPoints / BASIS_POINTS
}, 'multiplier')

/** A number in a query string, where `?lat=` is a mistake and not zero. */
export const queryNumber = z
  .string()
  .min(1)
  .pipe(z.coerce.number<string>(because('number')))

/** Reports each item of a list whose key an earlier item already has. */
export function distinctBy<T>(
  keyOf: (item: T) => unknown,
  ...field: string[]
): (items: T[], context: z.RefinementCtx) => void {
  return (items, context) => {
    const seen = new Set<unknown>()
    for (const [index, item] of items.entries()) {
      if (seen.has(keyOf(item))) {
        context.addIssue({
          code: 'custom',
          path: [index, ...field],
          message: sayProblem('repeated'),
        })
      }
      seen.add(keyOf(item))
    }
  }
}
