export { DesignScreen as default } from '@/features/designs/design-screen'
