import { accountRoutes } from './features/accounts.ts'
import { artworkRoutes } from './features/artworks.ts'
import { cartRoutes } from './features/cart.ts'
import { catalogueRoutes } from './features/catalogue.ts'
import { chatRoutes } from './features/chat.ts'
import { checkoutRoutes } from './features/checkout.ts'
import { comparisonRoutes } from './features/comparison.ts'
import { configRoutes } from './features/config.ts'
import { deletionRoutes } from './features/deletion.ts'
import { demoRoutes } from './features/demo.ts'
import { designRoutes } from './features/designs.ts'
import { documentRoutes } from './features/documents.ts'
import { downloadRoutes } from './features/downloads.ts'
import { earningRoutes } from './features/earnings.ts'
import { ledgerRoutes } from './features/ledger.ts'
import { listingRoutes } from './features/listings.ts'
import { notificationRoutes } from './features/notifications.ts'
import { offerRoutes } from './features/offers.ts'
import { orderRoutes } from './features/orders.ts'
import { proofRoutes } from './features/proofs.ts'
import { quoteRoutes } from './features/quotes.ts'
import { reviewRoutes } from './features/reviews.ts'
import { settlementRoutes } from './features/settlement.ts'
import { shopRoutes } from './features/shops.ts'
import { subscriptionRoutes } from './features/subscriptions.ts'
import { supportRoutes } from './features/support.ts'

/** Every route under the API's prefix, by name. */
export const routes = {
  ...accountRoutes,
  ...artworkRoutes,
  ...cartRoutes,
  ...catalogueRoutes,
  ...chatRoutes,
  ...checkoutRoutes,
  ...comparisonRoutes,
  ...configRoutes,
  ...deletionRoutes,
  ...demoRoutes,
  ...designRoutes,
  ...documentRoutes,
  ...downloadRoutes,
  ...earningRoutes,
  ...ledgerRoutes,
  ...listingRoutes,
  ...notificationRoutes,
  ...offerRoutes,
  ...orderRoutes,
  ...proofRoutes,
  ...quoteRoutes,
  ...reviewRoutes,
  ...settlementRoutes,
  ...shopRoutes,
  ...subscriptionRoutes,
  ...supportRoutes,
}

export type RouteName = keyof typeof routes
