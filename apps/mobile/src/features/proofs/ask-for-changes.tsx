import { zodResolver } from '@hookform/resolvers/zod'
import { changeRequest, type Proof, routes } from '@printmarket/contract'
import { type ReactNode, useState } from 'react'
import { useForm } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { Button } from '@/ui/button'
import { FormField } from '@/ui/form-field'
import { ErrorNotice } from '@/ui/notice'
import { Sheet } from '@/ui/sheet'
import { toast } from '@/ui/toast'
import { useOrderAction } from '../orders/use-order-action'

/** Until the next proof comes, the customer can add to what they asked. */
export function AskForChanges({ proof: { id, changes } }: { proof: Proof }): ReactNode {
  const { t } = useTranslation()
  const [open, setOpen] = useState(false)
  const form = useForm({ resolver: zodResolver(changeRequest), defaultValues: { changes } })
  const ask = useOrderAction(routes.requestProofChanges, () => {
    setOpen(false)
    toast.done(t('proofs.changes.done'))
  })
  const title = t('proofs.changes.button')
  return (
    <>
      <Button grow small kind="secondary" label={title} onPress={() => setOpen(true)} />
      <Sheet
        open={open}
        title={title}
        onClose={() => setOpen(false)}
        bar={
          <>
            <ErrorNotice error={ask.error} />
            <Button
              label={t('proofs.changes.send')}
              needsNetwork
              busy={ask.busy}
              onPress={form.handleSubmit((body) => ask.run({ id, body }))}
            />
          </>
        }
      >
        <FormField
          autoFocus
          multiline
          control={form.control}
          name="changes"
          label={t('proofs.changes.label')}
          placeholder={t('proofs.changes.example')}
        />
      </Sheet>
    </>
  )
}
