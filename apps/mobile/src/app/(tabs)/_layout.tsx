export { CustomerTabs as default } from '@/features/navigation/side-layouts'
