import { routes } from '@printmarket/contract'
import type { ReactNode } from 'react'
import { ApiImage } from '@/data/api-image'
import { makeStyles } from '@/ui/theme'
import { radius } from '@/ui/tokens'

/** The product as a printed thing, 4 wide by 3 high. Without a width it fills its parent's. */
export function ProductPicture({
  productId,
  width,
}: {
  productId: string
  width?: number
}): ReactNode {
  const styles = useStyles()
  return (
    <ApiImage
      route={routes.getProductPicture}
      id={productId}
      label=""
      style={[styles.picture, width !== undefined && { width, borderRadius: radius.control }]}
    />
  )
}

const useStyles = makeStyles((colors) => ({
  picture: { width: '100%', aspectRatio: 4 / 3, backgroundColor: colors.sunken },
}))
