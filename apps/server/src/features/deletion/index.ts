export { ERASE_ACCOUNTS, eraseAccounts } from './erase-accounts.ts'
export { deletionEndpoints } from './routes.ts'
