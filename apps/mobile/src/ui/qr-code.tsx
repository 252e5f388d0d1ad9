import type { ReactNode } from 'react'
import { View } from 'react-native'
import Svg, { Path } from 'react-native-svg'
import { encode } from 'uqr'
import { lightColors } from './tokens'

/** Dark on white in either theme, since many scanners cannot read it the other way round. */
export function QrCode({
  text,
  label,
  size,
}: {
  text: string
  label: string
  size: number
}): ReactNode {
  const code = encode(text, { ecc: 'M', border: 4 })
  const modules = code.data.flatMap((row, y) =>
    row.map((dark, x) => (dark ? `M${x} ${y}h1v1h-1z` : '')),
  )
  return (
    <View role="img" accessible aria-label={label} style={{ backgroundColor: lightColors.card }}>
      <Svg width={size} height={size} viewBox={`0 0 ${code.size} ${code.size}`}>
        <Path d={modules.join('')} fill={lightColors.ink} />
      </Svg>
    </View>
  )
}
