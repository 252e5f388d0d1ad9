import { type DesignDetail, say } from '@printmarket/contract'
import ZoomInIcon from 'lucide-react-native/icons/zoom-in'
import { type ReactNode, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { Button } from '@/ui/button'
import { Card } from '@/ui/card'
import { Column, Inline } from '@/ui/layout'
import { Notice } from '@/ui/notice'
import { useIsWide } from '@/ui/theme'
import { ArtworkStage, type Side, sidesOf } from '../artworks/artwork-picture'
import { ArtworkViewer, SideChips } from '../artworks/artwork-viewer'
import { stageShape } from '../artworks/shape'

/** A concept as it will print, and whatever that leaves out. */
export function ConceptProof({ design }: { design: DesignDetail }): ReactNode {
  const { t } = useTranslation()
  const wide = useIsWide()
  const [chosenSide, setSide] = useState<Side>('front')
  const [zoomed, setZoomed] = useState(false)
  const side = sidesOf(design).includes(chosenSide) ? chosenSide : 'front'
  const list = design.leftOut.map((field) => say(`designWords.${field}`)).join(', ')
  return (
    <Column gap="sm">
      <Card flush label={t('designs.concept.open', design)} onPress={() => setZoomed(true)}>
        <ArtworkStage
          artwork={design}
          side={side}
          label={t(`artworks.sideOf.${side}`, design)}
          shape={stageShape(design.aspect, wide ? 1.2 : 1)}
        />
      </Card>
      <Inline>
        <Inline grow>
          <SideChips artwork={design} side={side} onChange={setSide} />
        </Inline>
        <Button
          kind="quiet"
          small
          icon={ZoomInIcon}
          label={t('designs.concept.zoom')}
          onPress={() => setZoomed(true)}
        />
      </Inline>
      {design.needsName && <Notice tone="amber" text={t('designs.concept.needsName')} />}
      {list ? <Notice text={t('designs.concept.leftOut', { list })} /> : null}
      {zoomed && (
        <ArtworkViewer artwork={design} firstSide={side} onClose={() => setZoomed(false)} />
      )}
    </Column>
  )
}
