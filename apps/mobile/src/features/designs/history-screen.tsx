import { Redirect, useLocalSearchParams } from 'expo-router'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { Card } from '@/ui/card'
import { Screen } from '@/ui/screen'
import { Awaiting } from '@/ui/states'
import { Text } from '@/ui/text'
import { JobResult } from './job-result'
import { useDesignJob } from './use-design-job'

/** What an entry in the usage history made. */
export function HistoryScreen(): ReactNode {
  const { t } = useTranslation()
  const job = useDesignJob(useLocalSearchParams<{ id: string }>().id)
  const [first, second] = job.data?.artworks ?? []
  if (first && !second) return <Redirect href={`/designs/${first.id}`} />
  return (
    <Screen title={t('designs.concepts.history')} back="/subscription">
      {job.data?.prompt ? (
        <Card>
          <Text selectable>{job.data.prompt}</Text>
        </Card>
      ) : null}
      {job.data ? <JobResult job={job} /> : <Awaiting query={job} />}
    </Screen>
  )
}
