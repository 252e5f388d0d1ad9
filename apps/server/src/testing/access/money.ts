import { type AccessTable, signedIn, ownerOnly } from './world.ts'

export const money: AccessTable = {
  getWallet: [signedIn],
  topUpWallet: [signedIn, () => ({ body: { amount: 100 }, idempotencyKey: 'key' })],
  getPayment: [ownerOnly, (world) => world.payment()],
  confirmPayment: [
    ownerOnly,
    async (world) => ({ ...(await world.payment()), body: { outcome: 'succeeded' } }),
  ],
}
