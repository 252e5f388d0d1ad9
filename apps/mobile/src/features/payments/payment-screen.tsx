import { type Payment, routes } from '@printmarket/contract'
import { useQueryClient } from '@tanstack/react-query'
import { router, useLocalSearchParams } from 'expo-router'
import CircleCheckIcon from 'lucide-react-native/icons/circle-check'
import CircleSlashIcon from 'lucide-react-native/icons/circle-slash'
import WalletIcon from 'lucide-react-native/icons/wallet'
import { type ReactNode, useEffect } from 'react'
import { useTranslation } from 'react-i18next'
import { refresh, useApi } from '@/data/queries'
import { Button } from '@/ui/button'
import { Screen } from '@/ui/screen'
import { Awaiting, Empty } from '@/ui/states'
import { GatewaySheet } from './gateway-sheet'
import { changedByPayment, type Ending, endingOf, homes, leave } from './payment-flow'
import { SimulatedSheet } from './simulated-sheet'

/** A payment can be settled, or lapse, while it is on screen. This asks our server, not the gateway. */
const RECHECK_MS = 5000

const endingIcons = {
  paid: CircleCheckIcon,
  late: WalletIcon,
  wrongAmount: WalletIcon,
  closed: CircleSlashIcon,
  expired: CircleSlashIcon,
}

function Ended({ payment, ending }: { payment: Payment; ending: Ending }): ReactNode {
  const { t } = useTranslation()
  const { amount, returned, started, checkout } = payment
  const queryClient = useQueryClient()
  // A webhook can end a payment with no request from this device.
  useEffect(() => void refresh(queryClient, changedByPayment), [queryClient])
  const onward = checkout
    ? t('payments.viewOrder', { count: checkout.orderIds.length })
    : t('payments.continue')
  return (
    <Screen title={t('payments.title')} back={homes[payment.purpose]}>
      <Empty
        icon={endingIcons[ending]}
        tone={ending === 'paid' ? 'green' : 'neutral'}
        title={t(`payments.over.${ending}.title`)}
        text={t(`payments.over.${ending}.text`, {
          amount,
          returned,
          context: started ? 'started' : undefined,
        })}
      >
        <Button label={onward} onPress={() => leave(payment)} />
        {returned > 0 && (
          <Button
            kind="quiet"
            label={t('payments.openWallet')}
            onPress={() => router.replace('/wallet')}
          />
        )}
      </Empty>
    </Screen>
  )
}

export function PaymentScreen(): ReactNode {
  const { t } = useTranslation()
  const { id } = useLocalSearchParams<{ id: string }>()
  const query = useApi(
    routes.getPayment,
    { id },
    { refetchInterval: ({ state }) => (state.data?.open ? RECHECK_MS : false) },
  )
  const payment = query.data
  if (!payment)
    return (
      <Screen title={t('payments.title')} back="/">
        <Awaiting query={query} />
      </Screen>
    )
  const ending = endingOf(payment)
  if (ending) return <Ended key={ending} payment={payment} ending={ending} />
  return payment.simulated ? (
    <SimulatedSheet payment={payment} />
  ) : (
    <GatewaySheet payment={payment} />
  )
}
