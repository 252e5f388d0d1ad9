import { zodResolver } from '@hookform/resolvers/zod'
import { sayMeasure } from '@printmarket/contract'
import { type ChoiceFacts, formatSize, sizeAsTyped } from '@printmarket/domain'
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
import { countedFacts, type FactKind, factsAsTyped, factsForm } from './choice-facts'
import { SizeFields } from './size-fields'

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
  const sides = useWatch({ control, name: 'sides' })
  const done = handleSubmit((read) => {
    onClose()
    onChange(read)
  })
  return (
    <Sheet
      open
      title={name}
      onClose={onClose}
      bar={<Button label={t('listings.facts.done')} onPress={done} />}
    >
      <Text color="muted">{t('listings.facts.why')}</Text>
      {kinds.includes('size') && (
        <SizeFields control={control} name="size" label={t('listings.facts.fields.size')} />
      )}
      {countedFacts
        .filter((fact) => kinds.includes(fact))
        .map((fact) => (
          <FormField
            key={fact}
            control={control}
            name={fact}
            label={t(`listings.facts.fields.${fact}`)}
            inputMode="numeric"
          />
        ))}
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

/** Shows and changes what a shop's own choice says about the piece: its size, weight, sides or copies. */
export function FactsButton(props: Props): ReactNode {
  const { t } = useTranslation()
  const [open, setOpen] = useState(false)
  const { size, gsm, sheets, sets, copies, sides } = props.facts
  const facts = [
    size && sayMeasure(formatSize(sizeAsTyped(size))),
    gsm && t('listings.facts.gsm', { gsm }),
    sheets && t('listings.facts.sheets', { count: sheets }),
    sets && t('listings.facts.sets', { count: sets }),
    copies && t('listings.facts.copies', { count: copies }),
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
