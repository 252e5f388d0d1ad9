import { term } from '@printmarket/contract'
import { limits, type StandardGroup } from '@printmarket/domain'
import PlusIcon from 'lucide-react-native/icons/plus'
import { type ReactNode, useState } from 'react'
import { useFieldArray, useWatch } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { Section } from '@/ui/card'
import { Chip } from '@/ui/chip'
import { Inline } from '@/ui/layout'
import { OptionGroupCard } from './option-group-card'
import { totalsAfterMoving } from './rate-rows'
import { missingGroups } from './standard-choices'
import { groupAsTyped, type ListingForm } from './typed-listing'

type Props = { form: ListingForm; standard: StandardGroup[] }

export function OptionFields({ form, standard }: Props): ReactNode {
  const { control, getValues, setValue } = form
  const { t } = useTranslation()
  const { fields, append, remove } = useFieldArray({ control, name: 'optionGroups' })
  const groups = useWatch({ control, name: 'optionGroups' })
  const kind = useWatch({ control, name: 'kind' })
  const [firstKeys] = useState(() => groups.map(({ key }) => key))

  function removeGroup(index: number): void {
    const group = getValues(`optionGroups.${index}`)
    if (group.onCard) setValue('totals', totalsAfterMoving(getValues(), group))
    remove(index)
  }

  return (
    <Section title={t('listings.options.title')} hint={t(`listings.options.hint.${kind}`)}>
      {fields.map((field, index) => (
        <OptionGroupCard
          key={field.id}
          form={form}
          kind={kind}
          index={index}
          group={groups[index] ?? field}
          standard={standard}
          isNew={!firstKeys.includes(field.key)}
          onRemove={() => removeGroup(index)}
        />
      ))}
      {fields.length < limits.optionGroups && (
        <Inline wrap>
          {missingGroups(standard, groups).map((group) => (
            <Chip
              key={group.name}
              icon={PlusIcon}
              label={term(group.name)}
              onPress={() => append(groupAsTyped(group), { shouldFocus: false })}
            />
          ))}
          <Chip
            icon={PlusIcon}
            label={t('listings.options.newGroup')}
            onPress={() =>
              append(groupAsTyped({ name: '', choices: [{ label: '', priceDelta: 0 }] }))
            }
          />
        </Inline>
      )}
    </Section>
  )
}
