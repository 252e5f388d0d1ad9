import { type ChoiceFacts, factsOf } from '@printmarket/domain'
import type { ReactNode } from 'react'
import { useController } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { Platform } from 'react-native'
import { FormField } from '@/ui/form-field'
import { Column } from '@/ui/layout'
import { type FactKind, factKindsOf } from './choice-facts'
import { FactsButton } from './facts-button'
import { PriceRow } from './price-rows'
import type { ListingForm, TypedChoice } from './typed-listing'

/** The plain decimal keypads have no minus sign. */
const signedKeypad = Platform.select({
  ios: 'numbers-and-punctuation',
  android: 'numeric',
} as const)

type Props = {
  form: ListingForm
  path: `optionGroups.${number}.choices.${number}`
  choice: TypedChoice
  groupName: string
  /** What the row is called until it has a label. */
  place: string
  hasExtra: boolean
  extraHint?: string
  /** The facts that the seller may set on it. */
  factKinds: FactKind[]
  onRemove?: () => void
}

export function ChoiceRow({
  form,
  path,
  choice,
  groupName,
  place,
  hasExtra,
  extraHint,
  factKinds,
  onRemove,
}: Props): ReactNode {
  const { t } = useTranslation()
  const { control, setValue } = form
  const { field: label } = useController({ control, name: `${path}.label` })
  const { fieldState: extra } = useController({ control, name: `${path}.priceDelta` })
  const name = choice.label.trim() || place

  function setFacts(facts: ChoiceFacts, kinds: FactKind[]): void {
    for (const kind of kinds) setValue(`${path}.${kind}`, facts[kind], { shouldDirty: true })
  }

  /** "300 gsm" retyped as "400 gsm" must not go on weighing 300. */
  function rename(text: string): void {
    const stated = factsOf(groupName, { label: text })
    setFacts(
      stated,
      factKindsOf([stated]).filter((kind) => choice[kind]),
    )
    label.onChange(text)
  }

  return (
    <Column gap="none">
      <PriceRow
        error={extra.error?.message}
        cells={[
          <FormField
            key="label"
            hideLabel
            control={control}
            name={`${path}.label`}
            label={place}
            onChangeText={rename}
          />,
          hasExtra && (
            <FormField
              key="extra"
              hideError
              hideLabel
              control={control}
              name={`${path}.priceDelta`}
              label={t('listings.options.extraFor', { name })}
              hint={extraHint}
              before="₹"
              placeholder="0"
              keyboardType={signedKeypad}
              selectTextOnFocus
            />
          ),
        ]}
        remove={onRemove && { label: t('listings.options.remove', { name }), onPress: onRemove }}
      />
      {factKinds.length > 0 && (
        <FactsButton
          name={name}
          kinds={factKinds}
          facts={factsOf(groupName, choice)}
          onChange={(facts) => setFacts(facts, factKinds)}
        />
      )}
    </Column>
  )
}
