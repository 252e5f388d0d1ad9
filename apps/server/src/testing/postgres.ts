import { randomUUID } from 'node:crypto'
import { connectPostgres } from '../platform/database/index.ts'

/** A new database on the PostgreSQL that `npm run test:system` starts. */
export async function newPostgresUrl(): Promise<string> {
  const url = new URL(process.env.TEST_DATABASE_URL ?? 'missing:TEST_DATABASE_URL')
  await using admin = connectPostgres(url.href)
  const name = `test_${randomUUID().replaceAll('-', '')}`
  await admin.pool.query(`create database ${name}`)
  url.pathname = name
  return url.href
}
