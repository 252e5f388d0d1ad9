export { NotFoundScreen as default } from '@/features/navigation/dead-ends'
