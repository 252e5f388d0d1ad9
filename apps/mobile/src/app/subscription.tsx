export { SubscriptionScreen as default } from '@/features/subscriptions/subscription-screen'
