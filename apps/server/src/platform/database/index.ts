export { connectPostgres, type Database } from './connect.ts'
export { readMode, readOrCreateMeta, refuseOtherMode, stampMode } from './meta.ts'
export { migrate } from './migrate.ts'
export {
  anyOf,
  CHANNEL,
  containing,
  type Db,
  inTransaction,
  json,
  notifyAll,
  texts,
  type Trx,
} from './sql.ts'
export type { Row, Tables } from './tables/index.ts'
