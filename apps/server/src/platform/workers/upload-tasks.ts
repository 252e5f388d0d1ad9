import { checkFile, printFile } from '@printmarket/print/preflight'
import { inspectUpload, watermark } from '@printmarket/print/uploads'

export const uploadTasks = { inspectUpload, checkFile, printFile, watermark }
