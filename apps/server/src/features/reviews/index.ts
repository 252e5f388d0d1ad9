export { reviewData } from './personal-data.ts'
export { reviewEndpoints } from './routes.ts'
export { strikeReviewWords } from './strike-words.ts'
