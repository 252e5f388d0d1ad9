import { piece, sayProblem, typedCount } from '@printmarket/contract'
import { type ChoiceFacts, parseScaled } from '@printmarket/domain'
import { z } from 'zod'

const factKinds = ['size', 'gsm', 'sheets', 'sides'] as const
export type FactKind = (typeof factKinds)[number]

/** The facts by which these choices differ from the product's usual piece. */
export function factKindsOf(choices: ChoiceFacts[]): FactKind[] {
  return factKinds.filter((kind) => choices.some((choice) => choice[kind] !== undefined))
}

export const lengthUnits = ['mm', 'inch', 'foot'] as const
const mmIn = { mm: 1, inch: 25.4, foot: 304.8 }

function orBlank<Value>(field: z.ZodType<Value, string>): z.ZodType<Value | undefined, string> {
  return z
    .string()
    .transform((text): string | undefined => text.trim() || undefined)
    .pipe(field.optional())
}

export const factsForm = z
  .object({
    width: z.string().trim(),
    height: z.string().trim(),
    unit: z.enum(lengthUnits),
    gsm: orBlank(typedCount.pipe(piece.shape.gsm)),
    sheets: orBlank(typedCount.pipe(piece.shape.sheets)),
    sides: piece.shape.sides.optional(),
  })
  .transform(({ width, height, unit, ...facts }, context): ChoiceFacts => {
    function lengthMm(text: string, field: string): number {
      const hundredths = parseScaled(text, 2)
      const mm = Math.round(((hundredths ?? 0) * mmIn[unit]) / 10) / 10
      const message =
        hundredths === null
          ? sayProblem(text ? 'number' : 'required')
          : piece.shape.size.shape.widthMm.safeParse(mm).error?.issues[0]?.message
      if (message) context.addIssue({ code: 'custom', path: [field], message })
      return mm
    }
    if (!width && !height) return { ...facts, size: undefined }
    const size = { widthMm: lengthMm(width, 'width'), heightMm: lengthMm(height, 'height') }
    return { ...facts, size }
  })

export function factsAsTyped({ size, gsm, sheets, sides }: ChoiceFacts): z.input<typeof factsForm> {
  return {
    width: String(size?.widthMm ?? ''),
    height: String(size?.heightMm ?? ''),
    unit: 'mm',
    gsm: String(gsm ?? ''),
    sheets: String(sheets ?? ''),
    sides,
  }
}
