import { deletionInput, type ReplyOf, routes } from '@printmarket/contract'
import ArchiveIcon from 'lucide-react-native/icons/archive'
import EraserIcon from 'lucide-react-native/icons/eraser'
import LogOutIcon from 'lucide-react-native/icons/log-out'
import StoreIcon from 'lucide-react-native/icons/store'
import WalletIcon from 'lucide-react-native/icons/wallet'
import { type ReactNode, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { useApi } from '@/data/queries'
import { forgetSession } from '@/data/session'
import { useAction } from '@/data/use-action'
import { useMe } from '@/data/use-me'
import { Button } from '@/ui/button'
import { Rows, Section } from '@/ui/card'
import { Column } from '@/ui/layout'
import { ErrorNotice, Notice } from '@/ui/notice'
import { Row } from '@/ui/row'
import { Screen } from '@/ui/screen'
import { Loaded } from '@/ui/states'
import { TextField } from '@/ui/text-field'
import { toast } from '@/ui/toast'
import { useAccountPath } from '../navigation/sides'
import { DownloadData } from './download-data'

function Consequences({
  activeOrders,
  owed,
  dueFromShops,
}: ReplyOf<typeof routes.previewDeletion>): ReactNode {
  const { t } = useTranslation()
  const { shopId } = useMe()
  const count = activeOrders.length
  return (
    <>
      {(count > 0 || owed > 0) && (
        <Column>
          {count > 0 && (
            <Notice
              tone="amber"
              title={t('deletion.blockedTitle', { count })}
              text={t('deletion.blocked', { list: activeOrders.join(', ') })}
            />
          )}
          {owed > 0 && (
            <Notice
              icon={WalletIcon}
              title={t('deletion.owedTitle', { owed })}
              text={t('deletion.owed')}
            />
          )}
        </Column>
      )}
      {dueFromShops > 0 && (
        <Notice tone="amber" text={t('deletion.dueFromShops', { dueFromShops })} />
      )}
      <Section title={t('deletion.effects')}>
        <Rows>
          <Row icon={EraserIcon} title={t('deletion.erased')} detail={t('deletion.erasedDetail')} />
          <Row icon={ArchiveIcon} title={t('deletion.kept')} detail={t('deletion.keptDetail')} />
          {shopId && (
            <Row icon={StoreIcon} title={t('deletion.shop')} detail={t('deletion.shopDetail')} />
          )}
          <Row icon={LogOutIcon} title={t('deletion.ended')} detail={t('deletion.endedDetail')} />
        </Rows>
      </Section>
    </>
  )
}

/** The button stays enabled beside an active order: only the server knows whether it still is one. */
function Confirmation(): ReactNode {
  const { t } = useTranslation()
  const [confirmation, setConfirmation] = useState('')
  const deletion = useAction(routes.deleteAccount, {
    refreshes: [routes.previewDeletion],
    async onSuccess() {
      await forgetSession()
      toast.done(t('deletion.done'))
    },
  })
  return (
    <>
      <ErrorNotice error={deletion.error} />
      <TextField
        label={t('deletion.confirm')}
        value={confirmation}
        onChangeText={setConfirmation}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
      />
      <Button
        kind="danger"
        label={t('deletion.submit')}
        needsNetwork
        disabledBecause={
          !deletionInput.safeParse({ confirmation }).success && t('deletion.unconfirmed')
        }
        busy={deletion.isPending}
        onPress={() => deletion.mutate({ body: { confirmation } })}
      />
    </>
  )
}

export function DeleteAccountScreen(): ReactNode {
  const { t } = useTranslation()
  const preview = useApi(routes.previewDeletion, undefined, { staleTime: 0 })
  return (
    <Screen
      title={t('deletion.title')}
      back={useAccountPath()}
      bar={preview.data && <Confirmation />}
    >
      <Loaded query={preview}>
        {(consequences) => (
          <>
            <Consequences {...consequences} />
            <DownloadData />
          </>
        )}
      </Loaded>
    </Screen>
  )
}
