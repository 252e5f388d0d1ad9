export { SellerStack as default } from '@/features/navigation/side-layouts'
