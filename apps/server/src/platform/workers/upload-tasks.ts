import { inspectUpload } from '@printmarket/print'

export const uploadTasks = { inspectUpload }
