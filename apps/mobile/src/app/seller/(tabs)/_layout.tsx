export { SellerTabs as default } from '@/features/navigation/side-layouts'
