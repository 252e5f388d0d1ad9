export { WalletScreen as default } from '@/features/ledger/wallet-screen'
