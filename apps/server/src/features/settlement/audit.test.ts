import { sql } from 'kysely'
import { expect, test } from 'vitest'
import { earn } from '../../testing/earning.ts'
import { move, newCustomer, newSeller, placeOrder, topUp } from '../../testing/index.ts'
import { startServer } from '../../testing/server.ts'
import { recordPayout } from '../earnings/index.ts'

const { origin, ctx, brokenRules } = await startServer({ PAYABLE_AFTER_DAYS: '0' })
const [seller, customer] = [await newSeller(origin), await newCustomer(origin)]
await topUp(customer, 200_000)
await placeOrder(customer, seller, 'wallet')
await move(customer, await placeOrder(customer, seller, 'wallet'), 'cancelled')
await earn(customer, seller, 1)
await recordPayout(ctx.db, seller.shop.id, { amount: 40, reference: 'UTR1', at: ctx.now() })

const run = (statement: string) => sql.raw(statement).execute(ctx.db)
const unguarded = (statement: string) =>
  `set session_replication_role = replica; ${statement}; reset session_replication_role`

test('the database refuses to rewrite the ledger or overdraw a wallet', async () => {
  await expect(run('update ledger_entries set amount = 1')).rejects.toThrow('append-only')
  await expect(run('delete from ledger_transfers')).rejects.toThrow('append-only')
  await expect(run('update wallets set balance = -1')).rejects.toThrow('check constraint')
})

test.each([
  [
    'The ledger sums to zero',
    `update ledger_entries set amount = amount ± 1 where account = 'gateway'`,
  ],
  [
    'Every transfer has two entries that cancel out',
    `update ledger_entries set amount = amount ± sign(transfer_id - 2) where account like 'wallet:%' and transfer_id in (1, 3)`,
  ],
  ['Every wallet holds what its entries say', 'update wallets set balance = balance ± 1'],
  [
    'No wallet or order is overdrawn',
    `update ledger_entries set amount = amount ± -999999 where account like 'order:%'`,
  ],
  ['Every capture came into the ledger once', 'update captures set amount = amount ± 1'],
  [
    'Every payment that succeeded was captured in full, and no other was',
    'update payments set amount = amount ± 1',
  ],
  [
    'The total of a prepaid order is held while it is open, and nothing else is',
    `update orders set delivery_fee = delivery_fee ± 1, total = total ± 1 where status = 'placed'`,
  ],
  [
    'A prepaid order that fell through was refunded once, and no other was',
    `update orders set shop_sees = not shop_sees where status = 'cancelled'`,
  ],
  [
    'A prepaid order that was delivered earned its shop once, and no other did',
    `update orders set status = case status when 'placed' then 'delivered' else 'placed' end where status <> 'cancelled' and total > 100`,
  ],
  [
    'Every shop’s unpaid orders add up to its earnings',
    'update order_earnings set unpaid = unpaid ± 1',
  ],
  [
    'Every month of a shop’s earnings is the sum of its entries',
    'update monthly_earnings set earned = earned ± 1, paid = paid ± 1',
  ],
  [
    'Every payout left the ledger once, and nothing else did',
    'update payouts set amount = amount ± 1',
  ],
  [
    'Every subtotal is the sum of its items',
    'update orders set subtotal = subtotal ± 1, total = total ± 1',
  ],
  ['Every timeline ends at its order’s status', 'update order_events set status = reverse(status)'],
])('the audit fails on damage to the rule: %s', async (rule, damage) => {
  expect(await brokenRules()).toEqual([])
  await run(unguarded(damage.replaceAll('±', '+')))
  const broken = await brokenRules()
  await run(unguarded(damage.replaceAll('±', '-')))
  expect(broken).toContain(rule)
})
