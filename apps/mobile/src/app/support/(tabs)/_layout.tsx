export { SupportTabs as default } from '@/features/navigation/side-layouts'
