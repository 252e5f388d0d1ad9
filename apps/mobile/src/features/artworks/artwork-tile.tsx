import type { ArtworkCard } from '@printmarket/contract'
import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { Card } from '@/ui/card'
import { Column } from '@/ui/layout'
import { Text } from '@/ui/text'
import { MIN_TARGET, space } from '@/ui/tokens'
import { ArtworkStage } from './artwork-picture'
import { describeArtwork } from './describe'

type Props = {
  artwork: ArtworkCard
  onPress: () => void
  /** An icon button, in the corner beside the title. */
  action?: ReactNode
}

export function ArtworkTile({ artwork, onPress, action }: Props): ReactNode {
  return (
    <View style={styles.tile}>
      <Card flush onPress={onPress} style={styles.tile}>
        <ArtworkStage artwork={artwork} shape={4 / 3} />
        <Column gap="none" style={styles.words}>
          <Text size="label" strong numberOfLines={2}>
            {artwork.title}
          </Text>
          <Text size="caption" color="muted" style={Boolean(action) && styles.besideAction}>
            {describeArtwork(artwork)}
          </Text>
        </Column>
      </Card>
      {action ? <View style={styles.action}>{action}</View> : null}
    </View>
  )
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1 },
  words: { flexGrow: 1, justifyContent: 'space-between', padding: space.md, gap: space.xs },
  besideAction: { marginRight: MIN_TARGET - space.lg },
  action: { position: 'absolute', right: 0, bottom: 0 },
})
