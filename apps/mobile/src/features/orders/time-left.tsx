import ClockIcon from 'lucide-react-native/icons/clock'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { Icon } from '@/ui/icon'
import { Inline } from '@/ui/layout'
import { Text } from '@/ui/text'
import { useNow } from '@/ui/use-now'

const MINUTE_MS = 60_000
const TICK_MS = 5000

/** Rounded down, so that it never promises more time than there is, except in the last minute. */
function spanOf(ms: number): { days: number; hours: number; minutes: number } {
  const minutes = Math.max(1, Math.floor(ms / MINUTE_MS))
  const hours = Math.floor(minutes / 60)
  return { days: Math.floor(hours / 24), hours: hours % 24, minutes: minutes % 60 }
}

type Props = {
  until: string
  to: 'toPay' | 'toAnswer'
  /** In a list, a warning on every row would be a warning on none. */
  lastDayOnly?: boolean
}

/** Counts down by the device's clock. It disables nothing, since only the server's clock decides. */
export function TimeLeft({ until, to, lastDayOnly }: Props): ReactNode {
  const { t } = useTranslation()
  const leftMs = Date.parse(until) - useNow(TICK_MS).getTime()
  const span = spanOf(leftMs)
  if (lastDayOnly && span.days > 0) return null
  const unit = span.days ? 'days' : span.hours ? 'hours' : 'minutes'
  const time = t(`orders.timeLeft.${unit}`, span)
  return (
    <Inline gap="xs">
      <Icon icon={ClockIcon} size={14} color="amber" />
      <Text size="label" color="amber">
        {leftMs > 0 ? t(`orders.timeLeft.${to}`, { time }) : t('orders.timeLeft.over')}
      </Text>
    </Inline>
  )
}
