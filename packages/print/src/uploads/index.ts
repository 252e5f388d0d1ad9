export { type Inspected, inspectUpload } from './inspect-upload.ts'
export type { UploadFormat, UploadProblem } from './upload.ts'
export { watermark } from './watermark.ts'
