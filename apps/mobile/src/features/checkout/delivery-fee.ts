import { type DeliveryMethod, formatRupees, type Paise } from '@printmarket/domain'
import type { TFunction } from 'i18next'

/** Transport adds nothing to the total, but is not free. */
export function sayFee(
  t: TFunction,
  { method, fee }: { method: DeliveryMethod; fee: Paise },
): string {
  if (method === 'courier') return formatRupees(fee)
  return t(method === 'collect' ? 'checkout.free' : 'checkout.agreedInChat')
}
