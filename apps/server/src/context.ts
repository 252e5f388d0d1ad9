import type { Config } from '@printmarket/contract'
import type { CourierRates, PaidPlan, Paise } from '@printmarket/domain'
import type { Disk } from 'flydrive'
import type { PushService } from './adapters/expo-push.ts'
import type { IdTokenVerifier } from './adapters/id-token-verifier.ts'
import type { ImageGenerator } from './adapters/image-generator.ts'
import type { PaymentProvider } from './adapters/payment-provider.ts'
import type { Catalogue } from './features/catalogue/index.ts'
import type { Db } from './platform/database/index.ts'
import type { Events } from './platform/events.ts'
import type { Workers } from './platform/workers/pool.ts'

/** What the operator decides. */
export type Settings = Pick<Config, 'mode' | 'google' | 'topUps'> & {
  courier: CourierRates
  commissionBasisPoints: number
  /** How long a shop has to answer a new order. */
  answerWithinHours: number
  /** How long after delivery a shop's earnings can be paid out. */
  payableAfterDays: number
  planPrices: Record<PaidPlan, Paise>
  /** The most that support may credit at once, and that one agent may in 24 hours. */
  creditCaps: { each: Paise; daily: Paise }
  /** In each process. A request counts against its address only if it has no valid token. */
  requestsPerMinute: { perAccount: number; perAddress: number }
  uploadMbPerDay: number
}

/** Everything outside a use case that it may touch. Commands and tests choose the parts. */
export type Context = {
  db: Db
  events: Events
  disk: Disk
  workers: Workers
  now: () => Date
  /** For a fault in work that no request is waiting on. */
  logFault: (error: unknown) => void
  settings: Settings
  catalogue: Catalogue
  push: PushService
  imageGenerator: ImageGenerator
  verifyIdToken: IdTokenVerifier
  /** Null where there is no gateway, and so no online payment. */
  paymentProvider: PaymentProvider | null
}
