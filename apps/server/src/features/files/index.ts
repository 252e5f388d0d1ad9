export { inspect } from './inspect.ts'
export {
  deleteFiles,
  discardFiles,
  eraseFiles,
  keyOf,
  openFile,
  readFile,
  recordFiles,
  type StoredFile,
  writeFile,
} from './store.ts'
