import { inspectUpload } from '@printmarket/print'

/** Work that is heavy, or that reads a stranger's bytes, and so never runs in the server's process. */
export const tasks = { inspectUpload }

export type Tasks = typeof tasks
