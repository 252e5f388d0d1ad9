import { zodResolver } from '@hookform/resolvers/zod'
import { type DesignDetail, type DesignWords, routes } from '@printmarket/contract'
import type { ReactNode } from 'react'
import { useForm } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { useAction } from '@/data/use-action'
import { Button } from '@/ui/button'
import { FormField } from '@/ui/form-field'
import { ErrorNotice } from '@/ui/notice'
import { Sheet } from '@/ui/sheet'
import { Text } from '@/ui/text'
import type { TextFieldProps } from '@/ui/text-field'
import { wordsAsTyped, wordsForm } from './words-form'

const verbatim = { autoCapitalize: 'none', autoCorrect: false } as const

const fields: ({ name: keyof DesignWords } & Partial<TextFieldProps>)[] = [
  { name: 'business', autoCapitalize: 'words' },
  { name: 'trade' },
  { name: 'person', autoCapitalize: 'words' },
  { name: 'title', autoCapitalize: 'words' },
  // A phone's keypad has no key for a new line.
  { name: 'phones', multiline: true, keyboardType: 'numbers-and-punctuation' },
  { name: 'address' },
  { name: 'email', inputMode: 'email', ...verbatim },
  { name: 'site', inputMode: 'url', ...verbatim },
  { name: 'tagline' },
  { name: 'offer' },
  { name: 'dates' },
  { name: 'goods', multiline: true },
  { name: 'gstin', ...verbatim, autoCapitalize: 'characters' },
  { name: 'upiId', inputMode: 'email', ...verbatim },
]

type Props = {
  design: DesignDetail
  open: boolean
  onClose: () => void
  onCorrected: (id: string) => void
}

/** It stays mounted while it is closed, so that closing it loses nothing that was typed. */
export function WordsSheet({ design, open, onClose, onCorrected }: Props): ReactNode {
  const { t } = useTranslation()
  const {
    control,
    handleSubmit,
    formState: { isDirty },
  } = useForm({ resolver: zodResolver(wordsForm), defaultValues: wordsAsTyped(design.words) })
  const correct = useAction(routes.correctDesign, {
    refreshes: [],
    onSuccess({ id }) {
      onClose()
      onCorrected(id)
    },
  })
  const submit = handleSubmit((words) =>
    isDirty ? correct.mutate({ id: design.id, body: { words } }) : onClose(),
  )
  return (
    <Sheet
      open={open}
      title={t('designs.words.title')}
      onClose={onClose}
      bar={
        <>
          <ErrorNotice error={correct.error} />
          <Button
            label={t('designs.words.save')}
            needsNetwork
            busy={correct.isPending}
            onPress={submit}
          />
        </>
      }
    >
      <Text size="label" color="muted">
        {t('designs.words.hint')}
      </Text>
      {fields.map(({ name, ...input }) => (
        <FormField
          key={name}
          control={control}
          name={name}
          label={t(`designs.words.fields.${name}`)}
          hint={input.multiline ? t('designs.words.onePerLine') : undefined}
          autoFocus={design.needsName && name === 'business'}
          {...input}
        />
      ))}
    </Sheet>
  )
}
