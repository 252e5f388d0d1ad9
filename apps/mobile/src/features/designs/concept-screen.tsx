import { routes } from '@printmarket/contract'
import { keepPreviousData } from '@tanstack/react-query'
import { router, useLocalSearchParams } from 'expo-router'
import TypeIcon from 'lucide-react-native/icons/type'
import { type ReactNode, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { useApi } from '@/data/queries'
import { useAction } from '@/data/use-action'
import { Rows } from '@/ui/card'
import { Inline } from '@/ui/layout'
import { ErrorNotice } from '@/ui/notice'
import { ProgressBar } from '@/ui/progress-bar'
import { Row } from '@/ui/row'
import { Screen } from '@/ui/screen'
import { Awaiting, Skeleton } from '@/ui/states'
import { TwoPanes } from '@/ui/two-panes'
import { DownloadButton } from '../artworks/download-button'
import { CreditsChip } from '../subscriptions/credits-chip'
import { ReportButton } from '../support/report-button'
import { ConceptBar } from './concept-bar'
import { ConceptProof } from './concept-proof'
import { MatchRow } from './match-row'
import { PictureRow } from './picture-row'
import { RefineForm } from './refine-form'
import { VersionStrip } from './version-strip'
import { WordsSheet } from './words-sheet'

const steady = { placeholderData: keepPreviousData }

function showNewVersion(id: string): void {
  router.setParams({ id, latest: undefined })
}

export function ConceptScreen(): ReactNode {
  const { t } = useTranslation()
  // A version knows only those before it, so the address remembers the latest while an earlier one is shown.
  const { id, latest = id } = useLocalSearchParams<{ id: string; latest?: string }>()
  const shown = useApi(routes.getDesign, { id }, steady)
  const versions = useApi(routes.getDesign, { id: latest }, steady).data?.versions ?? []
  const [correcting, setCorrecting] = useState(false)
  const changePicture = useAction(routes.correctDesign, {
    refreshes: [],
    onSuccess: (made) => showNewVersion(made.id),
  })
  const design = shown.data
  if (!design) {
    return (
      <Screen title={t('designs.concept.title')} back="/design" width="wide">
        <Awaiting query={shown} skeleton={<Skeleton rows={2} height={240} />} />
      </Screen>
    )
  }
  return (
    <Screen
      title={design.title}
      back="/design"
      width="wide"
      scrollKey={latest}
      bar={<ConceptBar design={design} onAddName={() => setCorrecting(true)} />}
    >
      <TwoPanes
        stage={
          <>
            <ConceptProof design={design} />
            <VersionStrip
              versions={versions}
              shownId={id}
              onShow={(earlier) => router.setParams({ id: earlier, latest })}
            />
          </>
        }
      >
        <RefineForm id={id} onRefined={showNewVersion} />
        <Rows>
          <Row
            icon={TypeIcon}
            title={t('designs.words.title')}
            detail={t('designs.words.free')}
            onPress={() => setCorrecting(true)}
          />
          <PictureRow
            picture={design.picture}
            onChange={(picture) => changePicture.mutate({ id, body: { picture } })}
          />
          <MatchRow id={id} onMatched={showNewVersion} />
        </Rows>
        {changePicture.isPending && <ProgressBar label={t('designs.concept.redrawing')} />}
        <ErrorNotice error={changePicture.error} />
        <Inline wrap between align="flex-start">
          <DownloadButton artwork={design} label={t('designs.concept.download')} />
          <CreditsChip />
        </Inline>
        <ReportButton kind="design" targetId={id} />
      </TwoPanes>
      <WordsSheet
        key={design.id}
        design={design}
        open={correcting}
        onClose={() => setCorrecting(false)}
        onCorrected={showNewVersion}
      />
    </Screen>
  )
}
