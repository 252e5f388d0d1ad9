import { zodResolver } from '@hookform/resolvers/zod'
import { type Order, routes } from '@printmarket/contract'
import TruckIcon from 'lucide-react-native/icons/truck'
import { type ReactNode, useState } from 'react'
import { useForm } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { Button } from '@/ui/button'
import { FormField } from '@/ui/form-field'
import { ErrorNotice } from '@/ui/notice'
import { Row } from '@/ui/row'
import { Sheet } from '@/ui/sheet'
import { toast } from '@/ui/toast'
import { useOrderAction } from './use-order-action'

/** The tracking reference, for the shop to set, change or clear. */
export function TrackingRow({ order: { id, trackingRef } }: { order: Order }): ReactNode {
  const { t } = useTranslation()
  const [open, setOpen] = useState(false)
  const form = useForm({
    resolver: zodResolver(routes.setTrackingRef.body),
    values: { trackingRef: trackingRef ?? '' },
  })
  const save = useOrderAction(routes.setTrackingRef, () => {
    setOpen(false)
    toast.done(t('ui.saved'))
  })
  const submit = form.handleSubmit((body) => save.run({ id, body }))
  const label = t('orders.tracking.label')
  return (
    <>
      <Row
        icon={TruckIcon}
        title={label}
        detail={trackingRef ?? t('orders.tracking.none')}
        onPress={() => setOpen(true)}
      />
      <Sheet
        open={open}
        title={label}
        onClose={() => setOpen(false)}
        bar={
          <>
            <ErrorNotice error={save.error} />
            <Button label={t('ui.save')} needsNetwork busy={save.busy} onPress={submit} />
          </>
        }
      >
        <FormField
          control={form.control}
          name="trackingRef"
          label={label}
          hideLabel
          hint={t('orders.tracking.hint')}
          autoFocus
          autoCorrect={false}
          onSubmitEditing={() => submit()}
        />
      </Sheet>
    </>
  )
}
