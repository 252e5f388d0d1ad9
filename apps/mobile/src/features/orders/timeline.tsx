import type { Order } from '@printmarket/contract'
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
import { stepsOf } from './timeline-steps'

export function Timeline({ order }: { order: Order }): ReactNode {
  const { t } = useTranslation()
  const styles = useStyles()
  const steps = stepsOf(t, order)
  const latest = steps.filter((step) => step.at).length - 1
  return (
    <Section title={t('orders.timeline.title')}>
      <Card>
        <View role="list" aria-label={t('orders.timeline.title')}>
          {steps.map(({ title, at, mark, details }, place) => {
            const next = steps[place + 1]
            return (
              <Inline key={place} role="listitem" align="stretch" gap="md">
                <Column gap="none" align="center">
                  <View style={[styles.mark, styles[mark]]}>
                    {mark === 'done' && <Icon icon={CheckIcon} size={14} color="card" />}
                    {mark === 'stopped' && <Icon icon={XIcon} size={14} color="card" />}
                  </View>
                  {next && <View style={[styles.line, next.at !== undefined && styles.done]} />}
                </Column>
                <Column gap="none" grow style={next && styles.spaced}>
                  <Inline between wrap gap="none">
                    <Text strong={place === latest} color={at ? 'ink' : 'muted'}>
                      {title}
                    </Text>
                    <Text size="label" color="muted">
                      {at ? formatMoment(at) : place === latest + 1 && t('orders.timeline.next')}
                    </Text>
                  </Inline>
                  {details.map((detail) => (
                    <Text key={detail} size="label" color="muted">
                      {detail}
                    </Text>
                  ))}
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
