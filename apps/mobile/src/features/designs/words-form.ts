import { type DesignWords, designWords } from '@printmarket/contract'
import { z } from 'zod'

/** A list as it is typed, with whatever is wrong in it said of the whole field. */
function typedList(
  list: z.ZodType<string[] | undefined>,
  between: RegExp,
): z.ZodType<string[], string> {
  return z.string().transform((text, context) => {
    const { data, error } = list.safeParse(text.split(between).filter((item) => item.trim()))
    for (const { message } of error?.issues ?? []) context.addIssue({ code: 'custom', message })
    return data ?? []
  })
}

export const wordsForm = designWords.extend({
  // Goods can hold a comma of their own, as in "Sofa ₹12,000".
  goods: typedList(designWords.shape.goods, /\n/),
  phones: typedList(designWords.shape.phones, /[\n,;]/),
})

type TypedWords = z.input<typeof wordsForm>

export function wordsAsTyped({ goods = [], phones = [], ...lines }: DesignWords): TypedWords {
  return { ...lines, goods: goods.join('\n'), phones: phones.join('\n') }
}
