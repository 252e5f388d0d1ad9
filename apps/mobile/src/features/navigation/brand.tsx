import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import Svg, { Circle, Path } from 'react-native-svg'
import { useConfig } from '@/data/use-me'
import { Badge } from '@/ui/badge'
import { Inline } from '@/ui/layout'
import { Text } from '@/ui/text'
import { useColors } from '@/ui/theme'

/** The name, beside the target by which a printer lines up the plates. */
export function Brand(): ReactNode {
  const { t } = useTranslation()
  const colors = useColors()
  return (
    <Inline>
      <Svg width={28} height={28} viewBox="0 0 28 28" aria-hidden>
        <Path d="M14 14V5a9 9 0 0 1 9 9zM14 14v9a9 9 0 0 1-9-9z" fill={colors.accent} />
        <Circle cx={14} cy={14} r={9} fill="none" stroke={colors.ink} strokeWidth={1.75} />
        <Path d="M14 0v28M0 14h28" stroke={colors.ink} strokeWidth={1.75} />
      </Svg>
      <Text size="title">{t('navigation.appName')}</Text>
    </Inline>
  )
}

export function DemoBadge(): ReactNode {
  const { t } = useTranslation()
  return useConfig()?.mode === 'demo' && <Badge tone="amber" label={t('navigation.demo')} />
}
