export { createAddress, findAddress } from './addresses.ts'
export { createProfile, holdAccounts, lockAccount } from './profile.ts'
export { accountEndpoints } from './routes.ts'
export { forgetExpiredSessions, identify } from './sessions.ts'
