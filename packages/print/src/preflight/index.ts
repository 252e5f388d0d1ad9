export { checkFile, preflight, type Report } from './preflight.ts'
export { printFile } from './print-file.ts'
