import { zodResolver } from '@hookform/resolvers/zod'
import type { ChoiceFacts } from '@printmarket/domain'
import RulerIcon from 'lucide-react-native/icons/ruler'
import { type ReactNode, useState } from 'react'
import { useForm, useWatch } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { Button } from '@/ui/button'
import { ChoiceChips } from '@/ui/chip'
import { FormField } from '@/ui/form-field'
import { Inline } from '@/ui/layout'
import { Sheet } from '@/ui/sheet'
import { Text } from '@/ui/text'
import { type FactKind, factsAsTyped, factsForm, lengthUnits } from './choice-facts'

type Props = {
  name: string
  kinds: FactKind[]
  facts: ChoiceFacts
  onChange: (facts: ChoiceFacts) => void
}

function FactsSheet({
  name,
  kinds,
  facts,
  onChange,
  onClose,
}: Props & { onClose: () => void }): ReactNode {
  const { t } = useTranslation()
  const { control, setValue, handleSubmit } = useForm({
    resolver: zodResolver(factsForm),
    defaultValues: factsAsTyped(facts),
  })
  const [unit, sides] = useWatch({ control, name: ['unit', 'sides'] })
  const done = handleSubmit((read) => {
    onClose()
    onChange(read)
  })
  const field = (which: 'width' | 'height' | 'gsm' | 'sheets'): ReactNode => (
    <FormField
      grow
      control={control}
      name={which}
      label={t(`listings.facts.fields.${which}`)}
      inputMode="decimal"
    />
  )
  return (
    <Sheet
      open
      title={name}
      onClose={onClose}
      bar={<Button label={t('listings.facts.done')} onPress={done} />}
    >
      <Text color="muted">{t('listings.facts.why')}</Text>
      {kinds.includes('size') && (
        <>
          <Inline align="flex-start" gap="md">
            {field('width')}
            {field('height')}
          </Inline>
          <ChoiceChips
            label={t('listings.facts.fields.unit')}
            choices={lengthUnits.map((value) => ({
              value,
              label: t(`listings.facts.units.${value}`),
            }))}
            value={unit}
            onChange={(value) => setValue('unit', value)}
          />
        </>
      )}
      {kinds.includes('gsm') && <Inline>{field('gsm')}</Inline>}
      {kinds.includes('sheets') && <Inline>{field('sheets')}</Inline>}
      {kinds.includes('sides') && (
        <ChoiceChips
          label={t('listings.facts.fields.sides')}
          choices={([1, 2] as const).map((value) => ({
            value,
            label: t('listings.facts.sides', { count: value }),
          }))}
          value={sides}
          onChange={(value) => setValue('sides', value)}
        />
      )}
    </Sheet>
  )
}

/** Shows and changes what a shop's own choice says about the piece: its size, weight or sides. */
export function FactsButton(props: Props): ReactNode {
  const { t } = useTranslation()
  const [open, setOpen] = useState(false)
  const { size, gsm, sheets, sides } = props.facts
  const facts = [
    size && t('listings.facts.size', size),
    gsm && t('listings.facts.gsm', { gsm }),
    sheets && t('listings.facts.sheets', { count: sheets }),
    sides && t('listings.facts.sides', { count: sides }),
  ].filter(Boolean)
  const [kind = 'size'] = props.kinds
  return (
    <Inline>
      <Button
        small
        kind="quiet"
        icon={RulerIcon}
        label={
          facts.length > 0
            ? t('listings.facts.change', { facts: facts.join(', ') })
            : t(`listings.facts.set.${kind}`)
        }
        onPress={() => setOpen(true)}
      />
      {open && <FactsSheet {...props} onClose={() => setOpen(false)} />}
    </Inline>
  )
}
