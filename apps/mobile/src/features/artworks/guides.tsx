import { printAreaOf, type PrintFormat } from '@printmarket/domain'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import Svg, { Path } from 'react-native-svg'
import { Inline } from '@/ui/layout'
import { Text } from '@/ui/text'
import { lightColors } from '@/ui/tokens'

// Guides lie on paper, which is white in the dark theme too.
const { card: PAPER, ink: TRIM, cyan: SAFE } = lightColors

function rectangle(x: number, y: number, width: number, height: number): string {
  return `M${x} ${y}h${width}v${height}h${-width}Z`
}

function circle(centre: number, radius: number): string {
  const half = `a${radius} ${radius} 0 0 0`
  return `M${centre - radius} ${centre}${half} ${2 * radius} 0${half} ${-2 * radius} 0Z`
}

/** Edged with white, to be seen on any artwork. `point` is the length of one point of the screen. */
function Guide({
  path,
  kind,
  point = 1,
}: {
  path: string
  kind: 'trim' | 'safe'
  point?: number
}): ReactNode {
  const line = {
    d: path,
    fill: 'none',
    strokeDasharray: kind === 'safe' ? [5 * point, 4 * point] : undefined,
  }
  return (
    <>
      <Path {...line} stroke={PAPER} strokeWidth={2 * point} strokeOpacity={0.7} />
      <Path {...line} stroke={kind === 'safe' ? SAFE : TRIM} strokeWidth={point} />
    </>
  )
}

type Props = { format: PrintFormat; bleedMm: number; isBack: boolean; pointsPerMm: number }

/** The trim and safe lines over a picture of the piece with this much bleed. What is cut away is paler. */
export function Guides({ format, bleedMm, isBack, pointsPerMm }: Props): ReactNode {
  const { widthMm, heightMm } = format.size
  const { safeMm, bindingMm, round } = printAreaOf(format)
  const whole = [-bleedMm, -bleedMm, widthMm + 2 * bleedMm, heightMm + 2 * bleedMm] as const
  const trim = round ? circle(widthMm / 2, widthMm / 2) : rectangle(0, 0, widthMm, heightMm)
  const safe = round
    ? circle(widthMm / 2, widthMm / 2 - safeMm)
    : rectangle(
        isBack ? safeMm : bindingMm,
        safeMm,
        widthMm - bindingMm - safeMm,
        heightMm - 2 * safeMm,
      )
  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <Svg width="100%" height="100%" viewBox={whole.join(' ')} preserveAspectRatio="none">
        <Path d={rectangle(...whole) + trim} fillRule="evenodd" fill={PAPER} fillOpacity={0.45} />
        <Guide path={safe} kind="safe" point={1 / pointsPerMm} />
        <Guide path={trim} kind="trim" point={1 / pointsPerMm} />
      </Svg>
    </View>
  )
}

export function GuidesKey(): ReactNode {
  const { t } = useTranslation()
  return (
    <Inline wrap gap="lg" style={styles.key}>
      {(['trim', 'safe'] as const).map((kind) => (
        <Inline key={kind}>
          <Svg aria-hidden width={23} height={6}>
            <Guide path="M0 3h23" kind={kind} />
          </Svg>
          <Text size="caption" color="muted">
            {t(`artworks.check.${kind}`)}
          </Text>
        </Inline>
      ))}
    </Inline>
  )
}

const styles = StyleSheet.create({ key: { justifyContent: 'center' } })
