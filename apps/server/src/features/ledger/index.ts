export { ledgerEndpoints } from './routes.ts'
export { transfer } from './transfer.ts'
export { lockWallet } from './wallet.ts'
