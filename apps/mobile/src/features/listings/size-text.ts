import { typedLength, typedSize } from '@printmarket/contract'
import type { TypedSize } from '@printmarket/domain'
import { z } from 'zod'
import type { SizeText } from './typed-listing'

/** A size, or null where both sides are left blank. */
export const sizeOrBlank: z.ZodType<TypedSize | null, SizeText> = z
  .custom<SizeText>()
  .transform((size) => (size.width.trim() || size.height.trim() ? size : null))
  .pipe(
    z
      .object({ width: typedLength, height: typedLength, unit: typedSize.shape.unit })
      .pipe(typedSize)
      .nullable(),
  )
