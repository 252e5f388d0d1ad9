export { inspect } from './inspect.ts'
export {
  deleteFiles,
  eraseFiles,
  openFile,
  readFile,
  recordFiles,
  type StoredFile,
  writeFile,
} from './store.ts'
