export { OwnReviewsScreen as default } from '@/features/reviews/own-reviews-screen'
