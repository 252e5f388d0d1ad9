export { readInWorker } from './read-in-worker.ts'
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
