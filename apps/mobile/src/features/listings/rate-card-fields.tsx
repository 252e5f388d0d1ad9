import { term } from '@printmarket/contract'
import { limits, type PastedCard, priceLimits } from '@printmarket/domain'
import CheckIcon from 'lucide-react-native/icons/check'
import ClipboardPasteIcon from 'lucide-react-native/icons/clipboard-paste'
import PlusIcon from 'lucide-react-native/icons/plus'
import { type ReactNode, useState } from 'react'
import { useFieldArray, useFormState, useWatch } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { TablePasteArea } from '@/platform/table-paste-area'
import { Section } from '@/ui/card'
import { Chip, ChipStrip } from '@/ui/chip'
import { Column, Inline } from '@/ui/layout'
import { Text } from '@/ui/text'
import { FieldNote } from '@/ui/text-field'
import { toast } from '@/ui/toast'
import { PasteSheet } from './paste-sheet'
import { RateGrid } from './rate-grid'
import { isTooLarge, totalsAfterMoving, withPasted } from './rate-rows'
import { type ListingForm, newKey, type TypedGroup } from './typed-listing'

export function RateCardFields({ form }: { form: ListingForm }): ReactNode {
  const { t } = useTranslation()
  const { control, getValues, setValue, reset } = form
  const { fields: quantities, append, remove } = useFieldArray({ control, name: 'quantities' })
  const groups = useWatch({ control, name: 'optionGroups' })
  const { errors } = useFormState({ control, name: 'totals' })
  const [pasted, setPasted] = useState<string | null>(null)
  const tooLarge = t('listings.card.tooLarge', { limit: priceLimits.rates })

  function move(group: TypedGroup, at: number): void {
    const optionGroups = groups.map((one) => (one === group ? { ...one, onCard: true } : one))
    if (!group.onCard && isTooLarge({ optionGroups, quantities })) return toast.error(tooLarge)
    setValue('totals', totalsAfterMoving(getValues(), group))
    setValue(`optionGroups.${at}.onCard`, !group.onCard, { shouldDirty: true })
  }

  function take(card: PastedCard): void {
    setPasted(null)
    reset({ ...getValues(), ...withPasted(groups, card) }, { keepDefaultValues: true })
  }

  return (
    <Section title={t('listings.card.title')} hint={t('listings.card.hint')}>
      {groups.length > 0 && (
        <Column gap="xs">
          <Text size="caption" color="muted" strong aria-hidden>
            {t('listings.card.rows')}
          </Text>
          <ChipStrip role="group" label={t('listings.card.rows')}>
            {groups.map((group, at) => (
              <Chip
                key={group.key}
                role="checkbox"
                icon={group.onCard ? CheckIcon : undefined}
                label={term(group.name.trim()) || t('listings.options.unnamed', { number: at + 1 })}
                selected={group.onCard}
                onPress={() => move(group, at)}
              />
            ))}
          </ChipStrip>
        </Column>
      )}
      <TablePasteArea onPaste={setPasted}>
        <RateGrid form={form} onRemoveQuantity={remove} />
      </TablePasteArea>
      <FieldNote
        error={errors.totals?.all?.message}
        hint={isTooLarge({ optionGroups: groups, quantities }) ? tooLarge : undefined}
      />
      <Inline wrap>
        {quantities.length < limits.qtyTiers && (
          <Chip
            icon={PlusIcon}
            label={t('listings.card.addQuantity')}
            onPress={() => append({ key: newKey(), qty: '' })}
          />
        )}
        <Chip
          icon={ClipboardPasteIcon}
          label={t('listings.paste.open')}
          onPress={() => setPasted('')}
        />
      </Inline>
      {pasted !== null && (
        <PasteSheet
          text={pasted}
          listed={groups.map(({ name, choices }) => ({
            name,
            labels: choices.map(({ label }) => label),
          }))}
          onUse={take}
          onClose={() => setPasted(null)}
        />
      )}
    </Section>
  )
}
