import { type AccessTable, anyShop, ownerOnly, signedIn } from './world.ts'

/** No token opens these, and the server under test has no gateway. */
const gatewayOnly = [404, 404, 404, 404, 404, 404]

export const money: AccessTable = {
  getWallet: [signedIn],
  topUpWallet: [signedIn, () => ({ body: { amount: 100 }, idempotencyKey: 'key' })],
  getPayment: [ownerOnly, (world) => world.payment()],
  confirmPayment: [
    ownerOnly,
    async (world) => ({ ...(await world.payment()), body: { outcome: 'succeeded' } }),
  ],
  openPaymentPage: [ownerOnly, (world) => world.payment()],
  returnFromPayment: [gatewayOnly, (world) => world.payment()],
  receivePaymentWebhook: [gatewayOnly, () => ({ body: {} })],
  getEarnings: [anyShop],
  listEarningEntries: [anyShop],
  getEarningStatement: [anyShop, () => ({ query: { month: '2027-01' } })],
  setPayoutDetails: [
    anyShop,
    () => ({ body: { method: 'upi', holderName: 'Asha', upiId: 'asha@oksbi' } }),
  ],
}
