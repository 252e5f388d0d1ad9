import { type ProductCard, routes } from '@printmarket/contract'
import { creditCosts } from '@printmarket/domain'
import { router, useLocalSearchParams } from 'expo-router'
import ImagesIcon from 'lucide-react-native/icons/images'
import PenToolIcon from 'lucide-react-native/icons/pen-tool'
import { type ReactNode, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { useApi } from '@/data/queries'
import { useAction } from '@/data/use-action'
import { useConfig } from '@/data/use-me'
import { Button } from '@/ui/button'
import { Rows } from '@/ui/card'
import { Chip } from '@/ui/chip'
import { SwitchRow } from '@/ui/choice-list'
import { Column, Inline } from '@/ui/layout'
import { ErrorNotice } from '@/ui/notice'
import { Screen } from '@/ui/screen'
import { Awaiting, Empty } from '@/ui/states'
import { Text } from '@/ui/text'
import { useIsWide } from '@/ui/theme'
import { TwoPanes } from '@/ui/two-panes'
import { waitingForm } from '../artworks/awaited-design'
import { CartButton } from '../cart/cart-button'
import { CreditsChip } from '../subscriptions/credits-chip'
import { useSubscription } from '../subscriptions/use-subscription'
import { BriefFields } from './brief-fields'
import { JobResult } from './job-result'
import { type Asked, useBrief } from './use-brief'
import { useDesignJob, usePaidWork } from './use-design-job'

function Studio({ products }: { products: ProductCard[] }): ReactNode {
  const { t } = useTranslation()
  const wide = useIsWide()
  const { job: jobId, ...asked } = useLocalSearchParams<{ job?: string } & Asked>()
  const job = useDesignJob(jobId)
  const form = useBrief(products, asked, job.data)
  const isDemo = useConfig()?.mode === 'demo'
  const [back] = useState(waitingForm)
  const [failNext, setFailNext] = useState(false)
  const canAfford = (useSubscription().data?.creditsLeft ?? 0) >= creditCosts.generate
  const sabotage = useAction(routes.failNextGeneration, { refreshes: [] })
  const work = usePaidWork(routes.generateDesigns, {
    started(id) {
      setFailNext(false)
      router.setParams({ job: id })
    },
  })
  const generate = form.handleSubmit((body) => {
    // The server's switch cannot be turned off, so it is set only for a job that will start.
    if (failNext && canAfford) sabotage.mutate({}, { onSuccess: () => work.start({ body }) })
    else work.start({ body })
  })
  const busy = work.busy || sabotage.isPending
  const retry = (
    <Button
      kind="secondary"
      small
      label={t('ui.retry')}
      needsNetwork
      busy={busy}
      onPress={generate}
    />
  )
  const waiting = wide && (
    <Empty
      icon={PenToolIcon}
      title={t('designs.concepts.waitingTitle')}
      text={t('designs.concepts.waitingText')}
    />
  )
  return (
    <Screen
      title={t('designs.title')}
      back={back}
      actions={<CartButton />}
      width="wide"
      scrollKey={jobId}
      bar={
        <>
          <ErrorNotice error={work.refusal ?? sabotage.error} />
          <Inline gap="lg">
            <Column gap="none" grow>
              <Text strong>{t('subscriptions.credits', { count: creditCosts.generate })}</Text>
              <Text size="caption" color="muted">
                {t('designs.gives')}
              </Text>
            </Column>
            <Button
              icon={PenToolIcon}
              label={t('designs.generate')}
              needsNetwork
              busy={busy}
              onPress={generate}
            />
          </Inline>
        </>
      }
    >
      <Inline wrap>
        <Chip
          icon={ImagesIcon}
          label={t('designs.library.title')}
          onPress={() => router.push('/library')}
        />
        <CreditsChip />
      </Inline>
      <TwoPanes stage={jobId ? <JobResult job={job} retry={retry} /> : waiting}>
        <BriefFields form={form} products={products} />
        {isDemo && (
          <Rows>
            <SwitchRow
              {...t('designs.failNext', { returnObjects: true })}
              checked={failNext}
              onChange={setFailNext}
            />
          </Rows>
        )}
      </TwoPanes>
      {work.paywall}
    </Screen>
  )
}

export function DesignScreen(): ReactNode {
  const { t } = useTranslation()
  const products = useApi(routes.listProducts)
  if (products.data) return <Studio products={products.data.items} />
  return (
    <Screen title={t('designs.title')} actions={<CartButton />} width="wide">
      <Awaiting query={products} />
    </Screen>
  )
}
