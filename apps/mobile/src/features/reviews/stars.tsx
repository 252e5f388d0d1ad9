import StarIcon from 'lucide-react-native/icons/star'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { Icon } from '@/ui/icon'
import { Inline } from '@/ui/layout'
import { MIN_TARGET, radius } from '@/ui/tokens'
import { Touch } from '@/ui/touch'

const scale = [1, 2, 3, 4, 5] as const
export type StarCount = (typeof scale)[number]

function Star({ lit, size }: { lit: boolean; size: number }): ReactNode {
  return <Icon icon={StarIcon} size={size} color={lit ? 'amber' : 'outline'} filled={lit} />
}

export function Stars({ rating }: { rating: number }): ReactNode {
  const { t } = useTranslation()
  return (
    <Inline gap="none" role="img" aria-label={t('catalogue.ratingLabel', { rating })}>
      {scale.map((count) => (
        <Star key={count} lit={count <= rating} size={16} />
      ))}
    </Inline>
  )
}

export function StarPicker({
  value,
  onChange,
}: {
  value: StarCount | undefined
  onChange: (count: StarCount) => void
}): ReactNode {
  const { t } = useTranslation()
  return (
    <Inline gap="none" role="radiogroup" aria-label={t('reviews.rating')}>
      {scale.map((count) => (
        <Touch
          key={count}
          role="radio"
          aria-label={t('reviews.stars', { count })}
          aria-checked={count === value}
          onPress={() => onChange(count)}
          style={styles.star}
        >
          <Star lit={count <= (value ?? 0)} size={30} />
        </Touch>
      ))}
    </Inline>
  )
}

const styles = StyleSheet.create({
  star: {
    width: MIN_TARGET,
    height: MIN_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.control,
  },
})
