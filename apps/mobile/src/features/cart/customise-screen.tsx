import { isRefusal, routes } from '@printmarket/contract'
import { router, useLocalSearchParams } from 'expo-router'
import { type ReactNode, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { useApi } from '@/data/queries'
import { Notice } from '@/ui/notice'
import { Screen } from '@/ui/screen'
import { Awaiting, Skeleton } from '@/ui/states'
import { Comparison } from '../comparison/comparison'
import { CustomiseForm } from './customise-form'
import { type Start, useStart } from './job-start'

export function CustomiseScreen(): ReactNode {
  const { t } = useTranslation()
  const { id } = useLocalSearchParams<{ id: string }>()
  const listing = useApi(routes.getListing, { id })
  const opened = useStart()
  const [carried, carry] = useState<Pick<Start, 'wanted' | 'extras' | 'chosenAt'>>()
  const start = opened && { ...opened, ...carried }
  const isGone = isRefusal(listing.error, 'not_found')

  if (start && listing.data && !isGone) {
    // If the shop changes its choices meanwhile, the form starts again from those that exist.
    const choices = listing.data.optionGroups.flatMap((group) =>
      group.choices.map((choice) => choice.id),
    )
    return (
      <CustomiseForm
        key={[id, listing.data.pricedBy, ...choices].join()}
        listing={listing.data}
        start={start}
        onSwitch={(listingId, wanted, extras) => {
          carry({ wanted, extras, chosenAt: undefined })
          router.setParams({ id: listingId })
        }}
      />
    )
  }
  return (
    <Screen title={t('cart.customise.title')} back="/">
      {!start ? (
        <Skeleton />
      ) : isGone && start.productId && start.wanted ? (
        <>
          <Notice text={t('cart.again.gone')} />
          <Comparison
            productId={start.productId}
            job={start.wanted}
            onChoose={(listingId) => router.setParams({ id: listingId })}
          />
        </>
      ) : (
        <Awaiting query={listing} />
      )}
    </Screen>
  )
}
