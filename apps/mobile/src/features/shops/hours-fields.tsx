import { MOST_SHIFTS } from '@printmarket/contract'
import { formatTimeOfDay, parseTimeOfDay, weekdays } from '@printmarket/domain'
import PlusIcon from 'lucide-react-native/icons/plus'
import TrashIcon from 'lucide-react-native/icons/trash'
import type { ReactNode } from 'react'
import { useController, useFieldArray } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { Button } from '@/ui/button'
import { Card, Section } from '@/ui/card'
import { Chip, ChipStrip } from '@/ui/chip'
import { FormField } from '@/ui/form-field'
import { IconButton } from '@/ui/icon-button'
import { Column, Inline } from '@/ui/layout'
import { FieldNote } from '@/ui/text-field'
import type { ShopForm } from './shop-form'

function ShiftFields({
  form,
  at,
  onRemove,
}: {
  form: ShopForm
  at: number
  onRemove: () => void
}): ReactNode {
  const { t } = useTranslation()
  const { field: days, fieldState } = useController({
    control: form.control,
    name: `hours.${at}.days`,
  })

  /** Shows how a bare "8" was understood. */
  function spellOut(edge: 'opens' | 'closes'): void {
    const time = parseTimeOfDay(form.getValues(`hours.${at}.${edge}`), edge)
    if (time) form.setValue(`hours.${at}.${edge}`, formatTimeOfDay(time))
  }

  return (
    <Card>
      <Inline align="flex-start">
        <Column grow gap="xs">
          <ChipStrip role="group" label={t('shops.hours.form.days')}>
            {weekdays.map((day) => (
              <Chip
                key={day}
                role="checkbox"
                label={t(`shops.hours.days.${day}`)}
                selected={days.value.includes(day)}
                onPress={() =>
                  days.onChange(
                    weekdays.filter((one) => (one === day) !== days.value.includes(one)),
                  )
                }
              />
            ))}
          </ChipStrip>
          <FieldNote error={fieldState.error && t('shops.hours.form.noDay')} />
        </Column>
        <IconButton
          icon={TrashIcon}
          color="muted"
          label={t('shops.hours.form.remove')}
          onPress={onRemove}
        />
      </Inline>
      <Inline align="flex-start" gap="md">
        {(['opens', 'closes'] as const).map((edge) => (
          <FormField
            key={edge}
            grow
            control={form.control}
            name={`hours.${at}.${edge}`}
            label={t(`shops.hours.form.${edge}`)}
            autoCapitalize="none"
            autoCorrect={false}
            selectTextOnFocus
            onBlur={() => spellOut(edge)}
          />
        ))}
      </Inline>
    </Card>
  )
}

export function HoursFields({ form }: { form: ShopForm }): ReactNode {
  const { t } = useTranslation()
  const { fields, append, remove } = useFieldArray({ control: form.control, name: 'hours' })

  /** First a usual working week, and after that the days that are left. */
  function add(): void {
    const taken = form.getValues('hours').flatMap((shift) => shift.days)
    const days = weekdays.filter((day) =>
      taken.length === 0 ? day !== 'sun' : !taken.includes(day),
    )
    append(
      { days, opens: formatTimeOfDay('10:00'), closes: formatTimeOfDay('20:00') },
      { shouldFocus: false },
    )
  }

  return (
    <Section title={t('shops.hours.title')} hint={t('shops.hours.form.hint')}>
      {fields.map(({ id }, at) => (
        <ShiftFields key={id} form={form} at={at} onRemove={() => remove(at)} />
      ))}
      {fields.length < MOST_SHIFTS && (
        <Button
          kind="secondary"
          icon={PlusIcon}
          label={t(fields.length === 0 ? 'shops.hours.form.add' : 'shops.hours.form.addMore')}
          onPress={add}
        />
      )}
    </Section>
  )
}
