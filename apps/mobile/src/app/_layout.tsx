export { CrashScreen as ErrorBoundary } from '@/features/navigation/dead-ends'
export { RootLayout as default } from '@/features/navigation/root-layout'
