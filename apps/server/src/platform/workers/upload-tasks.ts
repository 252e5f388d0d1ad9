import { checkFile, printFile } from '@printmarket/print/preflight'
import { inspectUpload, watermark } from '@printmarket/print/uploads'

/** A file's decoder holds its memory until it is collected, which must be before the next file's asks for as much. */
function tidily<Args extends unknown[], Result>(
  task: (...args: Args) => Promise<Result>,
): (...args: Args) => Promise<Result> {
  return (...args) => task(...args).finally(() => setImmediate(() => globalThis.gc?.()))
}

export const uploadTasks = {
  inspectUpload: tidily(inspectUpload),
  checkFile: tidily(checkFile),
  printFile: tidily(printFile),
  watermark,
}
