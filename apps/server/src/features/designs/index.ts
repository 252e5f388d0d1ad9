export { refundOverdueJobs } from './jobs.ts'
export { designData } from './read-designs.ts'
export { designEndpoints } from './routes.ts'
