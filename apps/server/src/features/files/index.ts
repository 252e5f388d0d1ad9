export { openFile, recordFiles, writeFile } from './store.ts'
