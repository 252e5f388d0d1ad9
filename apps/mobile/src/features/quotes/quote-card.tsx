import { routes, type ShopQuote, type Side } from '@printmarket/contract'
import { formatCount, formatRupees } from '@printmarket/domain'
import { router } from 'expo-router'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { useApi } from '@/data/queries'
import { useAction } from '@/data/use-action'
import { Badge } from '@/ui/badge'
import { Button } from '@/ui/button'
import { useConfirm } from '@/ui/confirm'
import { formatDue } from '@/ui/dates'
import { Column, Inline } from '@/ui/layout'
import { ErrorNotice } from '@/ui/notice'
import { Fact } from '@/ui/row'
import { Loaded, Skeleton } from '@/ui/states'
import { Text } from '@/ui/text'
import { ordersPaths } from '../orders/standing'

const tones = { open: 'amber', ordered: 'green', expired: 'neutral', withdrawn: 'neutral' } as const

function Action({
  quote: { id, status, orderId },
  side,
}: {
  quote: ShopQuote
  side: Side
}): ReactNode {
  const { t } = useTranslation()
  const confirm = useConfirm()
  const add = useAction(routes.addQuoteToCart, {
    refreshes: [routes.getCart, routes.getQuote],
    onSuccess: () => router.push('/cart'),
  })
  const withdraw = useAction(routes.withdrawQuote, { refreshes: [routes.getQuote] })
  const orders = ordersPaths[side === 'opener' ? 'customer' : 'seller']
  if (orderId)
    return (
      <Button
        small
        kind="secondary"
        label={t('quotes.seeOrder')}
        onPress={() => router.push(`${orders}/${orderId}`)}
      />
    )
  if (status !== 'open') return null
  const question = {
    title: t('quotes.withdraw.title'),
    text: t('quotes.withdraw.text'),
    confirmLabel: t('quotes.withdraw.button'),
    danger: true,
  }
  return (
    <>
      <ErrorNotice error={add.error ?? withdraw.error} />
      {side === 'opener' ? (
        <Button
          small
          needsNetwork
          label={t('quotes.add')}
          busy={add.isPending}
          onPress={() => add.mutate({ id })}
        />
      ) : (
        <Button
          small
          needsNetwork
          kind="secondary"
          label={question.confirmLabel}
          busy={withdraw.isPending}
          onPress={async () => (await confirm(question)) && withdraw.mutate({ id })}
        />
      )}
    </>
  )
}

/** A quote in its message's bubble. `side` is the reader's, and null for an agent. */
export function QuoteCard({ id, side }: { id: string; side: Side | null }): ReactNode {
  const { t } = useTranslation()
  return (
    <Loaded query={useApi(routes.getQuote, { id })} skeleton={<Skeleton rows={1} height={220} />}>
      {(quote) => (
        <Column gap="sm">
          <Inline between>
            <Text size="label" color="muted" strong>
              {t('quotes.title')}
            </Text>
            <Badge tone={tones[quote.status]} label={t(`quotes.status.${quote.status}`)} />
          </Inline>
          <Text strong selectable>
            {quote.description}
          </Text>
          <Column gap="xs">
            <Fact name={t('quotes.quantity')} value={formatCount(quote.qty)} />
            <Fact name={t('quotes.readyBy')} value={formatDue(quote.readyBy)} />
            {quote.status === 'open' && (
              <Fact name={t('quotes.validUntil')} value={formatDue(quote.expiresAt)} />
            )}
            <Fact strong name={t('quotes.total')} value={formatRupees(quote.total)} />
          </Column>
          {side && <Action key={id} quote={quote} side={side} />}
        </Column>
      )}
    </Loaded>
  )
}
