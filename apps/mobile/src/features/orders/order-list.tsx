import { routes } from '@printmarket/contract'
import { formatCount } from '@printmarket/domain'
import { router, useLocalSearchParams } from 'expo-router'
import PackageIcon from 'lucide-react-native/icons/package'
import SearchIcon from 'lucide-react-native/icons/search'
import { type ReactNode, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { useApi, usePagedApi } from '@/data/queries'
import { Button } from '@/ui/button'
import { ChoiceChips } from '@/ui/chip'
import { Column } from '@/ui/layout'
import { PagedList } from '@/ui/paged-list'
import { Screen } from '@/ui/screen'
import { SearchField, useSettled } from '@/ui/search-field'
import { Empty } from '@/ui/states'
import { useIsWide } from '@/ui/theme'
import { space } from '@/ui/tokens'
import { CartButton } from '../cart/cart-button'
import { OrderCard } from './order-card'
import type { Side } from './standing'

const stagesOf = {
  customer: ['active', 'past'],
  seller: ['active', 'new', 'inProgress', 'ready', 'shipped', 'past', 'all'],
} as const
type Stage = (typeof stagesOf)[Side][number]

type NoOrdersProps = { side: Side; stage: Stage; sought: string }

function NoOrders({ side, stage, sought }: NoOrdersProps): ReactNode {
  const { t } = useTranslation()
  const hint = stage === 'past' ? 'past' : side
  const words = sought
    ? { title: t('orders.list.noMatch', { sought }), text: t('orders.list.hints.search') }
    : { title: t(`orders.list.none.${stage}`), text: t(`orders.list.hints.${hint}`) }
  return (
    <Empty icon={sought ? SearchIcon : PackageIcon} {...words}>
      {side === 'customer' && (
        <Button label={t('orders.list.browse')} onPress={() => router.dismissTo('/')} />
      )}
      {side === 'seller' && stage !== 'all' && (
        <Button
          kind="secondary"
          label={t('orders.list.showAll')}
          onPress={() => router.setParams({ stage: 'all' })}
        />
      )}
    </Empty>
  )
}

export function OrderList({ side, chosenId }: { side: Side; chosenId?: string }): ReactNode {
  const { t } = useTranslation()
  const wide = useIsWide()
  const params = useLocalSearchParams<{ stage?: string }>()
  const stages: readonly Stage[] = stagesOf[side]
  const stage = stages.find((known) => known === params.stage) ?? 'active'
  const [typed, setTyped] = useState('')
  const [stageBefore, setStageBefore] = useState(stage)
  const sought = useSettled(typed.trim())
  const orders = usePagedApi(routes.listOrders, {
    query: {
      as: side,
      stage: stage === 'all' ? undefined : stage,
      sort: side === 'seller' && stage !== 'past' && stage !== 'all' ? 'due' : undefined,
      q: sought || undefined,
    },
  })
  const counts: Partial<Record<Stage, number>> | undefined = useApi(
    routes.getDashboard,
    undefined,
    { enabled: side === 'seller' },
  ).data
  function search(text: string): void {
    // Whoever is on the phone about an order does not know what stage it has reached.
    if (!typed) {
      setStageBefore(stage)
      router.setParams({ stage: 'all' })
    } else if (!text && stage === 'all') router.setParams({ stage: stageBefore })
    setTyped(text)
  }
  return (
    <Screen title={t('orders.title')} actions={side === 'customer' && <CartButton />} fixed>
      <Column style={styles.filters}>
        {side === 'seller' && (
          <SearchField
            label={t('orders.list.searchLabel')}
            placeholder={t('orders.list.search')}
            value={typed}
            onChangeText={search}
          />
        )}
        <ChoiceChips
          scroll={!wide}
          label={t('orders.list.show')}
          choices={stages.map((value) => ({
            value,
            label: t(`orders.list.stages.${value}`),
            detail: side === 'seller' && counts?.[value] ? formatCount(counts[value]) : undefined,
          }))}
          value={stage}
          onChange={(chosen) => router.setParams({ stage: chosen })}
        />
      </Column>
      <PagedList
        key={stage}
        query={orders}
        empty={<NoOrders side={side} stage={stage} sought={sought} />}
        renderItem={(order) => (
          <OrderCard
            order={order}
            as={side}
            selected={order.id === chosenId}
            onPress={wide ? () => router.setParams({ id: order.id }) : undefined}
          />
        )}
      />
    </Screen>
  )
}

const styles = StyleSheet.create({
  filters: { paddingHorizontal: space.lg, paddingTop: space.sm, paddingBottom: space.xs },
})
