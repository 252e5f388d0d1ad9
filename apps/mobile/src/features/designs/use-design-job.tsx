import {
  type Artwork,
  type DesignJob,
  isRefusal,
  Refusal,
  type RequestOf,
  routes,
} from '@printmarket/contract'
import { useQueryClient, type UseQueryResult } from '@tanstack/react-query'
import { type ReactNode, useEffect, useEffectEvent, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { refresh, useApi } from '@/data/queries'
import { useAction } from '@/data/use-action'
import { toast } from '@/ui/toast'
import { PlanSheet } from '../subscriptions/plan-sheet'

/** A job takes under a second, so it is asked after often at first. */
const QUICK_POLLS = 20
const QUICK_POLL_MS = 120
const SLOW_POLL_MS = 1000

/** Reads a job until it has finished. */
export function useDesignJob(
  id: string | undefined,
  onFinished?: (job: DesignJob) => void,
): UseQueryResult<DesignJob> {
  const queryClient = useQueryClient()
  const job = useApi(
    routes.getDesignJob,
    { id: id ?? '' },
    {
      enabled: id !== undefined,
      refetchInterval({ state: { data, error, dataUpdateCount } }) {
        const isGone = error instanceof Refusal && error.status < 500
        if (isGone || (data && data.status !== 'running')) return false
        return error || dataUpdateCount > QUICK_POLLS ? SLOW_POLL_MS : QUICK_POLL_MS
      },
    },
  )
  const finishedId = job.data?.status === 'running' ? undefined : job.data?.id
  const finish = useEffectEvent(() => {
    void refresh(queryClient, [routes.getSubscription, routes.listAiUsage])
    if (job.data) onFinished?.(job.data)
  })
  useEffect(() => {
    if (finishedId) finish()
  }, [finishedId])
  return job
}

type Starter = (typeof routes)['generateDesigns' | 'refineDesign' | 'matchDesign']

type PaidWork<R extends Starter> = {
  start: (request: Omit<RequestOf<R>, 'idempotencyKey'>) => void
  busy: boolean
  /** Why the job did not start. */
  refusal: Error | null
  /** Why it started and then came to nothing. */
  failure: { message: string } | null
  /** To be rendered. It is there only after a refusal for want of credits. */
  paywall: ReactNode
}

/** Work that costs credits: starts its job, and follows that to its end. */
export function usePaidWork<R extends Starter>(
  route: R,
  on: { started?: (jobId: string) => void; made?: (artwork: Artwork) => void },
): PaidWork<R> {
  const { t } = useTranslation()
  const [jobId, setJobId] = useState<string>()
  const { mutate, isPending, error, reset } = useAction<Starter>(route, {
    refreshes: [],
    onSuccess({ id }) {
      setJobId(id)
      on.started?.(id)
    },
    onError: (cause) =>
      isRefusal(cause, 'insufficient_credits') || toast.error(t('designs.failed')),
  })
  const job = useDesignJob(jobId, ({ artworks: [made] }) =>
    made ? on.made?.(made) : toast.error(t('designs.failed')),
  )
  const isShort = isRefusal(error, 'insufficient_credits')
  const isRunning = jobId !== undefined && (job.data?.status ?? 'running') === 'running'
  return {
    start(request) {
      setJobId(undefined)
      mutate(request)
    },
    busy: isPending || (isRunning && !job.error),
    refusal: isShort ? null : error,
    failure: job.data?.failure ?? job.error,
    paywall: isShort && <PlanSheet shortage={error} onClose={reset} />,
  }
}
