import { zodResolver } from '@hookform/resolvers/zod'
import { routes, topUpAmount, typedRupees } from '@printmarket/contract'
import { formatRupees, limits, type Paise, parseRupees } from '@printmarket/domain'
import { router } from 'expo-router'
import type { ReactNode } from 'react'
import { useForm, useWatch } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { z } from 'zod'
import { showRefusal } from '@/data/form-errors'
import { useAction } from '@/data/use-action'
import { useConfig } from '@/data/use-me'
import { Button } from '@/ui/button'
import { ChoiceChips } from '@/ui/chip'
import { FormField } from '@/ui/form-field'
import { ErrorNotice } from '@/ui/notice'
import { Sheet } from '@/ui/sheet'

const QUICK_AMOUNTS: Paise[] = [20_000, 50_000, 100_000, 200_000]

const topUpForm = z.object({ amount: typedRupees.pipe(topUpAmount) })

const short = (amount: Paise): string => formatRupees(amount, { short: true })
const asTyped = (amount: Paise): string => short(amount).replace('₹', '')

/** Why the wallet cannot be topped up here, if it cannot. */
export function useTopUpsOff(): string | false {
  const { t } = useTranslation()
  return useConfig()?.topUps === false && t('ledger.topUp.off')
}

type Props = {
  onClose: () => void
  /** Fills the field, as with what a checkout is short by. */
  suggested?: Paise
}

function OpenSheet({ onClose, suggested }: Props): ReactNode {
  const { t } = useTranslation()
  const off = useTopUpsOff()
  const form = useForm({
    resolver: zodResolver(topUpForm),
    defaultValues: { amount: suggested ? asTyped(Math.min(suggested, limits.topUp)) : '' },
  })
  const typed = useWatch({ control: form.control, name: 'amount' })
  const topUp = useAction(routes.topUpWallet, {
    refreshes: [],
    onSuccess({ payment }) {
      onClose()
      router.push(`/payments/${payment.id}`)
    },
    onError: (error) => showRefusal(form, error),
  })
  const submit = form.handleSubmit((body) => topUp.isPending || topUp.mutate({ body }))
  return (
    <Sheet
      open
      title={t('ledger.topUp.title')}
      onClose={onClose}
      bar={
        <>
          <ErrorNotice error={form.formState.errors.root} />
          <Button
            label={t('ledger.topUp.continue')}
            needsNetwork
            disabledBecause={off}
            busy={topUp.isPending}
            onPress={submit}
          />
        </>
      }
    >
      <FormField
        control={form.control}
        name="amount"
        label={t('ledger.topUp.amount')}
        hint={t('ledger.topUp.limit', { limit: limits.topUp })}
        before="₹"
        inputMode="decimal"
        onSubmitEditing={() => submit()}
      />
      <ChoiceChips
        label={t('ledger.topUp.quick')}
        choices={QUICK_AMOUNTS.map((value) => ({ value, label: short(value) }))}
        value={parseRupees(typed) ?? undefined}
        onChange={(amount) => form.setValue('amount', asTyped(amount), { shouldValidate: true })}
      />
    </Sheet>
  )
}

/** Asks how much, then opens the payment, which comes back to this screen once it is paid. */
export function TopUpSheet({ open, ...props }: Props & { open: boolean }): ReactNode {
  return open && <OpenSheet {...props} />
}
