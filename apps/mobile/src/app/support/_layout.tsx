export { SupportStack as default } from '@/features/navigation/side-layouts'
