import { zodResolver } from '@hookform/resolvers/zod'
import {
  accountNumber,
  i18n,
  type PayoutDetails,
  payoutDetails,
  routes,
} from '@printmarket/contract'
import type { ReactNode } from 'react'
import { useForm, useWatch } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { z } from 'zod'
import { showRefusal } from '@/data/form-errors'
import { useAction } from '@/data/use-action'
import { Button } from '@/ui/button'
import { ChoiceChips } from '@/ui/chip'
import { FormField } from '@/ui/form-field'
import { ErrorNotice } from '@/ui/notice'
import { Sheet } from '@/ui/sheet'
import { toast } from '@/ui/toast'

const [bank, upi] = payoutDetails.options

/** An account number has no check digit, and money sent to a wrong one may not come back. */
const detailsForm = z.discriminatedUnion('method', [
  bank
    .extend({ accountNumberAgain: accountNumber })
    .refine((typed) => typed.accountNumber === typed.accountNumberAgain, {
      path: ['accountNumberAgain'],
      error: () => i18n.t('earnings.details.numbersDiffer'),
    }),
  upi,
])

const blank = { method: 'bank', holderName: '', accountNumber: '', ifsc: '', upiId: '' } as const

export function PayoutDetailsSheet({
  saved,
  onClose,
}: {
  saved: PayoutDetails | null
  onClose: () => void
}): ReactNode {
  const { t } = useTranslation()
  const accountNumberAgain = saved?.method === 'bank' ? saved.accountNumber : ''
  const defaultValues = { ...blank, ...saved, accountNumberAgain }
  const form = useForm<z.input<typeof detailsForm>, unknown, PayoutDetails>({
    resolver: zodResolver(detailsForm),
    defaultValues,
  })
  const { control, formState } = form
  const method = useWatch({ control, name: 'method' })
  const save = useAction(routes.setPayoutDetails, {
    refreshes: [routes.getEarnings],
    onSuccess() {
      toast.done(t('earnings.details.saved'))
      onClose()
    },
    onError: (error) => showRefusal(form, error),
  })
  return (
    <Sheet
      open
      title={t('earnings.details.title')}
      onClose={onClose}
      hasDraft={formState.isDirty}
      bar={
        <>
          <ErrorNotice error={formState.errors.root} />
          <Button
            label={t('earnings.details.save')}
            needsNetwork
            busy={save.isPending}
            onPress={form.handleSubmit((body) => save.mutate({ body }))}
          />
        </>
      }
    >
      <ChoiceChips
        label={t('earnings.details.method')}
        choices={(['bank', 'upi'] as const).map((value) => ({
          value,
          label: t(`earnings.details.${value}`),
        }))}
        value={method}
        onChange={(value) => form.setValue('method', value)}
      />
      <FormField
        control={control}
        name="holderName"
        label={t('earnings.details.holderName')}
        hint={t('earnings.details.holderNameHint')}
        autoCapitalize="words"
      />
      {method === 'upi' ? (
        <FormField
          control={control}
          name="upiId"
          label={t('earnings.details.upiId')}
          inputMode="email"
          autoCapitalize="none"
          autoCorrect={false}
        />
      ) : (
        <>
          {(['accountNumber', 'accountNumberAgain'] as const).map((name) => (
            <FormField
              key={name}
              control={control}
              name={name}
              label={t(`earnings.details.${name}`)}
              inputMode="numeric"
              autoComplete="off"
            />
          ))}
          <FormField
            control={control}
            name="ifsc"
            label={t('earnings.details.ifsc')}
            hint={t('earnings.details.ifscHint')}
            autoCapitalize="characters"
            autoCorrect={false}
          />
        </>
      )}
    </Sheet>
  )
}
