import { type ProductCard, routes, term } from '@printmarket/contract'
import { makingOf, sizeAsTyped, sizeInMm, type SizeMm } from '@printmarket/domain'
import { type ReactNode, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { useApi } from '@/data/queries'
import { ChoiceChips } from '@/ui/chip'
import { useIsWide } from '@/ui/theme'
import { TypedSizeFields } from './typed-size-fields'

type Props = {
  product: ProductCard
  /** Undefined for the product's usual size. */
  size: SizeMm | undefined
  onChange: (size: SizeMm) => void
}

/** A product's standard sizes. One that is sold by the square foot can also have any that is typed. */
export function SizeChips({ product, size = product.piece.size, onChange }: Props): ReactNode {
  const { t } = useTranslation()
  const [choseToType, setChoseToType] = useState(false)
  const starter = useApi(routes.getProduct, { id: product.id }).data?.starter
  const takesAnySize = starter?.pricedBy === 'sqft'
  const unnamed = (value: SizeMm): { label: string; value: SizeMm } => {
    const typed = sizeAsTyped(value)
    return { label: t(`orders.line.sizeIn.${typed.unit}`, typed), value }
  }
  const named = (starter?.optionGroups ?? [])
    .flatMap((group) => group.choices)
    .flatMap(({ label, size: value }) => (value ? [{ label: term(label), value }] : []))
  const { usualSizes } = makingOf(product.categoryId)
  const usual = takesAnySize && usualSizes ? usualSizes.map(sizeInMm) : [product.piece.size]
  const standard = named.length > 0 ? named : usual.map(unnamed)
  const match = standard.find(
    ({ value }) => value.widthMm === size.widthMm && value.heightMm === size.heightMm,
  )
  const isTyping = takesAnySize && (choseToType || !match)
  // It comes first, where a narrow screen shows it without scrolling.
  const other = takesAnySize
    ? [{ label: t('designs.product.otherSize'), value: null }]
    : match
      ? []
      : [unnamed(size)]
  return (
    <>
      <ChoiceChips<SizeMm | null>
        scroll={!useIsWide()}
        label={t('designs.product.size')}
        choices={[...other, ...standard]}
        value={isTyping ? null : (match?.value ?? size)}
        onChange={(chosen) => {
          setChoseToType(!chosen)
          if (chosen) onChange(chosen)
        }}
      />
      {isTyping && (
        <TypedSizeFields
          first={sizeAsTyped(size)}
          onChange={(typed) => {
            setChoseToType(true)
            onChange(typed)
          }}
        />
      )}
    </>
  )
}
