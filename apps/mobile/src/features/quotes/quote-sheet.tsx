import { zodResolver } from '@hookform/resolvers/zod'
import { quoteFields, quoteInput, routes, typedCount, typedRupees } from '@printmarket/contract'
import { endOfDayAfter } from '@printmarket/domain'
import { useQueryClient } from '@tanstack/react-query'
import { randomUUID } from 'expo-crypto'
import { type ReactNode, useState } from 'react'
import { useForm, useWatch } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { z } from 'zod'
import { appendMessage } from '@/data/messages'
import { useAction } from '@/data/use-action'
import { Button } from '@/ui/button'
import { formatDue } from '@/ui/dates'
import { FormField } from '@/ui/form-field'
import { Inline } from '@/ui/layout'
import { ErrorNotice } from '@/ui/notice'
import { Sheet } from '@/ui/sheet'
import { useNow } from '@/ui/use-now'

const { shape } = quoteFields
const typedFields = z.object({
  description: shape.description,
  qty: typedCount.pipe(shape.qty),
  total: typedRupees.pipe(shape.total),
  readyInDays: typedCount.pipe(shape.readyInDays),
  validForDays: typedCount.pipe(shape.validForDays),
})

export function QuoteSheet({
  threadId,
  onClose,
}: {
  threadId: string
  onClose: () => void
}): ReactNode {
  const { t } = useTranslation()
  const queryClient = useQueryClient()
  const now = useNow(60_000)
  const { control, formState, handleSubmit } = useForm({
    resolver: zodResolver(typedFields.pipe(quoteInput)),
    defaultValues: { description: '', qty: '', total: '', readyInDays: '3', validForDays: '1' },
  })
  const typed = useWatch({ control })
  // A retry of the same terms must not post twice, and changed terms must not be taken for a retry.
  const [clientIds] = useState(() => new Map<string, string>())
  const send = useAction(routes.sendMessage, {
    refreshes: [routes.listThreads],
    onSuccess(message) {
      appendMessage(queryClient, message)
      onClose()
    },
  })
  const submit = handleSubmit((quote) => {
    const clientId = clientIds.get(JSON.stringify(quote)) ?? randomUUID()
    clientIds.set(JSON.stringify(quote), clientId)
    send.mutate({ id: threadId, body: { clientId, quote } })
  })
  const bar = (
    <>
      <ErrorNotice error={send.error} />
      <Button label={t('quotes.form.send')} needsNetwork busy={send.isPending} onPress={submit} />
    </>
  )
  return (
    <Sheet
      open
      title={t('quotes.form.title')}
      hasDraft={formState.isDirty}
      onClose={onClose}
      bar={bar}
    >
      <FormField
        autoFocus
        multiline
        control={control}
        name="description"
        label={t('quotes.form.description')}
        placeholder={t('quotes.form.example')}
      />
      <Inline align="flex-start" gap="md">
        <FormField
          grow
          control={control}
          name="qty"
          label={t('quotes.quantity')}
          inputMode="numeric"
        />
        <FormField
          grow
          control={control}
          name="total"
          label={t('quotes.total')}
          hint={t('quotes.form.totalHint')}
          before="₹"
          inputMode="decimal"
        />
      </Inline>
      <Inline align="flex-start" gap="md">
        {(['readyIn', 'validFor'] as const).map((span) => {
          const name = `${span}Days` as const
          const days = typedFields.shape[name].safeParse(typed[name]).data
          return (
            <FormField
              grow
              key={span}
              control={control}
              name={name}
              label={t(`quotes.form.${span}`)}
              after={t('quotes.form.days')}
              hint={days === undefined ? undefined : formatDue(endOfDayAfter(now, days))}
              inputMode="numeric"
            />
          )
        })}
      </Inline>
    </Sheet>
  )
}
