import { routes } from '@printmarket/contract'
import { accountEndpoints } from './features/accounts/index.ts'
import { artworkEndpoints } from './features/artworks/index.ts'
import { cartEndpoints } from './features/cart/index.ts'
import { catalogueEndpoints } from './features/catalogue/index.ts'
import { chatEndpoints } from './features/chat/index.ts'
import { checkoutEndpoints } from './features/checkout/index.ts'
import { comparisonEndpoints } from './features/comparison/index.ts'
import { deletionEndpoints } from './features/deletion/index.ts'
import { designEndpoints } from './features/designs/index.ts'
import { documentEndpoints } from './features/documents/index.ts'
import { downloadEndpoints } from './features/downloads/index.ts'
import { earningEndpoints } from './features/earnings/index.ts'
import { ledgerEndpoints } from './features/ledger/index.ts'
import { notificationEndpoints } from './features/notifications/index.ts'
import { orderEndpoints } from './features/orders/index.ts'
import { proofEndpoints } from './features/proofs/index.ts'
import { reviewEndpoints } from './features/reviews/index.ts'
import { settlementEndpoints } from './features/settlement/index.ts'
import { shopEndpoints } from './features/shops/index.ts'
import { subscriptionEndpoints } from './features/subscriptions/index.ts'
import { supportEndpoints } from './features/support/index.ts'
import { type Endpoint, endpoint } from './platform/http/endpoint.ts'

/** What every server answers, whatever its mode. */
export const endpoints: Endpoint[] = [
  endpoint(routes.getConfig, ({ settings: { mode, google, topUps }, paymentProvider }) => {
    const onlinePayments = paymentProvider !== null
    return { mode, google, onlinePayments, topUps: topUps && onlinePayments }
  }),
  ...accountEndpoints,
  ...catalogueEndpoints,
  ...shopEndpoints,
  ...artworkEndpoints,
  ...designEndpoints,
  ...downloadEndpoints,
  ...comparisonEndpoints,
  ...cartEndpoints,
  ...checkoutEndpoints,
  ...orderEndpoints,
  ...proofEndpoints,
  ...settlementEndpoints,
  ...ledgerEndpoints,
  ...deletionEndpoints,
  ...notificationEndpoints,
  ...subscriptionEndpoints,
  ...supportEndpoints,
  ...chatEndpoints,
  ...documentEndpoints,
  ...earningEndpoints,
  ...reviewEndpoints,
]
