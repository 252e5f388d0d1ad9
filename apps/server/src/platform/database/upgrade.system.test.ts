import { sql } from 'kysely'
import { expect, test } from 'vitest'
import { newPostgresUrl } from '../../testing/postgres.ts'
import { Outage } from '../outage.ts'
import { connectPostgres } from './index.ts'

test('a process goes on serving after a newer one has added a column', async () => {
  await using database = connectPostgres(await newPostgresUrl(), { size: 1 })
  const read = () => sql`select * from things where id = ${1}`.execute(database.db)
  await sql`create table things as select 1 as id`.execute(database.db)
  await read()
  await sql`alter table things add column name text`.execute(database.db)

  await expect(read()).rejects.toThrow(Outage)
  expect((await read()).rows).toEqual([{ id: 1, name: null }])
})
