import type { Selectable } from 'kysely'
import type { AccountTables } from './accounts.ts'
import type { ArtworkTables } from './artworks.ts'
import type { AuditLogTables } from './audit-log.ts'
import type { CatalogueTables } from './catalogue.ts'
import type { ChatTables } from './chat.ts'
import type { LedgerTables } from './ledger.ts'
import type { ListingTables } from './listings.ts'
import type { OfferTables } from './offers.ts'
import type { OrderTables } from './orders.ts'
import type { PaymentTables } from './payments.ts'
import type { PlatformTables } from './platform.ts'
import type { ShopTables } from './shops.ts'
import type { SubscriptionTables } from './subscriptions.ts'

/** The tables that `migrations/` makes, with their names in camel case. */
export type Tables = PlatformTables &
  AccountTables &
  CatalogueTables &
  ShopTables &
  ListingTables &
  OfferTables &
  ArtworkTables &
  PaymentTables &
  OrderTables &
  LedgerTables &
  SubscriptionTables &
  ChatTables &
  AuditLogTables

export type Row<Table extends keyof Tables> = Selectable<Tables[Table]>
