import './platform/plural-rules'
import { type ContractWords, i18n } from '@printmarket/contract'
import { accounts } from './features/accounts/words'
import { artworks } from './features/artworks/words'
import { cart } from './features/cart/words'
import { catalogue } from './features/catalogue/words'
import { chat } from './features/chat/words'
import { checkout } from './features/checkout/words'
import { comparison } from './features/comparison/words'
import { deletion } from './features/deletion/words'
import { designs } from './features/designs/words'
import { documents } from './features/documents/words'
import { earnings } from './features/earnings/words'
import { language } from './features/language/words'
import { ledger } from './features/ledger/words'
import { listings } from './features/listings/words'
import { location } from './features/location/words'
import { navigation } from './features/navigation/words'
import { notifications } from './features/notifications/words'
import { offline } from './features/offline/words'
import { orders } from './features/orders/words'
import { payments } from './features/payments/words'
import { proofs } from './features/proofs/words'
import { quotes } from './features/quotes/words'
import { reviews } from './features/reviews/words'
import { shops } from './features/shops/words'
import { subscriptions } from './features/subscriptions/words'
import { support } from './features/support/words'
import { ui } from './ui/words'

const en = {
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

export type AppWords = typeof en

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'translation'
    resources: { translation: AppWords; contract: ContractWords }
  }
}

i18n.addResourceBundle('en', 'translation', en)

export { i18n }
