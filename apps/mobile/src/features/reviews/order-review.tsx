import { type Order, REVIEW_LENGTH, routes } from '@printmarket/contract'
import { type ReactNode, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { useApi } from '@/data/queries'
import { useAction } from '@/data/use-action'
import { Button } from '@/ui/button'
import { Card } from '@/ui/card'
import { Inline } from '@/ui/layout'
import { ErrorNotice } from '@/ui/notice'
import { Text } from '@/ui/text'
import { TextField } from '@/ui/text-field'
import { toast } from '@/ui/toast'
import { useUnsavedGuard } from '@/ui/use-unsaved-guard'
import { ReviewText } from './review-text'
import { type StarCount, StarPicker } from './stars'

type Props = { order: Pick<Order, 'id' | 'status' | 'viewer' | 'shopName'> }

function ReviewForm({ order }: Props): ReactNode {
  const { t } = useTranslation()
  const [rating, setRating] = useState<StarCount>()
  const [text, setText] = useState('')
  useUnsavedGuard(text !== '')
  const post = useAction(routes.reviewOrder, {
    refreshes: [
      routes.getOrderReview,
      routes.listSellerReviews,
      routes.getSeller,
      routes.listSellers,
    ],
    onSuccess: () => toast.done(t('reviews.thanks')),
  })
  return (
    <Card>
      <Text strong heading={2}>
        {t('reviews.ask', { shopName: order.shopName })}
      </Text>
      <Inline wrap>
        <StarPicker value={rating} onChange={setRating} />
        {rating && (
          <Text size="label" color="muted">
            {t(`reviews.verdicts.stars${rating}`)}
          </Text>
        )}
      </Inline>
      {rating && (
        <>
          <TextField
            multiline
            label={t('reviews.text')}
            hint={t('reviews.textHint')}
            maxLength={REVIEW_LENGTH}
            value={text}
            onChangeText={setText}
          />
          <ErrorNotice error={post.error} />
          <Button
            kind="secondary"
            label={t('reviews.send')}
            needsNetwork
            busy={post.isPending}
            onPress={() => post.mutate({ id: order.id, body: { rating, text } })}
          />
        </>
      )}
    </Card>
  )
}

/** On a delivered order, asks its customer for a review, and then shows it to both sides. */
export function OrderReview({ order }: Props): ReactNode {
  const { t } = useTranslation()
  const isCustomer = order.viewer === 'customer'
  const { data } = useApi(
    routes.getOrderReview,
    { id: order.id },
    { enabled: order.status === 'delivered' },
  )
  if (!data) return null
  if (!data.review) return isCustomer && <ReviewForm key={order.id} order={order} />
  return (
    <Card>
      <Text strong heading={2}>
        {t(isCustomer ? 'reviews.yours' : 'reviews.theirs')}
      </Text>
      <ReviewText review={data.review} />
    </Card>
  )
}
