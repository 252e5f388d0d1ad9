import { addressBody } from '../index.ts'
import { type AccessTable, anybody, signedIn, ownerOnly } from './world.ts'

export const accounts: AccessTable = {
  getConfig: [anybody],
  listDemoAccounts: [anybody],
  issueDemoIdToken: [anybody, () => ({ body: { sub: 'someone' } })],
  // These callers hold tokens of ours, and only an ID token starts a session.
  createSession: [[401, 401, 401, 401, 401, 401]],
  endSession: [signedIn],
  createProfile: [signedIn, () => ({ body: { role: 'customer', name: 'A', phone: '9876543210' } })],
  getProfile: [signedIn],
  updateProfile: [signedIn],
  listAddresses: [signedIn],
  createAddress: [signedIn, () => ({ body: addressBody.build() })],
  updateAddress: [ownerOnly, ({ owner }) => owner.address],
  deleteAddress: [ownerOnly, ({ owner }) => owner.address],
  registerPushToken: [signedIn, () => ({ body: { token: 'ExpoPushToken[a]' } })],
  failNextGeneration: [signedIn],
  previewDeletion: [signedIn],
  exportData: [signedIn],
  deleteAccount: [signedIn, () => ({ body: { confirmation: 'DELETE' } })],
}
