import { type ProductCard, routes } from '@printmarket/contract'
import type { SizeMm } from '@printmarket/domain'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { useApi } from '@/data/queries'
import { ChoiceChips } from '@/ui/chip'
import { useIsWide } from '@/ui/theme'

type Props = {
  product: ProductCard
  /** Undefined for the product's usual size. */
  size: SizeMm | undefined
  onChange: (size: SizeMm) => void
}

export function SizeChips({ product, size, onChange }: Props): ReactNode {
  const { t } = useTranslation()
  const groups = useApi(routes.getProduct, { id: product.id }).data?.starter.optionGroups ?? []
  const named = groups
    .flatMap((group) => group.choices)
    .flatMap(({ label, size: value }) => (value ? [{ label, value }] : []))
  const usual = product.piece.size
  const choices =
    named.length > 0 ? named : [{ label: t('designs.product.millimetres', usual), value: usual }]
  const { widthMm, heightMm } = size ?? usual
  const chosen = choices.find(
    ({ value }) => value.widthMm === widthMm && value.heightMm === heightMm,
  )
  return (
    <ChoiceChips
      scroll={!useIsWide()}
      label={t('designs.product.size')}
      choices={choices}
      value={chosen?.value}
      onChange={onChange}
    />
  )
}
