import { type OrderItem, term } from '@printmarket/contract'
import { formatRupees } from '@printmarket/domain'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { Column, Inline } from '@/ui/layout'
import { Text } from '@/ui/text'
import { space } from '@/ui/tokens'
import { ArtworkThumb } from '../artworks/artwork-thumb'
import { factsOf } from './item-facts'
import { ItemPicture } from './item-picture'

const PICTURE = 72

type Props = {
  line: OrderItem
  trailing?: ReactNode
  /** Where a stepper shows it. */ withoutQty?: boolean
}

/** One job, the same in the cart and in the order. An unavailable line has no total to show. */
export function LineSummary({ line, trailing, withoutQty }: Props): ReactNode {
  const { t } = useTranslation()
  const { artwork, backArtwork, proof, notes, qty, total } = line
  return (
    <Inline align="flex-start" gap="md">
      <Column gap="xs">
        <ItemPicture item={line} size={PICTURE} />
        {!proof && backArtwork && <ArtworkThumb artwork={backArtwork} size={PICTURE} />}
      </Column>
      <Column gap="xs" grow>
        <Inline align="flex-start">
          <Column gap="none" grow>
            <Text strong>{term(line.productName)}</Text>
            <Inline wrap gap="none">
              {factsOf(t, line).map(({ group, label }) => (
                <Text key={group} size="label" color="muted" style={styles.choice}>
                  {t('orders.line.choice', { group, label })}
                </Text>
              ))}
            </Inline>
          </Column>
          {trailing}
        </Inline>
        {(proof || artwork?.sample) && (
          <Text size="label">{t(proof ? 'orders.line.fromProof' : 'orders.line.sample')}</Text>
        )}
        {notes ? <Text size="label">{t('orders.line.notes', { notes })}</Text> : null}
        <Inline between wrap>
          {!withoutQty && (
            <Text size="label" color="muted">
              {t('orders.line.qty', { qty })}
            </Text>
          )}
          {total > 0 && <Text strong>{formatRupees(total)}</Text>}
        </Inline>
      </Column>
    </Inline>
  )
}

const styles = StyleSheet.create({ choice: { marginRight: space.md } })
