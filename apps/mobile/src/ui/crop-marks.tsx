import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import Svg, { Path } from 'react-native-svg'
import { useColors } from './theme'
import type { Colors } from './tokens'

const ARM = 12
const GAP = 5
const REACH = ARM + GAP

/** The marks that tell a guillotine where to cut, around a box of this size. */
export function CropMarks({
  width,
  height,
  fill = 'sunken',
  children,
}: {
  width: number
  height: number
  fill?: keyof Colors
  children: ReactNode
}): ReactNode {
  const [right, bottom] = [REACH + width, REACH + height]
  const across = [REACH, bottom].map((y) => `M0 ${y}h${ARM}M${right + GAP} ${y}h${ARM}`)
  const down = [REACH, right].map((x) => `M${x} 0v${ARM}M${x} ${bottom + GAP}v${ARM}`)
  const colors = useColors()
  return (
    <View aria-hidden style={styles.frame}>
      <Svg width={right + REACH} height={bottom + REACH} style={styles.marks}>
        <Path d={[...across, ...down].join('')} stroke={colors.outline} />
      </Svg>
      <View style={[styles.sheet, { width, height, backgroundColor: colors[fill] }]}>
        {children}
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  frame: { padding: REACH, alignSelf: 'center' },
  marks: { position: 'absolute', top: 0, left: 0 },
  sheet: { alignItems: 'center', justifyContent: 'center' },
})
