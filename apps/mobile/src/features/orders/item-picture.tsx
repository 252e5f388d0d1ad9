import type { ItemOutline, OrderItem } from '@printmarket/contract'
import FileTextIcon from 'lucide-react-native/icons/file-text'
import type { ReactNode } from 'react'
import { View } from 'react-native'
import { Icon } from '@/ui/icon'
import { makeStyles } from '@/ui/theme'
import { radius, space } from '@/ui/tokens'
import { ArtworkPicture } from '../artworks/artwork-picture'
import { ArtworkThumb } from '../artworks/artwork-thumb'
import { ProductPicture } from '../catalogue/product-picture'
import { watermarked } from '../proofs/watermarked'

/** What will be printed, which opens when pressed, or else the product. */
export function ItemPicture({ item, size }: { item: OrderItem; size: number }): ReactNode {
  const artwork = item.proof ? watermarked(item.proof) : item.artwork
  return artwork ? (
    <ArtworkThumb artwork={artwork} size={size} />
  ) : (
    <ItemCover item={item} size={size} />
  )
}

/** The same picture, inside something else that is pressed. */
export function ItemCover({ item, size }: { item: ItemOutline; size: number }): ReactNode {
  const styles = useStyles()
  const artwork = item.proof ? watermarked(item.proof) : item.artwork
  if (artwork)
    return (
      <View style={[styles.artwork, { width: size }]}>
        <ArtworkPicture artwork={artwork} box={{ width: size, height: size }} />
      </View>
    )
  if (item.productId) return <ProductPicture productId={item.productId} width={size} />
  return (
    <View style={[styles.quote, { width: size }]}>
      <Icon icon={FileTextIcon} color="muted" size={24} />
    </View>
  )
}

const useStyles = makeStyles((colors) => ({
  artwork: { alignItems: 'center', paddingTop: space.xs },
  quote: {
    aspectRatio: 4 / 3,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.control,
    backgroundColor: colors.sunken,
  },
}))
