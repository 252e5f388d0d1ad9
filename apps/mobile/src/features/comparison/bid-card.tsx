import { type Bid, term } from '@printmarket/contract'
import { formatRupees } from '@printmarket/domain'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { useMe } from '@/data/use-me'
import { Badge } from '@/ui/badge'
import { Card } from '@/ui/card'
import { formatDue } from '@/ui/dates'
import { Column, Inline } from '@/ui/layout'
import { Text } from '@/ui/text'
import { Rating, useDistanceTo } from '../catalogue/shop-facts'

export function BidCard({
  bid,
  selected,
  onPress,
}: {
  bid: Bid
  selected: boolean
  onPress: () => void
}): ReactNode {
  const { t } = useTranslation()
  const distance = useDistanceTo(bid)
  const isOwn = useMe().shopId === bid.id
  return (
    <Card selected={selected} onPress={onPress}>
      <Inline align="flex-start" gap="md">
        <Column gap="xs" grow>
          <Text strong numberOfLines={3}>
            {bid.shopName}
          </Text>
          <Inline wrap>
            <Rating rating={bid.rating} count={bid.ratingCount} />
            <Text size="label" color="muted">
              {distance}
            </Text>
          </Inline>
          <Text size="label" color="muted">
            {t('orders.due.later', { day: formatDue(bid.readyBy) })}
          </Text>
        </Column>
        <Column gap="none" align="flex-end">
          <Text strong>{formatRupees(bid.total)}</Text>
          <Text size="caption" color="muted">
            {t(`comparison.includes.${bid.delivery.method}`, bid.delivery)}
          </Text>
        </Column>
      </Inline>
      {(selected || isOwn || bid.cheapest || bid.fastest || bid.differences.length > 0) && (
        <Inline wrap>
          {(selected || isOwn) && (
            <Badge tone="accent" label={t(isOwn ? 'catalogue.yourShop' : 'comparison.present')} />
          )}
          {bid.cheapest && <Badge tone="green" label={t('comparison.sorts.cheapest')} />}
          {bid.fastest && <Badge tone="cyan" label={t('comparison.sorts.fastest')} />}
          {bid.differences.map((difference) => (
            <Badge
              key={difference.name}
              tone="amber"
              label={t(difference.offered ? 'comparison.instead' : 'comparison.lacking', {
                name: term(difference.name),
                offered: term(difference.offered ?? ''),
              })}
            />
          ))}
        </Inline>
      )}
    </Card>
  )
}
