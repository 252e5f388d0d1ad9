export type { Target } from './piece.ts'
export { checkFile, preflight, type Report } from './preflight.ts'
export { printFile } from './print-file.ts'
