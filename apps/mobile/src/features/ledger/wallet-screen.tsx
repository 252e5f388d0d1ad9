import { routes } from '@printmarket/contract'
import { formatRupees } from '@printmarket/domain'
import { router } from 'expo-router'
import WalletIcon from 'lucide-react-native/icons/wallet'
import { type ReactNode, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { useApi, usePagedApi } from '@/data/queries'
import { Button } from '@/ui/button'
import { Card } from '@/ui/card'
import { Column } from '@/ui/layout'
import { PagedList } from '@/ui/paged-list'
import { Screen } from '@/ui/screen'
import { Empty } from '@/ui/states'
import { Text } from '@/ui/text'
import { useAccountPath } from '../navigation/sides'
import { TopUpSheet, useTopUpsOff } from './top-up-sheet'
import { WalletRow } from './wallet-row'

function Balance({ balance }: { balance: number }): ReactNode {
  const { t } = useTranslation()
  return (
    <Card>
      <Column gap="xs" role="group" aria-label={t('ledger.balance')}>
        <Text size="label" color="muted">
          {t('ledger.balance')}
        </Text>
        <Text size="display">{formatRupees(balance)}</Text>
        <Text size="label" color="muted">
          {t('ledger.balanceHint')}
        </Text>
      </Column>
    </Card>
  )
}

export function WalletScreen(): ReactNode {
  const { t } = useTranslation()
  const accountPath = useAccountPath()
  const off = useTopUpsOff()
  const [toppingUp, setToppingUp] = useState(false)
  const wallet = useApi(routes.getWallet)
  const history = usePagedApi(routes.getWallet)
  // The balance and the history are two reads, and Retry or a pull must repeat both.
  const refetch = (): Promise<unknown> => Promise.all([wallet.refetch(), history.refetch()])
  return (
    <Screen
      title={t('ledger.title')}
      back={accountPath}
      fixed
      bar={
        <Button
          label={t('ledger.topUp.button')}
          needsNetwork
          disabledBecause={off}
          onPress={() => setToppingUp(true)}
        />
      }
    >
      <PagedList
        query={{ ...history, refetch }}
        header={
          wallet.data && (
            <>
              <Balance balance={wallet.data.balance} />
              <Text size="title" heading={2}>
                {t('ledger.history')}
              </Text>
            </>
          )
        }
        empty={<Empty icon={WalletIcon} title={t('ledger.none')} text={t('ledger.noneHint')} />}
        renderItem={(entry) => (
          <Card flush>
            <WalletRow entry={entry} onOpenOrder={(id) => router.push(`/orders/${id}`)} />
          </Card>
        )}
      />
      <TopUpSheet open={toppingUp} onClose={() => setToppingUp(false)} />
    </Screen>
  )
}
