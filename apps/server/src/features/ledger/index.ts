export { unpaidEarnings, walletBalance } from './balances.ts'
export { ledgerEndpoints } from './routes.ts'
export { transfer } from './transfer.ts'
export { ledgerData, lockWallet } from './wallet.ts'
