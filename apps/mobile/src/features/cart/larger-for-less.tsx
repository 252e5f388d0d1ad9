import type { Quote } from '@printmarket/domain'
import BadgePercentIcon from 'lucide-react-native/icons/badge-percent'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { Chip } from '@/ui/chip'
import { Notice } from '@/ui/notice'

/** Says when more would cost less. The quantity changes only if the customer asks. */
export function LargerForLess({
  quote,
  onTake,
}: {
  quote: Quote | null
  onTake: (qty: number) => void
}): ReactNode {
  const { t } = useTranslation()
  if (!quote) return null
  return (
    <Notice tone="green" icon={BadgePercentIcon} text={t('cart.largerForLess', quote)}>
      <Chip label={t('cart.take', quote)} onPress={() => onTake(quote.qty)} />
    </Notice>
  )
}
