import type { Context } from './context.ts'
import { forgetExpiredSessions } from './features/accounts/index.ts'
import { forgetUnsavedConcepts } from './features/artworks/index.ts'
import { ERASE_ACCOUNTS, eraseAccounts } from './features/deletion/index.ts'
import { refundOverdueJobs } from './features/designs/index.ts'
import { SEND_PUSHES, sendPushes } from './features/notifications/index.ts'
import { CANCEL_SUSPENDED_ORDERS, cancelSuspendedOrders } from './features/operator/index.ts'
import { cancelUnansweredOrders } from './features/orders/index.ts'
import { CHECK_PAYMENTS } from './features/payments/index.ts'
import { checkPayments, expireCheckouts } from './features/settlement/index.ts'
import { renewSubscriptions } from './features/subscriptions/index.ts'
import { forgetOldKeys } from './platform/idempotency.ts'
import type { Job } from './platform/jobs.ts'
import { forgetUploadUsage } from './platform/upload-quota.ts'

const EVERY_MINUTE = '* * * * *'
const HOURLY = '0 * * * *'

/** Everything that the server does unasked. */
export function jobsOf(ctx: Context): Job[] {
  return [
    { name: CHECK_PAYMENTS, cron: EVERY_MINUTE, run: () => checkPayments(ctx) },
    { name: 'expire-checkouts', cron: EVERY_MINUTE, run: () => expireCheckouts(ctx) },
    {
      name: 'cancel-unanswered-orders',
      cron: EVERY_MINUTE,
      run: () => cancelUnansweredOrders(ctx),
    },
    { name: CANCEL_SUSPENDED_ORDERS, cron: EVERY_MINUTE, run: () => cancelSuspendedOrders(ctx) },
    { name: 'refund-overdue-designs', cron: EVERY_MINUTE, run: () => refundOverdueJobs(ctx) },
    { name: 'renew-subscriptions', cron: EVERY_MINUTE, run: () => renewSubscriptions(ctx) },
    { name: ERASE_ACCOUNTS, cron: EVERY_MINUTE, run: () => eraseAccounts(ctx) },
    { name: SEND_PUSHES, cron: EVERY_MINUTE, run: () => sendPushes(ctx) },
    { name: 'forget-expired-sessions', cron: HOURLY, run: () => forgetExpiredSessions(ctx) },
    { name: 'forget-unsaved-concepts', cron: HOURLY, run: () => forgetUnsavedConcepts(ctx) },
    { name: 'forget-old-keys', cron: HOURLY, run: () => forgetOldKeys(ctx) },
    { name: 'forget-upload-usage', cron: HOURLY, run: () => forgetUploadUsage(ctx) },
  ]
}
