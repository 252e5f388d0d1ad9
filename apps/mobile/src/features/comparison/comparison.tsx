import { routes } from '@printmarket/contract'
import type { Point, WantedJob } from '@printmarket/domain'
import { router } from 'expo-router'
import MapPinIcon from 'lucide-react-native/icons/map-pin'
import { type ReactNode, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { usePagedApi } from '@/data/queries'
import { Button } from '@/ui/button'
import { ChoiceChips } from '@/ui/chip'
import { Column } from '@/ui/layout'
import { ErrorNotice } from '@/ui/notice'
import { Empty, Loaded } from '@/ui/states'
import { useDeliveryMethods } from '../checkout/use-delivery-methods'
import { useLocation } from '../location/use-location'
import { BidCard } from './bid-card'

const SORTS = ['nearest', 'cheapest', 'fastest'] as const
const DELIVERIES = ['courier', 'collect'] as const

export type ComparisonProps = {
  productId: string
  job: WantedJob
  /** The shop that is chosen now. */
  sellerId?: string
  onChoose: (listingId: string) => void
}

function Bids({
  productId,
  job,
  sellerId,
  onChoose,
  point,
  none,
}: ComparisonProps & { point: Point; none: ReactNode }): ReactNode {
  const { t } = useTranslation()
  const [sort, setSort] = useState<(typeof SORTS)[number]>('nearest')
  const [delivery, setDelivery] = useState<(typeof DELIVERIES)[number]>('courier')
  const [, chooseMethods] = useDeliveryMethods()
  const bids = usePagedApi(routes.compareShops, {
    query: { sort },
    body: { productId, job: { ...job, choices: [...job.choices] }, delivery, ...point },
  })
  if (bids.data?.length === 0) return none
  return (
    <Column>
      <ChoiceChips
        label={t('comparison.sort')}
        choices={SORTS.map((value) => ({ value, label: t(`comparison.sorts.${value}`) }))}
        value={sort}
        onChange={setSort}
      />
      <ChoiceChips
        label={t('comparison.delivery')}
        choices={DELIVERIES.map((value) => ({ value, label: t(`comparison.deliveries.${value}`) }))}
        value={delivery}
        onChange={setDelivery}
      />
      <Loaded query={bids}>
        {(items) =>
          items.map((bid) => (
            <BidCard
              key={bid.id}
              bid={bid}
              selected={bid.id === sellerId}
              onPress={() => {
                // Checkout then opens at the total that was compared.
                chooseMethods({ [bid.id]: bid.delivery.method })
                onChoose(bid.listingId)
              }}
            />
          ))
        }
      </Loaded>
      {bids.isFetchNextPageError && <ErrorNotice error={bids.error} />}
      {bids.hasNextPage && (
        <Button
          kind="quiet"
          label={t('comparison.more')}
          busy={bids.isFetchingNextPage}
          onPress={() => void bids.fetchNextPage()}
        />
      )}
    </Column>
  )
}

/** One job at every shop in range. */
export function Comparison({
  onLeave,
  ...props
}: ComparisonProps & { onLeave?: () => void }): ReactNode {
  const { t } = useTranslation()
  const { point } = useLocation()
  const why = point ? 'none' : 'noLocation'
  const none = (
    <Empty
      icon={MapPinIcon}
      title={t(`comparison.${why}.title`)}
      text={t(`comparison.${why}.text`)}
    >
      <Button
        label={t('comparison.noLocation.choose')}
        onPress={() => {
          onLeave?.()
          router.push('/location')
        }}
      />
    </Empty>
  )
  return point ? <Bids {...props} point={point} none={none} /> : none
}
