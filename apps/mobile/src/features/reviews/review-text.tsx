import type { Review } from '@printmarket/contract'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { formatDay } from '@/ui/dates'
import { Column, Inline } from '@/ui/layout'
import { Text } from '@/ui/text'
import { Stars } from './stars'

export function ReviewText({
  review: { rating, text, firstName, at },
}: {
  review: Review
}): ReactNode {
  const { t } = useTranslation()
  return (
    <Column gap="xs">
      <Inline wrap>
        <Stars rating={rating} />
        <Text size="label" color="muted">
          {t('reviews.byline', {
            firstName: firstName || t('reviews.someone'),
            day: formatDay(at),
          })}
        </Text>
      </Inline>
      {text ? <Text>{text}</Text> : null}
    </Column>
  )
}
