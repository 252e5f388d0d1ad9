import type { Artwork } from '@printmarket/contract'
import { router } from 'expo-router'
import ClockIcon from 'lucide-react-native/icons/clock'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { Badge } from '@/ui/badge'
import { Card } from '@/ui/card'
import { Grid, Inline } from '@/ui/layout'
import { Empty } from '@/ui/states'
import { Text } from '@/ui/text'
import { useIsWide } from '@/ui/theme'
import { MIN_TARGET, space } from '@/ui/tokens'
import { ArtworkStage } from '../artworks/artwork-picture'
import { stageShape } from '../artworks/shape'

export function ConceptGrid({ concepts }: { concepts: Artwork[] }): ReactNode {
  const { t } = useTranslation()
  const wide = useIsWide()
  if (!concepts[0]) {
    return (
      <Empty
        icon={ClockIcon}
        title={t('designs.concepts.goneTitle')}
        text={t('designs.concepts.goneText')}
      />
    )
  }
  const { aspect } = concepts[0]
  return (
    <Grid columns={2}>
      {concepts.map((concept, index) => (
        <Card key={concept.id} flush onPress={() => router.push(`/designs/${concept.id}`)}>
          <ArtworkStage artwork={concept} shape={stageShape(aspect, wide ? 1 : 0.7)} />
          <Inline between style={styles.caption}>
            <Text size="label" strong>
              {t('designs.concepts.one', { number: index + 1 })}
            </Text>
            {concept.inLibrary && <Badge tone="green" label={t('designs.concepts.saved')} />}
          </Inline>
        </Card>
      ))}
    </Grid>
  )
}

const styles = StyleSheet.create({
  caption: { minHeight: MIN_TARGET, paddingHorizontal: space.md },
})
