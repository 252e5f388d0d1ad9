import { isRefusal } from '@printmarket/contract'
import { type Adjustments, type Finding, needsTick, type PrintTarget } from '@printmarket/domain'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { Button } from '@/ui/button'
import { Card } from '@/ui/card'
import { CheckRow } from '@/ui/choice-list'
import { Column } from '@/ui/layout'
import { Notice } from '@/ui/notice'
import { ProgressBar } from '@/ui/progress-bar'
import { AdjustControls } from './adjust-controls'
import { type ChosenArtwork, isTicked, withTick } from './chosen-artwork'
import { FindingNotice } from './findings'
import { PiecePreview } from './piece-preview'
import { useFileCheck } from './use-file-check'

const remedies = {
  // A filled piece has colour up to its edge, which would be the next finding.
  fill: { scaling: 'fill', extendBleed: true },
  fit: { scaling: 'fit' },
  extend: { extendBleed: true },
} as const

function remedyFor({ code, facts }: Finding): keyof typeof remedies | undefined {
  if (code === 'wrong_shape') return facts.context === 'fit' ? 'fill' : 'fit'
  return code === 'no_bleed' ? 'extend' : undefined
}

type Props = {
  value: ChosenArtwork
  onChange: (value: ChosenArtwork) => void
  format: PrintTarget
  asksForTick: boolean
}

/** How the chosen file will print on this piece, and the ways to improve that. */
export function FileCheckPanel({ value, onChange, format, asksForTick }: Props): ReactNode {
  const { t } = useTranslation()
  const { artwork, use } = value
  const {
    data: check,
    error,
    isPaused,
    isPlaceholderData: isOld,
    refetch,
  } = useFileCheck(value, format)
  if (isPaused && (!check || isOld)) return <Notice text={t('artworks.check.offline')} />
  if (!check && error) {
    const text = isRefusal(error, 'invalid_input')
      ? Object.values(error.facts.fields).join(' ')
      : error.message
    return (
      <Notice tone="red" title={t('artworks.check.failed')} text={text}>
        <Button kind="secondary" small label={t('artworks.check.again')} onPress={refetch} />
      </Notice>
    )
  }
  if (!check) return <ProgressBar label={t('artworks.check.checking')} />

  const adjust = (change: Partial<Adjustments>): void =>
    onChange({ ...value, use: { ...use, adjustments: { ...use.adjustments, ...change } } })
  // What was just asked for shows at once, but only the check knows how many sides there are.
  const pages = check.adjustments.pages.map((page, side) => use.adjustments?.pages?.[side] ?? page)
  const isReady = check.findings.every(({ severity }) => severity === 'note')
  const serious = check.findings.filter((finding) => needsTick([finding]))
  function notice(finding: Finding): ReactNode {
    const remedy = remedyFor(finding)
    return (
      <FindingNotice key={finding.code} finding={finding}>
        {remedy && (
          <Button
            kind="secondary"
            small
            label={t(`artworks.remedies.${remedy}`)}
            busy={isOld}
            onPress={() => adjust(remedies[remedy])}
          />
        )}
      </FindingNotice>
    )
  }
  return (
    <>
      <Column style={isOld && styles.old}>
        <PiecePreview artwork={artwork} check={check} format={format} />
      </Column>
      {artwork.source === 'upload' && (
        <AdjustControls
          value={{ ...check.adjustments, ...use.adjustments, pages }}
          onChange={adjust}
          findings={check.findings}
          pageCount={artwork.pages}
        />
      )}
      <Column gap="sm" aria-live="polite" aria-busy={isOld}>
        {isReady && <Notice tone="green" text={t(`artworks.check.ready.${artwork.source}`)} />}
        {serious.map(notice)}
        {asksForTick && serious.length > 0 && (
          <Card flush>
            <CheckRow
              title={t('artworks.check.tick')}
              detail={t('artworks.check.tickDetail')}
              checked={isTicked(value, check)}
              onChange={(accepted) => onChange(withTick(value, check, accepted))}
            />
          </Card>
        )}
        {check.findings.filter((finding) => !serious.includes(finding)).map(notice)}
      </Column>
    </>
  )
}

const styles = StyleSheet.create({ old: { opacity: 0.5 } })
