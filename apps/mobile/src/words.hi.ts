import { hi as shared } from '@printmarket/contract/hi'
import { accounts } from './features/accounts/words.hi'
import { artworks } from './features/artworks/words.hi'
import { cart } from './features/cart/words.hi'
import { catalogue } from './features/catalogue/words.hi'
import { chat } from './features/chat/words.hi'
import { checkout } from './features/checkout/words.hi'
import { comparison } from './features/comparison/words.hi'
import { deletion } from './features/deletion/words.hi'
import { designs } from './features/designs/words.hi'
import { documents } from './features/documents/words.hi'
import { earnings } from './features/earnings/words.hi'
import { language } from './features/language/words.hi'
import { ledger } from './features/ledger/words.hi'
import { listings } from './features/listings/words.hi'
import { location } from './features/location/words.hi'
import { navigation } from './features/navigation/words.hi'
import { notifications } from './features/notifications/words.hi'
import { offline } from './features/offline/words.hi'
import { orders } from './features/orders/words.hi'
import { payments } from './features/payments/words.hi'
import { proofs } from './features/proofs/words.hi'
import { quotes } from './features/quotes/words.hi'
import { reviews } from './features/reviews/words.hi'
import { shops } from './features/shops/words.hi'
import { subscriptions } from './features/subscriptions/words.hi'
import { support } from './features/support/words.hi'
import { ui } from './ui/words.hi'
import type { AppWords } from './words'

const translation: AppWords = {
  accounts,
  artworks,
  cart,
  catalogue,
  chat,
  checkout,
  comparison,
  deletion,
  designs,
  documents,
  earnings,
  language,
  ledger,
  listings,
  location,
  navigation,
  notifications,
  offline,
  orders,
  payments,
  proofs,
  quotes,
  reviews,
  shops,
  subscriptions,
  support,
  ui,
}

/** Model-translated. A browser fetches it only for somebody who reads it. */
export const hi = { ...shared, translation }
