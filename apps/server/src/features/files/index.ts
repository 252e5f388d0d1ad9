export { inspect } from './inspect.ts'
export { eraseFiles, openFile, recordFiles, writeFile } from './store.ts'
