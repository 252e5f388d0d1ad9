import { zodResolver } from '@hookform/resolvers/zod'
import { changeInput, routes } from '@printmarket/contract'
import { creditCosts } from '@printmarket/domain'
import type { ReactNode } from 'react'
import { useForm, useWatch } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { Button } from '@/ui/button'
import { Chip, ChipStrip } from '@/ui/chip'
import { FormField } from '@/ui/form-field'
import { Column } from '@/ui/layout'
import { ErrorNotice } from '@/ui/notice'
import { useIsWide } from '@/ui/theme'
import { usePaidWork } from './use-design-job'

export function RefineForm({
  id,
  onRefined,
}: {
  id: string
  onRefined: (id: string) => void
}): ReactNode {
  const { t } = useTranslation()
  const { control, handleSubmit, setValue, reset } = useForm({
    resolver: zodResolver(changeInput),
    defaultValues: { change: '' },
  })
  const change = useWatch({ control, name: 'change' })
  const work = usePaidWork(routes.refineDesign, {
    made(artwork) {
      reset()
      onRefined(artwork.id)
    },
  })
  const submit = handleSubmit((body) => work.busy || work.start({ id, body }))
  const clauses = change.split(', ').filter((clause) => clause.trim())

  function toggle(suggestion: string): void {
    const others = clauses.filter((clause) => clause !== suggestion)
    const next = clauses.includes(suggestion) ? others : [...others, suggestion]
    setValue('change', next.join(', '), { shouldValidate: next.length > 0 })
  }

  return (
    <Column gap="sm">
      <FormField
        control={control}
        name="change"
        label={t('designs.refine.label')}
        placeholder={t('designs.refine.placeholder')}
        enterKeyHint="go"
        onSubmitEditing={() => submit()}
      />
      <ChipStrip scroll={!useIsWide()} role="group" label={t('designs.refine.suggested')}>
        {Object.values(t('designs.refine.suggestions', { returnObjects: true })).map((label) => (
          <Chip
            key={label}
            role="checkbox"
            label={label}
            selected={clauses.includes(label)}
            onPress={() => toggle(label)}
          />
        ))}
      </ChipStrip>
      <ErrorNotice error={work.refusal ?? work.failure} />
      <Button
        kind="secondary"
        label={t('designs.refine.button', { count: creditCosts.refine })}
        needsNetwork
        busy={work.busy}
        onPress={submit}
      />
      {work.paywall}
    </Column>
  )
}
