import type { Order } from '@printmarket/contract'
import { isActive, type OrderStatus, orderSteps } from '@printmarket/domain'
import CheckIcon from 'lucide-react-native/icons/check'
import XIcon from 'lucide-react-native/icons/x'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { Card, Section } from '@/ui/card'
import { formatMoment } from '@/ui/dates'
import { Icon } from '@/ui/icon'
import { Column, Inline } from '@/ui/layout'
import { Text } from '@/ui/text'
import { makeStyles } from '@/ui/theme'
import { radius, space } from '@/ui/tokens'

type OrderEvent = Order['events'][number]
type Step = { status: OrderStatus; event?: OrderEvent }
type Mark = 'done' | 'now' | 'stopped' | 'toCome'

function stepsOf({ status, events }: Order): Step[] {
  const taken = events.map((event) => ({ status: event.status, event }))
  const toCome = isActive(status) ? orderSteps.slice(taken.length) : []
  return [...taken, ...toCome.map((step) => ({ status: step }))]
}

function markOf({ status, event }: Step, present: OrderStatus): Mark {
  if (!event) return 'toCome'
  if (status === 'cancelled' || status === 'rejected') return 'stopped'
  return status === present && isActive(status) ? 'now' : 'done'
}

/** Who stopped an order, and why. Its customer and its shop read that at the top of their screens. */
function Cause({ event: { by, note } }: { event: OrderEvent }): ReactNode {
  const { t } = useTranslation()
  const lapse = note === 'unpaid' ? 'unpaid' : 'unanswered'
  return (
    <>
      <Text size="label" color="muted">
        {t(by === 'system' ? `orders.timeline.${lapse}` : `orders.timeline.by.${by}`)}
      </Text>
      {by !== 'system' && note ? (
        <Text size="label">{t('orders.reason', { reason: note })}</Text>
      ) : null}
    </>
  )
}

/** What has happened and when, followed by the steps still to come. */
export function Timeline({ order }: { order: Order }): ReactNode {
  const { t } = useTranslation()
  const styles = useStyles()
  const steps = stepsOf(order)
  return (
    <Section title={t('orders.timeline.title')}>
      <Card>
        <View role="list" aria-label={t('orders.timeline.title')}>
          {steps.map((step, place) => {
            const { status, event } = step
            const next = steps[place + 1]
            const mark = markOf(step, order.status)
            return (
              <Inline key={status} role="listitem" align="stretch" gap="md">
                <Column gap="none" align="center">
                  <View style={[styles.mark, styles[mark]]}>
                    {mark === 'done' && <Icon icon={CheckIcon} size={14} color="card" />}
                    {mark === 'stopped' && <Icon icon={XIcon} size={14} color="card" />}
                  </View>
                  {next && <View style={[styles.line, next.event && styles.done]} />}
                </Column>
                <Column gap="none" grow style={next && styles.spaced}>
                  <Inline between wrap gap="none">
                    <Text strong={status === order.status} color={event ? 'ink' : 'muted'}>
                      {t(`orders.status.${status}`)}
                    </Text>
                    <Text size="label" color="muted">
                      {event
                        ? formatMoment(event.at)
                        : t(
                            place === order.events.length
                              ? 'orders.timeline.next'
                              : 'orders.timeline.later',
                          )}
                    </Text>
                  </Inline>
                  {event && mark === 'stopped' && order.viewer === 'support' && (
                    <Cause event={event} />
                  )}
                </Column>
              </Inline>
            )
          })}
        </View>
      </Card>
    </Section>
  )
}

const useStyles = makeStyles((colors) => ({
  mark: {
    width: 22,
    height: 22,
    borderRadius: radius.round,
    alignItems: 'center',
    justifyContent: 'center',
  },
  done: { backgroundColor: colors.green },
  now: { borderWidth: 6, borderColor: colors.cyanWash, backgroundColor: colors.cyan },
  stopped: { backgroundColor: colors.red },
  toCome: { borderWidth: 1.5, borderColor: colors.outline },
  line: { flex: 1, width: 2, backgroundColor: colors.hairline },
  spaced: { paddingBottom: space.md },
}))
