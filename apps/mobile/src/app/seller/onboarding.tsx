export { OnboardingScreen as default } from '@/features/shops/onboarding-screen'
