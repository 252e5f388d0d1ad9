import type { PersonalData } from '../../platform/personal-data.ts'
import { accountData } from '../accounts/index.ts'
import { artworkData } from '../artworks/index.ts'
import { cartData } from '../cart/index.ts'
import { chatData } from '../chat/index.ts'
import { designData } from '../designs/index.ts'
import { earningData } from '../earnings/index.ts'
import { ledgerData } from '../ledger/index.ts'
import { notificationData } from '../notifications/index.ts'
import { orderData } from '../orders/index.ts'
import { proofData } from '../proofs/index.ts'
import { quoteData } from '../quotes/index.ts'
import { reviewData } from '../reviews/index.ts'
import { shopData } from '../shops/index.ts'
import { subscriptionData } from '../subscriptions/index.ts'

/** Every feature that holds personal data. Whatever refers to a record comes before that record's feature. */
export const holdings: PersonalData[] = [
  accountData,
  notificationData,
  cartData,
  chatData,
  designData,
  earningData,
  reviewData,
  proofData,
  quoteData,
  orderData,
  artworkData,
  shopData,
  subscriptionData,
  ledgerData,
]
