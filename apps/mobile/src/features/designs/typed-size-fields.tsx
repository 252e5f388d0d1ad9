import { lengthUnits, sizeInMm, type SizeMm, type TypedSize } from '@printmarket/domain'
import { type ReactNode, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { ChoiceChips } from '@/ui/chip'
import { Inline } from '@/ui/layout'
import { TextField } from '@/ui/text-field'
import { sizeFields } from '../cart/job-form'

/** Stands for text that is not a size. No request accepts it, so an earlier size is never used by mistake. */
export const UNREADABLE_SIZE: SizeMm = { widthMm: 0, heightMm: 0 }

type Props = { first: TypedSize; onChange: (size: SizeMm) => void }

export function TypedSizeFields({ first, onChange }: Props): ReactNode {
  const { t } = useTranslation()
  const [typed, setTyped] = useState({
    ...first,
    width: String(first.width),
    height: String(first.height),
  })
  const issues = sizeFields.safeParse(typed).error?.issues
  function change(part: Partial<typeof typed>): void {
    const next = { ...typed, ...part }
    const size = sizeFields.safeParse(next).data
    setTyped(next)
    onChange(size ? sizeInMm(size) : UNREADABLE_SIZE)
  }
  return (
    <>
      <Inline align="flex-start" gap="md">
        {(['width', 'height'] as const).map((side) => (
          <TextField
            grow
            key={side}
            label={t(`cart.size.${side}`)}
            after={t(`cart.size.units.${typed.unit}`)}
            inputMode="decimal"
            selectTextOnFocus
            value={typed[side]}
            error={issues?.find(({ path }) => path[0] === side)?.message}
            onChangeText={(text) => change({ [side]: text })}
          />
        ))}
      </Inline>
      <ChoiceChips
        label={t('cart.size.unit')}
        choices={lengthUnits.map((value) => ({ value, label: t(`cart.size.units.${value}`) }))}
        value={typed.unit}
        onChange={(unit) => change({ unit })}
      />
    </>
  )
}
