import { Image } from 'expo-image'
import type { ReactNode } from 'react'
import type { ImageStyle, StyleProp } from 'react-native'

export type PictureProps = {
  uri: string | undefined
  /** Sent only by a phone. */
  headers?: Record<string, string>
  /** Empty for a picture that only repeats the words beside it. */
  label: string
  contentFit?: 'cover' | 'contain' | 'fill'
  style?: StyleProp<ImageStyle>
}

export function Picture({ uri, headers, label, ...look }: PictureProps): ReactNode {
  return (
    <Image
      source={{ uri, headers }}
      recyclingKey={uri}
      cachePolicy="memory-disk"
      transition={120}
      accessibilityLabel={label}
      {...look}
    />
  )
}
