import type { ArtworkCard, FileCheck } from '@printmarket/contract'
import type { PrintTarget } from '@printmarket/domain'
import { type ReactNode, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { Column, Grid } from '@/ui/layout'
import { Text } from '@/ui/text'
import { useIsWide } from '@/ui/theme'
import { Touch } from '@/ui/touch'
import { ArtworkStage, type Side, sidesOf } from './artwork-picture'
import { ArtworkViewer } from './artwork-viewer'
import { Guides, GuidesKey } from './guides'

type Props = { artwork: ArtworkCard; check: FileCheck; format: PrintTarget }

/** Each printed side with its trim and safe lines. A tap shows it large, as it will be once cut. */
export function PiecePreview({ artwork, check, format }: Props): ReactNode {
  const { t } = useTranslation()
  const [enlarged, setEnlarged] = useState<Side>()
  const { size, previewBleedMm: bleedMm } = check
  const printed = { ...artwork, check }
  const sides = sidesOf(printed)
  const widthMm = size.widthMm + 2 * bleedMm
  const aspect = widthMm / (size.heightMm + 2 * bleedMm)
  const isWide = useIsWide()
  const columns = isWide || aspect < 1 ? sides.length : 1
  const shape = Math.min(2.4, Math.max(aspect * 0.95, (isWide ? 1.8 : 1) / columns))
  return (
    <Column gap="sm">
      <Grid columns={columns}>
        {sides.map((side) => (
          <Column key={side} gap="xs">
            {sides.length > 1 && (
              <Text size="caption" color="muted" aria-hidden>
                {t(`artworks.sides.${side}`)}
              </Text>
            )}
            <Touch
              aria-label={t(`artworks.sideOf.${format.side ?? side}`, artwork)}
              onPress={() => setEnlarged(side)}
            >
              <ArtworkStage
                artwork={{ id: check.id, aspect }}
                side={side}
                shape={shape}
                overlay={({ width }) => (
                  <Guides
                    format={{ ...format, size }}
                    bleedMm={bleedMm}
                    isBack={(format.side ?? side) === 'back'}
                    pointsPerMm={width / widthMm}
                  />
                )}
              />
            </Touch>
          </Column>
        ))}
      </Grid>
      <GuidesKey />
      {enlarged && (
        <ArtworkViewer
          artwork={printed}
          firstSide={enlarged}
          onClose={() => setEnlarged(undefined)}
        />
      )}
    </Column>
  )
}
