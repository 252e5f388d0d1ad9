import { limits, type StandardGroup } from '@printmarket/domain'
import PlusIcon from 'lucide-react-native/icons/plus'
import TrashIcon from 'lucide-react-native/icons/trash'
import type { ReactNode } from 'react'
import { useFieldArray, useFormState } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { Platform } from 'react-native'
import { Card } from '@/ui/card'
import { Chip } from '@/ui/chip'
import { FormField } from '@/ui/form-field'
import { IconButton } from '@/ui/icon-button'
import { Column, Inline } from '@/ui/layout'
import { makeStyles } from '@/ui/theme'
import { radius, space } from '@/ui/tokens'
import { factKindsOf } from './choice-facts'
import { FactsButton } from './facts-button'
import { choiceAsTyped, type ListingControl, type TypedGroup } from './listing-form'
import { PriceHeadings, PriceRow } from './price-rows'
import { isAmong, standardChoicesOf } from './standard-choices'

/** The plain decimal keypads have no minus sign. */
const signedKeypad = Platform.select({
  ios: 'numbers-and-punctuation',
  android: 'numeric',
} as const)

type Props = {
  control: ListingControl
  index: number
  group: TypedGroup
  standard: StandardGroup[]
  onRemove: () => void
}

export function OptionGroupCard({ control, index, group, standard, onRemove }: Props): ReactNode {
  const { t } = useTranslation()
  const styles = useStyles()
  const path = `optionGroups.${index}` as const
  const { fields, append, remove, update } = useFieldArray({ control, name: `${path}.choices` })
  const { errors } = useFormState({ control, name: path })
  const groupName = group.name.trim() || t('listings.options.unnamed', { number: index + 1 })
  const usual = standardChoicesOf(standard, group)
  const factKinds = factKindsOf([...usual, ...group.choices])

  return (
    <Card>
      <Inline align="flex-start" gap="none" style={styles.heading}>
        <FormField
          grow
          strong
          hideLabel
          control={control}
          name={`${path}.name`}
          label={t('listings.options.nameOf', { number: index + 1 })}
          placeholder={t('listings.options.nameExample')}
        />
        <IconButton
          icon={TrashIcon}
          color="muted"
          label={t('listings.options.remove', { name: groupName })}
          onPress={onRemove}
        />
      </Inline>
      <Column gap="sm">
        <PriceHeadings
          names={[t('listings.options.choiceColumn'), t('listings.options.extraColumn')]}
        />
        {fields.map((field, at) => {
          const choice = group.choices[at] ?? field
          const place = t('listings.options.choiceOf', { number: at + 1, group: groupName })
          const name = choice.label.trim() || place
          return (
            <Column key={field.id} gap="none">
              <PriceRow
                error={errors.optionGroups?.[index]?.choices?.[at]?.priceDelta?.message}
                cells={[
                  <FormField
                    key="label"
                    hideLabel
                    control={control}
                    name={`${path}.choices.${at}.label`}
                    label={place}
                  />,
                  <FormField
                    key="extra"
                    hideError
                    hideLabel
                    control={control}
                    name={`${path}.choices.${at}.priceDelta`}
                    label={t('listings.options.extraFor', { name })}
                    before="₹"
                    placeholder="0"
                    keyboardType={signedKeypad}
                    selectTextOnFocus
                  />,
                ]}
                remove={
                  fields.length > 1
                    ? { label: t('listings.options.remove', { name }), onPress: () => remove(at) }
                    : undefined
                }
              />
              {factKinds.length > 0 && !isAmong(usual, choice) && (
                <FactsButton
                  name={name}
                  kinds={factKinds}
                  facts={choice}
                  onChange={(facts) => update(at, { ...choice, ...facts })}
                />
              )}
            </Column>
          )
        })}
      </Column>
      {fields.length < limits.choicesPerGroup && (
        <Inline wrap>
          {usual
            .filter((choice) => !isAmong(group.choices, choice))
            .map((choice) => (
              <Chip
                key={choice.label}
                icon={PlusIcon}
                label={choice.label}
                onPress={() => append(choiceAsTyped(choice), { shouldFocus: false })}
              />
            ))}
          <Chip
            icon={PlusIcon}
            label={t('listings.options.newChoice')}
            onPress={() => append({ label: '', priceDelta: '' })}
          />
        </Inline>
      )}
    </Card>
  )
}

const useStyles = makeStyles((colors) => ({
  // A band across the top of the card.
  heading: {
    margin: -space.lg,
    marginBottom: 0,
    paddingVertical: space.md,
    paddingLeft: space.lg,
    paddingRight: space.xs,
    borderTopLeftRadius: radius.card - 1,
    borderTopRightRadius: radius.card - 1,
    backgroundColor: colors.sunken,
  },
}))
