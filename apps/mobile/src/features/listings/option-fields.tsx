import { limits, type StandardGroup } from '@printmarket/domain'
import PlusIcon from 'lucide-react-native/icons/plus'
import type { ReactNode } from 'react'
import { useFieldArray, useWatch } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { Section } from '@/ui/card'
import { Chip } from '@/ui/chip'
import { Inline } from '@/ui/layout'
import { groupAsTyped, type ListingControl } from './listing-form'
import { OptionGroupCard } from './option-group-card'
import { missingGroups } from './standard-choices'

type Props = { control: ListingControl; standard: StandardGroup[] }

export function OptionFields({ control, standard }: Props): ReactNode {
  const { t } = useTranslation()
  const { fields, append, remove } = useFieldArray({ control, name: 'optionGroups' })
  const groups = useWatch({ control, name: 'optionGroups' })
  return (
    <Section title={t('listings.options.title')} hint={t('listings.options.hint')}>
      {fields.map((field, index) => (
        <OptionGroupCard
          key={field.id}
          control={control}
          index={index}
          group={groups[index] ?? field}
          standard={standard}
          onRemove={() => remove(index)}
        />
      ))}
      {fields.length < limits.optionGroups && (
        <Inline wrap>
          {missingGroups(standard, groups).map((group) => (
            <Chip
              key={group.name}
              icon={PlusIcon}
              label={group.name}
              onPress={() => append(groupAsTyped(group), { shouldFocus: false })}
            />
          ))}
          <Chip
            icon={PlusIcon}
            label={t('listings.options.newGroup')}
            onPress={() => append({ name: '', choices: [{ label: '', priceDelta: '' }] })}
          />
        </Inline>
      )}
    </Section>
  )
}
