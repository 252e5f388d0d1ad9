import { type ProductCard, type promptInput, term } from '@printmarket/contract'
import { type ReactNode, useState } from 'react'
import { type UseFormReturn, useWatch } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import type { z } from 'zod'
import { Rows } from '@/ui/card'
import { Chip } from '@/ui/chip'
import { FormField } from '@/ui/form-field'
import { Column, Inline } from '@/ui/layout'
import { Row } from '@/ui/row'
import { Text } from '@/ui/text'
import { ProductPicture } from '../catalogue/product-picture'
import { examplesFor } from './examples'
import { PictureRow } from './picture-row'
import { ProductSheet } from './product-sheet'
import { SizeChips } from './size-chips'

export type Brief = z.input<typeof promptInput>

const EDITED = { shouldDirty: true }

/** What to design: the product and its size, the prompt, and a picture. */
export function BriefFields({
  form: { control, setValue, clearErrors },
  products,
}: {
  form: UseFormReturn<Brief>
  products: ProductCard[]
}): ReactNode {
  const { t } = useTranslation()
  const [choosing, setChoosing] = useState(false)
  const [productId, size, prompt, picture] = useWatch({
    control,
    name: ['productId', 'size', 'prompt', 'picture'],
  })
  const product = products.find(({ id }) => id === productId)
  if (!product) return null
  const examples = examplesFor(product.categoryId).map((name) =>
    t(`designs.examples.${name}`, { returnObjects: true }),
  )
  // An example replaces the prompt, so none is offered over the person's own words.
  const hasOwnWords = prompt.trim() !== '' && !examples.some((one) => one.prompt === prompt)
  return (
    <Column gap="lg">
      <Column gap="sm">
        <Rows>
          <Row
            leading={<ProductPicture productId={product.id} width={88} />}
            title={term(product.name)}
            trailing={
              <Text size="label" strong color="accent">
                {t('designs.product.change')}
              </Text>
            }
            onPress={() => setChoosing(true)}
          />
        </Rows>
        <SizeChips
          key={product.id}
          product={product}
          size={size}
          onChange={(to) => setValue('size', to, EDITED)}
        />
      </Column>
      <FormField
        control={control}
        name="prompt"
        multiline
        label={t('designs.prompt.label')}
        placeholder={t('designs.prompt.placeholder')}
        hint={t('designs.prompt.hint')}
      />
      {!hasOwnWords && (
        <Column gap="xs" role="group" aria-label={t('designs.prompt.examples')}>
          <Text size="label" color="muted" aria-hidden>
            {t('designs.prompt.examples')}
          </Text>
          <Inline wrap>
            {examples.map((example) => (
              <Chip
                key={example.label}
                label={example.label}
                selected={example.prompt === prompt}
                onPress={() => {
                  setValue('prompt', example.prompt, EDITED)
                  clearErrors('prompt')
                }}
              />
            ))}
          </Inline>
        </Column>
      )}
      <Rows>
        <PictureRow
          picture={picture ?? null}
          onChange={(to) => setValue('picture', to ?? undefined, EDITED)}
        />
      </Rows>
      {choosing && (
        <ProductSheet
          title={t('designs.product.title')}
          chosenId={product.id}
          onChoose={({ id }) => {
            setValue('productId', id, EDITED)
            setValue('size', undefined, EDITED)
            setChoosing(false)
          }}
          onClose={() => setChoosing(false)}
        />
      )}
    </Column>
  )
}
