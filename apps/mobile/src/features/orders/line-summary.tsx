import type { CartItem, OrderItem } from '@printmarket/contract'
import { formatRupees } from '@printmarket/domain'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { Column, Inline } from '@/ui/layout'
import { Text } from '@/ui/text'
import { space } from '@/ui/tokens'
import { ArtworkThumb } from '../artworks/artwork-thumb'
import { ProductPicture } from '../catalogue/product-picture'

const PICTURE = 72

type Props = { line: CartItem | OrderItem; trailing?: ReactNode }

/** One job, the same in the cart and in the order. An unavailable line has no total to show. */
export function LineSummary({ line, trailing }: Props): ReactNode {
  const { t } = useTranslation()
  const { artwork, backArtwork, choices, notes, qty, total } = line
  return (
    <Inline align="flex-start" gap="md">
      <Column gap="xs">
        {artwork ? (
          <ArtworkThumb artwork={artwork} size={PICTURE} />
        ) : (
          <ProductPicture productId={line.productId} width={PICTURE} />
        )}
        {backArtwork && <ArtworkThumb artwork={backArtwork} size={PICTURE} />}
      </Column>
      <Column gap="xs" grow>
        <Inline align="flex-start">
          <Column gap="none" grow>
            <Text strong>{line.productName}</Text>
            <Inline wrap gap="none">
              {choices.map(({ group, label }) => (
                <Text key={group} size="label" color="muted" style={styles.choice}>
                  {t('orders.line.choice', { group, label })}
                </Text>
              ))}
            </Inline>
          </Column>
          {trailing}
        </Inline>
        {notes ? <Text size="label">{t('orders.line.notes', { notes })}</Text> : null}
        <Inline between wrap>
          <Text size="label" color="muted">
            {t('orders.line.qty', { qty })}
          </Text>
          {total > 0 && <Text strong>{formatRupees(total)}</Text>}
        </Inline>
      </Column>
    </Inline>
  )
}

const styles = StyleSheet.create({ choice: { marginRight: space.md } })
