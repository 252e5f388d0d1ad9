import { inspectUpload, watermark } from '@printmarket/print'

export const uploadTasks = { inspectUpload, watermark }
