import {
  dayRuns,
  formatTimeOfDay,
  type OpeningHours,
  openState,
  weekAtAGlance,
} from '@printmarket/domain'
import type { TFunction } from 'i18next'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { Badge } from '@/ui/badge'
import { Column, Inline } from '@/ui/layout'
import { Fact } from '@/ui/row'
import { Text } from '@/ui/text'
import { useNow } from '@/ui/use-now'

const TICK_MS = 30_000

/** Hindi names the part of the day where English says am or pm. Each is given with its first hour. */
const dayParts = [
  ['night', 20],
  ['evening', 16],
  ['afternoon', 12],
  ['morning', 4],
] as const

function sayTime(t: TFunction, time: string): string {
  const [part = 'early'] = dayParts.find(([, from]) => Number.parseInt(time, 10) >= from) ?? []
  return t(`shops.hours.clock.${part}`, { time: formatTimeOfDay(time).split(' ')[0] })
}

function OpenNow({ hours }: { hours: OpeningHours }): ReactNode {
  const { t } = useTranslation()
  const state = openState(hours, useNow(TICK_MS))
  if (!state) return null
  const { open, next } = state
  const when = next && ((['today', 'tomorrow'] as const)[next.daysAhead] ?? 'later')
  return (
    <Inline wrap>
      <Badge
        tone={open ? 'green' : 'amber'}
        label={t(open ? 'shops.hours.openNow' : 'shops.hours.closedNow')}
      />
      {next && when && (
        <Text size="label">
          {t(`shops.hours.${open ? 'closes' : 'opens'}.${when}`, {
            time: sayTime(t, next.time),
            day: t(`shops.hours.days.${next.day}`),
          })}
        </Text>
      )}
    </Inline>
  )
}

export function Hours({ hours }: { hours: OpeningHours }): ReactNode {
  const { t } = useTranslation()
  const range = (from: string, to: string): string =>
    from === to ? from : t('shops.hours.range', { from, to })
  return (
    <Column gap="sm">
      <OpenNow hours={hours} />
      {weekAtAGlance(hours).map(({ days, times }) => (
        <Fact
          key={days[0]}
          name={dayRuns(days)
            .map(({ first, last }) =>
              range(t(`shops.hours.days.${first}`), t(`shops.hours.days.${last}`)),
            )
            .join(', ')}
          value={
            times
              .map(({ opens, closes }) =>
                opens === closes
                  ? t('shops.hours.allDay')
                  : range(sayTime(t, opens), sayTime(t, closes)),
              )
              .join('\n') || t('shops.hours.closed')
          }
        />
      ))}
    </Column>
  )
}
