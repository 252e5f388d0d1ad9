import { lengthUnits } from '@printmarket/domain'
import type { ReactNode } from 'react'
import {
  type Control,
  type FieldPath,
  type FieldPathByValue,
  type FieldValues,
  useController,
} from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { ChoiceChips } from '@/ui/chip'
import { FormField } from '@/ui/form-field'
import { Column, Inline } from '@/ui/layout'
import { Text } from '@/ui/text'
import type { SizeText } from './typed-listing'

type Props<Values extends FieldValues, Output> = {
  control: Control<Values, unknown, Output>
  name: FieldPathByValue<Values, SizeText>
  label: string
}

export function SizeFields<Values extends FieldValues, Output>({
  control,
  name,
  label,
}: Props<Values, Output>): ReactNode {
  const { t } = useTranslation()
  const pathOf = (part: keyof SizeText): FieldPath<Values> => `${name}.${part}` as FieldPath<Values>
  const { field: unit } = useController({ control, name: pathOf('unit') })
  return (
    <Column gap="sm">
      <Inline between>
        <Text size="label" strong aria-hidden>
          {label}
        </Text>
        <ChoiceChips
          label={t('listings.size.unitOf', { label })}
          choices={lengthUnits.map((value) => ({
            value,
            label: t(`listings.size.units.${value}`),
          }))}
          value={unit.value}
          onChange={unit.onChange}
        />
      </Inline>
      <Inline align="flex-start" gap="md">
        {(['width', 'height'] as const).map((side) => (
          <FormField
            key={side}
            grow
            hideLabel
            control={control}
            name={pathOf(side)}
            label={t(`listings.size.${side}Of`, { label })}
            after={t(`listings.size.${side}`)}
            inputMode="decimal"
            selectTextOnFocus
          />
        ))}
      </Inline>
    </Column>
  )
}
