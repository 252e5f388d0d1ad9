import { term } from '@printmarket/contract'
import { factsOf, limits, type StandardChoice, type StandardGroup } from '@printmarket/domain'
import ChevronUpIcon from 'lucide-react-native/icons/chevron-up'
import PlusIcon from 'lucide-react-native/icons/plus'
import TrashIcon from 'lucide-react-native/icons/trash'
import { type ReactNode, useState } from 'react'
import { useFieldArray, useFormState } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { Card } from '@/ui/card'
import { Chip } from '@/ui/chip'
import { Toggle } from '@/ui/choice-list'
import { FormField } from '@/ui/form-field'
import { IconButton } from '@/ui/icon-button'
import { Column, Inline } from '@/ui/layout'
import { Text } from '@/ui/text'
import { makeStyles } from '@/ui/theme'
import { radius, space } from '@/ui/tokens'
import { factKindsOf } from './choice-facts'
import { ChoiceRow } from './choice-row'
import { FoldedGroup } from './folded-group'
import { PriceHeadings } from './price-rows'
import { isAmong, standardChoicesOf } from './standard-choices'
import { choiceAsTyped, type ListingForm, type PriceKind, type TypedGroup } from './typed-listing'

type Props = {
  form: ListingForm
  kind: PriceKind
  index: number
  group: TypedGroup
  standard: StandardGroup[]
  /** It was added just now, so its fields are wanted. */
  isNew: boolean
  onRemove: () => void
}

export function OptionGroupCard({
  form,
  kind,
  index,
  group,
  standard,
  isNew,
  onRemove,
}: Props): ReactNode {
  const { t } = useTranslation()
  const styles = useStyles()
  const { control, setValue } = form
  const path = `optionGroups.${index}` as const
  const { fields, append, remove } = useFieldArray({ control, name: `${path}.choices` })
  const groupName = group.name.trim() || t('listings.options.unnamed', { number: index + 1 })
  const usual = standardChoicesOf(standard, group)
  const factKinds = factKindsOf([...usual, ...group.choices].map((one) => factsOf(groupName, one)))
  const hasExtras = kind !== 'card' || !group.onCard
  const perJob = group.choices.every((choice) => choice.perJob)
  const [open, setOpen] = useState(isNew)
  const { errors } = useFormState({ control, name: path })
  if (!open && errors.optionGroups?.[index]) setOpen(true)

  function setPerJob(checked: boolean): void {
    for (const at of group.choices.keys())
      setValue(`${path}.choices.${at}.perJob`, checked, { shouldDirty: true })
  }
  function add(choice: StandardChoice): void {
    append(choiceAsTyped({ ...choice, perJob }), { shouldFocus: !choice.label })
  }

  if (!open)
    return (
      <FoldedGroup
        name={groupName}
        choices={group.choices}
        hasExtras={hasExtras}
        onOpen={() => setOpen(true)}
      />
    )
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
        <IconButton
          icon={ChevronUpIcon}
          color="muted"
          label={t('listings.options.fold', { name: groupName })}
          onPress={() => setOpen(false)}
        />
      </Inline>
      <Column gap="sm">
        {hasExtras ? (
          <PriceHeadings
            names={[
              t('listings.options.choiceColumn'),
              t(`listings.options.extraColumn.${perJob ? 'job' : kind}`),
            ]}
          />
        ) : (
          <Text size="caption" color="muted" strong>
            {t('listings.options.onCard')}
          </Text>
        )}
        {fields.map((field, at) => {
          const choice = group.choices[at] ?? field
          return (
            <ChoiceRow
              key={field.id}
              form={form}
              path={`${path}.choices.${at}`}
              choice={choice}
              groupName={groupName}
              place={t('listings.options.choiceOf', { number: at + 1, group: groupName })}
              hasExtra={hasExtras}
              extraHint={choice.perJob && !perJob ? t('listings.options.once') : undefined}
              factKinds={isAmong(usual, choice) ? [] : factKinds}
              onRemove={fields.length > 1 ? () => remove(at) : undefined}
            />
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
                label={term(choice.label)}
                onPress={() => add(choice)}
              />
            ))}
          <Chip
            icon={PlusIcon}
            label={t('listings.options.newChoice')}
            onPress={() => add({ label: '', priceDelta: 0 })}
          />
        </Inline>
      )}
      {hasExtras && (
        <Inline between style={styles.foot}>
          <Text size="label" color="muted" aria-hidden>
            {t('listings.options.perJob')}
          </Text>
          <Toggle
            label={t('listings.options.perJobOf', { name: groupName })}
            checked={perJob}
            onChange={setPerJob}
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
  foot: {
    margin: -space.lg,
    marginTop: space.xs,
    paddingVertical: space.xs,
    paddingLeft: space.lg,
    paddingRight: space.md,
    borderTopWidth: 1,
    borderTopColor: colors.hairline,
  },
}))
