import { expect, test } from 'vitest'
import { startFakeRazorpay } from '../../testing/fake-razorpay.ts'
import { paymentGateway } from '../gateways.ts'
import { isSignedReturn, isSignedWebhook } from './signatures.ts'

test('signatures that Razorpay’s own SDK accepts are accepted', () => {
  const signature = 'af8bb11f3500a272c102cdc097f742246bc236ff8117594be1d9dd51f37c8894'
  const webhook = {
    body: Buffer.from('{"event":"order.paid"}'),
    headers: { 'x-razorpay-signature': signature },
  }
  expect(isSignedWebhook(webhook, ['test_webhook_secret'])).toBe(true)

  const query = {
    razorpay_payment_link_id: 'plink_C3',
    razorpay_payment_link_reference_id: 'ref_1',
    razorpay_payment_link_status: 'paid',
    razorpay_payment_id: 'pay_B2',
    razorpay_signature: 'd1f17a01645f0190001c0f18e9feb62567721fce4bfd795ec957eb6acfc4f73f',
  }
  expect(isSignedReturn('ref_1', query, 'test_key_secret')).toBe(true)
  expect(isSignedReturn('another payment', query, 'test_key_secret')).toBe(false)
})

test('the settings come all together or not at all, and each wrong one is named', () => {
  expect(paymentGateway.parse({})).toBeNull()
  const { error } = paymentGateway.safeParse({
    RAZORPAY_KEY_ID: 'the secret, by mistake',
    RAZORPAY_API_URL: 'http://localhost.example/v1',
  })
  expect(error.issues.map(({ path }) => path.join()).sort()).toEqual([
    'RAZORPAY_API_URL',
    'RAZORPAY_KEY_ID',
    'RAZORPAY_KEY_SECRET',
    'RAZORPAY_WEBHOOK_SECRET',
  ])
})

test('a wrong key is an outage, never a link that does not exist', async () => {
  await using razorpay = await startFakeRazorpay()
  const gateway = paymentGateway.parse({ ...razorpay.environment, RAZORPAY_KEY_SECRET: 'wrong' })
  await expect(gateway.confirm({ id: 'a', amount: 100, pageRef: 'plink_a' })).rejects.toMatchObject(
    {
      code: 'try_again',
      cause: { message: expect.stringContaining('401') },
    },
  )
})
