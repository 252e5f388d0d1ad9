import { zodResolver } from '@hookform/resolvers/zod'
import { type DesignJob, type ProductCard, promptInput, routes } from '@printmarket/contract'
import { useEffect, useEffectEvent } from 'react'
import { useForm, type UseFormReturn } from 'react-hook-form'
import { useApi } from '@/data/queries'
import type { Brief } from './brief-fields'

/** What another screen asks to have designed. */
export type Asked = { productId?: string; widthMm?: string; heightMm?: string }

/** The Design tab's form. After a reload, it is filled in again from the job that the address names. */
export function useBrief(
  products: ProductCard[],
  { widthMm, heightMm, ...asked }: Asked,
  job: DesignJob | undefined,
): UseFormReturn<Brief> {
  const product = products.find(({ id }) => id === asked.productId) ?? products[0]
  const size = promptInput.shape.size.safeParse({
    widthMm: Number(widthMm),
    heightMm: Number(heightMm),
  }).data
  const form = useForm<Brief>({
    resolver: zodResolver(promptInput),
    defaultValues: { productId: product?.id, size, prompt: '' },
  })
  const { isDirty, isSubmitted } = form.formState
  const isUntouched = !isDirty && !isSubmitted
  const conceptId = job?.artworks[0]?.id
  const concept = useApi(
    routes.getDesign,
    { id: conceptId ?? '' },
    { enabled: isUntouched && conceptId !== undefined },
  ).data

  const restore = useEffectEvent(({ productId, prompt }: DesignJob, made: typeof concept) => {
    if (isUntouched)
      form.reset({ productId, prompt, size: made?.size, picture: made?.picture ?? undefined })
  })
  useEffect(() => job && restore(job, concept), [job, concept])
  return form
}
