import type { DesignJob } from '@printmarket/contract'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { Section } from '@/ui/card'
import { Column, Grid } from '@/ui/layout'
import { ErrorNotice } from '@/ui/notice'
import { ProgressBar } from '@/ui/progress-bar'
import { Loaded, type Loading } from '@/ui/states'
import { makeStyles } from '@/ui/theme'
import { radius } from '@/ui/tokens'
import { ConceptGrid } from './concept-grid'

function Making(): ReactNode {
  const { t } = useTranslation()
  const styles = useStyles()
  return (
    <Column>
      <View style={styles.progress}>
        <ProgressBar label={t('designs.making')} />
      </View>
      <Grid columns={2}>
        {[1, 2, 3, 4].map((number) => (
          <View key={number} style={styles.blank} />
        ))}
      </Grid>
    </Column>
  )
}

/** A job as it stands: under way, failed with `retry` beside the reason, or its concepts. */
export function JobResult({
  job,
  retry,
}: {
  job: Loading<DesignJob>
  retry?: ReactNode
}): ReactNode {
  const { t } = useTranslation()
  return (
    <Loaded query={job} skeleton={<Making />}>
      {({ status, failure, artworks }) => {
        if (status === 'running') return <Making />
        if (failure) return <ErrorNotice error={failure}>{retry}</ErrorNotice>
        return (
          <Section title={t('designs.concepts.title')} hint={t('designs.concepts.hint')}>
            <ConceptGrid concepts={artworks} />
          </Section>
        )
      }}
    </Loaded>
  )
}

const useStyles = makeStyles((colors) => ({
  progress: { minHeight: 46, justifyContent: 'center' },
  blank: { aspectRatio: 1.1, borderRadius: radius.card, backgroundColor: colors.sunken },
}))
