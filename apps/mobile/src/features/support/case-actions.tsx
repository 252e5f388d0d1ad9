import { routes, type SupportCase } from '@printmarket/contract'
import { movesFor } from '@printmarket/domain'
import { type ReactNode, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { useAction } from '@/data/use-action'
import { Button } from '@/ui/button'
import { goBack } from '@/ui/go-back'
import { Inline } from '@/ui/layout'
import { ErrorNotice } from '@/ui/notice'
import { toast } from '@/ui/toast'
import { space } from '@/ui/tokens'
import { CancelSheet } from './cancel-sheet'
import { CreditSheet } from './credit-sheet'

export function CaseActions({ supportCase }: { supportCase: SupportCase }): ReactNode {
  const { t } = useTranslation()
  const { thread, order } = supportCase
  const [sheet, setSheet] = useState<'cancel' | 'credit'>()
  const shut = (): void => setSheet(undefined)
  const close = useAction(routes.closeThread, {
    refreshes: [routes.listInbox, routes.getCase],
    onSuccess() {
      toast.done(t('support.close.done'))
      goBack('/support')
    },
  })
  const each = { small: true, needsNetwork: true, kind: 'quiet' } as const
  return (
    <>
      <Inline wrap gap="none" align="flex-start" style={styles.actions}>
        {order && movesFor('support', order).length > 0 && (
          <Button {...each} label={t('support.cancel.action')} onPress={() => setSheet('cancel')} />
        )}
        <Button {...each} label={t('support.credit.action')} onPress={() => setSheet('credit')} />
        {thread.status === 'open' && (
          <Button
            {...each}
            label={t('support.close.action')}
            busy={close.isPending}
            onPress={() => close.mutate({ id: thread.id })}
          />
        )}
      </Inline>
      <ErrorNotice error={close.error} />
      {sheet === 'cancel' && order && <CancelSheet order={order} onClose={shut} />}
      {sheet === 'credit' && <CreditSheet supportCase={supportCase} onClose={shut} />}
    </>
  )
}

// The buttons' own padding stands in for the bar's, so that three fit on a small phone.
const styles = StyleSheet.create({
  actions: { marginHorizontal: -space.md, marginVertical: -space.xs },
})
