import { zodResolver } from '@hookform/resolvers/zod'
import {
  amountBetween,
  creditInput,
  routes,
  type SupportCase,
  typedRupees,
} from '@printmarket/contract'
import type { ReactNode } from 'react'
import { useForm, useWatch } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { showRefusal } from '@/data/form-errors'
import { useAction } from '@/data/use-action'
import { Button } from '@/ui/button'
import { Rows } from '@/ui/card'
import { CheckRow } from '@/ui/choice-list'
import { FormField } from '@/ui/form-field'
import { ErrorNotice, Notice } from '@/ui/notice'
import { Sheet } from '@/ui/sheet'
import { toast } from '@/ui/toast'
import { nameOf } from '../chat/naming'
import { creditedIn } from './credited'

type Props = { supportCase: SupportCase; onClose: () => void }

export function CreditSheet({ supportCase, onClose }: Props): ReactNode {
  const { thread, creditCap, chargeableToShop } = supportCase
  const credited = creditedIn(supportCase)
  const { t } = useTranslation()
  const typedAmount = typedRupees.pipe(amountBetween(1, creditCap))
  const form = useForm({
    resolver: zodResolver(creditInput.extend({ amount: typedAmount })),
    defaultValues: { amount: '', reason: '', chargeShop: false },
  })
  const { control, formState } = form
  const [typed, chargeShop = false] = useWatch({ control, name: ['amount', 'chargeShop'] })
  const amount = typedAmount.safeParse(typed).data
  const credit = useAction(routes.creditWallet, {
    refreshes: [routes.getCase],
    onSuccess(_, { body }) {
      toast.done(t('support.credit.done', { amount: body.amount }))
      onClose()
    },
    onError: (error) => showRefusal(form, error),
  })
  return (
    <Sheet
      open
      hasDraft={form.formState.isDirty}
      title={t('support.credit.title', { name: nameOf(thread, 'opener') })}
      onClose={onClose}
      bar={
        <>
          <ErrorNotice error={formState.errors.root} />
          <Button
            label={amount ? t('support.credit.confirm', { amount }) : t('support.credit.action')}
            needsNetwork
            busy={credit.isPending}
            onPress={form.handleSubmit((body) => credit.mutate({ id: thread.id, body }))}
          />
        </>
      }
    >
      {credited > 0 && (
        <Notice tone="amber" text={t('support.credit.already', { amount: credited })} />
      )}
      <FormField
        control={control}
        name="amount"
        before="₹"
        inputMode="decimal"
        label={t('support.credit.amount')}
        hint={t('support.credit.amountHint', { cap: creditCap })}
      />
      <FormField
        control={control}
        name="reason"
        label={t('support.credit.reason')}
        hint={t('support.credit.reasonHint')}
      />
      {(chargeableToShop > 0 || chargeShop) && (
        <Rows>
          <CheckRow
            title={t('support.credit.chargeShop')}
            detail={t('support.credit.chargeShopDetail', { amount: chargeableToShop })}
            checked={chargeShop}
            onChange={(checked) => form.setValue('chargeShop', checked)}
          />
        </Rows>
      )}
    </Sheet>
  )
}
