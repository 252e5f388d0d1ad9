import type { PressPlan } from '@printmarket/domain'
import type { ReactNode } from 'react'
import Svg, { Path, Rect } from 'react-native-svg'
import { useColors } from '@/ui/theme'

const LONGEST_SIDE = 72

/** The paper at its true shape, with the pieces where they will print. */
export function SheetDiagram({ plan: { paper, slots } }: { plan: PressPlan }): ReactNode {
  const colors = useColors()
  const { widthMm, heightMm } = paper
  const scale = LONGEST_SIDE / Math.max(widthMm, heightMm)
  return (
    <Svg
      aria-hidden
      width={widthMm * scale}
      height={heightMm * scale}
      viewBox={`0 0 ${widthMm} ${heightMm}`}
    >
      <Path
        d={slots.map(({ x, y, w, h }) => `M${x} ${y}h${w}v${h}H${x}Z`).join('')}
        fill={colors.hairline}
      />
      <Rect
        width={widthMm}
        height={heightMm}
        fill="none"
        stroke={colors.outline}
        strokeWidth={2 / scale}
      />
    </Svg>
  )
}
