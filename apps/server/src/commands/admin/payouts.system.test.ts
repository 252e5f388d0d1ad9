import { mkdtempDisposable } from 'node:fs/promises'
import { tmpdir } from 'node:os'
import { join } from 'node:path'
import { routes } from '@printmarket/contract'
import { expect, test, vi } from 'vitest'
import { connectPostgres } from '../../platform/database/index.ts'
import { runCommand, startDemo } from '../../testing/command.ts'
import { earn } from '../../testing/earning.ts'
import { newCustomer, newSeller, topUp } from '../../testing/index.ts'
import { newPostgresUrl } from '../../testing/server.ts'

test('beside a running server, the operator pays a shop, repays a deleted account and bears a dispute', async () => {
  await using folder = await mkdtempDisposable(join(tmpdir(), 'printmarket-'))
  const url = await newPostgresUrl()
  const store = ['--data', folder.path, '--database-url', url]
  vi.stubEnv('PAYABLE_AFTER_DAYS', '0')
  const { origin } = await startDemo(store)
  async function run(...args) {
    const { code, stdout, stderr } = await runCommand([...args, ...store])
    return `${String(code)} ${stdout}${stderr}`
  }
  const [seller, customer] = [await newSeller(origin), await newCustomer(origin)]
  await earn(customer, seller)
  await seller.call(routes.setPayoutDetails, {
    body: { method: 'upi', holderName: 'Asha Rao', upiId: 'asha@oksbi' },
  })
  const { id: paymentId } = await topUp(customer, 12_345)
  await customer.call(routes.deleteAccount, { body: { confirmation: 'DELETE' } })

  const payOut = (amount, reference) =>
    run('payouts', 'record', seller.shop.id, '--amount', amount, '--reference', reference)
  expect(await run('payouts', 'due')).toMatch(/₹500\.00.*UPI asha@oksbi, Asha Rao/)
  expect(await payOut('12,50', 'UTR1')).toMatch(/^1 --amount/)
  expect(await payOut('501', 'UTR1')).toMatch(/^1 ₹501.00 is more than the ₹500.00/)
  expect(await payOut('Rs. 200/-', 'UTR1')).toMatch(/^0 ₹200.00 is now recorded/)
  expect(await payOut('200', ' utr-1')).toMatch(/^0 ₹200.00 was already recorded/)
  expect(JSON.parse((await run('payouts', 'due', '--json')).slice(2))).toMatchObject([
    { shopId: seller.shop.id, payable: 30_000 },
  ])

  expect(await run('owed', 'list')).toMatch(/\+919876543210.*₹123\.45.*simulated_/)
  expect(
    await run('owed', 'settle', customer.user.id, '--amount', '123.45', '--reference', 'rfnd_1'),
  ).toMatch(/^0 .* ₹0.00 is still payable/)

  await using database = connectPostgres(url)
  const lost = { kind: 'dispute', status: 'taken', amount: 700, at: new Date() }
  await database.db
    .insertInto('reversals')
    .values({ ...lost, ref: 'disp_1', captureRef: `simulated_${paymentId}` })
    .execute()
  expect(await run('reversals', 'list')).toMatch(/disp_1 .*dispute, taken +₹7\.00 .* topup/)
  expect(await run('reversals', 'settle', 'disp_1', '--from', 'operator')).toMatch(
    /^0 .*₹7.00 at your own cost/,
  )
  expect(await run('audit')).toMatch(/^0 /)
}, 120_000)
