import { type CSSProperties, type ReactNode, useState } from 'react'
import { View } from 'react-native'
import type { PictureProps } from './picture'

const fill: CSSProperties = { position: 'absolute', inset: 0, width: '100%', height: '100%' }

export function Picture({ uri, label, contentFit = 'cover', style }: PictureProps): ReactNode {
  const [failed, setFailed] = useState<string>()
  // A browser would draw a torn page for one that fails.
  const opacity = uri === failed ? 0 : 1
  return (
    <View style={[{ overflow: 'hidden' }, style]}>
      {uri ? (
        <img
          src={uri}
          alt={label}
          decoding="async"
          draggable={false}
          onError={() => setFailed(uri)}
          style={{ ...fill, objectFit: contentFit, opacity }}
        />
      ) : null}
    </View>
  )
}
